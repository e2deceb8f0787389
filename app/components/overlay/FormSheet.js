import { BottomSheet } from './BottomSheet.js';
import { useDiscardConfirmation } from './useDiscardConfirmation.js';

/**
 * An open sheet that asks before it closes over unsaved input.
 *
 * @param {{ isDirty: boolean, onClose: () => void, title: string, footer: import('react').ReactNode,
 *   children: import('react').ReactNode }} props
 * @returns {import('react').ReactElement}
 */
export function FormSheet({ isDirty, onClose, ...sheetProps }) {
  const confirmDiscard = useDiscardConfirmation();

  async function requestClose() {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return <BottomSheet isOpen onClose={requestClose} {...sheetProps} />;
}
