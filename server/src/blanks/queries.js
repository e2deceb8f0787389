/** @typedef {import('../database/createDatabase.js').Queryable} Queryable */

/**
 * @param {Queryable} queryable
 * @param {string} sha256
 * @returns {Promise<Buffer | undefined>}
 */
export async function findBlankBytes(queryable, sha256) {
  const blank = await queryable.queryOne('SELECT bytes FROM blanks WHERE sha256 = $1', [sha256]);
  return blank?.bytes;
}

/**
 * @param {Queryable} queryable
 * @param {string} sha256
 * @param {Buffer} bytes
 * @returns {Promise<void>}
 */
export async function insertBlank(queryable, sha256, bytes) {
  await queryable.query('INSERT INTO blanks (sha256, bytes) VALUES ($1, $2) ON CONFLICT DO NOTHING', [sha256, bytes]);
}

/**
 * @param {Queryable} queryable
 * @returns {Promise<{ sha256: string }[]>}
 */
export function listStoredBlanks(queryable) {
  return queryable.query('SELECT sha256 FROM blanks');
}
