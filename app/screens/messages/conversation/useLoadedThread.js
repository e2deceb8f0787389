import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, SkeletonList, YStack } from '../../../components/index.js';
import { useChat } from '../../../hooks/useChat.js';
import { useServices } from '../../../hooks/useServices.js';

function ThreadPlaceholder({ query: { isFetching, error, refetch } }) {
  const { t } = useTranslation('messages');
  if (isFetching) {
    return <SkeletonList rowCount={3} />;
  }
  return error && error.status !== 404 ? (
    <ErrorState onRetry={refetch} />
  ) : (
    <EmptyState illustration="messages" title={t('unavailable')} />
  );
}

/**
 * Loads a thread and the messages that the device lacks.
 *
 * @param {string} threadId
 * @returns {{ thread: import('../../../services/chat/createChatStore.js').Thread | undefined,
 *   placeholder: import('react').ReactNode }} `placeholder` is the state to show while there is no thread.
 */
export function useLoadedThread(threadId) {
  const { chat } = useServices();
  const thread = useChat(({ threads }) => threads[threadId]);
  const query = useQuery({
    queryKey: ['thread', threadId],
    queryFn: () => chat.loadThread(threadId).then(() => threadId),
  });
  const placeholder = (
    <YStack flex={1} padding="$lg">
      <ThreadPlaceholder query={query} />
    </YStack>
  );
  return { thread, placeholder };
}
