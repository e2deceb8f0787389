import { createFileName } from '@sorotta/filing-set/archive/fileNames.js';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Skeleton, YStack } from '../../../components/index.js';
import { Overlay } from '../../../components/overlay/Overlay.js';
import { useServices } from '../../../hooks/useServices.js';
import { EXTENSIONS_BY_MIME } from '../../../services/storage/accountPaths.js';
import { LoadFailure } from '../../messages/LoadFailure.js';
import { PaneHeader } from '../../messages/PaneHeader.js';

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0, overflow: 'auto' };
const FITTED_IMAGE_STYLE = { display: 'block', width: '100%', height: '100%', objectFit: 'scale-down' };
const ZOOMED_IMAGE_STYLE = { display: 'block', width: '150%' };

function PageSkeleton() {
  const { t } = useTranslation();
  return (
    <YStack role="progressbar" aria-label={t('loading')} flex={1} alignItems="center" justifyContent="center">
      <Skeleton width={340} height={480} />
    </YStack>
  );
}

// The console runs only in a browser, whose own viewer shows a PDF.
function FileContent({ bytes, mime, title, isZoomed }) {
  const [objectUrl, setObjectUrl] = useState(null);
  useEffect(() => {
    const url = URL.createObjectURL(new Blob([bytes], { type: mime }));
    setObjectUrl(url);
    return () => URL.revokeObjectURL(url);
  }, [bytes, mime]);

  if (!objectUrl) {
    return null;
  }
  if (mime === 'application/pdf') {
    return <iframe title={title} src={objectUrl} style={FRAME_STYLE} />;
  }
  return (
    <div tabIndex={0} style={FRAME_STYLE}>
      <img alt={title} src={objectUrl} style={isZoomed ? ZOOMED_IMAGE_STYLE : FITTED_IMAGE_STYLE} />
    </div>
  );
}

/**
 * @param {{ files: { document: import('@sorotta/domain/cases/types.js').CaseDocument, title: string }[], index: number,
 *   onIndexChange: (index: number) => void, onClose: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function FileViewer({ files, index, onIndexChange, onClose }) {
  const { t } = useTranslation('console');
  const { actions, platform } = useServices();
  const [isZoomed, setIsZoomed] = useState(false);
  const { document, title } = files[index];
  const { fileId, mime } = document;
  const {
    data: bytes,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['sharedFile', fileId],
    queryFn: () => actions.readDocumentBytes(document),
    staleTime: 'static',
    gcTime: 0,
  });
  const saveFile = () =>
    platform.sharing.shareFile({ fileName: createFileName(title, EXTENSIONS_BY_MIME[mime]), mime, bytes });

  useEffect(() => {
    const actionsByKey = {
      Escape: onClose,
      ArrowLeft: () => onIndexChange(Math.max(index - 1, 0)),
      ArrowRight: () => onIndexChange(Math.min(index + 1, files.length - 1)),
    };
    const handleKeyDown = ({ key }) => actionsByKey[key]?.();
    globalThis.addEventListener('keydown', handleKeyDown);
    return () => globalThis.removeEventListener('keydown', handleKeyDown);
  }, [index, files.length, onIndexChange, onClose]);

  return (
    <Overlay label={title} onClose={onClose}>
      <YStack
        flex={1}
        alignSelf="center"
        width="92%"
        maxWidth={1100}
        marginVertical="$xl"
        overflow="hidden"
        borderRadius="$large"
        backgroundColor="$background"
        position="relative"
      >
        <PaneHeader title={title} subtitle={`${index + 1} / ${files.length}`}>
          <IconButton
            icon="chevron-left"
            label={t('files.previous')}
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <IconButton
            icon="chevron-right"
            label={t('files.next')}
            isDisabled={index === files.length - 1}
            onPress={() => onIndexChange(index + 1)}
          />
          <IconButton
            icon={isZoomed ? 'zoom-out' : 'zoom-in'}
            label={t('files.zoom')}
            isDisabled={!bytes || mime === 'application/pdf'}
            onPress={() => setIsZoomed(!isZoomed)}
          />
          <IconButton icon="download" label={t('common:save')} isDisabled={!bytes} onPress={saveFile} />
          <IconButton icon="x" label={t('common:close')} onPress={onClose} />
        </PaneHeader>
        <YStack flex={1} position="relative" padding={bytes ? 0 : '$xl'}>
          {bytes && <FileContent key={fileId} bytes={bytes} mime={mime} title={title} isZoomed={isZoomed} />}
          {!bytes && (isError ? <LoadFailure title={t('files.failed')} onRetry={refetch} /> : <PageSkeleton />)}
        </YStack>
      </YStack>
    </Overlay>
  );
}
