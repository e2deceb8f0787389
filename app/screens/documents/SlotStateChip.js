import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/index.js';
import { getSlotState } from '../../services/documents/slotStates.js';
import { countPages } from '../../services/documents/storedFiles.js';

const STATE_STYLES = {
  missing: { tone: 'warning', icon: 'plus' },
  optional: { tone: 'neutral' },
  waived: { tone: 'info', icon: 'file-pen-line' },
  unanswered: { tone: 'warning', icon: 'circle-help' },
  invalid: { tone: 'error', icon: 'circle-alert' },
  doubtful: { tone: 'warning', icon: 'triangle-alert' },
  added: { tone: 'primary', icon: 'check' },
};

/**
 * @param {{ slot: import('@sorotta/domain/documents/types.js').DocumentSlot,
 *   checkResult: import('@sorotta/domain/check/types.js').CheckResult }} props
 * @returns {import('react').ReactNode}
 */
export function SlotStateChip({ slot, checkResult }) {
  const { t } = useTranslation('documents');
  const state = getSlotState(slot, checkResult);
  return (
    <Chip {...STATE_STYLES[state]} label={t(`states.${state}`, { count: countPages(slot.files) })} marginTop="$xs" />
  );
}
