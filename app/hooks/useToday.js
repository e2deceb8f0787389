import { useStore } from 'zustand';
import { useServices } from './useServices.js';

/**
 * @returns {string} The ISO date in Asia/Tokyo.
 */
export function useToday() {
  return useStore(useServices().environment.store, (state) => state.today);
}
