import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen, SkeletonList } from '../../components/index.js';
import { MissingCaseScreen } from '../../components/MissingCaseScreen.js';
import { useCase } from '../../hooks/useCases.js';
import { usePostalTable } from '../../hooks/usePostalTable.js';
import { PlanSetup } from './PlanSetup.js';
import { PlanView } from './PlanView.js';
import { useVisitPlan } from './useVisitPlan.js';

/**
 * The day plan of a family visit: a short form that creates it, then its timeline.
 *
 * @param {{ route: { params: { caseId: string, date?: string } } }} props `date` opens that day's sheet.
 * @returns {import('react').ReactElement}
 */
export function ItineraryScreen({ route }) {
  const { caseId, date } = route.params;
  const { t } = useTranslation('itinerary');
  const isEditable = useCase(caseId, isCaseEditable);
  const postalTable = usePostalTable();
  const visit = useVisitPlan(caseId, postalTable.data);

  if (isEditable === undefined) {
    return <MissingCaseScreen />;
  }
  if (!visit) {
    return (
      <Screen title={t('title')}>
        {postalTable.isError ? (
          <ErrorState message={t('review:preview.failedMessage')} onRetry={postalTable.refetch} />
        ) : (
          <SkeletonList rowCount={6} />
        )}
      </Screen>
    );
  }
  const viewProps = { caseId, visit, isEditable };
  return visit.plan ? <PlanView {...viewProps} initialDate={date} /> : <PlanSetup {...viewProps} />;
}
