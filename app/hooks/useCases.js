import { useSelection } from './useSelection.js';
import { useServices } from './useServices.js';

/**
 * @typedef {import('@sorotta/domain/sync/types.js').SyncedCase} SyncedCase
 */

/**
 * @template [Selection=SyncedCase[]]
 * @param {(cases: SyncedCase[]) => Selection} [selector] Receives the account's cases, oldest first.
 * @returns {Selection}
 */
export function useCases(selector) {
  const { accountStore } = useServices();
  return useSelection(accountStore.subscribe, () => accountStore.getState().cases, selector);
}

/**
 * @template [Selection=SyncedCase]
 * @param {string | undefined} caseId
 * @param {(caseRecord: SyncedCase) => Selection} [selector]
 * @returns {Selection | undefined} Undefined when the case does not exist.
 */
export function useCase(caseId, selector) {
  const { accountStore } = useServices();
  return useSelection(accountStore.subscribe, () => accountStore.getState().records.cases[caseId], selector);
}
