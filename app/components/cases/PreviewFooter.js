import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useLayout } from '../../theme/useLayout.js';
import { Button, IconButton } from '../Button.js';
import { XStack } from '../Stacks.js';

/**
 * A screen's main action, which goes back by default. With `entryId`, a second button previews that manifest entry.
 *
 * @param {{ caseId: string, entryId?: string, action?: { label: string, onPress: () => void } }} props
 * @returns {import('react').ReactNode}
 */
export function PreviewFooter({ caseId, entryId, action }) {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const { isLargeText } = useLayout();
  const previewProps = {
    label: t('preview.title'),
    icon: 'eye',
    onPress: () => navigation.navigate('Preview', { caseId, entryId }),
  };
  const previewButton = isLargeText ? (
    <IconButton
      {...previewProps}
      size={28}
      width={56}
      borderRadius="$input"
      borderWidth={1}
      borderColor="$inputBorder"
    />
  ) : (
    <Button {...previewProps} variant="outline" />
  );

  return (
    <XStack gap="$sm">
      {entryId && previewButton}
      <Button label={t('common:done')} flex={1} onPress={() => navigation.goBack()} {...action} />
    </XStack>
  );
}
