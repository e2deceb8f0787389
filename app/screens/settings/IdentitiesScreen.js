import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  Button,
  ErrorState,
  IconButton,
  ListCard,
  ListRow,
  OfflineNotice,
  Screen,
  Text,
  useConfirm,
} from '../../components/index.js';
import { useAccount } from '../../hooks/useAccount.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useRequestErrorToast } from '../../hooks/useRequestErrorToast.js';
import { useServices } from '../../hooks/useServices.js';
import { CHANNEL_ICONS } from '../sign-in/channelIcons.js';

function RemoveIdentityButton({ identity: { id, recipient } }) {
  const { t } = useTranslation('settings');
  const { account } = useServices();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const removal = useMutation({ mutationFn: () => account.unlinkIdentity(id), onError: useRequestErrorToast() });

  async function confirmRemoval() {
    const request = { title: t('identities.removeTitle'), message: t('identities.removeMessage', { recipient }) };
    if (await confirm({ ...request, confirmLabel: t('identities.removeAction'), isDestructive: true })) {
      removal.mutate();
    }
  }

  return (
    <IconButton
      icon="trash-2"
      marginRight={-10}
      label={t('identities.remove', { recipient })}
      isDisabled={!isOnline || removal.isPending}
      onPress={confirmRemoval}
    />
  );
}

/**
 * @param {import('../../navigation/routes.js').ScreenProps} props
 * @returns {import('react').ReactNode}
 */
export function IdentitiesScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { account } = useServices();
  const identities = useAccount()?.identities;
  const isOnline = useIsOnline();

  return (
    <Screen
      testID="identities-screen"
      title={t('identities.title')}
      footer={
        <Button
          testID="add-identity-button"
          label={t('identities.add')}
          icon="plus"
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('AddIdentity')}
        />
      }
      onRefresh={account.refresh}
    >
      {!isOnline && <OfflineNotice message={t('offline')} />}
      {identities?.length === 1 && <Text color="$secondaryText">{t('identities.description')}</Text>}
      {identities ? (
        <ListCard>
          {identities.map((identity) => (
            <ListRow
              key={identity.id}
              icon={CHANNEL_ICONS[identity.channel]}
              title={identity.recipient}
              subtitle={t(`identities.channel.${identity.channel}`)}
              trailing={identities.length > 1 && <RemoveIdentityButton identity={identity} />}
            />
          ))}
        </ListCard>
      ) : (
        <ErrorState onRetry={account.refresh} />
      )}
    </Screen>
  );
}
