import { freezeCase } from '@sorotta/domain/cases/freezeCase.js';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { isCaseSubmitted } from '@sorotta/domain/sync/caseRules.js';
import { findLatestSentInput, listSubmissions } from '../submissions/queries.js';
import { findLatestSnapshot } from '../sync/snapshotQueries.js';
import { loadCase } from './loadCase.js';
import { getSharedCase } from './queries.js';

// An advisor sees the snapshot of a sent or filed case, and until then its current contents, without the other cases.
function loadAdvisorCaseInput({ database, clock }, sharedCase) {
  if (isCaseSubmitted(sharedCase)) {
    return findLatestSnapshot(database, sharedCase);
  }
  return database.runTransaction(async (transaction) => {
    const { caseInput } = await loadCase(transaction, { ...sharedCase, now: clock.now() });
    return freezeCase(resolveCase(caseInput));
  });
}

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
export async function loadSharedCase(services, viewer, caseId) {
  const { database } = services;
  const sharedCase = await getSharedCase(database, viewer, caseId);
  if (viewer.role === 'office') {
    const caseInput = await findLatestSentInput(database, sharedCase);
    const submissions = await listSubmissions(database, sharedCase);
    const latestSetIndex = submissions.findLastIndex(({ kind }) => kind === 'set');
    return { ...sharedCase, caseInput, submissions: submissions.slice(latestSetIndex) };
  }
  const caseInput = await loadAdvisorCaseInput(services, sharedCase);
  return { ...sharedCase, fileCount: caseInput.documents.length, caseInput, submissions: [] };
}
