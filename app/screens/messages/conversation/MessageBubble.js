import { memo } from 'react';
import { Divider, IconTile, Text, XStack, YStack } from '../../../components/index.js';
import { useLayout } from '../../../theme/useLayout.js';
import { MessagePhoto } from './MessagePhoto.js';
import { useMessageText } from './useMessageText.js';

const TAIL_RADIUS = 4;
const PARAGRAPH_SEPARATOR = '\n\n';

// The assistant ends a sourced answer with a paragraph that dates the source.
function splitSourceNote({ text, details }) {
  const index = details?.sourceUrl ? text.lastIndexOf(PARAGRAPH_SEPARATOR) : -1;
  return index < 0 ? { body: text } : { body: text.slice(0, index), sourceNote: text.slice(index).trim() };
}

/**
 * @type {import('react').ComponentType<{ message: import('../../../services/chat/createChatStore.js').Message,
 *   isOwn: boolean }>}
 */
export const MessageBubble = memo(function MessageBubble({ message, isOwn }) {
  const { isLargeText } = useLayout();
  const event = useMessageText().describeEvent(message);
  const { body, sourceNote } = splitSourceNote(message);
  const isFilled = isOwn && !event && !message.photoKey && !message.errorCode;
  const outlineColor = message.errorCode ? '$error' : '$divider';

  return (
    <YStack
      testID={`message-${message.kind ?? 'outgoing'}`}
      gap="$sm"
      paddingHorizontal={message.photoKey ? '$xs' : 14}
      paddingVertical={message.photoKey ? '$xs' : 10}
      borderRadius="$large"
      {...{ [isOwn ? 'borderBottomRightRadius' : 'borderBottomLeftRadius']: TAIL_RADIUS }}
      borderWidth={1}
      borderColor={isFilled ? '$primary' : outlineColor}
      backgroundColor={isFilled ? '$primary' : '$card'}
    >
      {event && (
        <XStack alignItems="center" gap="$md" paddingVertical={2}>
          {!isLargeText && <IconTile icon={event.icon} tone={event.tone} size={36} />}
          <YStack flexShrink={1}>
            <Text variant={message.kind === 'quote' ? 'heading' : 'strong'}>{event.title}</Text>
            {Boolean(event.subtitle) && <Text variant="secondary">{event.subtitle}</Text>}
          </YStack>
        </XStack>
      )}
      {Boolean(message.photoKey) && <MessagePhoto message={message} />}
      {Boolean(body) && (
        <Text selectable color={isFilled ? '$onPrimary' : '$color'}>
          {body}
        </Text>
      )}
      {Boolean(sourceNote) && (
        <>
          <Divider />
          <Text variant="caption">{sourceNote}</Text>
        </>
      )}
    </YStack>
  );
});
