import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button.js';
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
  return (
    <XStack flexWrap="wrap" gap="$sm">
      {entryId && (
        <Button
          label={t('preview.title')}
          icon="eye"
          variant="outline"
          flexGrow={1}
          onPress={() => navigation.navigate('Preview', { caseId, entryId })}
        />
      )}
      <Button label={t('common:done')} flexGrow={8} onPress={() => navigation.goBack()} {...action} />
    </XStack>
  );
}
