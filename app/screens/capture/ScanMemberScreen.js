import { RESIDENCE_CARD } from '@sorotta/domain/documents/templates/identityDocuments.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/index.js';
import { useServices } from '../../hooks/useServices.js';
import { getPhotoSize } from '../../services/documents/storedFiles.js';
import { CaptureFlow } from './CaptureFlow.js';
import { getCaptureOptions } from './captureOptions.js';
import { ReadConfirmation } from './reads/ReadConfirmation.js';
import { ReadFailure } from './reads/ReadFailure.js';
import { useReadAvailability } from './reads/useReadAvailability.js';
import { useTemporaryPhotos } from './useTemporaryPhotos.js';

const CARD_OPTIONS = { ...getCaptureOptions(RESIDENCE_CARD), isMultiple: false, acceptsPdf: false };

/**
 * Starts a new family member from their residence card. The photos are read and then discarded.
 *
 * @param {{ navigation: object }} props
 * @returns {import('react').ReactNode}
 */
export function ScanMemberScreen({ navigation }) {
  const { t } = useTranslation('capture');
  const { temporaryFiles } = useServices().platform;
  const { blocker } = useReadAvailability();
  const [photos, setPhotos] = useTemporaryPhotos([]);
  const [capturedPageIndex, setCapturedPageIndex] = useState(0);
  // Once the camera has opened, a lost connection must not discard the photo under review.
  const [hasStarted, setHasStarted] = useState(false);
  if (!blocker && !hasStarted) setHasStarted(true);
  const openMemberForm = (readFields) => navigation.replace('MemberEdit', { readFields });

  async function keepPhoto(file) {
    const uri = await temporaryFiles.writeJpeg(file.bytes);
    const photo = { id: uri, uri, size: getPhotoSize(file), readBytes: async () => file.bytes };
    setPhotos([...photos.slice(0, capturedPageIndex), photo]);
  }

  if (blocker && !hasStarted) {
    return (
      <Screen testID="scan-member-screen" title={t('scanMember')}>
        <ReadFailure reason={blocker} onType={() => openMemberForm()} />
      </Screen>
    );
  }
  if (capturedPageIndex !== null) {
    return (
      <CaptureFlow
        title={t('scanMember')}
        options={CARD_OPTIONS}
        firstPageIndex={capturedPageIndex}
        onSave={keepPhoto}
        onFinish={() => setCapturedPageIndex(null)}
        onCancel={photos.length > 0 ? () => setCapturedPageIndex(null) : undefined}
      />
    );
  }
  return (
    <ReadConfirmation
      photos={photos}
      member={{}}
      initialBackAnswer={photos.length > 1 ? 'yes' : undefined}
      onCapture={setCapturedPageIndex}
      onConfirm={({ acceptedValues }) => openMemberForm(acceptedValues)}
      onType={() => openMemberForm()}
    />
  );
}
