import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';
import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'preferences';
const FALLBACK_LANGUAGE = 'en';

/**
 * Settings of this device. Members of one family read different languages on their own phones.
 *
 * @typedef {object} Preferences
 * @property {import('@sorotta/domain/text/localizedText.js').Language} language
 * @property {boolean} areRemindersEnabled
 * @property {boolean} hasAnsweredReminderPrompt
 */

/**
 * @param {import('../../platform/types.js').Platform} platform
 * @returns {{
 *   store: import('zustand').StoreApi<Preferences>,
 *   load(): Promise<void>,
 *   update(changes: Partial<Preferences>): Promise<void>,
 *   setLanguage(language: Preferences['language']): Promise<void>,
 * }}
 */
export function createPreferences({ keyValueStorage, device, crashReports }) {
  const store = createStore(() => ({
    language: device.languageCodes.find((code) => LANGUAGES.includes(code)) ?? FALLBACK_LANGUAGE,
    areRemindersEnabled: true,
    hasAnsweredReminderPrompt: false,
  }));

  async function load() {
    store.setState(JSON.parse(await keyValueStorage.getItem(STORAGE_KEY)) ?? {});
  }

  async function update(changes) {
    store.setState(changes);
    await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(store.getState())).catch(crashReports.reportError);
  }

  return { store, load, update, setLanguage: (language) => update({ language }) };
}
