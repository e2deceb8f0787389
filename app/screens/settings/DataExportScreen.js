import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, EmptyState, OfflineNotice, ProgressBar, Screen, Text } from '../../components/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServices } from '../../hooks/useServices.js';
import { buildDataExport } from '../../services/account/buildDataExport.js';

function ExportProgress({ progress }) {
  const label = useTranslation('settings').t('export.progress', progress);
  return (
    <>
      <Text variant="secondary" textAlign="center">
        {label}
      </Text>
      <ProgressBar ratio={progress.doneCount / progress.totalCount} label={label} />
    </>
  );
}

/**
 * @returns {import('react').ReactNode}
 */
export function DataExportScreen() {
  const { t } = useTranslation('settings');
  const services = useServices();
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState(null);
  const dataExport = useMutation({
    async mutationFn() {
      const names = t('export.names', { returnObjects: true });
      await services.platform.sharing.shareFile(await buildDataExport(services, { names, onProgress: setProgress }));
    },
    onSettled: () => setProgress(null),
  });

  const footer = (
    <>
      {progress && <ExportProgress progress={progress} />}
      <Button
        label={t('export.action')}
        icon="download"
        isDisabled={!isOnline}
        isLoading={dataExport.isPending}
        onPress={() => dataExport.mutate()}
      />
    </>
  );

  return (
    <Screen testID="data-export-screen" title={t('export.title')} footer={footer}>
      {!isOnline && <OfflineNotice message={t('offline')} />}
      {isOnline && dataExport.isError && (
        <Banner tone="error" title={t('common:error.title')} message={t('common:error.message')} />
      )}
      {dataExport.isSuccess && <Banner role="status" tone="primary" message={t('export.done')} />}
      <EmptyState
        illustration={dataExport.isSuccess ? 'success' : 'download'}
        title={t('export.heading')}
        message={t('export.message')}
      />
    </Screen>
  );
}
