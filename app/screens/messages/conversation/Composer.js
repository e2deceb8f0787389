import { MAX_MESSAGE_LENGTH } from '@sorotta/domain/limits.js';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  IconButton,
  InlineError,
  Input,
  OfflineNotice,
  Text,
  XStack,
  YStack,
} from '../../../components/index.js';
import { useChat } from '../../../hooks/useChat.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useServices } from '../../../hooks/useServices.js';
import { CONTROL_HEIGHT } from '../../../theme/tokens.js';

const INPUT_STYLE = { maxHeight: 140 };

/**
 * The message box. It is disabled, with a notice, while the device is offline, the socket is down, or `lockNotice` is
 * given.
 *
 * @param {{ threadId: string, placeholder: string, caption?: string, lockNotice?: import('react').ReactNode,
 *   onOpenMenu?: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function Composer({ threadId, placeholder, caption, lockNotice, onOpenMenu }) {
  const { t } = useTranslation('messages');
  const { chat } = useServices();
  const isOnline = useIsOnline();
  const connectionStatus = useChat((state) => state.connectionStatus);
  const draft = useChat(({ drafts }) => drafts[threadId] ?? '');

  const isDisabled = !isOnline || connectionStatus === 'reconnecting' || Boolean(lockNotice);
  const text = draft.trim();
  const isTooLong = [...text].length > MAX_MESSAGE_LENGTH;
  const canSend = !isDisabled && !isTooLong && text !== '';

  function sendDraft() {
    if (canSend) {
      chat.sendMessage(threadId, { text });
      chat.store.setDraft(threadId, '');
    }
  }

  // Enter alone confirms a Japanese or Chinese conversion, so a hardware keyboard sends with a modifier.
  function handleKeyPress({ nativeEvent: { key, ctrlKey, metaKey } }) {
    if (key === 'Enter' && (ctrlKey || metaKey)) {
      sendDraft();
    }
  }

  function renderNotice() {
    if (!isOnline) {
      return <OfflineNotice message={t('offline')} />;
    }
    if (connectionStatus === 'reconnecting') {
      return (
        <Banner
          testID="reconnecting-notice"
          role="alert"
          tone="warning"
          icon="refresh-cw"
          message={t('reconnecting')}
        />
      );
    }
    return (
      lockNotice ||
      (caption && (
        <Text testID="free-count" variant="caption" textAlign="center">
          {caption}
        </Text>
      ))
    );
  }

  return (
    <YStack gap="$sm" paddingHorizontal="$md" paddingVertical={10} borderTopWidth={1} borderColor="$divider">
      {renderNotice()}
      {isTooLong && <InlineError message={t('tooLong', { maxLength: MAX_MESSAGE_LENGTH })} />}
      <XStack alignItems="flex-end" gap="$sm">
        {onOpenMenu && (
          <IconButton
            testID="thread-menu"
            icon="plus"
            size={26}
            color="$primary"
            label={t('menu.title')}
            height={CONTROL_HEIGHT}
            marginHorizontal={-4}
            isDisabled={!isOnline}
            onPress={onOpenMenu}
          />
        )}
        <YStack flex={1}>
          <Input
            testID="message-input"
            aria-label={placeholder}
            placeholder={placeholder}
            multiline
            minHeight={0}
            style={INPUT_STYLE}
            readOnly={isDisabled}
            hasError={isTooLong}
            value={draft}
            onChangeText={(value) => chat.store.setDraft(threadId, value)}
            onKeyPress={handleKeyPress}
          />
        </YStack>
        <IconButton
          testID="send-message"
          icon="arrow-up"
          color="$onPrimary"
          label={t('send')}
          width={CONTROL_HEIGHT}
          height={CONTROL_HEIGHT}
          backgroundColor={canSend ? '$primary' : '$neutralTint'}
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </XStack>
    </YStack>
  );
}
