import { isInPreparation } from '@sorotta/domain/cases/caseStates.js';
import { getFinalState } from '@sorotta/domain/cases/finalState.js';
import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { capitalizeText } from '@sorotta/domain/text/capitalizeText.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CaseProgressIndicator } from '../../components/cases/CaseProgressIndicator.js';
import { CaseStateSteps, isCaseFiledAlone } from '../../components/cases/CaseStateSteps.js';
import { Icon, Text, XStack, YStack } from '../../components/index.js';
import { useScrollIntoView } from '../../components/useScrollIntoView.js';
import { useCase } from '../../hooks/useCases.js';
import { useCaseProgress, useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useLayout } from '../../theme/useLayout.js';

function countRemaining(tallies) {
  return tallies.reduce((sum, { doneCount, totalCount }) => sum + totalCount - doneCount, 0);
}

function selectHeadline({ sections, documents, nextFinding }) {
  const { itinerary, ...answerSections } = sections;
  const remainingWork = [
    { key: 'answers', count: countRemaining(Object.values(answerSections)) },
    { key: 'documents', count: countRemaining([documents]) },
  ];
  return remainingWork.find(({ count }) => count > 0) ?? { key: nextFinding ? 'almost' : 'complete' };
}

/**
 * @param {{ caseId: string }} props
 * @returns {import('react').ReactNode}
 */
export function CaseHeader({ caseId }) {
  const { t } = useTranslation('case');
  const language = useLanguage();
  const { isLargeText } = useLayout();
  const { state, finalState, outcome, isFiledAlone } = useCase(caseId, (record) => ({
    state: record.state,
    finalState: getFinalState(record.procedureCode),
    outcome: record.outcome,
    isFiledAlone: isCaseFiledAlone(record),
  }));
  const headline = useCaseProgress(caseId, selectHeadline);
  const { applicantName, deadline } = useResolvedCase(caseId, (resolvedCase) => ({
    applicantName: getFullName(resolvedCase.applicant),
    deadline: resolvedCase.procedure.getFilingPeriod(resolvedCase).deadline,
  }));
  // The action that changes the state may be far below the header that reports it.
  const indicatorRef = useScrollIntoView(state);
  const stateKey = outcome ? `send:milestones.${outcome}` : `headline.${state}`;
  const isPreparing = isInPreparation(state);

  return (
    <>
      <XStack flexWrap="wrap" alignItems="center" gap="$lg">
        <View ref={indicatorRef} collapsable={false}>
          <CaseProgressIndicator caseId={caseId} size={72} />
        </View>
        <YStack flexGrow={1} flexBasis={isLargeText ? '100%' : 0} gap={2}>
          <Text variant="title">
            {isPreparing ? t(`headline.${headline.key}`, { count: headline.count }) : t(stateKey)}
          </Text>
          <Text variant="secondary">{applicantName}</Text>
          {isPreparing && Boolean(deadline) && (
            <XStack alignItems="center" gap={6}>
              <Icon name="calendar-clock" size={16} color="$secondaryText" />
              <Text variant="secondary" color="$color">
                {capitalizeText(t('fileBy', { date: formatDate(deadline, language) }))}
              </Text>
            </XStack>
          )}
        </YStack>
      </XStack>
      {state !== 'cancelled' && <CaseStateSteps state={state} finalState={finalState} isFiledAlone={isFiledAlone} />}
    </>
  );
}
