import { useNavigation } from '@react-navigation/native';
import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, ListRow, Text, YStack } from '../../../components/index.js';
import { useCases } from '../../../hooks/useCases.js';
import { SlotPickerSheet } from '../../send/SlotPickerSheet.js';
import { CaseRow } from './CaseRow.js';

// A face photo needs the crop that only its own slot's capture has.
const isDocumentPhotoSlot = ({ template }) => template.captureShape !== 'face';

/**
 * Asks whether a photo is also filed under a case, and then opens the camera.
 *
 * @param {{ threadId: string, onClose: () => void }} props
 * @returns {import('react').ReactNode}
 */
export function PhotoDestinationSheet({ threadId, onClose }) {
  const { t } = useTranslation('messages');
  const navigation = useNavigation();
  const caseIds = useCases((cases) => cases.filter(isCaseEditable).map(({ id }) => id));
  const [caseId, setCaseId] = useState();

  function openCamera(docCode) {
    onClose();
    navigation.navigate('ThreadPhoto', { threadId, caseId, docCode });
  }

  if (caseId) {
    return <SlotPickerSheet caseId={caseId} isListed={isDocumentPhotoSlot} onSelect={openCamera} onClose={onClose} />;
  }
  return (
    <BottomSheet isOpen title={t('menu.photo')} subtitle={t('photo.myNumber')} onClose={onClose}>
      <ListRow
        testID="photo-thread-only"
        icon="message-circle"
        title={t('photo.threadOnly')}
        onPress={() => openCamera()}
      />
      {caseIds.length > 0 && (
        <YStack>
          <Text variant="label" color="$secondaryText">
            {t('photo.fileUnderCase')}
          </Text>
          {caseIds.map((id) => (
            <CaseRow key={id} caseId={id} onPress={() => setCaseId(id)} />
          ))}
        </YStack>
      )}
    </BottomSheet>
  );
}
