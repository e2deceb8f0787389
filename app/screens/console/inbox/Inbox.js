import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { UnreadBadge } from '../../../components/UnreadBadge.js';
import { useUnreadCount } from '../../../hooks/useChat.js';
import { Tabs } from '../Tabs.js';
import { CaseList } from './CaseList.js';
import { ThreadList } from './ThreadList.js';

/**
 * @typedef {{ threadId: string, caseId?: string }} Selection
 * @typedef {{ selection: Selection | null, onSelect: (selection: Selection) => void }} InboxProps
 */

const LISTS = { cases: CaseList, threads: ThreadList };

/**
 * @param {InboxProps} props
 * @returns {import('react').ReactNode}
 */
export function Inbox(props) {
  const { t } = useTranslation('console');
  const unreadCount = useUnreadCount();
  const [listName, setListName] = useState('cases');
  const List = LISTS[listName];
  return (
    <>
      <Tabs
        testIdPrefix="inbox-tab"
        tabs={[
          { name: 'cases', label: t('inbox.cases') },
          { name: 'threads', label: t('inbox.threads'), badge: <UnreadBadge count={unreadCount} /> },
        ]}
        selectedName={listName}
        minHeight={61}
        backgroundColor="$card"
        onSelect={setListName}
      />
      <List {...props} />
    </>
  );
}
