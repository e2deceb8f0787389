import { useStore } from 'zustand';
import { useServices } from './useServices.js';

/**
 * @returns {boolean}
 */
export function useIsOnline() {
  return useStore(useServices().environment.store, (state) => state.isOnline);
}
