import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { lockAccount } from '../account/queries.js';
import { createNotFoundError } from '../http/ApiError.js';
import { getCaseInput, loadAccountRecords } from '../sync/accountRecords.js';

/**
 * @typedef {import('../database/createDatabase.js').Queryable} Queryable
 * @typedef {import('@sorotta/domain/cases/types.js').CaseInput} CaseInput
 * @typedef {{ accountId: string, caseId: string, now: Date }} CaseSelector
 */

/**
 * Loads the current contents of a case, or throws a 404 error. Takes the account's lock.
 *
 * @param {Queryable} transaction
 * @param {CaseSelector} selector
 * @returns {Promise<{ caseRecord: import('@sorotta/domain/sync/types.js').SyncedCase, caseInput: CaseInput,
 *   revision: number }>}
 */
export async function loadCase(transaction, { accountId, caseId, now }) {
  const { language, revision } = await lockAccount(transaction, accountId);
  const records = await loadAccountRecords(transaction, accountId);
  const caseRecord = records.cases.find(({ id }) => id === caseId);
  if (!caseRecord) {
    throw createNotFoundError('caseId', caseId);
  }
  const today = getTokyoDate(now);
  // A snapshot holds the date on which it was made, and a send must check it as of today.
  const caseInput = { ...getCaseInput({ ...records, caseRecord, today, language }), today };
  return { caseRecord, caseInput, revision };
}
