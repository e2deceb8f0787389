import { findLatestSentInput, listSubmissions } from '../submissions/queries.js';
import { lockThread } from '../threads/queries.js';
import { loadAdvisorCaseInput } from './loadCase.js';
import { getSharedCase } from './queries.js';

/**
 * Loads what a staff member may see of a case. For an office, that is the last snapshot that was sent to it.
 *
 * @param {import('../createServices.js').Services} services
 * @param {import('../threads/access.js').Viewer} viewer
 * @param {string} caseId
 * @returns {Promise<import('./queries.js').SharedCaseRow & {
 *   caseInput: import('@sorotta/domain/cases/types.js').CaseInput,
 *   submissions: import('../submissions/schemas.js').Submission[],
 * }>}
 */
export async function loadSharedCase({ database, clock }, viewer, caseId) {
  const sharedCase = await getSharedCase(database, viewer, caseId);
  if (viewer.role === 'office') {
    const caseInput = await findLatestSentInput(database, sharedCase);
    return { ...sharedCase, caseInput, submissions: await listSubmissions(database, sharedCase) };
  }
  const caseInput = await database.runTransaction(async (transaction) => {
    await lockThread(transaction, viewer, sharedCase.threadId);
    return loadAdvisorCaseInput(transaction, { ...sharedCase, now: clock.now() });
  });
  return { ...sharedCase, fileCount: caseInput.documents.length, caseInput, submissions: [] };
}
