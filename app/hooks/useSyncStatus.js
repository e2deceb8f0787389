import { useStore } from 'zustand';
import { getSyncStatus } from '../services/sync/getSyncStatus.js';
import { useServices } from './useServices.js';

/**
 * @returns {ReturnType<typeof getSyncStatus>}
 */
export function useSyncStatus() {
  return useStore(useServices().accountStore, getSyncStatus);
}
