import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../../components/index.js';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';

/**
 * An open sheet that asks which of a case's attachments a new file belongs to.
 *
 * @param {{ caseId: string, isListed?: (slot: import('@sorotta/domain/documents/types.js').DocumentSlot) => boolean,
 *   onSelect: (docCode: string) => void, onClose: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function SlotPickerSheet({ caseId, isListed = () => true, ...sheetProps }) {
  const { t } = useTranslation('send');
  const options = useResolvedCase(caseId, ({ documentSlots, language }) =>
    documentSlots
      .filter((slot) => slot.template.kind === 'attachment' && isListed(slot))
      .map(({ docCode, name }) => ({ value: docCode, label: name[language], japaneseName: name.ja })),
  );
  return <PickerSheet isOpen title={t('chooseSlot')} options={options ?? []} {...sheetProps} />;
}
