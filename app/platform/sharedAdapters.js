import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { images } from './images.js';
import { pickers } from './pickers.js';

/**
 * Creates the adapters whose libraries behave alike on a phone and in a browser.
 *
 * @param {{ deviceName: string }} options
 * @returns {Pick<import('./types.js').Platform, 'keyValueStorage' | 'images' | 'pickers' | 'appState' | 'device'>}
 */
export function createSharedAdapters({ deviceName }) {
  return {
    keyValueStorage: AsyncStorage,
    images,
    pickers,
    appState: {
      subscribe(listener) {
        const subscription = AppState.addEventListener('change', listener);
        return () => subscription.remove();
      },
    },
    device: {
      name: deviceName,
      languageCodes: getLocales().map(({ languageCode }) => languageCode),
      appVersion: Constants.expoConfig?.version ?? '',
    },
  };
}
