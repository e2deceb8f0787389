import { useTranslation } from 'react-i18next';
import { EmptyState, SkeletonList } from '../../../components/index.js';
import { useIsOnline } from '../../../hooks/useIsOnline.js';
import { LoadFailure } from '../LoadFailure.js';

/**
 * The offline, loading, error or empty state of the list of offices.
 *
 * @param {{ query: import('@tanstack/react-query').UseQueryResult }} props
 * @returns {import('react').ReactNode}
 */
export function OfficesPlaceholder({ query: { isPending, isError, refetch } }) {
  const { t } = useTranslation('messages');
  if (!useIsOnline()) {
    return <EmptyState illustration="offline" title={t('offlineTitle')} message={t('offices.offline')} />;
  }
  if (isPending) {
    return <SkeletonList rowCount={3} />;
  }
  return isError ? (
    <LoadFailure title={t('offices.failed')} onRetry={refetch} />
  ) : (
    <EmptyState title={t('offices.emptyTitle')} message={t('offices.emptyMessage')} />
  );
}
