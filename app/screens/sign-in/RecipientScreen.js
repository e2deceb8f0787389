import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  OfflineNotice,
  Screen,
  Section,
  SegmentedChoice,
  Text,
  TextField,
} from '../../components/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useServices } from '../../hooks/useServices.js';
import { useSignInErrorText } from './useSignInErrorText.js';

const RECIPIENT_INPUT_PROPS = {
  email: { inputMode: 'email', autoComplete: 'email', placeholder: 'me@example.jp' },
  phone: { inputMode: 'tel', autoComplete: 'tel', placeholder: '090-1234-5678' },
};

/**
 * Asks for an e-mail address or, where the server offers it, a phone number, and sends a code to it. `children` go
 * above the form.
 *
 * @param {import('../../components/Screen.js').ScreenProps & { heading: string, footnote?: string,
 *   requestCode: import('../../services/auth/createAuthService.js').AuthService['requestCode'],
 *   onCodeSent: (identity: { channel: string, recipient: string }) => void }} props
 * @returns {import('react').ReactNode}
 */
export function RecipientScreen({ heading, footnote, requestCode, onCodeSent, children, ...screenProps }) {
  const { t } = useTranslation('sign-in');
  const { auth } = useServices();
  const isOnline = useIsOnline();
  const [channel, setChannel] = useState('email');
  const [recipients, setRecipients] = useState({ email: '', phone: '' });
  const { data: channels = ['email'] } = useQuery({
    queryKey: ['signInChannels'],
    queryFn: auth.getChannels,
    enabled: isOnline,
  });
  const codeRequest = useMutation({
    mutationFn: (identity) => requestCode(identity),
    onSuccess: ({ recipient }, identity) => onCodeSent({ channel: identity.channel, recipient }),
  });
  const errorText = useSignInErrorText(codeRequest.error);
  const recipient = recipients[channel];
  const canSubmit = isOnline && recipient.trim() !== '';

  function submitRecipient() {
    if (canSubmit && !codeRequest.isPending) {
      codeRequest.mutate({ channel, recipient });
    }
  }

  return (
    <Screen
      {...screenProps}
      footer={
        <Button
          label={t('sendCode')}
          isDisabled={!canSubmit}
          isLoading={codeRequest.isPending}
          onPress={submitRecipient}
        />
      }
    >
      {children}
      {!isOnline && <OfflineNotice message={t('offline')} />}
      <Card paddingTop="$md">
        <Section title={heading} description={t('description')} gap="$lg">
          {channels.length > 1 && (
            <SegmentedChoice
              label={t('channel')}
              options={channels.map((value) => ({ value, label: t(`channels.${value}`) }))}
              value={channel}
              onChange={(value) => {
                codeRequest.reset();
                setChannel(value);
              }}
            />
          )}
          <TextField
            key={channel}
            label={t(`recipient.${channel}`)}
            {...RECIPIENT_INPUT_PROPS[channel]}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            value={recipient}
            error={errorText}
            onChangeText={(text) => setRecipients({ ...recipients, [channel]: text })}
            onSubmitEditing={submitRecipient}
          />
        </Section>
      </Card>
      {footnote && (
        <Text variant="caption" textAlign="center">
          {footnote}
        </Text>
      )}
    </Screen>
  );
}
