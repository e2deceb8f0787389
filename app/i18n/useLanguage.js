import { createContext, useContext } from 'react';

export const LanguageContext = createContext('en');

/**
 * @returns {import('@sorotta/domain/text/localizedText.js').Language}
 */
export function useLanguage() {
  return useContext(LanguageContext);
}
