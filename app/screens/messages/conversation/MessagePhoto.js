import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { Button, Skeleton, Touchable } from '../../../components/index.js';
import { useRequestErrorToast } from '../../../hooks/useRequestErrorToast.js';
import { useServices } from '../../../hooks/useServices.js';
import { RADIUS } from '../../../theme/tokens.js';
import { PhotoSheet } from './PhotoSheet.js';

const THUMBNAIL_SIZE = { width: 220, height: 165 };

/**
 * @param {{ message: import('../../../services/chat/createChatStore.js').Message }} props
 * @returns {import('react').ReactNode}
 */
export function MessagePhoto({ message: { threadId, photoKey, sequence } }) {
  const { t } = useTranslation('messages');
  const { chat, platform } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const {
    data: uri,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['messagePhoto', photoKey],
    queryFn: () => chat.downloadPhoto(threadId, photoKey),
    // The thread serves a photo only once it has stored the message.
    enabled: Boolean(sequence),
    staleTime: 'static',
  });
  const { mutate: savePhoto } = useMutation({
    async mutationFn() {
      const bytes = await platform.temporaryFiles.read(uri);
      await platform.sharing.shareFile({ fileName: `${t('photo.label')} ${sequence}.jpg`, mime: 'image/jpeg', bytes });
    },
    onError: useRequestErrorToast(),
  });

  if (isError) {
    return (
      <Button
        isCompact
        variant="text"
        icon="refresh-cw"
        label={t('photo.reload')}
        flexDirection="column"
        width={THUMBNAIL_SIZE.width}
        minHeight={THUMBNAIL_SIZE.height}
        backgroundColor="$background"
        onPress={() => refetch()}
      />
    );
  }
  if (!uri) {
    return <Skeleton {...THUMBNAIL_SIZE} />;
  }
  return (
    <>
      <Touchable testID="message-photo" aria-label={t('photo.open')} onPress={() => setIsOpen(true)}>
        <Image aria-hidden source={{ uri }} style={{ ...THUMBNAIL_SIZE, borderRadius: RADIUS.input }} />
      </Touchable>
      {isOpen && (
        <PhotoSheet
          uri={uri}
          title={t('photo.label')}
          footer={<Button variant="outline" icon="download" label={t('common:save')} onPress={() => savePhoto()} />}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
