import { useQuery } from '@tanstack/react-query';
import { useActions } from './useActions.js';

/**
 * Returns a local URI for the document's file, downloading the file first if another device added it.
 *
 * @param {{ fileId: string, mime: string } | undefined} document
 * @returns {{ uri: string | undefined, isLoading: boolean, error: Error | null, retry(): void }}
 */
export function useDocumentUri(document) {
  const { getDocumentUri } = useActions();
  const { data, isLoading, error, refetch } = useQuery({
    queryKey: ['documentUri', document?.fileId],
    queryFn: () => getDocumentUri(document),
    enabled: Boolean(document),
    staleTime: Infinity,
  });
  return { uri: data, isLoading, error, retry: refetch };
}
