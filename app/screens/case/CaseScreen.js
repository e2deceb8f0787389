import { isInPreparation } from '@sorotta/domain/cases/caseStates.js';
import { isCaseFinished } from '@sorotta/domain/cases/finalState.js';
import { canApplicantChangeState } from '@sorotta/domain/sync/caseRules.js';
import { useTranslation } from 'react-i18next';
import { FilingVenue } from '../../components/cases/FilingVenue.js';
import {
  Button,
  Disclaimer,
  ListCard,
  ListRow,
  OfflineNotice,
  Screen,
  TwoColumns,
  useConfirm,
} from '../../components/index.js';
import { MissingCaseScreen } from '../../components/MissingCaseScreen.js';
import { SyncIndicator } from '../../components/SyncIndicator.js';
import { useCase } from '../../hooks/useCases.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useNextAction } from '../../hooks/useNextAction.js';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useServices } from '../../hooks/useServices.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { CaseHeader } from './CaseHeader.js';
import { CaseSteps } from './CaseSteps.js';
import { CaseMilestones } from './milestones/CaseMilestones.js';
import { MarkFiledRow } from './milestones/MarkFiledRow.js';

/**
 * @param {import('../../navigation/routes.js').ScreenProps<{ caseId: string }>} props
 * @returns {import('react').ReactNode}
 */
export function CaseScreen({ navigation, route }) {
  const { caseId } = route.params;
  const { t } = useTranslation('case');
  const localize = useLocalizedText();
  const { actions, sync } = useServices();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const state = useCase(caseId, (caseRecord) => caseRecord.state);
  const canMarkFiled = useCase(caseId, (caseRecord) => canApplicantChangeState(caseRecord, 'filed'));
  const context = useResolvedCase(caseId, ({ procedure, applicant, sponsor }) => ({
    procedure,
    applicant: { postalCode: applicant.postalCode },
    sponsor: { postalCode: sponsor?.postalCode },
  }));
  const nextAction = useNextAction(caseId);
  if (!context) {
    return <MissingCaseScreen />;
  }
  const { procedure } = context;

  async function leaveAfterConfirmation(keyPrefix, runAction) {
    const request = {
      title: t(`${keyPrefix}.title`),
      message: t(`${keyPrefix}.message`),
      confirmLabel: t(`${keyPrefix}.action`),
      cancelLabel: t('keep'),
      isDestructive: true,
    };
    if (await confirm(request)) {
      navigation.popToTop();
      runAction();
    }
  }

  const cancelCase = () => leaveAfterConfirmation('cancel', () => actions.changeCaseState(caseId, 'cancelled'));
  const deleteCase = () => leaveAfterConfirmation('delete', () => actions.deleteCase(caseId));

  return (
    <Screen
      testID="case-screen"
      variant="navy"
      isWide
      title={localize(procedure.title)}
      headerAccessory={<SyncIndicator />}
      headerContent={<CaseHeader caseId={caseId} />}
      footer={
        isInPreparation(state) && <Button testID="next-action" label={nextAction.label} onPress={nextAction.open} />
      }
      onRefresh={sync.synchronize}
    >
      {!isOnline && <OfflineNotice />}
      <TwoColumns
        left={
          <>
            <CaseMilestones caseId={caseId} />
            <CaseSteps caseId={caseId} />
          </>
        }
        right={
          <>
            <FilingVenue context={context} />
            <ListCard>
              <ListRow
                icon="book-open"
                tone="accent"
                title={t('guide')}
                subtitle={t('guideSummary')}
                onPress={() => navigation.navigate('Guide', { procedureCode: procedure.code, caseId })}
              />
              {canMarkFiled && <MarkFiledRow caseId={caseId} />}
            </ListCard>
            <Disclaimer procedure={procedure} />
          </>
        }
      />
      {isInPreparation(state) && <Button label={t('cancel.action')} variant="destructiveText" onPress={cancelCase} />}
      {isCaseFinished({ procedureCode: procedure.code, state }) && (
        <Button label={t('delete.action')} variant="destructiveText" onPress={deleteCase} />
      )}
    </Screen>
  );
}
