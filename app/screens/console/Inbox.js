import { CASE_STATE_ORDER, isInPreparation } from '@sorotta/domain/cases/caseStates.js';
import { getProcedure } from '@sorotta/domain/procedures/index.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  Button,
  Chip,
  ChoiceChip,
  EmptyState,
  ErrorState,
  Input,
  SkeletonList,
  XStack,
} from '../../components/index.js';
import { useChat, useThreads, useUnreadCount } from '../../hooks/useChat.js';
import { useRequestErrorToast } from '../../hooks/useRequestErrorToast.js';
import { useServices } from '../../hooks/useServices.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { SPACE } from '../../theme/tokens.js';
import { useMessageText } from '../messages/conversation/useMessageText.js';
import { ThreadRow } from '../messages/ThreadRow.js';
import { Tabs } from './Tabs.js';
import { useSharedCases, useStaff } from './useConsoleQueries.js';

const MAX_SEARCH_LENGTH = 200;
const LIST_STYLE = { flexGrow: 1, gap: SPACE.md, padding: SPACE.md };
const STATE_TONES = { sent: 'warning', received: 'info', filed: 'accent', decided: 'primary' };

function StateFilter({ state, onChange }) {
  const { t } = useTranslation('console');
  const isAdvisor = useStaff()?.role === 'advisor';
  const states = CASE_STATE_ORDER.filter((candidate) => isAdvisor || !isInPreparation(candidate));
  return (
    <XStack role="radiogroup" aria-label={t('inbox.stateFilter')} flexWrap="wrap" gap="$xs">
      {[undefined, ...states].map((candidate) => (
        <ChoiceChip
          key={candidate ?? 'all'}
          label={candidate ? t(`case:states.${candidate}`) : t('inbox.all')}
          isSelected={candidate === state}
          minHeight={34}
          paddingHorizontal={10}
          paddingVertical="$xs"
          onPress={() => onChange(candidate)}
        />
      ))}
    </XStack>
  );
}

function CaseList({ selection, onSelect }) {
  const { t } = useTranslation('console');
  const localize = useLocalizedText();
  const [search, setSearch] = useState('');
  const [state, setState] = useState();
  const query = useSharedCases({ search: search.trim().slice(0, MAX_SEARCH_LENGTH), state });
  const emptyKey = search || state ? 'noMatches' : 'noCases';
  return (
    <>
      <Input
        icon="search"
        aria-label={t('inbox.search')}
        placeholder={t('inbox.search')}
        value={search}
        onChangeText={setSearch}
      />
      <StateFilter state={state} onChange={setState} />
      {!query.data && (query.isError ? <ErrorState onRetry={query.refetch} /> : <SkeletonList rowCount={3} />)}
      {query.data?.length === 0 && (
        <EmptyState title={t(`inbox.${emptyKey}.title`)} message={t(`inbox.${emptyKey}.message`)} />
      )}
      {query.data?.map(({ caseId, threadId, ...sharedCase }) => (
        <ThreadRow
          key={caseId}
          testID={`inbox-case-${caseId}`}
          icon="files"
          tone={STATE_TONES[sharedCase.state] ?? 'neutral'}
          title={sharedCase.applicantName}
          preview={localize(getProcedure(sharedCase.procedureCode).title)}
          updatedAt={sharedCase.updatedAt}
          unreadCount={sharedCase.unreadCount}
          isSelected={caseId === selection?.caseId}
          onPress={() => onSelect({ caseId, threadId })}
        >
          <Chip tone={STATE_TONES[sharedCase.state]} label={t(`case:states.${sharedCase.state}`)} />
          {sharedCase.fileCount > 0 && <Chip label={t('files.count', { count: sharedCase.fileCount })} />}
          {sharedCase.addedFileCount > 0 && (
            <Chip tone="info" label={t('files.addedCount', { addedCount: sharedCase.addedFileCount })} />
          )}
        </ThreadRow>
      ))}
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('inbox.more')}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}

function ThreadList({ selection, onSelect }) {
  const { t } = useTranslation('console');
  const { chat } = useServices();
  const { summarizeMessage } = useMessageText();
  const threads = useThreads();
  const [status, nextOffset] = useChat((state) => [state.threadListStatus, state.nextThreadOffset]);
  const nextPage = useMutation({ mutationFn: () => chat.loadThreads(nextOffset), onError: useRequestErrorToast() });
  if (threads.length === 0) {
    return {
      loading: <SkeletonList rowCount={3} />,
      failed: <ErrorState onRetry={chat.refreshThreads} />,
      loaded: (
        <EmptyState illustration="messages" title={t('messages:office.summary')} message={t('inbox.noThreads')} />
      ),
    }[status];
  }
  return (
    <>
      {threads.map(({ id, client, lastMessage, unreadCount, lockReason, openQuoteId }) => (
        <ThreadRow
          key={id}
          testID={`inbox-thread-${id}`}
          icon="user"
          tone="info"
          title={client.name ?? t('thread.unnamedClient')}
          preview={lastMessage ? summarizeMessage(lastMessage) : t('messages:office.summary')}
          updatedAt={lastMessage?.sentAt}
          unreadCount={unreadCount}
          isSelected={id === selection?.threadId}
          onPress={() => onSelect({ threadId: id })}
        >
          {lockReason === 'awaiting_quote' && !openQuoteId && (
            <Chip tone="warning" label={t('messages:locks.awaiting_quote.title')} />
          )}
        </ThreadRow>
      ))}
      {nextOffset !== null && (
        <Button
          variant="text"
          label={t('inbox.more')}
          isLoading={nextPage.isPending}
          onPress={() => nextPage.mutate()}
        />
      )}
    </>
  );
}

const LISTS = { cases: CaseList, threads: ThreadList };

/**
 * @param {{ selection: { threadId: string, caseId?: string } | null,
 *   onSelect: (selection: { threadId: string, caseId?: string }) => void }} props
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
          { name: 'threads', label: t('inbox.threads'), unreadCount },
        ]}
        selectedName={listName}
        minHeight={61}
        backgroundColor="$card"
        onSelect={setListName}
      />
      <ScrollView contentContainerStyle={LIST_STYLE}>
        <List {...props} />
      </ScrollView>
    </>
  );
}
