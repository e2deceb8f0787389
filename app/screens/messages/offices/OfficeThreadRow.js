import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/index.js';
import { UnreadBadge } from '../../../components/UnreadBadge.js';
import { useOfficeThread } from '../../../hooks/useChat.js';
import { useOpenRoute } from '../thread/useOpenRoute.js';

/**
 * A row that opens the thread with an office.
 *
 * @param {{ officeId: string }} props
 * @returns {import('react').ReactNode}
 */
export function OfficeThreadRow({ officeId }) {
  const { t } = useTranslation('send');
  const openRoute = useOpenRoute();
  const thread = useOfficeThread(officeId);
  return (
    <ListRow
      testID="open-office-thread"
      icon="message-circle"
      title={t('messageOffice')}
      subtitle={thread?.office.name}
      trailing={thread?.unreadCount > 0 ? <UnreadBadge count={thread.unreadCount} /> : undefined}
      onPress={() => (thread ? openRoute('Thread', { threadId: thread.id }) : openRoute('Messages'))}
    />
  );
}
