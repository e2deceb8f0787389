import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { GUIDELINE_SOURCE, REVISED_GUIDELINE_DATE } from '@sorotta/domain/procedures/permanent/conditions.js';
import { screenConditions } from '@sorotta/domain/procedures/permanent/screenConditions.js';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Disclaimer, ListCard, Screen, Section } from '../../components/index.js';
import { useActions } from '../../hooks/useActions.js';
import { useOpenCase } from '../../hooks/useOpenCase.js';
import { ConditionRow } from './ConditionRow.js';
import { useScreenedCase } from './useScreenedCase.js';

function ConditionList({ rows, ...sectionProps }) {
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section {...sectionProps}>
      <ListCard>
        {rows.map((row) => (
          <ConditionRow key={row.code} {...row} />
        ))}
      </ListCard>
    </Section>
  );
}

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
  const rows = screenConditions(resolvedCase).flatMap(({ results, ...condition }) =>
    results.map((result) => ({ ...condition, ...result })),
  );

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
      <ConditionList
        title={t('periods.beforeRevision')}
        rows={rows.filter(({ period }) => period !== 'fromRevision')}
      />
      <ConditionList
        title={t('periods.fromRevision', { date: formatDate(REVISED_GUIDELINE_DATE, resolvedCase.language) })}
        description={t('revisionHint')}
        rows={rows.filter(({ period }) => period === 'fromRevision')}
      />
      <Disclaimer procedure={GUIDELINE_SOURCE} />
    </Screen>
  );
}
