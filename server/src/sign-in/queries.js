/** @typedef {import('../database/createDatabase.js').Queryable} Queryable */

/**
 * @param {Queryable} queryable
 * @param {{ key: string, codeHash: string, expiresAt: Date }} code
 * @returns {Promise<void>}
 */
export async function upsertCode(queryable, { key, codeHash, expiresAt }) {
  await queryable.query(
    `INSERT INTO sign_in_codes (key, code_hash, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (key) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [key, codeHash, expiresAt],
  );
}

/**
 * @param {Queryable} queryable
 * @param {string} key
 * @param {Date} now
 * @returns {Promise<number | undefined>} The attempts so far, this one included. Undefined when no code is live.
 */
export async function countCodeAttempt(queryable, key, now) {
  const row = await queryable.queryOne(
    `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
     WHERE key = $1 AND expires_at > $2 RETURNING attempt_count`,
    [key, now],
  );
  return row?.attemptCount;
}

/**
 * @param {Queryable} queryable
 * @param {{ key: string, codeHash: string }} code
 * @returns {Promise<boolean>} Whether a code was deleted.
 */
export async function deleteMatchingCode(queryable, { key, codeHash }) {
  const row = await queryable.queryOne(
    `DELETE FROM sign_in_codes
     WHERE key = $1 AND code_hash = $2 RETURNING key`,
    [key, codeHash],
  );
  return row !== undefined;
}
