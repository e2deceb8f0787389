import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { getProcedure } from '@sorotta/domain/procedures/index.js';
import { cleanLine } from '@sorotta/domain/text/cleanText.js';
import { romanizeName } from '@sorotta/domain/text/romanize.js';
import { createNotFoundError } from '../http/ApiError.js';
import { getThreadAccess } from '../threads/access.js';

/**
 * @typedef {import('../database/createDatabase.js').Queryable} Queryable
 * @typedef {import('../threads/access.js').Viewer} Viewer
 * @typedef {import('zod').infer<typeof import('./routes.js').sharedCaseSummarySchema>
 *   & { accountId: string, officeId: string | null }} SharedCaseRow
 */

// The sorted subquery lets PostgreSQL follow the threads' index and stop once a page is full.
function buildSharedCaseQuery(threadCondition) {
  return `
    SELECT shared.case_id, shared.thread_id, shared.account_id, applicant_name, procedure_code, state, outcome,
      milestones, cases.office_id, shared_at, threads.updated_at, staff_unread_count AS unread_count
    FROM (SELECT * FROM threads WHERE ${threadCondition} ORDER BY updated_at DESC) AS threads
    JOIN shared_cases AS shared ON shared.thread_id = threads.id
    JOIN cases ON cases.account_id = shared.account_id AND cases.id = shared.case_id`;
}

// As an outer query, the counts run for the returned rows only, and not for those that OFFSET skips.
function addFileCounts(sharedCasesSql) {
  const submissions = 'submissions WHERE thread_id = page.thread_id AND case_id = page.case_id';
  return `
    SELECT page.*,
      coalesce(
        (SELECT file_count FROM ${submissions} ORDER BY version DESC LIMIT 1),
        (SELECT count(*) FROM documents WHERE account_id = page.account_id AND case_id = page.case_id)
      ) AS file_count,
      (SELECT coalesce(sum(cardinality(added_document_ids)), 0) FROM ${submissions}
       AND version > (SELECT max(version) FROM ${submissions} AND kind = 'set')) AS added_file_count
    FROM (${sharedCasesSql}) AS page ORDER BY updated_at DESC, shared_at DESC`;
}

function normalizeSearchText(text) {
  return romanizeName(cleanLine(text));
}

function buildSearchPatterns(search) {
  return normalizeSearchText(search)
    .split(' ')
    .filter(Boolean)
    .map((term) => `%${term.replace(/[\\%_]/g, '\\$&')}%`);
}

/**
 * @param {Queryable} queryable
 * @param {Viewer} viewer
 * @param {{ search: string, state?: string, limit: number, offset: number }} filter
 * @returns {Promise<SharedCaseRow[]>} The most recently active first.
 */
export function listSharedCases(queryable, viewer, { search, state, limit, offset }) {
  const { condition, value } = getThreadAccess(viewer);
  return queryable.query(
    addFileCounts(`${buildSharedCaseQuery(condition)}
      WHERE ($2::text IS NULL OR state = $2) AND search_text LIKE ALL ($3)
      ORDER BY threads.updated_at DESC, shared_at DESC LIMIT $4 OFFSET $5`),
    [value, state, buildSearchPatterns(search), limit, offset],
    { shouldPrepare: false },
  );
}

/**
 * Returns a case that is shared with `viewer`, or throws a 404 error.
 *
 * @param {Queryable} queryable
 * @param {Viewer} viewer
 * @param {string} caseId
 * @returns {Promise<SharedCaseRow>}
 */
export async function getSharedCase(queryable, viewer, caseId) {
  const { condition, value } = getThreadAccess(viewer);
  const threadCondition = `${condition} AND id IN (SELECT thread_id FROM shared_cases WHERE case_id = $2)`;
  // Clients choose case ids, so the order keeps a later copy of an id from replacing the original.
  const sharedCase = await queryable.queryOne(
    addFileCounts(`${buildSharedCaseQuery(threadCondition)} WHERE shared.case_id = $2 ORDER BY shared_at LIMIT 1`),
    [value, caseId],
  );
  if (!sharedCase) {
    throw createNotFoundError('caseId', caseId);
  }
  return sharedCase;
}

/**
 * @param {Queryable} queryable
 * @param {{ accountId: string, caseId: string }} selector
 * @returns {Promise<(string | null)[]>} The offices that the case is shared with. Null stands for the advisors.
 */
export async function listSharingOfficeIds(queryable, { accountId, caseId }) {
  const threads = await queryable.query(
    `SELECT office_id FROM shared_cases AS shared JOIN threads ON threads.id = thread_id
     WHERE shared.account_id = $1 AND shared.case_id = $2`,
    [accountId, caseId],
  );
  return threads.map(({ officeId }) => officeId);
}

/**
 * @param {Queryable} queryable
 * @param {{ accountId: string, caseId: string }} selector
 * @returns {Promise<(import('./schemas.js').CaseProgress & { revision: number }) | undefined>}
 */
export function findCaseProgress(queryable, { accountId, caseId }) {
  return queryable.queryOne(
    `SELECT id AS case_id, procedure_code, state, outcome, milestones, revision
     FROM cases WHERE account_id = $1 AND id = $2`,
    [accountId, caseId],
  );
}

/**
 * Gives the staff of `thread` access to a case.
 *
 * @param {Queryable} queryable
 * @param {{ thread: { id: string, accountId: string }, caseId: string,
 *   caseInput: import('@sorotta/domain/cases/types.js').CaseInput, now: Date }} sharedCase
 * @returns {Promise<void>}
 */
export async function upsertSharedCase(queryable, { thread, caseId, caseInput, now }) {
  const { applicant, procedureCode } = caseInput;
  const { title, officialName } = getProcedure(procedureCode);
  const applicantName = getFullName(applicant);
  const searchTerms = [
    applicantName,
    applicant.nameKanji,
    applicant.nameKatakana,
    officialName,
    ...Object.values(title),
  ];
  await queryable.query(
    `INSERT INTO shared_cases (thread_id, account_id, case_id, applicant_name, search_text, shared_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (thread_id, case_id) DO UPDATE SET applicant_name = $4, search_text = $5`,
    [thread.id, thread.accountId, caseId, applicantName, normalizeSearchText(searchTerms.join(' ')), now],
  );
}

/**
 * @param {Queryable} queryable
 * @param {string} threadId
 * @param {string} caseId
 * @returns {Promise<void>}
 */
export async function deleteSharedCase(queryable, threadId, caseId) {
  await queryable.query('DELETE FROM shared_cases WHERE thread_id = $1 AND case_id = $2', [threadId, caseId]);
}
