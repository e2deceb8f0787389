import { useStore } from 'zustand';
import { useServices } from './useServices.js';

/**
 * @template Selection
 * @param {(preferences: import('../services/preferences/createPreferences.js').Preferences) => Selection} selector
 * @returns {Selection}
 */
export function usePreferences(selector) {
  return useStore(useServices().preferences.store, selector);
}
