import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useDismissalOnUnmount } from '../components/overlay/overlayStore.js';
import { useServices } from '../hooks/useServices.js';
import { routes as signInRoutes } from '../screens/sign-in/routes.js';
import { APP_ROUTES } from './routes.js';
import { TAB_ICONS, TabBar } from './TabBar.js';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const TAB_ROUTES = Object.keys(TAB_ICONS).flatMap((tabName) => APP_ROUTES.filter(({ name }) => name === tabName));
const STACK_ROUTES = APP_ROUTES.filter((route) => !TAB_ROUTES.includes(route));
const SCREEN_OPTIONS = { headerShown: false };

function TabNavigator() {
  const { accountStore } = useServices();
  const [initialRouteName] = useState(() => (accountStore.getState().members.length === 0 ? 'Family' : 'Home'));
  return (
    <Tab.Navigator
      initialRouteName={initialRouteName}
      screenOptions={SCREEN_OPTIONS}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_ROUTES.map((route) => (
        <Tab.Screen key={route.name} {...route} />
      ))}
    </Tab.Navigator>
  );
}

/**
 * @returns {import('react').ReactNode}
 */
export function AppNavigator() {
  // A dialog or toast may name a member, so neither outlives the session.
  useDismissalOnUnmount();
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      {STACK_ROUTES.map((route) => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
}

/**
 * @returns {import('react').ReactNode}
 */
export function SignInNavigator() {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {signInRoutes.map((route) => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
}
