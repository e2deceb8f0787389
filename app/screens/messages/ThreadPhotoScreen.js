import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/index.js';
import { useServices } from '../../hooks/useServices.js';
import { CaptureFlow } from '../capture/CaptureFlow.js';
import { SINGLE_PHOTO_OPTIONS } from '../capture/captureOptions.js';

/**
 * Captures a photo and sends it in a thread. With `caseId` and `docCode`, it also files the photo in that slot.
 *
 * @param {import('../../navigation/routes.js').ScreenProps<{ threadId: string, caseId?: string, docCode?: string }>} props
 * @returns {import('react').ReactNode}
 */
export function ThreadPhotoScreen({ navigation, route }) {
  const { threadId, caseId, docCode } = route.params;
  const { t } = useTranslation('messages');
  const { chat, actions } = useServices();
  const showToast = useToast();

  async function sendPhoto(file) {
    const photoKey = await chat.uploadPhoto(file.bytes);
    if (caseId) {
      await actions.addDocument(caseId, { ...file, docCode });
      showToast(t('photo.filed'));
    }
    chat.sendMessage(threadId, { photoKey });
  }

  return (
    <CaptureFlow
      title={t('menu.photo')}
      options={SINGLE_PHOTO_OPTIONS}
      onSave={sendPhoto}
      onFinish={() => navigation.goBack()}
    />
  );
}
