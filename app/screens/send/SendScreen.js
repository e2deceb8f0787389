import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../components/index.js';
import { MissingCaseScreen } from '../../components/MissingCaseScreen.js';
import { useCase } from '../../hooks/useCases.js';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { SentSetView } from './SentSetView.js';
import { UnsentSetView } from './UnsentSetView.js';

/**
 * @param {import('../../navigation/routes.js').ScreenProps<{ caseId: string }>} props
 * @returns {import('react').ReactNode}
 */
export function SendScreen({ navigation, route }) {
  const { caseId } = route.params;
  const { t } = useTranslation('send');
  const caseRecord = useCase(caseId);
  const resolvedCase = useResolvedCase(caseId);
  if (!caseRecord || !resolvedCase) {
    return <MissingCaseScreen />;
  }
  if (!isCaseEditable(caseRecord)) {
    return (
      <Screen testID="send-screen" title={t('title')}>
        <EmptyState
          illustration="locked"
          title={t(`case:headline.${caseRecord.state}`)}
          message={t('locked')}
          actionLabel={t('openCase')}
          onAction={() => navigation.popTo('Case', { caseId })}
        />
      </Screen>
    );
  }
  const SetView = caseRecord.officeId ? SentSetView : UnsentSetView;
  return <SetView caseRecord={caseRecord} resolvedCase={resolvedCase} />;
}
