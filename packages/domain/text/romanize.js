// Capitals that have no Unicode decomposition, so removing combining marks leaves them unchanged.
const LETTER_REPLACEMENTS = { Đ: 'D', Ð: 'D', Ł: 'L', Ø: 'O', Æ: 'AE', Œ: 'OE', Þ: 'TH', Ħ: 'H' };

/**
 * Converts a name to the unaccented capitals that forms and passports use.
 *
 * @param {string} name
 * @returns {string}
 */
export function romanizeName(name) {
  return name
    .toUpperCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/[ĐÐŁØÆŒÞĦ]/g, (letter) => LETTER_REPLACEMENTS[letter])
    .replace(/[‘’ʼ`]/g, "'");
}

/**
 * Removes case, accents, spacing and punctuation, so that spellings can be compared.
 *
 * @param {string} text
 * @returns {string}
 */
export function foldSpelling(text) {
  return romanizeName(text).replace(/[\s'.,・-]/g, '');
}

/**
 * Compares two texts, ignoring case, accents, spacing and punctuation.
 *
 * @param {string} firstText
 * @param {string} secondText
 * @returns {boolean}
 */
export function isSameSpelling(firstText, secondText) {
  return foldSpelling(firstText) === foldSpelling(secondText);
}
