import { useNavigation } from '@react-navigation/native';
import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import {
  ListCard,
  ListRow,
  PickerSheet,
  Screen,
  Section,
  SwitchRow,
  Text,
  TwoColumns,
} from '../../components/index.js';
import { SyncIndicator } from '../../components/SyncIndicator.js';
import { useAccount } from '../../hooks/useAccount.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { useServices } from '../../hooks/useServices.js';
import { LANGUAGE_NAMES } from '../../i18n/languages.js';
import { useLanguage } from '../../i18n/useLanguage.js';
import { useLockPromptText } from './useLockPromptText.js';
import { useSignOut } from './useSignOut.js';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value], language: value }));

function RouteRow({ routeName, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <ListRow testID={`open-${routeName}`} tone="neutral" onPress={() => navigation.navigate(routeName)} {...rowProps} />
  );
}

function LanguageRow() {
  const { t } = useTranslation('settings');
  const { preferences } = useServices();
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        testID="language-row"
        icon="languages"
        tone="info"
        title={t('language')}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => setIsPickerOpen(true)}
      />
      <PickerSheet
        title={t('language')}
        options={LANGUAGE_OPTIONS}
        selectedValues={[language]}
        isOpen={isPickerOpen}
        onSelect={preferences.setLanguage}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

function RemindersRow() {
  const { t } = useTranslation('settings');
  const isEnabled = usePreferences((state) => state.areRemindersEnabled);
  const isPermitted = useStore(useServices().reminders.store, ({ permission }) => permission === 'granted');
  const enabledText = isPermitted ? t('on') : t('reminders:permission.title');
  return (
    <RouteRow
      routeName="Reminders"
      icon="bell"
      tone="warning"
      title={t('reminders:title')}
      subtitle={isEnabled ? enabledText : t('off')}
    />
  );
}

function AppLockRow() {
  const { t } = useTranslation('settings');
  const { appLock, platform } = useServices();
  const promptText = useLockPromptText();
  const isEnabled = useStore(appLock.store, (state) => state.isEnabled);
  const { data: isAvailable = true } = useQuery({ queryKey: ['biometrics'], queryFn: platform.biometrics.isAvailable });
  return (
    <SwitchRow
      testID="app-lock-switch"
      icon="fingerprint"
      tone="accent"
      title={t('lock.title')}
      subtitle={isAvailable ? t('lock.subtitle') : t('lock.unavailable')}
      value={isEnabled}
      isDisabled={!isAvailable && !isEnabled}
      onChange={(value) => appLock.setEnabled(value, promptText)}
    />
  );
}

/**
 * @returns {import('react').ReactNode}
 */
export function SettingsScreen() {
  const { t } = useTranslation('settings');
  const { platform } = useServices();
  const recipients = useAccount()?.identities.map(({ recipient }) => recipient);
  const signOut = useSignOut();

  const leftColumn = (
    <>
      <Section title={t('sections.general')}>
        <ListCard>
          <LanguageRow />
          <RemindersRow />
          <AppLockRow />
        </ListCard>
      </Section>
      <Section title={t('sections.account')}>
        <ListCard>
          <RouteRow
            routeName="Identities"
            icon="mail"
            tone="primary"
            title={t('identities.title')}
            subtitle={recipients?.join(', ')}
          />
          <RouteRow routeName="Devices" icon="smartphone" tone="primary" title={t('devices.title')} />
          <RouteRow routeName="DataExport" icon="download" tone="primary" title={t('export.title')} />
        </ListCard>
      </Section>
    </>
  );
  const rightColumn = (
    <>
      <Section title={t('sections.about')}>
        <ListCard>
          <RouteRow routeName="Disclaimer" icon="landmark" title={t('disclaimer.title')} />
          <RouteRow routeName="Privacy" icon="shield-check" title={t('privacy.title')} />
          <RouteRow routeName="Credits" icon="book-open" title={t('credits.title')} />
        </ListCard>
      </Section>
      <ListCard>
        <ListRow
          testID="sign-out-row"
          icon="log-out"
          tone="neutral"
          title={t('signOut.action')}
          trailing={null}
          onPress={signOut}
        />
        <RouteRow
          routeName="DeleteAccount"
          icon="trash-2"
          tone="error"
          titleColor="$error"
          title={t('deletion.title')}
        />
      </ListCard>
    </>
  );

  return (
    <Screen testID="settings-screen" title={t('common:tabs.Settings')} headerAccessory={<SyncIndicator />} isWide>
      <TwoColumns left={leftColumn} right={rightColumn} />
      <Text variant="caption" textAlign="center">
        {t('version', { version: platform.device.appVersion })}
      </Text>
    </Screen>
  );
}
