import { useTranslation } from 'react-i18next';
import { useConfirm } from './overlayStore.js';

/**
 * @returns {() => Promise<boolean>} Asks whether to discard a form's unsaved input.
 */
export function useDiscardConfirmation() {
  const { t } = useTranslation('family', { keyPrefix: 'discard' });
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('title'),
      message: t('message'),
      confirmLabel: t('confirm'),
      cancelLabel: t('cancel'),
      isDestructive: true,
    });
}
