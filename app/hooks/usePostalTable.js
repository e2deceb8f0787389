import { useQuery } from '@tanstack/react-query';

import { loadPostalTable } from '../services/postal/loadPostalTable.js';

/**
 * Loads the bundled postal table on first use. It needs no network.
 *
 * @returns {import('@tanstack/react-query').UseQueryResult<import('@sorotta/domain/postal/postalTable.js').PostalTable>}
 */
export function usePostalTable() {
  return useQuery({
    queryKey: ['postalTable'],
    queryFn: loadPostalTable,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
  });
}
