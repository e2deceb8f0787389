import { buildCaseInput } from '@sorotta/domain/cases/buildCaseInput.js';
import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { loadAccountRecords } from '../sync/accountRecords.js';

/**
 * Asks the assistant, giving it the account's cases that are not yet filed.
 *
 * @param {import('../createServices.js').Services} services
 * @param {import('../threads/queries.js').ThreadRow} thread
 * @param {string} question
 * @returns {Promise<{ answer: string, isAnswered: boolean }>} With the details of an 'answer' message.
 */
export async function askAssistant({ assistant, database, clock }, thread, question) {
  const { accountId, language, caseProgress } = thread;
  const today = getTokyoDate(clock.now());
  const records = await loadAccountRecords(database, accountId);
  const isRegistered = ({ id }) => id === caseProgress?.caseId;
  const cases = records.cases
    .filter(isCaseEditable)
    // The assistant prefers the last case, so the case that is registered in the thread goes there.
    .sort((first, second) => isRegistered(first) - isRegistered(second))
    .map((caseRecord) => ({
      caseId: caseRecord.id,
      caseInput: buildCaseInput({ ...records, caseRecord, today, language }),
    }));
  return assistant.answerQuestion({ language, question, today, cases });
}
