import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/index.js';
import { MissingCaseScreen } from '../../components/MissingCaseScreen.js';
import { useActions } from '../../hooks/useActions.js';
import { useDocumentSlot } from '../../hooks/useDocumentSlot.js';
import { useDocumentUri } from '../../hooks/useDocumentUri.js';
import { useMember } from '../../hooks/useMembers.js';
import { getPhotoSize, isPhoto } from '../../services/documents/storedFiles.js';
import { ReadConfirmation } from './reads/ReadConfirmation.js';

function useReadablePhoto(file) {
  const { readDocumentBytes } = useActions();
  const { uri } = useDocumentUri(file);
  return file && { id: file.fileId, uri, size: getPhotoSize(file), readBytes: () => readDocumentBytes(file) };
}

/**
 * Fills a member's details from the photos in a residence card or passport slot.
 *
 * @param {{ navigation: object, route: { params: { caseId: string, docCode: string } } }} props
 * @returns {import('react').ReactNode}
 */
export function PhotoReadScreen({ navigation, route }) {
  const { caseId, docCode } = route.params;
  const { t } = useTranslation('capture');
  const showToast = useToast();
  const { saveMember, updateDocument } = useActions();
  const slot = useDocumentSlot(caseId, docCode);
  const member = useMember(slot?.memberId);
  const files = slot?.files.filter(isPhoto) ?? [];
  const photos = [useReadablePhoto(files[0]), useReadablePhoto(files[1])];
  if (!member || files.length === 0) return <MissingCaseScreen />;

  function saveValues({ readFields, acceptedValues }) {
    updateDocument(caseId, files[0].id, { readFields });
    if (Object.keys(acceptedValues).length > 0) {
      saveMember({ id: member.id, ...acceptedValues }, { source: 'photoRead' });
      showToast(t('read.saved'));
    }
    navigation.goBack();
  }

  return (
    <ReadConfirmation
      photos={photos}
      member={member}
      onCapture={(pageIndex) =>
        navigation.navigate('Capture', { caseId, docCode, replacedDocumentId: files[pageIndex]?.id })
      }
      onConfirm={saveValues}
      onType={() => navigation.replace('Form', { caseId })}
    />
  );
}
