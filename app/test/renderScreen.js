import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';
import { AppProviders } from '../AppProviders.js';
import { MissingTextError } from '../i18n/createI18n.js';
import { APP_ROUTES } from '../navigation/routes.js';
import { createTestServices } from './createTestServices.js';

const Stack = createNativeStackNavigator();

const errorReporters = [];

afterEach(() => {
  const reportedErrors = errorReporters.splice(0).flatMap(({ mock }) => mock.calls.flat());
  expect(reportedErrors.filter((error) => error instanceof MissingTextError)).toEqual([]);
});

function EmptyScreen() {
  return null;
}

/**
 * Renders a route, given by name, or an element, with the app's providers and real services on an in-memory platform.
 * Every other route is an empty screen, so `getCurrentRoute()` tells where a press leads.
 */
export async function renderScreen(subject, { params, services: givenServices, ...serviceOptions } = {}) {
  const services = givenServices ?? (await createTestServices(serviceOptions));
  errorReporters.push(jest.spyOn(services.platform.crashReports, 'reportError'));
  const navigationRef = createNavigationContainerRef();
  const route =
    typeof subject === 'string'
      ? APP_ROUTES.find(({ name }) => name === subject)
      : { name: 'Subject', children: () => subject };
  const otherRouteNames = ['Tabs', ...APP_ROUTES.map(({ name }) => name)].filter((name) => name !== route.name);
  const initialState = { routes: [{ name: 'Tabs' }, { name: route.name, params }] };

  await renderAsync(
    <AppProviders services={services} ref={navigationRef} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {otherRouteNames.map((name) => (
          <Stack.Screen key={name} name={name} component={EmptyScreen} />
        ))}
        <Stack.Screen {...route} />
      </Stack.Navigator>
    </AppProviders>,
  );
  return { services, getCurrentRoute: () => navigationRef.getCurrentRoute(), goBack: () => navigationRef.goBack() };
}
