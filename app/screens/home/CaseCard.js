import { useNavigation } from '@react-navigation/native';
import { isInPreparation } from '@sorotta/domain/cases/caseStates.js';
import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { useTranslation } from 'react-i18next';
import { CaseProgressIndicator } from '../../components/cases/CaseProgressIndicator.js';
import { Card, Icon, Text, YStack } from '../../components/index.js';
import { useCase } from '../../hooks/useCases.js';
import { useNextAction } from '../../hooks/useNextAction.js';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { useLayout } from '../../theme/useLayout.js';

/**
 * A case with its progress and its next action or state. It opens the case.
 *
 * @param {{ caseId: string, isProminent?: boolean }} props
 * @returns {import('react').ReactNode}
 */
export function CaseCard({ caseId, isProminent = false }) {
  const { t } = useTranslation('home');
  const localize = useLocalizedText();
  const navigation = useNavigation();
  const { isLargeText } = useLayout();
  const state = useCase(caseId, (caseRecord) => caseRecord.state);
  const summary = useResolvedCase(caseId, ({ procedure, applicant }) => ({
    title: procedure.title,
    applicantName: getFullName(applicant),
  }));
  const nextAction = useNextAction(caseId);
  if (!summary) {
    return null;
  }
  const indicatorSize = isProminent ? 70 : 54;

  return (
    <Card
      testID="case-card"
      flexDirection="row"
      flexWrap="wrap"
      alignItems="center"
      gap={14}
      padding={14}
      onPress={() => navigation.navigate('Case', { caseId })}
    >
      <YStack width={indicatorSize} alignItems="center">
        <CaseProgressIndicator caseId={caseId} size={indicatorSize} />
      </YStack>
      <YStack flexGrow={1} flexBasis={isLargeText ? '100%' : 0} gap={1}>
        <Text variant="caption">{summary.applicantName}</Text>
        <Text variant="strong">{localize(summary.title)}</Text>
        <Text variant="secondary">
          {isInPreparation(state) ? t('next', { action: nextAction.label }) : t(`case:headline.${state}`)}
        </Text>
      </YStack>
      {!isLargeText && <Icon name="chevron-right" color="$secondaryText" />}
    </Card>
  );
}
