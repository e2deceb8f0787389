import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  ErrorState,
  IconButton,
  ListCard,
  ListRow,
  OfflineNotice,
  Screen,
  SkeletonList,
  Text,
  useConfirm,
  useToast,
} from '../../components/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useRequestErrorToast } from '../../hooks/useRequestErrorToast.js';
import { useServices } from '../../hooks/useServices.js';
import { useLanguage } from '../../i18n/useLanguage.js';

const QUERY_KEY = ['sessions'];

function RevokeSessionButton({ session: { id, deviceName } }) {
  const { t } = useTranslation('settings');
  const { account, queryClient } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const revocation = useMutation({
    mutationFn: () => account.revokeSession(id),
    onSuccess: () => showToast(t('devices.signedOut')),
    onError: useRequestErrorToast(),
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });

  async function confirmRevocation() {
    const request = { title: t('devices.signOutTitle', { deviceName }), message: t('devices.signOutMessage') };
    if (await confirm({ ...request, confirmLabel: t('signOut.action'), isDestructive: true })) {
      revocation.mutate();
    }
  }

  return (
    <IconButton
      icon="log-out"
      color="$error"
      label={t('devices.signOut', { deviceName })}
      marginRight={-10}
      isDisabled={!isOnline || revocation.isPending}
      onPress={confirmRevocation}
    />
  );
}

function SessionRow({ session }) {
  const { t } = useTranslation('settings');
  const language = useLanguage();
  const { deviceName, isCurrent, lastSeenAt } = session;
  const date = formatDate(getTokyoDate(new Date(lastSeenAt)), language);

  return (
    <ListRow
      testID="session-row"
      icon="smartphone"
      tone={isCurrent ? 'primary' : 'neutral'}
      title={deviceName}
      subtitle={isCurrent ? t('devices.current') : t('devices.lastUsed', { date })}
      trailing={!isCurrent && <RevokeSessionButton session={session} />}
    />
  );
}

/**
 * @returns {import('react').ReactNode}
 */
export function DevicesScreen() {
  const { t } = useTranslation('settings');
  const { account } = useServices();
  const isOnline = useIsOnline();
  const { data: sessions, isPending, refetch } = useQuery({ queryKey: QUERY_KEY, queryFn: account.listSessions });

  return (
    <Screen testID="devices-screen" title={t('devices.title')} onRefresh={refetch}>
      {!isOnline && <OfflineNotice message={t('offline')} />}
      <Text color="$secondaryText">{t('devices.description')}</Text>
      {isPending && <SkeletonList rowCount={2} />}
      {!isPending && !sessions && <ErrorState onRetry={refetch} />}
      {sessions && (
        <ListCard>
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} />
          ))}
        </ListCard>
      )}
    </Screen>
  );
}
