import { useTranslation } from 'react-i18next';
import { Icon, Text, XStack, YStack } from '../../../components/index.js';
import { useLayout } from '../../../theme/useLayout.js';

/**
 * What an office sees after consent. `caseText` describes the case that it receives, if any.
 *
 * @param {{ caseText?: string }} props
 * @returns {import('react').ReactNode}
 */
export function ConsentTerms({ caseText }) {
  const { t } = useTranslation('messages');
  const { isLargeText } = useLayout();
  const terms = [
    { icon: 'eye', text: t('consent.identity') },
    caseText ? { icon: 'files', text: caseText } : { icon: 'eye-off', text: t('consent.noCase') },
    { icon: 'undo-2', text: t('consent.withdrawal') },
  ];
  return (
    <YStack gap="$md">
      {terms.map(({ icon, text }) => (
        <XStack key={icon} gap="$md">
          {!isLargeText && <Icon name={icon} color="$secondaryText" />}
          <Text variant="secondary" color="$color" flex={1}>
            {text}
          </Text>
        </XStack>
      ))}
    </YStack>
  );
}
