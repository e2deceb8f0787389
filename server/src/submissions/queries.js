/**
 * @typedef {import('../database/createDatabase.js').Queryable} Queryable
 * @typedef {import('./schemas.js').Submission} Submission
 */

const SUBMISSION_COLUMNS =
  'id, case_id, thread_id, kind, version, file_count, added_document_ids, removed_documents, changed_answers, sent_at';

/**
 * @param {Queryable} queryable
 * @param {string} accountId
 * @param {Submission} submission
 * @returns {Promise<Submission>}
 */
export function insertSubmission(queryable, accountId, submission) {
  const { id, caseId, threadId, kind, version, fileCount, addedDocumentIds, sentAt } = submission;
  const jsonLists = [submission.removedDocuments, submission.changedAnswers].map((list) => JSON.stringify(list));
  return queryable.queryOne(
    `INSERT INTO submissions (account_id, ${SUBMISSION_COLUMNS}) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
     RETURNING ${SUBMISSION_COLUMNS}`,
    [accountId, id, caseId, threadId, kind, version, fileCount, addedDocumentIds, ...jsonLists, sentAt],
  );
}

/**
 * @param {Queryable} queryable
 * @param {{ accountId: string, caseId?: string, threadId?: string }} filter
 * @returns {Promise<Submission[]>} Oldest first within each case.
 */
export function listSubmissions(queryable, { accountId, caseId, threadId }) {
  return queryable.query(
    `SELECT ${SUBMISSION_COLUMNS} FROM submissions
     WHERE account_id = $1 AND case_id = coalesce($2, case_id) AND thread_id = coalesce($3, thread_id)
     ORDER BY case_id, version`,
    [accountId, caseId, threadId],
  );
}

/**
 * @param {Queryable} queryable
 * @param {{ threadId: string, caseId: string }} selector
 * @returns {Promise<import('@sorotta/domain/cases/types.js').CaseInput | undefined>} The last snapshot of the case
 *   that was sent to the thread's office.
 */
export async function findLatestSentInput(queryable, { threadId, caseId }) {
  const snapshot = await queryable.queryOne(
    `SELECT case_input FROM submissions JOIN case_snapshots USING (account_id, case_id, version)
     WHERE thread_id = $1 AND case_id = $2 ORDER BY version DESC LIMIT 1`,
    [threadId, caseId],
  );
  return snapshot?.caseInput;
}

/**
 * @param {Queryable} queryable
 * @param {string} accountId
 * @returns {Promise<{ caseId: string, version: number, caseInput: object, createdAt: Date }[]>}
 */
export function listSnapshots(queryable, accountId) {
  return queryable.query(
    'SELECT case_id, version, case_input, created_at FROM case_snapshots WHERE account_id = $1 ORDER BY created_at',
    [accountId],
  );
}
