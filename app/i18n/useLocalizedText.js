import { formatText } from '@sorotta/domain/text/localizedText.js';
import { useCallback } from 'react';
import { useLanguage } from './useLanguage.js';

/**
 * Returns a function that formats a domain text in the current language. An absent text gives `undefined`.
 *
 * @returns {(text?: import('@sorotta/domain/text/localizedText.js').LocalizedText, parameters?: object) => string}
 */
export function useLocalizedText() {
  const language = useLanguage();
  return useCallback((text, parameters) => (text ? formatText(text, language, parameters) : undefined), [language]);
}
