import { MAX_MESSAGE_LENGTH } from '@sorotta/domain/limits.js';
import { useTranslation } from 'react-i18next';
import { IconButton, InlineError, Input, Text, XStack, YStack } from '../../../components/index.js';
import { useChat } from '../../../hooks/useChat.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { useServices } from '../../../hooks/useServices.js';
import { CONTROL_HEIGHT } from '../../../theme/tokens.js';
import { useLayout } from '../../../theme/useLayout.js';
import { ComposerNotice, MAX_BAR_FONT_SCALE } from './ComposerNotice.js';

const INPUT_STYLE = { maxHeight: 140 };

const getDraft = ({ drafts }, threadId) => drafts[threadId] ?? '';

// The only component that a keystroke re-renders.
function DraftInput({ threadId, ...inputProps }) {
  const { chat } = useServices();
  const draft = useChat((state) => getDraft(state, threadId));
  return (
    <Input
      multiline
      minHeight={0}
      style={INPUT_STYLE}
      value={draft}
      onChangeText={(text) => chat.store.setDraft(threadId, text)}
      {...inputProps}
    />
  );
}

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
  const { isLargeText } = useLayout();
  const connectionStatus = useChat((state) => state.connectionStatus);
  const { isEmpty, isTooLong } = useChat((state) => {
    const text = getDraft(state, threadId).trim();
    return { isEmpty: text === '', isTooLong: [...text].length > MAX_MESSAGE_LENGTH };
  });

  const isDisabled = !isOnline || connectionStatus === 'reconnecting' || Boolean(lockNotice);
  const canSend = !isDisabled && !isTooLong && !isEmpty;

  function sendDraft() {
    if (canSend) {
      chat.sendMessage(threadId, { text: getDraft(chat.store.getState(), threadId).trim() });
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
    const alertProps = { role: 'alert', tone: 'warning' };
    if (!isOnline) {
      return <ComposerNotice testID="offline-notice" icon="wifi-off" message={t('offline')} {...alertProps} />;
    }
    if (connectionStatus === 'reconnecting') {
      return (
        <ComposerNotice testID="reconnecting-notice" icon="refresh-cw" message={t('reconnecting')} {...alertProps} />
      );
    }
    if (lockNotice) {
      return lockNotice;
    }
    if (isTooLong) {
      return <InlineError message={t('tooLong', { maxLength: MAX_MESSAGE_LENGTH })} />;
    }
    return (
      caption && (
        <Text testID="free-count" variant="caption" textAlign="center" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {caption}
        </Text>
      )
    );
  }

  return (
    <YStack gap="$sm" paddingHorizontal="$md" paddingVertical={10} borderTopWidth={1} borderColor="$divider">
      {renderNotice()}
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
          <DraftInput
            testID="message-input"
            threadId={threadId}
            aria-label={placeholder}
            placeholder={isLargeText ? t('shortPlaceholder') : placeholder}
            readOnly={isDisabled}
            hasError={isTooLong}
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
