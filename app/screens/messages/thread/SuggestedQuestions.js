import { Button } from '../../../components/index.js';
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
    <Button
      key={text}
      testID="suggested-question"
      isCompact
      variant="outline"
      borderRadius="$sheet"
      paddingHorizontal="$lg"
      label={text}
      onPress={() => chat.sendMessage(thread.id, { text })}
    />
  ));
}
