import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { useTranslation } from 'react-i18next';
import { CaseProgressIndicator } from '../../components/cases/CaseProgressIndicator.js';
import { Text, XStack, YStack } from '../../components/index.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { useLayout } from '../../theme/useLayout.js';

/**
 * Whose set is about to be sent, and whether it is complete.
 *
 * @param {{ caseId: string, resolvedCase: import('@sorotta/domain/cases/types.js').ResolvedCase,
 *   isComplete: boolean }} props
 * @returns {import('react').ReactNode}
 */
export function SendHeader({ caseId, resolvedCase: { procedure, applicant }, isComplete }) {
  const { t } = useTranslation('send');
  const localize = useLocalizedText();
  const { isLargeText } = useLayout();
  return (
    <XStack alignItems="center" gap="$lg">
      {!isLargeText && <CaseProgressIndicator caseId={caseId} size={72} />}
      <YStack flex={1} gap={2}>
        <Text variant="title">{t(isComplete ? 'complete' : 'incomplete')}</Text>
        <Text variant="secondary" color="$color">
          {getFullName(applicant)}
        </Text>
        <Text variant="secondary">{localize(procedure.title)}</Text>
      </YStack>
    </XStack>
  );
}
