export const KANJI_DIGITS = '〇一二三四五六七八九';
const LEADING_PREFECTURE = /^(東京都|北海道|京都府|大阪府|.{2,3}県)/;

/**
 * Removes the differences between common spellings of one address, such as 一丁目2番3号 and 1-2-3.
 *
 * @param {string} address Normalised.
 * @returns {string} For comparison only.
 */
export function canonicalizeAddress(address) {
  return address
    .replace(/ /g, '')
    .replace(LEADING_PREFECTURE, '')
    .replace(/[ヶヵが]/g, 'ケ')
    .replace(/[一二三四五六七八九](?=丁目)/g, (numeral) => String(KANJI_DIGITS.indexOf(numeral)))
    .replace(/(\d)(丁目|番地の?|番|号室|号|の)/g, '$1-')
    .replace(/-+(?!\d)/g, '');
}

/**
 * Returns whether two addresses name the same building. One may add a building name or room that the other omits.
 *
 * @param {string} firstAddress
 * @param {string} secondAddress
 * @returns {boolean}
 */
export function isSameAddress(firstAddress, secondAddress) {
  const [shorter, longer] = [firstAddress, secondAddress]
    .map(canonicalizeAddress)
    .sort((first, second) => first.length - second.length);
  return longer.startsWith(shorter) && !/^\d/.test(longer.slice(shorter.length));
}
