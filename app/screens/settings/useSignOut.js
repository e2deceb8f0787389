import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/index.js';
import { useServices } from '../../hooks/useServices.js';
import { listUnsentEntries } from '../../services/storage/outbox.js';

/**
 * @returns {() => Promise<void>} Asks for confirmation, with a warning when unsent work would be lost, then signs out.
 */
export function useSignOut() {
  const { t } = useTranslation('settings');
  const { accountStore, auth } = useServices();
  const confirm = useConfirm();

  return async function confirmSignOut() {
    const count = listUnsentEntries(accountStore.getState()).length;
    const request =
      count > 0
        ? {
            title: t('signOut.unsentTitle', { count }),
            message: t('signOut.unsentMessage'),
            confirmLabel: t('signOut.unsentAction'),
            isDestructive: true,
          }
        : { title: t('signOut.title'), message: t('signOut.message'), confirmLabel: t('signOut.action') };
    if (await confirm(request)) {
      await auth.signOut();
    }
  };
}
