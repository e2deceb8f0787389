import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ListCard, ListRow, Section } from '../../../components/index.js';
import { SampleImage } from '../../../components/samples/SampleImage.js';
import { useLocalizedText } from '../../../i18n/useLocalizedText.js';
import { isPhoto } from '../../../services/documents/storedFiles.js';
import { FileViewer } from './FileViewer.js';

/**
 * A case's files in set order, after any later additions. A file is fetched only when it is opened, because the
 * server records each access.
 *
 * @param {import('./SharedCasePane.js').SharedCaseProps} props
 * @returns {import('react').ReactNode}
 */
export function CaseFiles({ sharedCase: { fileCount, addedFileCount, submissions }, resolvedCase: { documentSlots } }) {
  const { t } = useTranslation('console');
  const localize = useLocalizedText();
  const [openDocumentId, setOpenDocumentId] = useState(null);
  const addedIds = submissions.flatMap(({ addedDocumentIds }) => addedDocumentIds);
  const files = documentSlots
    .flatMap((slot) =>
      slot.files.map((document, index, { length }) => ({
        document,
        slot,
        title: localize(slot.name) + (length > 1 ? ` (${index + 1})` : ''),
        isAdded: addedIds.includes(document.id),
      })),
    )
    .sort((first, second) => second.isAdded - first.isAdded);
  const openIndex = files.findIndex(({ document }) => document.id === openDocumentId);

  return (
    <Section
      title={t('files.count', { count: fileCount })}
      description={t('files.recorded')}
      accessory={
        addedFileCount > 0 && <Chip tone="info" label={t('files.addedCount', { addedCount: addedFileCount })} />
      }
    >
      {files.length > 0 && (
        <ListCard>
          {files.map(({ document, slot, title, isAdded }) => (
            <ListRow
              key={document.id}
              testID="case-file"
              leading={<SampleImage name={slot.template.sampleImage} size={44} />}
              title={title}
              subtitle={
                isPhoto(document)
                  ? t('messages:photo.label')
                  : `${t('files.pdf', { count: document.pages })} · ${document.fileName}`
              }
              trailing={isAdded && <Chip testID="added-file" tone="info" label={t('send:changes.added')} />}
              actionLabel={t('files.view')}
              paddingVertical={10}
              onPress={() => setOpenDocumentId(document.id)}
            />
          ))}
        </ListCard>
      )}
      {openIndex >= 0 && (
        <FileViewer
          files={files}
          index={openIndex}
          onIndexChange={(index) => setOpenDocumentId(files[index].document.id)}
          onClose={() => setOpenDocumentId(null)}
        />
      )}
    </Section>
  );
}
