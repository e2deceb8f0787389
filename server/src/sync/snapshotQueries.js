/**
 * Stores the next snapshot version of a case, which keeps its files from deletion. Hold the account's lock.
 * Devices receive the snapshot with the case's next revision.
 *
 * @param {import('../database/createDatabase.js').Queryable} transaction
 * @param {{ accountId: string, caseId: string, caseInput: import('@sorotta/domain/cases/types.js').CaseInput,
 *   now: Date }} snapshot
 * @returns {Promise<number>} The version, from 1.
 */
export async function insertCaseSnapshot(transaction, { accountId, caseId, caseInput, now }) {
  const { version } = await transaction.queryOne(
    `INSERT INTO case_snapshots (account_id, case_id, version, case_input, created_at)
     SELECT $1, $2, coalesce(max(version), 0) + 1, $3, $4 FROM case_snapshots WHERE account_id = $1 AND case_id = $2
     RETURNING version`,
    [accountId, caseId, caseInput, now],
  );
  const fileIds = [...new Set(caseInput.documents.map(({ fileId }) => fileId))];
  await transaction.query(
    'INSERT INTO case_snapshot_files (account_id, case_id, version, file_id) SELECT $1, $2, $3, unnest($4::uuid[])',
    [accountId, caseId, version, fileIds],
  );
  return version;
}

/**
 * @param {import('../database/createDatabase.js').Queryable} queryable
 * @param {{ accountId: string, caseId: string }} selector
 * @returns {Promise<import('@sorotta/domain/cases/types.js').CaseInput | undefined>}
 */
export async function findLatestSnapshot(queryable, { accountId, caseId }) {
  const snapshot = await queryable.queryOne(
    'SELECT case_input FROM case_snapshots WHERE account_id = $1 AND case_id = $2 ORDER BY version DESC LIMIT 1',
    [accountId, caseId],
  );
  return snapshot?.caseInput;
}
