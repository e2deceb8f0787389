import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner, BottomSheet, Button, InlineError } from '../../../components/index.js';
import { useServices } from '../../../hooks/useServices.js';
import { ConsentTerms } from './ConsentTerms.js';

/**
 * An open sheet that asks for consent to message `office`.
 *
 * @param {{ office: import('../../../services/chat/createChatStore.js').Office, onClose: () => void,
 *   onConsent?: (thread: import('../../../services/chat/createChatStore.js').Thread) => void }} props
 * @returns {import('react').ReactNode}
 */
export function ConsentSheet({ office, onClose, onConsent }) {
  const { t } = useTranslation('messages');
  const { chat } = useServices();
  const { mutate, isPending, isError } = useMutation({
    mutationFn: () => chat.grantConsent(office.id),
    onSuccess(thread) {
      onClose();
      onConsent?.(thread);
    },
  });
  return (
    <BottomSheet
      isOpen
      title={t('consent.title')}
      subtitle={office.name}
      footer={
        <>
          {isError && <InlineError message={t('loadFailed.message')} />}
          <Button testID="grant-consent" label={t('consent.agree')} isLoading={isPending} onPress={() => mutate()} />
        </>
      }
      onClose={onClose}
    >
      <ConsentTerms />
      <Banner message={t('consent.freeMessages')} />
    </BottomSheet>
  );
}
