import { normalizeValue } from '@sorotta/domain/fields/normalizeValue.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  IconTile,
  OfflineNotice,
  Screen,
  Text,
  TextField,
  useToast,
  YStack,
} from '../../components/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { CHANNEL_ICONS } from './channelIcons.js';
import { useSignInErrorText } from './useSignInErrorText.js';

const CODE_FIELD = { type: 'digits', digitCount: 6 };
const ZERO_WIDTH_SPACE = '\u200B';
const CODE_STYLE = { fontSize: 28, letterSpacing: 8, textAlign: 'center' };

function RecipientSummary({ identity: { channel, recipient } }) {
  const { t } = useTranslation('sign-in');
  return (
    <YStack alignItems="center" gap="$md" paddingTop="$sm">
      <IconTile icon={CHANNEL_ICONS[channel]} size={56} />
      <YStack alignSelf="stretch" gap={2}>
        <Text variant="heading" textAlign="center">
          {recipient.replace('@', `${ZERO_WIDTH_SPACE}@`)}
        </Text>
        <Text variant="secondary" textAlign="center">
          {t('code.description')}
        </Text>
      </YStack>
    </YStack>
  );
}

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
        <RecipientSummary identity={identity} />
        <TextField
          label={t('code.label')}
          language="en"
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          placeholder={'•'.repeat(CODE_FIELD.digitCount)}
          style={CODE_STYLE}
          value={codeText}
          error={errorText}
          onChangeText={changeCodeText}
        />
      </Card>
      <YStack>
        {identity.channel === 'email' && (
          <Text variant="secondary" textAlign="center">
            {t('code.spamHint')}
          </Text>
        )}
        <Button
          label={t('code.resend')}
          variant="text"
          isDisabled={!isOnline}
          isLoading={resendRequest.isPending}
          onPress={() => resendRequest.mutate()}
        />
      </YStack>
    </Screen>
  );
}
