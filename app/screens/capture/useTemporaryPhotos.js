import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../hooks/useServices.js';

/**
 * Holds photos that live in temporary files. A file is removed as soon as its photo leaves the list, so that no copy
 * from before a black-out remains.
 *
 * @template {{ uri: string }} Photo
 * @param {Photo[]} initialPhotos
 * @returns {[Photo[], (photos: Photo[]) => void]}
 */
export function useTemporaryPhotos(initialPhotos) {
  const { temporaryFiles } = useServices().platform;
  const [photos, setPhotos] = useState(initialPhotos);
  const activeUrisRef = useRef([]);

  useEffect(() => {
    const uris = photos.map(({ uri }) => uri);
    activeUrisRef.current.filter((uri) => !uris.includes(uri)).forEach((uri) => temporaryFiles.remove(uri));
    activeUrisRef.current = uris;
  }, [photos, temporaryFiles]);

  useEffect(() => () => activeUrisRef.current.forEach((uri) => temporaryFiles.remove(uri)), [temporaryFiles]);

  return [photos, setPhotos];
}
