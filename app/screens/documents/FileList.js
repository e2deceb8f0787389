import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, IconButton, ListCard, ListRow, XStack } from '../../components/index.js';
import { useActions } from '../../hooks/useActions.js';
import { isPhoto } from '../../services/documents/storedFiles.js';
import { getCaptureOptions, getPageLabelKey } from '../capture/captureOptions.js';
import { FileSheet } from './FileSheet.js';
import { FileThumbnail } from './FileThumbnail.js';

/**
 * The files of a slot, in the order in which they are printed.
 *
 * @param {Pick<import('./FileSheet.js').FileSheetProps, 'caseId' | 'isEditable' | 'onCapture'>
 *   & { slot: import('@sorotta/domain/documents/types.js').DocumentSlot }} props
 * @returns {import('react').ReactNode}
 */
export function FileList({ caseId, slot: { files, template }, isEditable, onCapture }) {
  const { t } = useTranslation('documents');
  const { reorderDocuments } = useActions();
  const [openedId, setOpenedId] = useState(null);
  const { shape, subject } = getCaptureOptions(template);
  const openedFile = files.find(({ id }) => id === openedId);

  function getTitle(file) {
    const pageIndex = files.indexOf(file);
    return isPhoto(file) ? t(getPageLabelKey(shape, pageIndex), { number: pageIndex + 1 }) : file.fileName;
  }

  function moveFile(index, offset) {
    const ids = files.map(({ id }) => id);
    [ids[index], ids[index + offset]] = [ids[index + offset], ids[index]];
    reorderDocuments(caseId, ids);
  }

  return (
    <>
      <ListCard testID="file-list">
        {files.map((file, index) => (
          <XStack key={file.id} alignItems="center">
            <ListRow
              flex={1}
              title={getTitle(file)}
              subtitle={isPhoto(file) ? undefined : t('file.pdf', { count: file.pages })}
              leading={<FileThumbnail file={file} />}
              trailing={isEditable && files.length > 1 ? null : undefined}
              onPress={() => setOpenedId(file.id)}
            >
              <XStack flexWrap="wrap" gap="$xs">
                {file.qualityIssues?.map((code) => (
                  <Chip key={code} tone="warning" label={t(`capture:guide.${code}.title`)} />
                ))}
              </XStack>
            </ListRow>
            {isEditable && files.length > 1 && (
              <XStack marginRight={-8}>
                <IconButton
                  icon="arrow-up"
                  label={t('file.moveUp', { name: getTitle(file) })}
                  isDisabled={index === 0}
                  onPress={() => moveFile(index, -1)}
                />
                <IconButton
                  icon="arrow-down"
                  label={t('file.moveDown', { name: getTitle(file) })}
                  isDisabled={index === files.length - 1}
                  onPress={() => moveFile(index, 1)}
                />
              </XStack>
            )}
          </XStack>
        ))}
      </ListCard>
      {openedFile && (
        <FileSheet
          caseId={caseId}
          file={openedFile}
          title={getTitle(openedFile)}
          subject={subject}
          isEditable={isEditable}
          onCapture={onCapture}
          onClose={() => setOpenedId(null)}
        />
      )}
    </>
  );
}
