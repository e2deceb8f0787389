import { useTranslation } from 'react-i18next';
import { BottomSheet } from './BottomSheet.js';
import { useConfirm } from './overlayStore.js';

/**
 * An open sheet that asks before it closes over unsaved input.
 *
 * @param {{ isDirty: boolean, onClose: () => void, title: string, footer: import('react').ReactNode,
 *   children: import('react').ReactNode }} props
 * @returns {import('react').ReactElement}
 */
export function FormSheet({ isDirty, onClose, ...sheetProps }) {
  const { t } = useTranslation('family');
  const confirm = useConfirm();

  async function requestClose() {
    const request = {
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    };
    if (!isDirty || (await confirm(request))) {
      onClose();
    }
  }

  return <BottomSheet isOpen onClose={requestClose} {...sheetProps} />;
}
