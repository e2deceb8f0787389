import { useNavigation } from '@react-navigation/native';
import { isCaseFinished } from '@sorotta/domain/cases/finalState.js';
import { canApplicantChangeState, isCaseSubmitted } from '@sorotta/domain/sync/caseRules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, ListCard, YStack } from '../../../components/index.js';
import { useActions } from '../../../hooks/useActions.js';
import { useCase } from '../../../hooks/useCases.js';
import { OfficeThreadRow } from '../../messages/offices/OfficeThreadRow.js';
import { useUnsentChanges } from '../../send/useUnsentChanges.js';
import { MilestoneList } from './MilestoneList.js';
import { MilestoneSheet } from './MilestoneSheet.js';
import { NewCardPrompt } from './NewCardPrompt.js';

/**
 * The milestones of a sent or filed case, and what the applicant does next.
 *
 * @param {{ caseId: string }} props
 * @returns {import('react').ReactNode}
 */
export function CaseMilestones({ caseId }) {
  const { t } = useTranslation('send');
  const navigation = useNavigation();
  const { changeCaseState } = useActions();
  const progress = useCase(caseId, ({ procedureCode, state, outcome, milestones, officeId }) => ({
    procedureCode,
    state,
    outcome,
    milestones,
    officeId,
  }));
  const hasUnsentChanges = Boolean(useUnsentChanges(caseId));
  const [isDecisionOpen, setIsDecisionOpen] = useState(false);
  const [hasOpenedDecision, setHasOpenedDecision] = useState(false);
  if (!isCaseSubmitted(progress)) {
    return null;
  }

  function openDecision() {
    setIsDecisionOpen(true);
    setHasOpenedDecision(true);
  }

  return (
    <>
      {hasUnsentChanges && (
        <Banner
          testID="unsent-changes"
          tone="warning"
          message={t('changes.description')}
          actionLabel={t('changes.review')}
          onPress={() => navigation.navigate('Send', { caseId })}
        />
      )}
      {progress.outcome === 'granted' && <NewCardPrompt caseId={caseId} isInitiallyOpen={hasOpenedDecision} />}
      {progress.outcome === 'denied' && (
        <Banner
          icon="scale"
          message={t('denied')}
          actionLabel={t('messages:offices.title')}
          onPress={() => navigation.navigate('Offices')}
        />
      )}
      <ListCard testID="case-milestones">
        <YStack gap="$lg" paddingVertical="$md">
          <MilestoneList caseProgress={progress} />
          {!isCaseFinished(progress) && canApplicantChangeState(progress, 'decided') && (
            <Button testID="mark-decided" label={t('mark.decided.title')} onPress={openDecision} />
          )}
        </YStack>
        {progress.officeId && <OfficeThreadRow officeId={progress.officeId} />}
      </ListCard>
      {isDecisionOpen && (
        <MilestoneSheet
          state="decided"
          earliestDate={progress.milestones.at(-1)?.occurredOn}
          onSubmit={(milestone) => changeCaseState(caseId, 'decided', milestone)}
          onClose={() => setIsDecisionOpen(false)}
        />
      )}
    </>
  );
}
