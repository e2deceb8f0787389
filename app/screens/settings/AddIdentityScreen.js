import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { RecipientScreen } from '../sign-in/RecipientScreen.js';

/**
 * @param {import('../../navigation/routes.js').ScreenProps} props
 * @returns {import('react').ReactNode}
 */
export function AddIdentityScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { account } = useServices();
  return (
    <RecipientScreen
      testID="add-identity-screen"
      title={t('identities.title')}
      heading={t('identities.add')}
      requestCode={account.requestIdentityCode}
      onCodeSent={(identity) => navigation.navigate('IdentityCode', identity)}
    />
  );
}
