import { createNotFoundError } from '../http/ApiError.js';
import { MESSAGE_COLUMNS } from '../messages/queries.js';
import { getThreadAccess } from './access.js';

/**
 * @typedef {import('../database/createDatabase.js').Queryable} Queryable
 * @typedef {import('./access.js').Viewer} Viewer
 * @typedef {Omit<import('./schemas.js').Thread, 'client' | 'lockReason' | 'allowsPhotos' | 'unreadCount'> & {
 *   accountId: string,
 *   officeId: string | null,
 *   language: string,
 *   vipUntil: string | null,
 *   holderNames: { familyName?: string, givenName?: string } | null,
 *   lastSequence: number,
 *   userUnreadCount: number,
 *   staffUnreadCount: number,
 * }} ThreadRow
 */

const SELECT_THREADS = `
  SELECT threads.id, account_id, kind, office_id, consent_at, free_left, open_quote_id, has_accepted_quote,
    last_sequence, user_unread_count, staff_unread_count, language, vip_until,
    (SELECT json_build_object('id', id, 'name', name, 'licenseType', license_type, 'priceFromJpy', price_from_jpy,
       'languages', languages) FROM offices WHERE id = threads.office_id) AS office,
    (SELECT json_build_object('caseId', id, 'procedureCode', procedure_code, 'state', state, 'outcome', outcome,
       'milestones', milestones) FROM cases WHERE account_id = accounts.id AND id = threads.case_id) AS case_progress,
    (SELECT json_object_agg(key, value) FROM member_values
     WHERE account_id = accounts.id AND key IN ('familyName', 'givenName') AND member_id = (
       SELECT member_id FROM member_values WHERE account_id = accounts.id AND key = 'relation' AND value = 'self' LIMIT 1
     )) AS holder_names,
    ARRAY(SELECT case_id FROM shared_cases WHERE thread_id = threads.id ORDER BY shared_at) AS shared_case_ids,
    (SELECT to_json(message) FROM (
       SELECT ${MESSAGE_COLUMNS} FROM messages WHERE thread_id = threads.id AND sequence = last_sequence
     ) AS message) AS last_message
  FROM threads JOIN accounts ON accounts.id = threads.account_id`;

const THREAD_ORDER = 'ORDER BY updated_at DESC, kind DESC';

/**
 * @param {Queryable} queryable
 * @param {Viewer} viewer
 * @param {{ limit?: number, offset?: number }} [page]
 * @returns {Promise<ThreadRow[]>} The most recently active first.
 */
export function listThreads(queryable, viewer, { limit, offset } = {}) {
  const { condition, value } = getThreadAccess(viewer);
  // The page is selected first, so that the rows that OFFSET skips are not described.
  return queryable.query(
    `${SELECT_THREADS}
     WHERE threads.id IN (SELECT id FROM threads WHERE ${condition} ${THREAD_ORDER} LIMIT $2 OFFSET $3) ${THREAD_ORDER}`,
    [value, limit, offset],
    { shouldPrepare: viewer.role === 'account' },
  );
}

/**
 * Returns a thread that `viewer` may read, or throws a 404 error.
 *
 * @param {Queryable} queryable
 * @param {Viewer} viewer
 * @param {string} threadId
 * @returns {Promise<ThreadRow>}
 */
export async function getThread(queryable, viewer, threadId) {
  const { condition, value } = getThreadAccess(viewer);
  const thread = await queryable.queryOne(`${SELECT_THREADS} WHERE ${condition} AND threads.id = $2`, [
    value,
    threadId,
  ]);
  if (!thread) {
    throw createNotFoundError('threadId', threadId);
  }
  return thread;
}

/**
 * Takes the lock of the thread's account, then reads the thread, so that a concurrent withdrawal of consent is seen.
 *
 * @param {Queryable} transaction
 * @param {Viewer} viewer
 * @param {string} threadId
 * @returns {Promise<ThreadRow>}
 */
export async function lockThread(transaction, viewer, threadId) {
  const { condition, value } = getThreadAccess(viewer);
  await transaction.query(
    `SELECT FROM accounts WHERE id = (SELECT account_id FROM threads WHERE ${condition} AND id = $2) FOR NO KEY UPDATE`,
    [value, threadId],
  );
  return getThread(transaction, viewer, threadId);
}

/**
 * Creates the account's assistant and advisor threads, unless they exist.
 *
 * @param {Queryable} queryable
 * @param {string} accountId
 * @param {Date} now
 * @returns {Promise<void>}
 */
export async function insertDefaultThreads(queryable, accountId, now) {
  await queryable.query(
    `INSERT INTO threads (account_id, kind, updated_at) VALUES ($1, 'ai', $2), ($1, 'advisor', $2) ON CONFLICT DO NOTHING`,
    [accountId, now],
  );
}

/**
 * @param {Queryable} queryable
 * @param {string} threadId
 * @param {import('./access.js').Side} side
 * @returns {Promise<void>}
 */
export async function clearUnreadCount(queryable, threadId, side) {
  await queryable.query(
    `UPDATE threads SET ${side}_unread_count = 0, ${side}_mail_due_at = NULL
     WHERE id = $1`,
    [threadId],
  );
}

/**
 * @param {Queryable} queryable
 * @param {string} threadId
 * @param {string | null} caseId
 * @returns {Promise<void>}
 */
export async function updateThreadCase(queryable, threadId, caseId) {
  await queryable.query('UPDATE threads SET case_id = $2 WHERE id = $1', [threadId, caseId]);
}

/**
 * @param {Queryable} queryable
 * @param {string} threadId
 * @returns {Promise<void>}
 */
export async function decrementFreeLeft(queryable, threadId) {
  await queryable.query('UPDATE threads SET free_left = free_left - 1 WHERE id = $1', [threadId]);
}

/**
 * @param {Queryable} queryable
 * @param {Pick<ThreadRow, 'id' | 'openQuoteId' | 'hasAcceptedQuote'>} thread
 * @returns {Promise<void>}
 */
export async function updateThreadQuote(queryable, { id, openQuoteId, hasAcceptedQuote }) {
  await queryable.query(
    `UPDATE threads SET open_quote_id = $2, has_accepted_quote = $3
     WHERE id = $1`,
    [id, openQuoteId, hasAcceptedQuote],
  );
}
