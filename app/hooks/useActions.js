import { useServices } from './useServices.js';

/**
 * @returns {import('../services/createServices.js').Actions} The same object on every render.
 */
export function useActions() {
  return useServices().actions;
}
