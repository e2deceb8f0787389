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
 * @param {{ route: { params: { caseId: string } } }} props
 * @returns {import('react').ReactElement}
 */
export function ItineraryScreen({ route }) {
  const { caseId } = route.params;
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
        {postalTable.isError ? <ErrorState onRetry={postalTable.refetch} /> : <SkeletonList rowCount={6} />}
      </Screen>
    );
  }
  const View = visit.plan ? PlanView : PlanSetup;
  return <View caseId={caseId} visit={visit} isEditable={isEditable} />;
}
