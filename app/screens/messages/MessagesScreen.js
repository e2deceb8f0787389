import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Chip,
  EmptyState,
  ListCard,
  ListRow,
  OfflineNotice,
  Screen,
  Section,
  SkeletonList,
  XStack,
  YStack,
} from '../../components/index.js';
import { useChat, useThreads } from '../../hooks/useChat.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServices } from '../../hooks/useServices.js';
import { useLayout } from '../../theme/useLayout.js';
import { ConversationSkeleton } from './conversation/ConversationSkeleton.js';
import { useMessageText } from './conversation/useMessageText.js';
import { getThreadTile } from './getThreadTile.js';
import { LoadFailure } from './LoadFailure.js';
import { OfficeDetailsButton } from './offices/OfficeDetailsButton.js';
import { PaneHeader } from './PaneHeader.js';
import { ApplicantThread } from './thread/ApplicantThread.js';
import { ThreadFrame } from './ThreadFrame.js';
import { ThreadRow } from './ThreadRow.js';
import { useThreadText } from './useThreadText.js';

const LOCK_TONES = {
  consent_required: 'neutral',
  awaiting_quote: 'warning',
  quota_exceeded: 'warning',
  plan_required: 'accent',
};

function ApplicantThreadRow({ thread, ...cardProps }) {
  const { t } = useTranslation('messages');
  const { summarizeMessage } = useMessageText();
  const { getTitle, getFreeCountText } = useThreadText();
  const { kind, lastMessage, lockReason, openQuoteId, consentAt } = thread;

  function getStatus() {
    if (openQuoteId && consentAt) {
      return { tone: 'accent', label: t('quote.waiting') };
    }
    return lockReason
      ? { tone: LOCK_TONES[lockReason], label: t(`locks.${lockReason}.title`) }
      : { label: getFreeCountText(thread) };
  }

  const status = getStatus();
  return (
    <ThreadRow
      testID={`thread-row-${kind}`}
      {...getThreadTile(thread)}
      title={getTitle(thread)}
      preview={lastMessage ? summarizeMessage(lastMessage) : t(`${kind}.summary`)}
      updatedAt={lastMessage?.sentAt}
      unreadCount={thread.unreadCount}
      {...cardProps}
    >
      {status.label && <Chip {...status} />}
    </ThreadRow>
  );
}

function UnloadedList() {
  const { t } = useTranslation('messages');
  const { chat } = useServices();
  const { isWide } = useLayout();
  const hasFailed = useChat(({ threadListStatus }) => threadListStatus === 'failed');
  if (!useIsOnline()) {
    return <EmptyState illustration="offline" title={t('offlineTitle')} message={t('offlineMessage')} />;
  }
  if (hasFailed) {
    return <LoadFailure title={t('loadFailed.title')} onRetry={chat.refreshThreads} />;
  }
  return (
    <XStack flexGrow={1} gap="$xl">
      <YStack flex={3}>
        <SkeletonList rowCount={3} />
      </YStack>
      {isWide && (
        <ThreadFrame flex={5} marginVertical={0}>
          <ConversationSkeleton />
        </ThreadFrame>
      )}
    </XStack>
  );
}

/**
 * @param {import('../../navigation/routes.js').ScreenProps} props
 * @returns {import('react').ReactNode}
 */
export function MessagesScreen({ navigation }) {
  const { t } = useTranslation('messages');
  const { chat } = useServices();
  const { isWide } = useLayout();
  const { getTitle } = useThreadText();
  const isOnline = useIsOnline();
  const threads = useThreads();
  const [selectedId, setSelectedId] = useState();
  const screenProps = { testID: 'messages-screen', title: t('common:tabs.Messages'), onRefresh: chat.refreshThreads };
  const selectedThread = threads.find(({ id }) => id === selectedId) ?? threads.find(({ kind }) => kind === 'ai');
  if (!selectedThread) {
    return (
      <Screen {...screenProps} isWide>
        <UnloadedList />
      </Screen>
    );
  }

  const renderRows = (rowKind) =>
    threads
      .filter(({ kind }) => kind === rowKind)
      .map((thread) => (
        <ApplicantThreadRow
          key={thread.id}
          thread={thread}
          isSelected={isWide && thread === selectedThread}
          onPress={() => (isWide ? setSelectedId(thread.id) : navigation.navigate('Thread', { threadId: thread.id }))}
        />
      ));
  const threadList = (
    <YStack gap="$md">
      {renderRows('ai')}
      {renderRows('advisor')}
      <Section title={t('offices.section')} marginTop="$xs">
        {renderRows('office')}
        <ListCard>
          <ListRow
            testID="request-lawyer"
            icon="scale"
            tone="info"
            title={t('offices.title')}
            subtitle={t('offices.summary')}
            onPress={() => navigation.navigate('Offices')}
          />
        </ListCard>
      </Section>
    </YStack>
  );

  if (!isWide) {
    return (
      <Screen {...screenProps}>
        {!isOnline && <OfflineNotice message={t('offline')} />}
        {threadList}
      </Screen>
    );
  }
  return (
    <Screen {...screenProps} isWide isScrollable={false} sidebar={threadList}>
      <ThreadFrame marginLeft="$lg" marginRight="$xl">
        <PaneHeader title={getTitle(selectedThread)}>
          <OfficeDetailsButton thread={selectedThread} />
        </PaneHeader>
        <ApplicantThread key={selectedThread.id} threadId={selectedThread.id} />
      </ThreadFrame>
    </Screen>
  );
}
