import { useNavigation } from '@react-navigation/native';
import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '../../components/index.js';
import { useCase } from '../../hooks/useCases.js';
import { useCaseProgress } from '../../hooks/useResolvedCase.js';

function createTallyRow(routeName, icon, tally) {
  return { routeName, tally, ...(tally.isComplete ? { icon: 'check', tone: 'primary' } : { icon, tone: 'warning' }) };
}

/**
 * The rows that lead to each part of a case.
 *
 * @param {{ caseId: string }} props
 * @returns {import('react').ReactNode}
 */
export function CaseSteps({ caseId }) {
  const { t } = useTranslation('case');
  const navigation = useNavigation();
  const isEditable = useCase(caseId, isCaseEditable);
  const hasOffice = useCase(caseId, ({ officeId }) => Boolean(officeId));
  const tallies = useCaseProgress(caseId, ({ formSections, documents, sections }) => ({
    formSections,
    documents,
    itinerary: sections.itinerary,
  }));
  const rows = [
    createTallyRow('Form', 'pen-line', tallies.formSections),
    tallies.itinerary && createTallyRow('Itinerary', 'map', tallies.itinerary),
    createTallyRow('Documents', 'camera', tallies.documents),
    { routeName: 'Letters', icon: 'file-pen-line', tone: 'info' },
    { routeName: 'Review', icon: 'shield-check', tone: 'neutral' },
    isEditable && { routeName: 'Send', textKey: hasOffice ? 'SendMore' : 'Send', icon: 'send', tone: 'neutral' },
  ].filter(Boolean);

  return (
    <ListCard>
      {rows.map(({ routeName, textKey = routeName, icon, tone, tally }) => (
        <ListRow
          key={routeName}
          testID={`case-row-${routeName}`}
          icon={icon}
          tone={tone}
          title={t(`rows.${textKey}.title`)}
          subtitle={t(`rows.${textKey}.subtitle`, { ...tally })}
          onPress={() => navigation.navigate(routeName, { caseId })}
        />
      ))}
    </ListCard>
  );
}
