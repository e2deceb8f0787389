import { useTranslation } from 'react-i18next';
import { Icon } from '../Icon.js';
import { XStack } from '../Stacks.js';
import { Text } from '../Text.js';

/**
 * The header line that says why a screen's fields are disabled.
 *
 * @returns {import('react').ReactNode}
 */
export function ReadOnlyNote() {
  const { t } = useTranslation('case');
  return (
    <XStack alignItems="center" gap={6}>
      <Icon name="lock" size={16} color="$secondaryText" />
      <Text variant="secondary">{t('readOnly')}</Text>
    </XStack>
  );
}
