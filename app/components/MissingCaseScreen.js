import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';

/**
 * Replaces a case's screen once that case is deleted, for example on another device.
 *
 * @returns {import('react').ReactNode}
 */
export function MissingCaseScreen() {
  const { t } = useTranslation('case');
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        illustration="error"
        title={t('missing.title')}
        message={t('missing.message')}
        actionLabel={t('missing.action')}
        onAction={() => navigation.popTo('Tabs', { screen: 'Home' })}
      />
    </Screen>
  );
}
