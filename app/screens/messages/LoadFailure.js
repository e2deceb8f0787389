import { useTranslation } from 'react-i18next';
import { ErrorState } from '../../components/index.js';

/**
 * A failed read. `title` names what did not load.
 *
 * @param {{ title: string, onRetry: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function LoadFailure(props) {
  const { t } = useTranslation('messages');
  return <ErrorState message={t('loadFailed.message')} {...props} />;
}
