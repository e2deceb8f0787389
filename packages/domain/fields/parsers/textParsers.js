import { HYPHEN_PATTERN } from '../../text/cleanText.js';
import { romanizeName } from '../../text/romanize.js';

/** @typedef {import('../normalizeValue.js').Parser} Parser */

const EMAIL_PATTERN = /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z0-9][a-z0-9-]*\.)+[a-z]{2,}$/;
const HYPHENS = new RegExp(HYPHEN_PATTERN, 'g');
const HYPHEN_AFTER_DIGIT = new RegExp(`(\\d) ?${HYPHEN_PATTERN} ?(?=\\d)`, 'g');
// A map app copies an address with the country and the postal code before it.
const LEADING_POSTAL_CODE = /^(日本[、,]? ?)?〒? ?\d{3}-?\d{4} ?/;
const BLOCK_NUMBER = /\d|[一二三四五六七八九十百千〇無](番地|番(?![町丁])|号)/;
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** @type {Parser} */
export function parseText(text) {
  return { value: text };
}

/**
 * Accepts a name in Roman letters. The value keeps its accents for the screen.
 *
 * @type {Parser}
 */
export function parseRomanName(text) {
  const value = text.replace(HYPHENS, '-');
  return /^'?[A-Z][A-Z '.,/-]*$/.test(romanizeName(value)) ? { value } : { errorCode: 'name_not_roman' };
}

/** @type {Parser} */
export function parseKatakana(text) {
  const value = text
    .replace(HYPHENS, 'ー')
    .replace(/·/g, '・')
    .replace(/[ぁ-ゖ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET));
  return /^[ァ-ヺー・ =]+$/.test(value) ? { value } : { errorCode: 'katakana_invalid' };
}

/** @type {Parser} */
export function parseEmail(text) {
  const value = text
    .toLowerCase()
    .replace(/。/g, '.')
    .replace(/ ?([@.]) ?/g, '$1')
    .replace(HYPHENS, '-');
  return EMAIL_PATTERN.test(value) ? { value } : { errorCode: 'email_invalid' };
}

/**
 * Accepts an address in Japan that names its municipality in Japanese and has a block number.
 *
 * @type {Parser}
 */
export function parseAddress(text) {
  const value = text.replace(HYPHEN_AFTER_DIGIT, '$1-').replace(LEADING_POSTAL_CODE, '');
  if (!/.[市区町村]/.test(value)) return { errorCode: 'address_without_municipality' };
  return BLOCK_NUMBER.test(value) ? { value } : { errorCode: 'address_without_number' };
}
