import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';
import iconImage from '../../../assets/images/icon.png';
import { Banner, Button, OfflineNotice, Text, TextField, XStack, YStack } from '../../components/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import { RADIUS } from '../../theme/tokens.js';
import { useSignInErrorText } from '../sign-in/useSignInErrorText.js';
import { LanguageButton } from './LanguageButton.js';
import { SignInBackdrop } from './SignInBackdrop.js';

/**
 * @param {import('../../navigation/routes.js').ScreenProps} props
 * @returns {import('react').ReactNode}
 */
export function StaffSignInScreen({ navigation }) {
  const { t } = useTranslation('sign-in');
  const { auth } = useServices();
  const { signOutReason } = useSession();
  const isOnline = useIsOnline();
  const [email, setEmail] = useState('');
  const codeRequest = useMutation({
    mutationFn: () => auth.requestCode({ channel: 'email', recipient: email }),
    onSuccess: ({ recipient }) => navigation.navigate('SignInCode', { channel: 'email', recipient }),
  });
  const errorText = useSignInErrorText(codeRequest.error);
  const canSubmit = isOnline && email.trim() !== '';
  const submitEmail = () => canSubmit && !codeRequest.isPending && codeRequest.mutate();

  return (
    <SignInBackdrop gap="$xl" padding="$xxl">
      <XStack alignItems="center" justifyContent="space-between">
        <Image aria-hidden source={iconImage} style={{ width: 56, height: 56, borderRadius: RADIUS.large }} />
        <LanguageButton />
      </XStack>
      <YStack gap="$xs">
        <Text variant="display" role="heading" aria-level={1}>
          {t('console:title')}
        </Text>
        <Text color="$secondaryText">{t('console:signInDescription')}</Text>
      </YStack>
      {!isOnline && <OfflineNotice message={t('offline')} />}
      {signOutReason && <Banner message={t('console:sessionEnded')} />}
      <TextField
        label={t('recipient.email')}
        inputMode="email"
        autoComplete="email"
        autoFocus
        value={email}
        error={errorText}
        onChangeText={setEmail}
        onSubmitEditing={submitEmail}
      />
      <Button label={t('sendCode')} isDisabled={!canSubmit} isLoading={codeRequest.isPending} onPress={submitEmail} />
    </SignInBackdrop>
  );
}
