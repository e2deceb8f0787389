const CHANGE_QUERIES = {
  members: 'SELECT id FROM members WHERE account_id = $1 AND revision > $2',
  memberValues: `
    SELECT member_id AS "memberId", key, value, source FROM member_values WHERE account_id = $1 AND revision > $2`,
  cases: `
    SELECT id, procedure_code AS "procedureCode", member_id AS "memberId", sponsor_member_id AS "sponsorMemberId",
      state, office_id AS "officeId", outcome, milestones, created_at AS "createdAt",
      created_revision AS "createdRevision",
      (SELECT case_input FROM case_snapshots WHERE account_id = $1 AND case_id = cases.id
       ORDER BY version DESC LIMIT 1) AS snapshot
    FROM cases WHERE account_id = $1 AND revision > $2`,
  answers: 'SELECT case_id AS "caseId", key, value, source FROM answers WHERE account_id = $1 AND revision > $2',
  documents: `
    SELECT documents.id, case_id AS "caseId", doc_code AS "docCode", file_id AS "fileId", file_name AS "fileName",
      position, quality_issues AS "qualityIssues", read_fields AS "readFields", issued_on AS "issuedOn",
      mime, pages, byte_count AS "byteCount", pixel_width AS "pixelWidth", pixel_height AS "pixelHeight"
    FROM documents JOIN files ON files.account_id = $1 AND files.id = file_id
    WHERE documents.account_id = $1 AND revision > $2`,
  tombstones: 'SELECT entity, id, case_id AS "caseId" FROM tombstones WHERE account_id = $1 AND revision > $2',
};

const CHANGE_COLUMNS = Object.entries(CHANGE_QUERIES).map(
  ([name, sql]) => `(SELECT coalesce(json_agg(change), '[]') FROM (${sql}) AS change) AS "${name}"`,
);
const SELECT_CHANGES = `SELECT (SELECT revision FROM accounts WHERE id = $1), ${CHANGE_COLUMNS.join(', ')}`;

/** @type {import('@sorotta/domain/sync/applyChanges.js').Changes} */
export const NO_CHANGES = Object.fromEntries(Object.keys(CHANGE_QUERIES).map((name) => [name, []]));

function omitNullValues(row) {
  return Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null));
}

/**
 * Lists the rows that changed after `cursor`. One statement reads one snapshot, so all rows belong to `revision`.
 *
 * @param {import('../database/createDatabase.js').Queryable} queryable
 * @param {string} accountId
 * @param {number} cursor
 * @returns {Promise<{ revision: number, changes: import('@sorotta/domain/sync/applyChanges.js').Changes }>}
 */
export async function listChanges(queryable, accountId, cursor) {
  const { revision, ...changes } = await queryable.queryOne(SELECT_CHANGES, [accountId, cursor]);
  return {
    revision,
    changes: {
      ...changes,
      cases: changes.cases.map((row) => ({ ...row, createdAt: new Date(row.createdAt).toISOString() })),
      documents: changes.documents.map(omitNullValues),
    },
  };
}
