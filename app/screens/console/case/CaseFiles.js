import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChoiceChip, ListCard, ListRow, Section, XStack } from '../../../components/index.js';
import { SampleImage } from '../../../components/samples/SampleImage.js';
import { useLocalizedText } from '../../../i18n/useLocalizedText.js';
import { isPhoto } from '../../../services/documents/storedFiles.js';
import { FileViewer } from './FileViewer.js';

/** Returns one group per slot for the files in `addedIds`, and then one per slot for the other files. */
function groupFiles(documentSlots, addedIds, localize) {
  const slotFiles = documentSlots.map((slot) => ({
    slot,
    files: slot.files.map((document, index, { length }) => ({
      document,
      ordinal: index + 1,
      title: localize(slot.name) + (length > 1 ? ` (${index + 1}/${length})` : ''),
    })),
  }));
  return [true, false]
    .flatMap((isAdded) =>
      slotFiles.map(({ slot, files }) => ({
        slot,
        isAdded,
        files: files.filter(({ document }) => addedIds.includes(document.id) === isAdded),
      })),
    )
    .filter(({ files }) => files.length > 0);
}

function FileGroupRow({ slot, files, isAdded, onOpen }) {
  const { t } = useTranslation('console');
  const localize = useLocalizedText();
  const describeFormat = (document) =>
    isPhoto(document)
      ? t('messages:photo.label')
      : `${t('files.pdf', { count: document.pages })} · ${document.fileName}`;
  const rowProps = {
    leading: <SampleImage name={slot.template.sampleImage} size={44} />,
    trailing: isAdded && (
      <Chip testID="added-file" tone="info" label={t('files.addedCount', { addedCount: files.length })} />
    ),
    paddingVertical: 10,
  };

  if (files.length === 1) {
    const [{ document, title }] = files;
    return (
      <ListRow
        testID="case-file"
        title={title}
        subtitle={describeFormat(document)}
        actionLabel={t('files.view')}
        onPress={() => onOpen(document.id)}
        {...rowProps}
      />
    );
  }
  return (
    <>
      <ListRow title={localize(slot.name)} subtitle={t('files.count', { count: files.length })} {...rowProps} />
      <XStack flexWrap="wrap" gap={6} paddingLeft={56} paddingBottom="$md">
        {files.map(({ document, ordinal }) => (
          <ChoiceChip
            key={document.id}
            testID="case-file"
            label={`${isPhoto(document) ? t('messages:photo.label') : 'PDF'} ${ordinal}`}
            minHeight={34}
            paddingHorizontal="$md"
            paddingVertical="$xs"
            onPress={() => onOpen(document.id)}
          />
        ))}
      </XStack>
    </>
  );
}

/**
 * A case's files by document in set order, after any later additions. A file is fetched only when it is opened,
 * because the server records each access.
 *
 * @param {import('./SharedCasePane.js').SharedCaseProps} props
 * @returns {import('react').ReactNode}
 */
export function CaseFiles({ sharedCase: { fileCount, submissions }, resolvedCase: { documentSlots } }) {
  const { t } = useTranslation('console');
  const localize = useLocalizedText();
  const [openDocumentId, setOpenDocumentId] = useState(null);
  const addedIds = submissions.flatMap(({ addedDocumentIds }) => addedDocumentIds);
  const groups = groupFiles(documentSlots, addedIds, localize);
  const files = groups.flatMap((group) => group.files);
  const openIndex = files.findIndex(({ document }) => document.id === openDocumentId);

  return (
    <Section title={t('files.count', { count: fileCount })} description={t('files.recorded')}>
      {groups.length > 0 && (
        <ListCard>
          {groups.map((group) => (
            <FileGroupRow key={group.files[0].document.id} onOpen={setOpenDocumentId} {...group} />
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
