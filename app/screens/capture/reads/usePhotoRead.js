import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../hooks/useServices.js';
import { readPhoto } from '../../../services/documents/photoReads.js';

/**
 * @typedef {{ id: string, uri?: string, size: { width: number, height: number },
 *   readBytes: () => Promise<Uint8Array> }} ReadablePhoto
 */

/**
 * Reads `photo` once, as soon as it is given.
 *
 * @param {ReadablePhoto | undefined} photo
 * @returns {import('@tanstack/react-query').UseQueryResult<import('../../../services/documents/photoReads.js').PhotoRead>}
 */
export function usePhotoRead(photo) {
  const services = useServices();
  return useQuery({
    queryKey: ['photoRead', photo?.id],
    queryFn: async () => readPhoto(services, await photo.readBytes()),
    enabled: Boolean(photo),
    staleTime: 'static',
  });
}
