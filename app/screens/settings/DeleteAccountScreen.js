import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Button,
  ListCard,
  ListRow,
  OfflineNotice,
  Screen,
  Section,
  useConfirm,
} from '../../components/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useRequestErrorToast } from '../../hooks/useRequestErrorToast.js';
import { useServices } from '../../hooks/useServices.js';

const DELETED_ITEM_ICONS = { members: 'users', files: 'files', messages: 'message-circle', sessions: 'smartphone' };

/**
 * @param {import('../../navigation/routes.js').ScreenProps} props
 * @returns {import('react').ReactNode}
 */
export function DeleteAccountScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { auth } = useServices();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const deletion = useMutation({
    mutationFn: auth.deleteAccount,
    onError: useRequestErrorToast(),
  });

  async function confirmDeletion() {
    const request = { title: t('deletion.confirmTitle'), message: t('deletion.confirmMessage') };
    if (await confirm({ ...request, confirmLabel: t('deletion.confirmAction'), isDestructive: true })) {
      deletion.mutate();
    }
  }

  return (
    <Screen
      testID="delete-account-screen"
      title={t('deletion.title')}
      footer={
        <Button
          label={t('deletion.action')}
          variant="destructive"
          isDisabled={!isOnline}
          isLoading={deletion.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      {!isOnline && <OfflineNotice message={t('offline')} />}
      <Section title={t('deletion.heading')}>
        <ListCard>
          {Object.entries(DELETED_ITEM_ICONS).map(([key, icon]) => (
            <ListRow key={key} icon={icon} tone="error" title={t(`deletion.items.${key}`)} />
          ))}
        </ListCard>
      </Section>
      <Banner tone="warning" title={t('deletion.officeTitle')} message={t('deletion.officeMessage')} />
      <Button
        label={t('deletion.exportFirst')}
        icon="download"
        variant="outline"
        onPress={() => navigation.navigate('DataExport')}
      />
    </Screen>
  );
}
