/**
 * @typedef {import('../database/createDatabase.js').Queryable} Queryable
 * @typedef {{ mutationId: string, status: 'applied' | 'conflict' | 'rejected', code: string | null }} MutationResult
 */

/**
 * @param {Queryable} queryable
 * @param {string} accountId
 * @returns {Promise<number | undefined>}
 */
export async function getRevision(queryable, accountId) {
  return (await queryable.queryOne('SELECT revision FROM accounts WHERE id = $1', [accountId]))?.revision;
}

/**
 * @param {Queryable} queryable
 * @param {string} accountId
 * @param {string[]} mutationIds
 * @returns {Promise<MutationResult[]>}
 */
export function listMutationResults(queryable, accountId, mutationIds) {
  return queryable.query(
    'SELECT mutation_id, status, code FROM mutation_results WHERE account_id = $1 AND mutation_id = ANY($2)',
    [accountId, mutationIds],
  );
}

/**
 * @param {Queryable} queryable
 * @param {string} accountId
 * @param {MutationResult} result
 * @returns {Promise<void>}
 */
export async function insertMutationResult(queryable, accountId, { mutationId, status, code }) {
  const sql = 'INSERT INTO mutation_results (account_id, mutation_id, status, code) VALUES ($1, $2, $3, $4)';
  await queryable.query(sql, [accountId, mutationId, status, code]);
}
