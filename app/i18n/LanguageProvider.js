import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createI18n } from './createI18n.js';
import { LanguageContext } from './useLanguage.js';

/**
 * @param {{ language: import('@sorotta/domain/text/localizedText.js').Language,
 *   onError?: (error: Error) => void, children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function LanguageProvider({ language, onError, children }) {
  const i18n = useMemo(() => createI18n(language, onError), [language, onError]);
  return (
    <I18nextProvider i18n={i18n}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </I18nextProvider>
  );
}
