import { isApplicationEntry } from '@sorotta/filing-set/archive/buildManifest.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Divider, IconButton, ListCard, ListRow, XStack, YStack } from '../../components/index.js';
import { useLocalizedText } from '../../i18n/useLocalizedText.js';
import { SPACE } from '../../theme/tokens.js';

function ExportRow({ title, entries, isDisabled, onExport, ...rowProps }) {
  const { t } = useTranslation('review');
  const buttonProps = { color: '$primary', isDisabled };
  return (
    <ListRow
      title={title}
      trailing={
        <XStack marginRight={-SPACE.md}>
          <IconButton
            {...buttonProps}
            icon="printer"
            label={t('single.print', { name: title })}
            onPress={() => onExport({ entries, destination: 'print' })}
          />
          <IconButton
            {...buttonProps}
            icon="download"
            label={t('single.download', { name: title })}
            onPress={() => onExport({ entries })}
          />
        </XStack>
      }
      {...rowProps}
    />
  );
}

/**
 * Downloads or prints the application alone, or any one document of the set.
 *
 * @param {object} props
 * @param {import('@sorotta/filing-set/archive/buildManifest.js').ManifestEntry[]} props.manifest
 * @param {boolean} props.isDisabled
 * @param {(request: import('../../hooks/useCaseExport.js').ExportRequest) => void} props.onExport
 * @returns {import('react').ReactNode}
 */
export function SingleDocuments({ manifest, isDisabled, onExport }) {
  const { t } = useTranslation('review');
  const localize = useLocalizedText();
  const [isOpen, setIsOpen] = useState(false);
  const applicationEntries = manifest.filter(isApplicationEntry);

  function exportFromSheet(request) {
    setIsOpen(false);
    onExport(request);
  }

  return (
    <>
      <ListCard>
        {applicationEntries.length > 0 && (
          <ExportRow
            icon="file-pen-line"
            tone="info"
            title={t('single.application')}
            entries={applicationEntries}
            isDisabled={isDisabled}
            onExport={onExport}
          />
        )}
        <ListRow
          testID="single-documents"
          icon="file-text"
          tone="info"
          title={t('single.title')}
          subtitle={t('single.subtitle')}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      <BottomSheet
        isOpen={isOpen}
        title={t('single.title')}
        subtitle={t('single.printSettings')}
        onClose={() => setIsOpen(false)}
      >
        <YStack>
          {manifest.map((entry, index) => (
            <YStack key={entry.id}>
              {index > 0 && <Divider />}
              <ExportRow
                title={localize(entry.name)}
                japaneseName={entry.name.ja}
                paddingVertical="$sm"
                entries={[entry]}
                isDisabled={isDisabled}
                onExport={exportFromSheet}
              />
            </YStack>
          ))}
        </YStack>
      </BottomSheet>
    </>
  );
}
