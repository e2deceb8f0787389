import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useServices } from '../../hooks/useServices.js';
import { SHARED_CASES_KEY } from '../../services/console/createConsoleServices.js';

/**
 * @typedef {import('../../services/api/schema.js').operations['getSharedCase']['responses'][200]['content']['application/json']} SharedCase
 */

/**
 * @returns {{ name: string, role: 'office' | 'advisor', officeName: string | null } | undefined}
 */
export function useStaff() {
  const { api } = useServices();
  return useQuery({ queryKey: ['staff'], queryFn: async () => (await api.get('/staff')).data }).data;
}

/**
 * @param {{ search: string, state?: string }} filters
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Omit<SharedCase, 'caseInput' | 'submissions'>[]>}
 */
export function useSharedCases(filters) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [SHARED_CASES_KEY, 'list', filters],
    queryFn: async ({ pageParam: offset, signal }) =>
      (await api.get('/shared-cases', { params: { ...filters, offset }, signal })).data,
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: ({ pages }) => pages.flatMap(({ cases }) => cases),
    placeholderData: keepPreviousData,
  });
}

/**
 * @param {string} caseId
 * @returns {import('@tanstack/react-query').UseQueryResult<SharedCase>}
 */
export function useSharedCase(caseId) {
  const { api } = useServices();
  return useQuery({
    queryKey: [SHARED_CASES_KEY, caseId],
    queryFn: async () => (await api.get(`/shared-cases/${caseId}`)).data,
    // A case that is not on screen may be unshared at any moment.
    gcTime: 0,
  });
}
