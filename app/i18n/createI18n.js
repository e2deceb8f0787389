// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { NAMESPACES } from './namespaces.js';

/** A screen asked for a key that its namespace lacks. */
export class MissingTextError extends Error {}

/**
 * @param {import('@sorotta/domain/text/localizedText.js').Language} language
 * @param {(error: Error) => void} [onError] Called when a key has no text.
 * @returns {import('i18next').i18n} An instance that holds only `language`.
 */
export function createI18n(language, onError) {
  const namespaceEntries = Object.entries(NAMESPACES).map(([namespace, texts]) => [namespace, texts[language]]);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    resources: { [language]: Object.fromEntries(namespaceEntries) },
    initAsync: false,
    saveMissing: Boolean(onError),
    missingKeyHandler: (languages, namespace, key) =>
      onError(new MissingTextError(`key "${namespace}:${key}" has no text in language "${language}"`)),
    interpolation: { escapeValue: false },
  });
  return i18n;
}
