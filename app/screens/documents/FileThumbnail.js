import { Image } from 'react-native';
import { IconTile, Skeleton } from '../../components/index.js';
import { useDocumentUri } from '../../hooks/useDocumentUri.js';
import { isPhoto } from '../../services/documents/storedFiles.js';
import { RADIUS } from '../../theme/tokens.js';

const THUMBNAIL_SIZE = 56;

/**
 * @param {{ file: import('@sorotta/domain/cases/types.js').CaseDocument }} props
 * @returns {import('react').ReactNode}
 */
export function FileThumbnail({ file }) {
  const { uri, error } = useDocumentUri(isPhoto(file) ? file : undefined);

  if (!isPhoto(file)) return <IconTile icon="file-text" tone="info" size={THUMBNAIL_SIZE} />;
  if (error) return <IconTile icon="cloud-off" tone="neutral" size={THUMBNAIL_SIZE} />;
  if (!uri) return <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} />;
  return (
    <Image
      aria-hidden
      source={{ uri }}
      style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.input }}
    />
  );
}
