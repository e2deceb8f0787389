import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AppProviders } from '../app/AppProviders.js';
import { ErrorBoundary } from '../app/components/ErrorBoundary.js';
import { useSession } from '../app/hooks/useSession.js';
import { routes, signInRoutes } from '../app/screens/console/routes.js';

const Stack = createNativeStackNavigator();

function ConsoleNavigator() {
  const { status } = useSession();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {(status === 'signedIn' ? routes : signInRoutes).map((route) => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
}

/**
 * @param {{ services: import('../app/services/console/createConsoleServices.js').ConsoleServices }} props
 * @returns {import('react').ReactNode}
 */
export function ConsoleApp({ services }) {
  return (
    <AppProviders services={services}>
      <ErrorBoundary onError={services.platform.crashReports.reportError}>
        <ConsoleNavigator />
      </ErrorBoundary>
    </AppProviders>
  );
}
