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

const FRONT_INDEX = 0;
const BACK_INDEX = 1;
const CARD_OPTIONS = { ...getCaptureOptions(RESIDENCE_CARD), isMultiple: false, acceptsPdf: false };

/**
 * Starts a new family member from both sides of their residence card, which are kept for that member's next case.
 *
 * @param {import('../../navigation/routes.js').ScreenProps<{ initialValues?: Record<string, string> } | undefined>} props
 *   `initialValues` are passed on to the member form.
 * @returns {import('react').ReactNode}
 */
export function ScanMemberScreen({ navigation, route }) {
  const { t } = useTranslation('capture');
  const { platform, scannedCards } = useServices();
  const { blocker } = useReadAvailability();
  const [photos, setPhotos] = useTemporaryPhotos([]);
  const [capturedPageIndex, setCapturedPageIndex] = useState(FRONT_INDEX);
  const [backAnswer, setBackAnswer] = useState();
  // Once the camera has opened, a lost connection must not discard the photo under review.
  const [hasStarted, setHasStarted] = useState(false);
  if (!blocker && !hasStarted) setHasStarted(true);

  function openMemberForm({ readFields, acceptedValues } = {}) {
    const [front, back] = photos.map(({ file }) => file);
    // One side alone would pass the check as the whole card.
    if (back) scannedCards.setPendingScan([{ ...front, readFields }, back]);
    navigation.replace('MemberEdit', {
      initialValues: route.params?.initialValues,
      readFields: acceptedValues,
      hasPendingScan: Boolean(back),
    });
  }

  function openCamera(pageIndex) {
    // The confirmation offers the back only after the user has said that it shows a newer address.
    if (pageIndex === BACK_INDEX) setBackAnswer('yes');
    setCapturedPageIndex(pageIndex);
  }

  async function storePhoto(file) {
    const uri = await platform.temporaryFiles.writeJpeg(file.bytes);
    const photo = { id: uri, uri, file, size: getPhotoSize(file), readBytes: async () => file.bytes };
    setPhotos([...photos.slice(0, capturedPageIndex), photo, ...photos.slice(capturedPageIndex + 1)]);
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
        key={capturedPageIndex}
        title={t(capturedPageIndex === BACK_INDEX ? 'read.back.capture' : 'scanMember')}
        options={CARD_OPTIONS}
        firstPageIndex={capturedPageIndex}
        onSave={storePhoto}
        onFinish={() =>
          setCapturedPageIndex(capturedPageIndex === FRONT_INDEX && !photos[BACK_INDEX] ? BACK_INDEX : null)
        }
        onCancel={photos.length > 0 ? () => setCapturedPageIndex(null) : undefined}
      />
    );
  }
  return (
    <ReadConfirmation
      photos={photos}
      member={{}}
      initialBackAnswer={backAnswer}
      onCapture={openCamera}
      onConfirm={openMemberForm}
      onType={() => openMemberForm()}
    />
  );
}
