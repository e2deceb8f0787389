import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { createInstance } from 'i18next';

const I18N_DIRECTORY = path.join(import.meta.dirname, '../../app/i18n');

/** Returns the app's `t` function for `language`. Keys are written `namespace:key`. */
export function createTranslator(language) {
  const namespaceEntries = readdirSync(I18N_DIRECTORY, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => [name, JSON.parse(readFileSync(path.join(I18N_DIRECTORY, name, `${language}.json`), 'utf8'))]);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: { [language]: Object.fromEntries(namespaceEntries) },
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}
