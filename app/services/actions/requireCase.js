import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { WriteError } from '../storage/WriteError.js';

/**
 * Returns the case, or throws `case_locked` when it is deleted or its state does not allow the write.
 *
 * @param {import('../storage/createAccountStore.js').AccountStore} accountStore
 * @param {string} caseId
 * @param {(caseRecord: import('@sorotta/domain/sync/types.js').SyncedCase) => boolean} [isWriteAllowed]
 * @returns {import('@sorotta/domain/sync/types.js').SyncedCase}
 */
export function requireCase(accountStore, caseId, isWriteAllowed = isCaseEditable) {
  const caseRecord = accountStore.getState().records.cases[caseId];
  if (!caseRecord || !isWriteAllowed(caseRecord)) {
    throw new WriteError('case_locked', `caseId ${caseId} is ${caseRecord?.state ?? 'deleted'}`);
  }
  return caseRecord;
}
