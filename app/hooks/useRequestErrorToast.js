import { useTranslation } from 'react-i18next';
import { useToast } from '../components/index.js';

/**
 * @returns {() => void} Tells the user that a request failed and can be tried again.
 */
export function useRequestErrorToast() {
  const { t } = useTranslation();
  const showToast = useToast();
  return () => showToast(t('error.message'), { tone: 'error' });
}
