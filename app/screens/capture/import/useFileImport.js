import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../../../components/index.js';
import { useServices } from '../../../hooks/useServices.js';
import { ImportError } from '../../../services/documents/ImportError.js';
import { importFile } from '../../../services/documents/importFile.js';

/**
 * @typedef {object} FileImport
 * @property {() => Promise<void>} pickPhotos
 * @property {(() => Promise<void>) | undefined} pickFiles Absent when PDFs are not accepted.
 * @property {boolean} isImporting
 * @property {{ fileName: string, error: Error }[]} failures The refused files of the last pick.
 */

/**
 * Opens the system pickers and imports what the user picks. A refused file does not stop the others.
 *
 * @param {import('../captureOptions.js').CaptureOptions} options
 * @param {{ onPdf: (file: import('../../../services/documents/importFile.js').PreparedFile) => Promise<unknown>,
 *   onImported: (result: { drafts: import('../../../services/documents/photoDrafts.js').PhotoDraft[],
 *   hasFailures: boolean }) => void }} handlers
 * @returns {FileImport}
 */
export function useFileImport({ subject, acceptsPdf, isMultiple, mayShowMyNumber }, { onPdf, onImported }) {
  const { t } = useTranslation('capture');
  const { platform } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const [isImporting, setIsImporting] = useState(false);
  const [failures, setFailures] = useState([]);

  async function savePdf(pdf) {
    const isConfirmed =
      !mayShowMyNumber ||
      (await confirm({
        title: t('myNumber.pdfTitle'),
        message: t('myNumber.pdfMessage', { fileName: pdf.fileName }),
        confirmLabel: t('myNumber.pdfConfirm'),
      }));
    if (!isConfirmed) throw new ImportError('number_not_confirmed', 'isConfirmed is false');
    await onPdf(pdf);
  }

  async function importPickedFiles(openPicker) {
    const pickedFiles = await openPicker({ isMultiple }).catch(() => {
      showToast(t('errors.picker_failed'), { tone: 'error' });
      return [];
    });
    if (pickedFiles.length === 0) return;

    setIsImporting(true);
    const drafts = [];
    const newFailures = [];
    for (const pickedFile of pickedFiles) {
      try {
        const { draft, pdf } = await importFile(platform, pickedFile, { subject, acceptsPdf });
        if (draft) drafts.push(draft);
        else await savePdf(pdf);
      } catch (error) {
        newFailures.push({ fileName: pickedFile.fileName, error });
      }
    }
    setFailures(newFailures);
    setIsImporting(false);
    onImported({ drafts, hasFailures: newFailures.length > 0 });
  }

  return {
    pickPhotos: () => importPickedFiles(platform.pickers.pickPhotos),
    pickFiles: acceptsPdf ? () => importPickedFiles(platform.pickers.pickFiles) : undefined,
    isImporting,
    failures,
  };
}
