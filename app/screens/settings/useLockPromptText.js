import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

/**
 * @returns {import('../../platform/types.js').BiometricPromptText} The same object until the language changes.
 */
export function useLockPromptText() {
  const { t } = useTranslation('settings');
  return useMemo(() => ({ promptMessage: t('lock.prompt'), cancelLabel: t('common:cancel') }), [t]);
}
