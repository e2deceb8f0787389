import { normalizeValue } from '@sorotta/domain/fields/normalizeValue.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, OfflineNotice, Screen, Text, TextField, useToast } from '../../components/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useSignInErrorText } from './useSignInErrorText.js';

const CODE_FIELD = { type: 'digits', digitCount: 6 };
const CODE_STYLE = { fontSize: 28, letterSpacing: 8, textAlign: 'center' };

/**
 * Takes the code sent to `identity`, and submits it as soon as it has six digits.
 *
 * @param {{ identity: { channel: string, recipient: string }, submitLabel: string }
 *   & Pick<import('../../services/auth/createAuthService.js').AuthService, 'requestCode' | 'verifyCode'>} props
 * @returns {import('react').ReactNode}
 */
export function CodeScreen({ identity, submitLabel, requestCode, verifyCode }) {
  const { t } = useTranslation('sign-in');
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [codeText, setCodeText] = useState('');
  const verification = useMutation({ mutationFn: (code) => verifyCode({ ...identity, code }) });
  const resendRequest = useMutation({
    mutationFn: () => requestCode(identity),
    onMutate: () => verification.reset(),
    onSuccess() {
      setCodeText('');
      showToast(t('code.resent'));
    },
  });
  const errorText = useSignInErrorText(verification.error ?? resendRequest.error);
  const { value: code } = normalizeValue(CODE_FIELD, codeText);

  function changeCodeText(text) {
    setCodeText(text);
    const { value: typedCode } = normalizeValue(CODE_FIELD, text);
    if (typedCode && typedCode !== code && isOnline && !verification.isPending) {
      verification.mutate(typedCode);
    }
  }

  return (
    <Screen
      testID="code-screen"
      title={t('code.title')}
      footer={
        <Button
          label={submitLabel}
          isDisabled={!code || !isOnline}
          isLoading={verification.isPending}
          onPress={() => verification.mutate(code)}
        />
      }
    >
      {!isOnline && <OfflineNotice message={t('offline')} />}
      <Card gap="$lg">
        <Text>{t('code.description', { recipient: identity.recipient })}</Text>
        <TextField
          label={t('code.label')}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          style={CODE_STYLE}
          value={codeText}
          error={errorText}
          onChangeText={changeCodeText}
        />
      </Card>
      <Button
        label={t('code.resend')}
        variant="text"
        isDisabled={!isOnline}
        isLoading={resendRequest.isPending}
        onPress={() => resendRequest.mutate()}
      />
    </Screen>
  );
}
