import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/index.js';
import { useServices } from '../../hooks/useServices.js';
import { CodeScreen } from '../sign-in/CodeScreen.js';

/**
 * @param {import('../../navigation/routes.js').ScreenProps<{ channel: string, recipient: string }>} props
 * @returns {import('react').ReactNode}
 */
export function IdentityCodeScreen({ navigation, route }) {
  const { t } = useTranslation('settings');
  const { account } = useServices();
  const showToast = useToast();

  async function linkIdentity(attempt) {
    await account.linkIdentity(attempt);
    showToast(t('identities.added', { recipient: attempt.recipient }));
    navigation.popTo('Identities');
  }

  return (
    <CodeScreen
      identity={route.params}
      submitLabel={t('common:add')}
      requestCode={account.requestIdentityCode}
      verifyCode={linkIdentity}
    />
  );
}
