import { useSelection } from './useSelection.js';
import { useServices } from './useServices.js';

/**
 * @returns {import('@sorotta/domain/cases/types.js').Member[]} Self, spouse, children, then others.
 */
export function useMembers() {
  const { accountStore } = useServices();
  return useSelection(accountStore.subscribe, () => accountStore.getState().members);
}

/**
 * @param {string | undefined} memberId
 * @returns {import('@sorotta/domain/cases/types.js').Member | undefined}
 */
export function useMember(memberId) {
  const { accountStore } = useServices();
  return useSelection(accountStore.subscribe, () => accountStore.getState().records.members[memberId]);
}
