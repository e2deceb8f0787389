import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { AppProviders } from './app/AppProviders.js';
import { ErrorBoundary } from './app/components/ErrorBoundary.js';
import { useSession } from './app/hooks/useSession.js';
import { AppNavigator, SignInNavigator } from './app/navigation/AppNavigator.js';
import { ReminderPrompts } from './app/screens/reminders/ReminderPrompts.js';
import { AppLockOverlay } from './app/screens/settings/AppLockOverlay.js';

preventAutoHideAsync();

/** Mounts once the providers have loaded the session and the fonts. */
function SplashScreenDismissal() {
  useEffect(() => {
    hideAsync();
  }, []);
  return null;
}

function SessionNavigator() {
  const { status } = useSession();
  if (status !== 'signedIn') {
    return <SignInNavigator />;
  }
  return (
    <>
      <AppNavigator />
      <ReminderPrompts />
      <AppLockOverlay />
    </>
  );
}

/**
 * @param {{ services: import('./app/services/createServices.js').Services,
 *   navigationRef?: import('react').Ref<import('@react-navigation/native').NavigationContainerRef<object>> }} props
 * @returns {import('react').ReactNode}
 */
export function App({ services, navigationRef }) {
  return (
    <AppProviders services={services} ref={navigationRef}>
      <SplashScreenDismissal />
      <ErrorBoundary onError={services.platform.crashReports.reportError}>
        <SessionNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
