import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, EmptyState, ErrorState, OfflineNotice, Screen, Section } from '../../components/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useRequestErrorToast } from '../../hooks/useRequestErrorToast.js';
import { useServices } from '../../hooks/useServices.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';
import { ConflictCard, RejectedWriteCard } from './IssueCards.js';

/**
 * @returns {import('react').ReactNode}
 */
export function SyncScreen() {
  const { t } = useTranslation('sync');
  const { accountStore, sync } = useServices();
  const { outbox, issues, hasStorageError } = useStore(accountStore);
  const status = useSyncStatus();
  const isOnline = useIsOnline();
  const drain = useMutation({ mutationFn: () => sync.drainOutbox(), onError: useRequestErrorToast() });
  const conflicts = issues.filter((issue) => issue.status === 'conflict');
  const rejectedWrites = issues.filter((issue) => issue.status === 'rejected');

  const syncButton = outbox.length > 0 && (
    <Button
      label={t(isOnline ? 'syncNow' : 'noConnection')}
      icon={isOnline ? 'refresh-cw' : 'wifi-off'}
      isDisabled={!isOnline}
      isLoading={drain.isPending}
      onPress={() => drain.mutate()}
    />
  );

  return (
    <Screen testID="sync-screen" title={t('title')} footer={syncButton} onRefresh={sync.synchronize}>
      {hasStorageError && (
        <ErrorState title={t('storageFull.title')} message={t('storageFull.message')} onRetry={accountStore.flush} />
      )}
      {!isOnline && status === 'saved' && <OfflineNotice />}
      {status === 'saved' && (
        <EmptyState illustration="success" title={t('saved.title')} message={t('saved.message')} />
      )}
      {status === 'waiting' && (
        <EmptyState
          illustration="offline"
          title={t('waiting.title', { count: outbox.length })}
          message={t('waiting.message')}
        />
      )}
      {conflicts.length > 0 && (
        <Section title={t('conflicts.title')} description={t('conflicts.description')}>
          {conflicts.map((issue) => (
            <ConflictCard key={issue.id} issue={issue} />
          ))}
        </Section>
      )}
      {rejectedWrites.length > 0 && (
        <Section title={t('rejected.title')} description={t('rejected.description')}>
          {rejectedWrites.map((issue) => (
            <RejectedWriteCard key={issue.id} issue={issue} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
