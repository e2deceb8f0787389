import { QueryClient } from '@tanstack/react-query';

// Screens show their own offline and retry states, so react-query neither pauses nor repeats a request.
const REQUEST_OPTIONS = { retry: false, networkMode: 'always' };

/**
 * @returns {QueryClient}
 */
export function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: REQUEST_OPTIONS, mutations: REQUEST_OPTIONS } });
}
