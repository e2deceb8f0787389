import { useStore } from 'zustand';
import { useServices } from './useServices.js';

/**
 * @returns {import('@sorotta/domain/cases/types.js').Member[]} Self, spouse, children, then others.
 */
export function useMembers() {
  return useStore(useServices().accountStore, (state) => state.members);
}

/**
 * @param {string | undefined} memberId
 * @returns {import('@sorotta/domain/cases/types.js').Member | undefined}
 */
export function useMember(memberId) {
  return useStore(useServices().accountStore, (state) => state.records.members[memberId]);
}
