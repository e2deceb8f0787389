import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices.js';
import { CodeScreen } from './CodeScreen.js';

/**
 * @param {import('../../navigation/routes.js').ScreenProps<{ channel: string, recipient: string }>} props
 * @returns {import('react').ReactNode}
 */
export function SignInCodeScreen({ route }) {
  const { t } = useTranslation('sign-in');
  const { requestCode, verifyCode } = useServices().auth;
  return (
    <CodeScreen
      identity={route.params}
      submitLabel={t('code.submit')}
      requestCode={requestCode}
      verifyCode={verifyCode}
    />
  );
}
