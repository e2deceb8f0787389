import { useState } from 'react';
import { MissingCaseScreen } from '../../components/MissingCaseScreen.js';
import { useActions } from '../../hooks/useActions.js';
import { useDocumentSlot } from '../../hooks/useDocumentSlot.js';
import { useToday } from '../../hooks/useToday.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { CaptureFlow } from './CaptureFlow.js';
import { getCaptureOptions } from './captureOptions.js';

/**
 * Captures files into one document slot. With `replacedDocumentId`, one file takes that document's position.
 *
 * @param {{ navigation: object, route: { params: { caseId: string, docCode: string, replacedDocumentId?: string,
 *   drafts?: import('./CaptureFlow.js').PhotoDraft[] } } }} props
 * @returns {import('react').ReactNode}
 */
export function CaptureScreen({ navigation, route }) {
  const { caseId, docCode, replacedDocumentId, drafts } = route.params;
  const localize = useLocalizedText();
  const today = useToday();
  const { addDocument } = useActions();
  const slot = useDocumentSlot(caseId, docCode);
  const [initialFiles] = useState(slot?.files ?? []);
  if (!slot) return <MissingCaseScreen />;

  const options = getCaptureOptions(slot.template);
  const isFace = options.subject === 'face';
  const replacedFile = isFace ? initialFiles[0] : initialFiles.find(({ id }) => id === replacedDocumentId);

  function saveFile(file, draft) {
    const takenOn = draft?.isFromCamera ? today : undefined;
    const issuedOn = isFace ? takenOn : replacedFile?.issuedOn;
    return addDocument(caseId, {
      ...file,
      docCode,
      issuedOn,
      readFields: draft?.readFields,
      replacedDocumentId: replacedFile?.id,
    });
  }

  return (
    <CaptureFlow
      title={localize(slot.name)}
      options={{ ...options, isMultiple: options.isMultiple && !replacedFile }}
      initialDrafts={drafts}
      firstPageIndex={replacedFile ? initialFiles.indexOf(replacedFile) : initialFiles.length}
      onSave={saveFile}
      onFinish={() => navigation.goBack()}
    />
  );
}
