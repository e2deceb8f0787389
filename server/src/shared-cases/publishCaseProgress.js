import { findCaseProgress, listSharingOfficeIds } from './queries.js';

/**
 * Sends the committed progress of a case to the account's devices and to the staff with whom the case is shared.
 *
 * @param {import('../createServices.js').Services} services
 * @param {{ accountId: string, caseId: string }} selector
 * @returns {Promise<import('./schemas.js').CaseProgress | undefined>} Undefined if the case was deleted since.
 */
export async function publishCaseProgress({ database, realtime }, selector) {
  const caseRow = await findCaseProgress(database, selector);
  if (!caseRow) {
    return undefined;
  }
  const { revision, ...caseProgress } = caseRow;
  realtime.emitToAccount(selector.accountId, 'sync:changed', { revision });
  realtime.emitToAccount(selector.accountId, 'case:progress', caseProgress);
  for (const officeId of await listSharingOfficeIds(database, selector)) {
    realtime.emitToStaff(officeId, 'case:progress', caseProgress);
  }
  return caseProgress;
}
