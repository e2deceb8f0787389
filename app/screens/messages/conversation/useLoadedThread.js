import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner, EmptyState } from '../../../components/index.js';
import { useChat } from '../../../hooks/useChat.js';
import { useServices } from '../../../hooks/useServices.js';
import { LoadFailure } from '../LoadFailure.js';
import { ConversationSkeleton } from './ConversationSkeleton.js';

function ThreadPlaceholder({ query: { isFetching, error, refetch } }) {
  const { t } = useTranslation('messages');
  if (isFetching) {
    return <ConversationSkeleton />;
  }
  return error && error.status !== 404 ? (
    <LoadFailure title={t('loadFailed.title')} onRetry={refetch} />
  ) : (
    <EmptyState illustration="messages" title={t('unavailable')} message={t('unavailableMessage')} />
  );
}

/**
 * Loads a thread and the messages that the device lacks.
 *
 * @param {string} threadId
 * @returns {{ thread: import('../../../services/chat/createChatStore.js').Thread | undefined, isLoading: boolean,
 *   placeholder: import('react').ReactNode, failureNotice: import('react').ReactNode }} `placeholder` replaces a missing
 *   thread. `failureNotice` goes above a thread whose messages did not load.
 */
export function useLoadedThread(threadId) {
  const { t } = useTranslation('messages');
  const { chat } = useServices();
  const thread = useChat(({ threads }) => threads[threadId]);
  const isConnected = useChat(({ connectionStatus }) => connectionStatus === 'connected');
  const query = useQuery({
    // Staff lose a thread's messages on a withdrawal, and need them again after new consent.
    queryKey: ['thread', threadId, thread?.consentAt],
    queryFn: () => chat.loadThread(threadId).then(() => threadId),
  });
  const placeholder = <ThreadPlaceholder query={query} />;
  const failureNotice = isConnected && query.isError && (
    <Banner
      tone="warning"
      borderRadius={0}
      title={t('historyFailed')}
      actionLabel={t('common:retry')}
      onPress={() => query.refetch()}
    />
  );
  return { thread, placeholder, failureNotice, isLoading: query.isFetching };
}
