import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../../components/index.js';
import { useChat, useThreads } from '../../../hooks/useChat.js';
import { useServices } from '../../../hooks/useServices.js';
import { useMessageText } from '../../messages/conversation/useMessageText.js';
import { ThreadRow } from '../../messages/ThreadRow.js';
import { InboxList } from './InboxList.js';

function ClientThreadRow({ thread: { id, client, lastMessage, unreadCount, lockReason, openQuoteId }, ...cardProps }) {
  const { t } = useTranslation('console');
  const { summarizeMessage } = useMessageText();
  return (
    <ThreadRow
      testID={`inbox-thread-${id}`}
      icon="user"
      tone="info"
      title={client.name ?? t('thread.unnamedClient')}
      preview={lastMessage ? summarizeMessage(lastMessage) : t('messages:office.summary')}
      updatedAt={lastMessage?.sentAt}
      unreadCount={unreadCount}
      {...cardProps}
    >
      {lockReason === 'awaiting_quote' && !openQuoteId && (
        <Chip tone="warning" label={t('messages:locks.awaiting_quote.title')} />
      )}
    </ThreadRow>
  );
}

/**
 * @param {import('./Inbox.js').InboxProps} props
 * @returns {import('react').ReactNode}
 */
export function ThreadList({ selection, onSelect }) {
  const { t } = useTranslation('console');
  const { chat } = useServices();
  const threads = useThreads();
  const [status, nextOffset] = useChat((state) => [state.threadListStatus, state.nextThreadOffset]);
  const { mutate: loadPage, isPending } = useMutation({ mutationFn: (offset) => chat.loadThreads(offset) });
  return (
    <InboxList
      items={threads}
      getKey={({ id }) => id}
      renderRow={(thread) => (
        <ClientThreadRow
          thread={thread}
          isSelected={thread.id === selection?.threadId}
          onPress={() => onSelect({ threadId: thread.id })}
        />
      )}
      emptyNotice={{ icon: 'message-circle', title: t('messages:office.summary'), message: t('inbox.noThreads') }}
      isLoading={status === 'loading' || isPending}
      hasFailed={status === 'failed'}
      hasNextPage={nextOffset !== null}
      onLoadNextPage={() => loadPage(nextOffset)}
      onRetry={() => loadPage(0)}
    />
  );
}
