import { CASE_STATE_ORDER, isInPreparation } from '@sorotta/domain/cases/caseStates.js';
import { getProcedure } from '@sorotta/domain/procedures/index.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChoiceChip, Input, XStack, YStack } from '../../../components/index.js';
import { useLocalizedText } from '../../../i18n/useLocalizedText.js';
import { ThreadRow } from '../../messages/ThreadRow.js';
import { useSharedCases, useStaff } from '../useConsoleQueries.js';
import { InboxList } from './InboxList.js';

const MAX_SEARCH_LENGTH = 200;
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
          paddingHorizontal="$sm"
          paddingVertical="$xs"
          onPress={() => onChange(candidate)}
        />
      ))}
    </XStack>
  );
}

function SharedCaseRow({ sharedCase, ...cardProps }) {
  const { caseId, applicantName, procedureCode, state, updatedAt, unreadCount, fileCount, addedFileCount } = sharedCase;
  const { t } = useTranslation('console');
  const localize = useLocalizedText();
  const tone = STATE_TONES[state] ?? 'neutral';
  return (
    <ThreadRow
      testID={`inbox-case-${caseId}`}
      icon="files"
      tone={tone}
      title={applicantName}
      preview={localize(getProcedure(procedureCode).title)}
      updatedAt={updatedAt}
      unreadCount={unreadCount}
      {...cardProps}
    >
      <Chip tone={tone} label={t(`case:states.${state}`)} />
      {fileCount > 0 && <Chip label={t('files.count', { count: fileCount })} />}
      {addedFileCount > 0 && <Chip tone="info" label={t('files.addedCount', { addedCount: addedFileCount })} />}
    </ThreadRow>
  );
}

/**
 * @param {import('./Inbox.js').InboxProps} props
 * @returns {import('react').ReactNode}
 */
export function CaseList({ selection, onSelect }) {
  const { t } = useTranslation('console');
  const [search, setSearch] = useState('');
  const [state, setState] = useState();
  const query = useSharedCases({ search: search.trim().slice(0, MAX_SEARCH_LENGTH), state });
  const [emptyKey, icon] = search || state ? ['noMatches', 'search'] : ['noCases', 'inbox'];
  return (
    <>
      <YStack gap="$sm" padding="$md" borderBottomWidth={1} borderColor="$divider" backgroundColor="$card">
        <Input
          icon="search"
          aria-label={t('inbox.search')}
          placeholder={t('inbox.search')}
          value={search}
          onChangeText={setSearch}
        />
        <StateFilter state={state} onChange={setState} />
      </YStack>
      <InboxList
        items={query.data ?? []}
        getKey={({ caseId }) => caseId}
        renderRow={(sharedCase) => (
          <SharedCaseRow
            sharedCase={sharedCase}
            isSelected={sharedCase.caseId === selection?.caseId}
            onPress={() => onSelect({ caseId: sharedCase.caseId, threadId: sharedCase.threadId })}
          />
        )}
        emptyNotice={{ icon, title: t(`inbox.${emptyKey}.title`), message: t(`inbox.${emptyKey}.message`) }}
        isLoading={query.isPending || query.isFetchingNextPage}
        hasFailed={query.isError}
        hasNextPage={query.hasNextPage}
        onLoadNextPage={query.fetchNextPage}
        onRetry={query.isFetchNextPageError ? query.fetchNextPage : query.refetch}
      />
    </>
  );
}
