import { useTranslation } from 'react-i18next';
import { ListRow, Text } from '../../../components/index.js';
import { UnreadBadge } from '../../../components/UnreadBadge.js';
import { useOfficeThread } from '../../../hooks/useChat.js';
import { useMessageText } from '../conversation/useMessageText.js';
import { useOpenRoute } from '../thread/useOpenRoute.js';

/**
 * A row that opens the thread with an office, and shows its last message while that is unread.
 *
 * @param {{ officeId: string }} props
 * @returns {import('react').ReactNode}
 */
export function OfficeThreadRow({ officeId }) {
  const { t } = useTranslation('send');
  const openRoute = useOpenRoute();
  const { summarizeMessage } = useMessageText();
  const thread = useOfficeThread(officeId);
  const hasUnread = thread?.unreadCount > 0;
  return (
    <ListRow
      testID="open-office-thread"
      icon="message-circle"
      title={t('messageOffice')}
      subtitle={thread?.office.name}
      trailing={hasUnread ? <UnreadBadge count={thread.unreadCount} /> : undefined}
      onPress={() => (thread ? openRoute('Thread', { threadId: thread.id }) : openRoute('Messages'))}
    >
      {hasUnread && (
        <Text variant="label" numberOfLines={2}>
          {summarizeMessage(thread.lastMessage)}
        </Text>
      )}
    </ListRow>
  );
}
