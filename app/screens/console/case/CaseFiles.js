import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ListCard, ListRow, Section } from '../../../components/index.js';
import { SampleImage } from '../../../components/samples/SampleImage.js';
import { useLocalizedText } from '../../../i18n/useLocalizedText.js';
import { FileViewer } from './FileViewer.js';

/**
 * A case's files in set order, with later additions marked. A file is fetched only when it is opened, because the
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
  const files = documentSlots.flatMap((slot) =>
    slot.files.map((document) => ({ document, slot, title: localize(slot.name) })),
  );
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
          {files.map(({ document, slot, title }) => (
            <ListRow
              key={document.id}
              testID="case-file"
              leading={<SampleImage name={slot.template.sampleImage} size={44} />}
              title={title}
              subtitle={
                document.mime === 'application/pdf'
                  ? t('files.pdf', { count: document.pages })
                  : t('messages:photo.label')
              }
              trailing={
                addedIds.includes(document.id) && (
                  <Chip testID="added-file" tone="info" label={t('send:changes.added')} />
                )
              }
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
