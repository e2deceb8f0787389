import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { TamaguiProvider } from '@tamagui/core';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { OverlayProvider } from './components/overlay/OverlayProvider.js';
import { tamaguiConfig } from './theme/tamaguiConfig.js';
import { THEMES } from './theme/themes.js';

function createNavigationTheme(baseTheme, { background, card, primary }) {
  return { ...baseTheme, colors: { ...baseTheme.colors, background, card, primary } };
}

const NAVIGATION_THEMES = {
  light: createNavigationTheme(DefaultTheme, THEMES.light),
  dark: createNavigationTheme(DarkTheme, THEMES.dark),
};
const DOCUMENT_TITLE = { enabled: false };

/**
 * Provides what the UI kit needs: theme, gestures, safe areas, keyboard events, navigation and overlays. Other props
 * go to the navigation container.
 *
 * @param {import('react').ComponentProps<typeof NavigationContainer>} props
 * @returns {import('react').ReactNode}
 */
export function UiProvider({ children, ...navigationProps }) {
  const themeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <TamaguiProvider config={tamaguiConfig} defaultTheme={themeName}>
            <NavigationContainer
              theme={NAVIGATION_THEMES[themeName]}
              documentTitle={DOCUMENT_TITLE}
              {...navigationProps}
            >
              <OverlayProvider>{children}</OverlayProvider>
            </NavigationContainer>
          </TamaguiProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
