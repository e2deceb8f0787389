import { Icon, Text, Touchable } from '../../../components/index.js';
import { useChat } from '../../../hooks/useChat.js';
import { useServices } from '../../../hooks/useServices.js';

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
  if (!isIdle || thread.lockReason) {
    return null;
  }
  return questions.map((text) => (
    <Touchable
      key={text}
      testID="suggested-question"
      flexDirection="row"
      alignItems="center"
      gap="$sm"
      maxWidth="100%"
      paddingHorizontal="$md"
      paddingVertical="$sm"
      borderRadius="$input"
      borderWidth={1}
      borderColor="$inputBorder"
      backgroundColor="$card"
      onPress={() => chat.sendMessage(thread.id, { text })}
    >
      <Icon name="circle-help" size={18} color="$primary" />
      <Text variant="secondary" color="$color">
        {text}
      </Text>
    </Touchable>
  ));
}
