import { Icon, ListCard, Text, Touchable } from '../../../components/index.js';
import { useChat } from '../../../hooks/useChat.js';
import { useServices } from '../../../hooks/useServices.js';

// The chat view's limit for a bubble.
const MAX_WIDTH = 440;

/**
 * Questions that the user can put to the assistant with one tap.
 *
 * @param {{ thread: import('../../../services/chat/createChatStore.js').Thread, questions: string[] }} props
 * @returns {import('react').ReactNode}
 */
export function SuggestedQuestions({ thread, questions }) {
  const { chat } = useServices();
  const isIdle = useChat(
    ({ connectionStatus, outbox }) =>
      connectionStatus === 'connected' && !outbox.some(({ threadId }) => threadId === thread.id),
  );
  if (!isIdle || thread.lockReason || questions.length === 0) {
    return null;
  }
  return (
    <ListCard width="100%" maxWidth={MAX_WIDTH} paddingHorizontal={14} paddingVertical={2}>
      {questions.map((text) => (
        <Touchable
          key={text}
          testID="suggested-question"
          flexDirection="row"
          alignItems="center"
          gap="$sm"
          paddingVertical={10}
          onPress={() => chat.sendMessage(thread.id, { text })}
        >
          <Text variant="secondary" color="$color" flex={1}>
            {text}
          </Text>
          <Icon name="arrow-up" size={18} color="$primary" />
        </Touchable>
      ))}
    </ListCard>
  );
}
