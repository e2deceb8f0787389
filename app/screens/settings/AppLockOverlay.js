import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { useStore } from 'zustand';
import { Button, EmptyState, YStack } from '../../components/index.js';
import { Overlay } from '../../components/overlay/Overlay.js';
import { useServices } from '../../hooks/useServices.js';
import { useLockPromptText } from './useLockPromptText.js';
import { useSignOut } from './useSignOut.js';

function UnlockPrompt() {
  const { t } = useTranslation('settings');
  const { appLock } = useServices();
  const signOut = useSignOut();
  const promptText = useLockPromptText();

  useEffect(() => {
    appLock.unlock(promptText);
  }, [appLock, promptText]);

  return (
    <EmptyState
      illustration="locked"
      title={t('lock.lockedTitle')}
      message={t('lock.lockedMessage')}
      actionLabel={t('lock.unlock')}
      onAction={() => appLock.unlock(promptText)}
    >
      <Button label={t('signOut.action')} variant="text" onPress={signOut} />
    </EmptyState>
  );
}

// Android takes the app switcher's picture before a cover can be drawn, so there the window is marked as secure.
function useSecureWindow(isEnabled) {
  const { screenCapture, crashReports } = useServices().platform;
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    screenCapture.prevent().catch(crashReports.reportError);
    return () => screenCapture.allow().catch(crashReports.reportError);
  }, [isEnabled, screenCapture, crashReports]);
}

/**
 * Covers the app while it is locked. With the lock enabled, it also hides the app switcher's picture.
 *
 * @returns {import('react').ReactNode}
 */
export function AppLockOverlay() {
  const { t } = useTranslation('settings');
  const { appLock, environment } = useServices();
  const { isEnabled, isLocked } = useStore(appLock.store);
  const isHidden = useStore(environment.store, ({ appState }) => isEnabled && appState !== 'active');
  useSecureWindow(isEnabled);
  if (!isLocked && !isHidden) {
    return null;
  }

  return (
    <Overlay label={t('lock.lockedTitle')} onClose={() => BackHandler.exitApp()}>
      <YStack testID="app-lock" flex={1} backgroundColor="$background">
        {isLocked && <UnlockPrompt />}
      </YStack>
    </Overlay>
  );
}
