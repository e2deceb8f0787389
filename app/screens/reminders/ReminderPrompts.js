import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Illustration } from '../../components/Illustration.js';
import { BottomSheet, Button, Text, YStack } from '../../components/index.js';
import { usePreferences } from '../../hooks/usePreferences.js';
import { useServices } from '../../hooks/useServices.js';
import { useToday } from '../../hooks/useToday.js';
import { getRenewalRoute } from '../../services/reminders/getRenewalRoute.js';
import { listCards } from '../../services/reminders/listCards.js';
import { useLayout } from '../../theme/useLayout.js';

function useReminderTaps() {
  const { platform, accountStore } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    return platform.notifications.subscribeToTaps(({ memberId }) => {
      const { records, cases } = accountStore.getState();
      if (records.members[memberId]) {
        const { name, params } = getRenewalRoute(records.members[memberId], cases);
        navigation.navigate(name, params);
      }
    });
  }, [platform, accountStore, navigation]);
}

// On any other screen, the prompt could interrupt the typing of the expiry date itself.
function useIsOnTabs() {
  const navigation = useNavigation();
  const subscribe = useCallback((listener) => navigation.addListener('state', listener), [navigation]);
  return useSyncExternalStore(subscribe, () => (navigation.getState()?.index ?? 0) === 0);
}

/**
 * Opens the member's renewal when a reminder is tapped, and gives the reason for the notification permission once
 * the account has its first expiry date. Mount it after the navigator.
 *
 * @returns {import('react').ReactNode}
 */
export function ReminderPrompts() {
  const { t } = useTranslation('reminders');
  const { reminders, preferences, accountStore, appLock } = useServices();
  const { isLargeText } = useLayout();
  const today = useToday();
  const canRequestPermission = useStore(reminders.store, ({ permission }) => permission === 'undetermined');
  const isPromptDue =
    usePreferences((state) => state.areRemindersEnabled && !state.hasAnsweredReminderPrompt) && canRequestPermission;
  const hasCard = useStore(accountStore, ({ members }) => isPromptDue && listCards(members, today).length > 0);
  const isLocked = useStore(appLock.store, (state) => state.isLocked);
  const isOnTabs = useIsOnTabs();
  useReminderTaps();

  const closePrompt = () => preferences.update({ hasAnsweredReminderPrompt: true });

  function allowReminders() {
    closePrompt();
    reminders.requestPermission();
  }

  return (
    <BottomSheet
      isOpen={isPromptDue && hasCard && isOnTabs && !isLocked}
      title={t('prompt.title')}
      onClose={closePrompt}
    >
      <YStack gap="$sm">
        {!isLargeText && (
          <YStack alignItems="center" marginBottom="$sm">
            <Illustration name="reminder" width={160} />
          </YStack>
        )}
        <Text color="$secondaryText">{t('prompt.message')}</Text>
        <Button label={t('prompt.allow')} icon="bell" marginTop="$md" onPress={allowReminders} />
        <Button label={t('prompt.decline')} variant="text" onPress={closePrompt} />
      </YStack>
    </BottomSheet>
  );
}
