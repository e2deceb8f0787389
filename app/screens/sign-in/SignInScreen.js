import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import logoImage from '../../../assets/images/logo.png';
import { Banner, ChoiceChip, Text, XStack, YStack } from '../../components/index.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { LANGUAGE_NAMES } from '../../i18n/languages.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { RecipientScreen } from './RecipientScreen.js';

function Brand() {
  const { t } = useTranslation('sign-in');
  return (
    <YStack alignItems="center" gap="$xs" paddingTop="$xl" paddingBottom="$sm">
      <Image aria-hidden source={logoImage} style={{ width: 88, height: 88 }} />
      <Text variant="display" language="en" role="heading" aria-level={1}>
        Sorotta
      </Text>
      <Text color="$secondaryText" textAlign="center">
        {t('tagline')}
      </Text>
    </YStack>
  );
}

function LanguageChoice() {
  const { t } = useTranslation('sign-in');
  const { preferences } = useServices();
  const currentLanguage = useLanguage();
  return (
    <XStack role="radiogroup" aria-label={t('language')} flexWrap="wrap" justifyContent="center" gap="$sm">
      {LANGUAGES.map((language) => (
        <ChoiceChip
          key={language}
          label={LANGUAGE_NAMES[language]}
          language={language}
          isSelected={language === currentLanguage}
          onPress={() => preferences.setLanguage(language)}
        />
      ))}
    </XStack>
  );
}

/**
 * @param {import('../../navigation/routes.js').ScreenProps} props
 * @returns {import('react').ReactNode}
 */
export function SignInScreen({ navigation }) {
  const { t } = useTranslation('sign-in');
  const { auth } = useServices();
  const { signOutReason } = useSession();
  return (
    <RecipientScreen
      testID="sign-in-screen"
      variant="navy"
      headerContent={<Brand />}
      heading={t('title')}
      footnote={t('common:disclaimer.text')}
      requestCode={auth.requestCode}
      onCodeSent={(identity) => navigation.navigate('SignInCode', identity)}
    >
      <LanguageChoice />
      {signOutReason && <Banner message={t(`signOutReason.${signOutReason}`)} />}
    </RecipientScreen>
  );
}
