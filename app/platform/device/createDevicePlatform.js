import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { modelName, osName } from 'expo-device';
import { File } from 'expo-file-system';
import { openSettings, openURL } from 'expo-linking';
import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { createSharedAdapters } from '../sharedAdapters.js';
import { createCrashReports } from './crashReports.js';
import { files } from './files.js';
import { haptics } from './haptics.js';
import { createNotifications } from './notifications.js';
import { photoLibrary } from './photoLibrary.js';
import { printing } from './printing.js';
import { sharing } from './sharing.js';
import { temporaryFiles } from './temporaryFiles.js';

// A backup restored to another phone must not carry the session with it.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const secureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

const assets = {
  async readBytes(assetModule) {
    const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
    return new File(localUri).bytes();
  },
};

const network = {
  getIsOnline: async () => (await getNetworkStateAsync()).isConnected,
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(isConnected));
    return () => subscription.remove();
  },
};

// The device passcode counts too: the system prompt falls back to it.
const biometrics = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticate: async (promptText) => (await authenticateAsync(promptText)).success,
};

/**
 * @param {{ bugsnagApiKey?: string }} [options]
 * @returns {import('../types.js').Platform}
 */
export function createDevicePlatform({ bugsnagApiKey } = {}) {
  return {
    crashReports: createCrashReports({ apiKey: bugsnagApiKey }),
    ...createSharedAdapters({ deviceName: modelName ?? osName }),
    secureStorage,
    files,
    temporaryFiles,
    assets,
    sharing,
    printing,
    photoLibrary,
    notifications: createNotifications(),
    network,
    biometrics,
    screenCapture: { prevent: preventScreenCaptureAsync, allow: allowScreenCaptureAsync },
    links: { openUrl: openURL, openSettings },
    haptics,
    ids: { createId: randomUUID },
  };
}
