// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { NAMESPACES } from './namespaces.js';

/**
 * @param {import('@sorotta/domain/text/localizedText.js').Language} language
 * @returns {import('i18next').i18n} An instance that holds only `language`.
 */
export function createI18n(language) {
  const namespaceEntries = Object.entries(NAMESPACES).map(([namespace, texts]) => [namespace, texts[language]]);
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: false,
    defaultNS: 'common',
    resources: { [language]: Object.fromEntries(namespaceEntries) },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}
