import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import { Banner, BottomSheet, Button, Grid, Skeleton, useConfirm } from '../../components/index.js';
import { useDocumentUri } from '../../hooks/useDocumentUri.js';
import { useServices } from '../../hooks/useServices.js';
import { createDraft } from '../../services/documents/photoDrafts.js';
import { getContainedSize } from '../../services/documents/rectangles.js';
import { getPhotoSize, isPhoto } from '../../services/documents/storedFiles.js';

/**
 * @typedef {object} FileSheetProps
 * @property {string} caseId
 * @property {import('@sorotta/domain/cases/types.js').CaseDocument} file
 * @property {string} title
 * @property {import('../../services/documents/photoDrafts.js').PhotoSubject} subject
 * @property {boolean} isEditable
 * @property {(params: { replacedDocumentId: string, drafts?: object[] }) => void} onCapture
 * @property {() => void} onClose
 */

const PREVIEW_SIZE = { width: 360, height: 420 };

/**
 * Shows one stored file with what can be done to it.
 *
 * @param {FileSheetProps} props
 * @returns {import('react').ReactNode}
 */
export function FileSheet({ caseId, file, title, subject, isEditable, onCapture, onClose }) {
  const { t } = useTranslation('documents');
  const { platform, actions } = useServices();
  const confirm = useConfirm();
  const { uri, isLoading, error: loadError, retry } = useDocumentUri(file);
  const { mutate: runTask, isPending, isError } = useMutation({ mutationFn: (task) => task() });
  const isPhotoFile = isPhoto(file);
  const photoHeight = getContainedSize(getPhotoSize(file), PREVIEW_SIZE).height;

  function replaceFile(drafts) {
    onClose();
    onCapture({ replacedDocumentId: file.id, drafts });
  }

  async function editPhoto() {
    const source = { uri, subject, fileName: file.fileName, possibleIssueCodes: file.qualityIssues ?? [] };
    replaceFile([{ ...(await createDraft(platform, source)), readFields: file.readFields }]);
  }

  async function openPdf() {
    await platform.printing.printPdf(await actions.readDocumentBytes(file));
  }

  async function deleteFile() {
    onClose();
    if (
      await confirm({
        title: t('file.deleteTitle'),
        message: t('file.deleteMessage', { name: title }),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      })
    ) {
      actions.removeDocument(caseId, file.id);
    }
  }

  return (
    <BottomSheet
      isOpen
      title={title}
      subtitle={isPhotoFile ? undefined : t('file.pdf', { count: file.pages })}
      onClose={onClose}
    >
      {loadError && (
        <Banner
          tone="warning"
          icon="cloud-off"
          message={t('file.notDownloaded')}
          actionLabel={t('common:retry')}
          onPress={() => retry()}
        />
      )}
      {isError && <Banner tone="error" title={t('file.openFailed')} />}
      {isPhotoFile && isLoading && <Skeleton height={photoHeight} />}
      {isPhotoFile && uri && (
        <Image accessible aria-label={title} source={{ uri }} resizeMode="contain" style={{ height: photoHeight }} />
      )}
      {!isPhotoFile && (
        <Button
          variant="secondary"
          icon="external-link"
          label={t('file.openPdf')}
          isDisabled={!uri}
          isLoading={isPending || isLoading}
          onPress={() => runTask(openPdf)}
        />
      )}
      {isEditable && isPhotoFile && subject !== 'face' && (
        <Button
          variant="secondary"
          icon="crop"
          label={t('file.edit')}
          isDisabled={!uri}
          isLoading={isPending}
          onPress={() => runTask(editPhoto)}
        />
      )}
      {isEditable && (
        <Grid columnCount={isPhotoFile ? 2 : 1}>
          {isPhotoFile && (
            <Button variant="outline" icon="camera" label={t('capture:review.retake')} onPress={() => replaceFile()} />
          )}
          <Button variant="destructiveText" icon="trash-2" label={t('common:delete')} onPress={deleteFile} />
        </Grid>
      )}
    </BottomSheet>
  );
}
