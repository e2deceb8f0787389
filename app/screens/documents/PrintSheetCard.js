import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, ListRow } from '../../components/index.js';
import { useServices } from '../../hooks/useServices.js';
import { savePrintSheet } from '../../services/documents/photoDrafts.js';

/**
 * Saves a face photo to the photo library as an L-size sheet.
 *
 * @param {{ file: import('@sorotta/domain/cases/types.js').CaseDocument }} props
 * @returns {import('react').ReactNode}
 */
export function PrintSheetCard({ file }) {
  const { t } = useTranslation('documents');
  const { platform, actions } = useServices();
  const {
    mutate: saveSheet,
    data: result,
    isPending,
    isError,
  } = useMutation({
    mutationFn: async () => savePrintSheet(platform, await actions.getDocumentUri(file)),
  });

  return (
    <Card gap="$md">
      <ListRow
        icon="printer"
        tone="accent"
        title={t('printSheet.title')}
        subtitle={t('printSheet.message')}
        alignItems="flex-start"
        paddingVertical={0}
      />
      {result === 'saved' && <Banner role="alert" tone="primary" title={t('printSheet.saved')} />}
      {result === 'denied' && (
        <Banner
          tone="warning"
          message={t('printSheet.denied')}
          actionLabel={t('capture:camera.openSettings')}
          onPress={() => platform.links.openSettings()}
        />
      )}
      {isError && <Banner tone="error" title={t('printSheet.failed')} />}
      <Button
        variant="outline"
        icon="download"
        label={t('printSheet.save')}
        isLoading={isPending}
        onPress={() => saveSheet()}
      />
    </Card>
  );
}
