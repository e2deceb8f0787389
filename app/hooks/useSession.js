import { useStore } from 'zustand';
import { useServices } from './useServices.js';

/**
 * @returns {import('../services/auth/createAuthService.js').Session}
 */
export function useSession() {
  return useStore(useServices().auth.store);
}
