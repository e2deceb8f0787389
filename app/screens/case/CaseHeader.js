import { isInPreparation } from '@sorotta/domain/cases/caseStates.js';
import { getFinalState } from '@sorotta/domain/cases/finalState.js';
import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { useTranslation } from 'react-i18next';
import { CaseProgressIndicator } from '../../components/cases/CaseProgressIndicator.js';
import { CaseStateSteps, isCaseFiledAlone } from '../../components/cases/CaseStateSteps.js';
import { Text, XStack, YStack } from '../../components/index.js';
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
  const stateKey = outcome ? `send:milestones.${outcome}` : `headline.${state}`;
  const isPreparing = isInPreparation(state);
  const deadlineText = isPreparing && deadline && t('fileBy', { date: formatDate(deadline, language) });

  return (
    <>
      <XStack flexWrap="wrap" alignItems="center" gap="$lg">
        <CaseProgressIndicator caseId={caseId} size={72} />
        <YStack flexGrow={1} flexBasis={isLargeText ? '100%' : 0} gap={2}>
          <Text variant="title">
            {isPreparing ? t(`headline.${headline.key}`, { count: headline.count }) : t(stateKey)}
          </Text>
          <Text variant="secondary">{[applicantName, deadlineText].filter(Boolean).join(' · ')}</Text>
        </YStack>
      </XStack>
      {state !== 'cancelled' && <CaseStateSteps state={state} finalState={finalState} isFiledAlone={isFiledAlone} />}
    </>
  );
}
