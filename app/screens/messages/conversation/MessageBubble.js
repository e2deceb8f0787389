import { IconTile, Text, XStack, YStack } from '../../../components/index.js';
import { MessagePhoto } from './MessagePhoto.js';
import { useMessageText } from './useMessageText.js';

const TAIL_RADIUS = 4;

/**
 * @param {{ message: import('../../../services/chat/createChatStore.js').Message, isOwn: boolean }} props
 * @returns {import('react').ReactNode}
 */
export function MessageBubble({ message, isOwn }) {
  const event = useMessageText().describeEvent(message);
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
          <IconTile icon={event.icon} tone={event.tone} size={36} />
          <YStack flexShrink={1}>
            <Text variant={message.kind === 'quote' ? 'heading' : 'strong'}>{event.title}</Text>
            {Boolean(event.subtitle) && <Text variant="secondary">{event.subtitle}</Text>}
          </YStack>
        </XStack>
      )}
      {Boolean(message.photoKey) && <MessagePhoto message={message} />}
      {Boolean(message.text) && (
        <Text selectable color={isFilled ? '$onPrimary' : '$color'}>
          {message.text}
        </Text>
      )}
    </YStack>
  );
}
