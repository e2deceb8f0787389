/**
 * @typedef {'ja' | 'en' | 'vi' | 'zh' | 'ne'} Language
 * @typedef {Record<Language, string>} LocalizedText One text in every language. `{name}` marks a parameter.
 */

/** @type {Language[]} */
export const LANGUAGES = ['ja', 'en', 'vi', 'zh', 'ne'];

/**
 * Returns `text` in `language`, with each `{name}` replaced by `parameters[name]`.
 *
 * @param {LocalizedText} text
 * @param {Language} language
 * @param {Record<string, string | number | LocalizedText>} [parameters]
 * @returns {string}
 */
export function formatText(text, language, parameters = {}) {
  return text[language].replace(/\{(\w+)\}/g, (placeholder, name) => {
    const value = parameters[name];
    if (value === undefined) {
      throw new RangeError(`parameters has no value for ${placeholder} in "${text.en}"`);
    }
    return typeof value === 'object' ? value[language] : String(value);
  });
}

/**
 * Builds a localized text by calling `getText` once per language.
 *
 * @param {(language: Language) => string} getText
 * @returns {LocalizedText}
 */
export function createLocalizedText(getText) {
  return Object.fromEntries(LANGUAGES.map((language) => [language, getText(language)]));
}

/**
 * Replaces the parameters of `text` in every language.
 *
 * @param {LocalizedText} text
 * @param {Record<string, string | number | LocalizedText>} parameters
 * @returns {LocalizedText}
 */
export function interpolateText(text, parameters) {
  return createLocalizedText((language) => formatText(text, language, parameters));
}

/**
 * @param {Language} language
 * @returns {boolean} False for Japanese and Chinese, which also use full-width punctuation.
 */
export function usesWordSpaces(language) {
  return language !== 'ja' && language !== 'zh';
}

/**
 * Joins `items` with the enumeration comma of `language`.
 *
 * @param {string[]} items
 * @param {Language} language
 * @returns {string}
 */
export function joinList(items, language) {
  return items.join(usesWordSpaces(language) ? ', ' : '、');
}
