import { GUIDELINE_SOURCE } from '@sorotta/domain/procedures/permanent/conditions.js';
import { screenConditions } from '@sorotta/domain/procedures/permanent/screenConditions.js';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Disclaimer, ListCard, Screen } from '../../components/index.js';
import { useActions } from '../../hooks/useActions.js';
import { useOpenCase } from '../../hooks/useOpenCase.js';
import { ConditionRow } from './ConditionRow.js';
import { useScreenedCase } from './useScreenedCase.js';

/**
 * Lists each published condition with its state, and starts the case with the screener's answers.
 *
 * @param {import('../../navigation/routes.js').ScreenProps<import('./useScreenedCase.js').Screening>} props
 * @returns {import('react').ReactNode}
 */
export function ScreenerResultsScreen({ route }) {
  const { t } = useTranslation('screener');
  const actions = useActions();
  const openCase = useOpenCase();
  const resolvedCase = useScreenedCase(route.params);

  function startCase() {
    const { procedureCode, memberId, answers } = route.params;
    const caseId = actions.startCase({ procedureCode, memberId });
    actions.setAnswers(caseId, answers);
    openCase(caseId);
  }

  return (
    <Screen
      testID="screener-results-screen"
      title={t('resultsTitle')}
      footer={<Button label={t('start')} onPress={startCase} />}
    >
      <Banner icon="scale" message={t('noVerdict')} />
      <ListCard>
        {screenConditions(resolvedCase).map((condition) => (
          <ConditionRow key={condition.code} condition={condition} />
        ))}
      </ListCard>
      <Disclaimer procedure={GUIDELINE_SOURCE} />
    </Screen>
  );
}
