/** @typedef {import('../database/createDatabase.js').Queryable} Queryable */

/**
 * @param {Queryable} queryable
 * @param {{ accountId: string, staffId: string, fileId: string, caseId?: string, accessedAt: Date }} access
 * @returns {Promise<void>}
 */
export async function insertFileAccess(queryable, { accountId, staffId, fileId, caseId, accessedAt }) {
  await queryable.query(
    'INSERT INTO file_accesses (account_id, staff_id, file_id, case_id, accessed_at) VALUES ($1, $2, $3, $4, $5)',
    [accountId, staffId, fileId, caseId, accessedAt],
  );
}

/**
 * @param {Queryable} queryable
 * @param {string} accountId
 * @returns {Promise<{ fileId: string, caseId: string | null, staffName: string, officeName: string | null,
 *   accessedAt: Date }[]>} Oldest first.
 */
export function listFileAccesses(queryable, accountId) {
  return queryable.query(
    `SELECT file_id, case_id, staff.name AS staff_name, offices.name AS office_name, accessed_at
     FROM file_accesses JOIN staff ON staff.id = staff_id LEFT JOIN offices ON offices.id = office_id
     WHERE account_id = $1 ORDER BY file_accesses.id`,
    [accountId],
  );
}
