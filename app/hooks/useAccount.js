import { useStore } from 'zustand';
import { useServices } from './useServices.js';

/**
 * @returns {import('../services/account/createAccountService.js').Account | null} As last fetched; null before that.
 */
export function useAccount() {
  return useStore(useServices().accountStore, (state) => state.account);
}
