import { useTranslation } from 'react-i18next';
import { Button, Text, XStack, YStack } from '../../../components/index.js';
import { useAnnouncement } from '../../../components/useAnnouncement.js';
import { useServices } from '../../../hooks/useServices.js';

const LOCK_CODES = ['consent_required', 'awaiting_quote', 'plan_required', 'quota_exceeded'];

/**
 * Says why a message was not sent, and offers to send it again or to take its text back into the message box.
 *
 * @param {{ message: import('../../../services/chat/createChatStore.js').OutgoingMessage }} props
 * @returns {import('react').ReactNode}
 */
export function DeliveryFailure({ message: { id, threadId, text, errorCode } }) {
  const { t } = useTranslation('messages');
  const { chat } = useServices();
  const reason = LOCK_CODES.includes(errorCode) && t(`locks.${errorCode}.title`);
  const failureText = [t('notSent'), reason].filter(Boolean).join(' · ');
  useAnnouncement(failureText);

  function restoreDraft() {
    chat.store.setDraft(threadId, [chat.store.getState().drafts[threadId], text].filter(Boolean).join('\n'));
    chat.discardMessage(id);
  }

  return (
    <YStack alignSelf="stretch" alignItems="flex-end">
      <Text role="alert" variant="caption" color="$error" textAlign="right">
        {failureText}
      </Text>
      <XStack flexWrap="wrap" justifyContent="flex-end" maxWidth="100%" marginRight={-12}>
        <Button isCompact variant="text" label={t(text ? 'common:edit' : 'common:delete')} onPress={restoreDraft} />
        <Button isCompact variant="text" label={t('common:retry')} onPress={() => chat.retryMessages(threadId)} />
      </XStack>
    </YStack>
  );
}
