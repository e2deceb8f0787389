import { addMilliseconds, DAY } from '../time.js';

/**
 * @typedef {import('../database/createDatabase.js').Queryable} Queryable
 * @typedef {{ mutationId: string, status: 'applied' | 'conflict' | 'rejected', code: string | null }} MutationResult
 */

// A later replay is evaluated again. Conflict detection and tombstones still keep it from undoing anything.
const RESULT_LIFETIME = 90 * DAY;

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
 * @param {{ accountId: string, results: MutationResult[], now: Date }} batch
 * @returns {Promise<void>}
 */
export async function insertMutationResults(queryable, { accountId, results, now }) {
  await queryable.query(
    `INSERT INTO mutation_results (account_id, expires_at, mutation_id, status, code)
     SELECT $1, $2, * FROM json_to_recordset($3) AS result ("mutationId" uuid, status text, code text)`,
    [accountId, addMilliseconds(now, RESULT_LIFETIME), JSON.stringify(results)],
  );
}
