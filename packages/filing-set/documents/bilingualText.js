/**
 * @typedef {import('@sorotta/domain/text/localizedText.js').LocalizedText} LocalizedText
 * @typedef {import('@sorotta/domain/text/localizedText.js').Language} Language
 */

const SECONDARY_STYLE = { size: 8, gray: 0.3 };

/**
 * Chinese text needs the Chinese forms of the characters that it shares with Japanese.
 *
 * @param {Language} language
 * @returns {import('../fonts/typefaces.js').Typeface}
 */
export function getLanguageTypeface(language) {
  return language === 'zh' ? 'chinese' : 'gothic';
}

/**
 * Returns `text` in `primaryLanguage` and, smaller and only if it differs, in `secondaryLanguage`.
 *
 * @param {LocalizedText} text
 * @param {Language} primaryLanguage
 * @param {Language} secondaryLanguage
 * @returns {import('../layout/flow/types.js').FlowText[]}
 */
export function buildBilingualTexts(text, primaryLanguage, secondaryLanguage) {
  const primary = { text: text[primaryLanguage], typeface: getLanguageTypeface(primaryLanguage) };
  const secondary = {
    ...SECONDARY_STYLE,
    text: text[secondaryLanguage],
    typeface: getLanguageTypeface(secondaryLanguage),
  };
  return primary.text === secondary.text ? [primary] : [primary, secondary];
}

/**
 * @param {LocalizedText} text
 * @param {Language} primaryLanguage
 * @param {Language} secondaryLanguage
 * @returns {string} `text` in both languages on one line, or once if it is the same in both.
 */
export function joinBilingualText(text, primaryLanguage, secondaryLanguage) {
  return [...new Set([text[primaryLanguage], text[secondaryLanguage]])].join('　');
}
