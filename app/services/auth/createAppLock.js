import { createStore } from 'zustand/vanilla';

// Kept beside the token: on iOS both survive a reinstall, which would otherwise remove the lock and keep the session.
const STORAGE_KEY = 'isAppLockEnabled';
// The camera, a picker or a share sheet may put the app in the background for a moment.
const LOCK_DELAY_MILLISECONDS = 60_000;

/** @typedef {import('../../platform/types.js').BiometricPromptText} PromptText */

/**
 * @typedef {object} AppLock
 * @property {import('zustand').StoreApi<{ isEnabled: boolean, isLocked: boolean }>} store
 * @property {(options: { isSignIn: boolean }) => Promise<void>} load Locks the app if the lock is enabled, unless the
 *   user has just signed in.
 * @property {(isEnabled: boolean, promptText: PromptText) => Promise<void>} setEnabled Authenticates first.
 * @property {(promptText: PromptText) => Promise<void>} unlock
 * @property {() => Promise<void>} reset
 */

/**
 * @param {Pick<import('../createServices.js').Services, 'platform' | 'clock' | 'environment'>} dependencies
 * @returns {AppLock}
 */
export function createAppLock({ platform: { secureStorage, biometrics }, clock, environment }) {
  const store = createStore(() => ({ isEnabled: false, isLocked: false }));
  let backgroundedAt = null;

  // Removing the device's passcode requires that passcode, and must not lock the user out of the app.
  async function authenticateUser(promptText) {
    return !(await biometrics.isAvailable()) || biometrics.authenticate(promptText);
  }

  async function saveIsEnabled(isEnabled) {
    await (isEnabled ? secureStorage.setItem(STORAGE_KEY, 'true') : secureStorage.removeItem(STORAGE_KEY));
    store.setState({ isEnabled, isLocked: false });
  }

  environment.store.subscribe(({ appState }) => {
    if (appState === 'background') {
      backgroundedAt ??= clock.now();
    } else if (backgroundedAt) {
      const elapsedMilliseconds = Math.abs(clock.now() - backgroundedAt);
      backgroundedAt = null;
      if (store.getState().isEnabled && elapsedMilliseconds > LOCK_DELAY_MILLISECONDS) {
        store.setState({ isLocked: true });
      }
    }
  });

  return {
    store,
    async load({ isSignIn }) {
      const isEnabled = (await secureStorage.getItem(STORAGE_KEY)) !== null;
      store.setState({ isEnabled, isLocked: isEnabled && !isSignIn });
    },
    async setEnabled(isEnabled, promptText) {
      if (await authenticateUser(promptText)) {
        await saveIsEnabled(isEnabled);
      }
    },
    async unlock(promptText) {
      if (await authenticateUser(promptText)) {
        store.setState({ isLocked: false });
      }
    },
    reset: () => saveIsEnabled(false),
  };
}
