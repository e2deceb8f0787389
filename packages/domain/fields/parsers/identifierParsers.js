import { HYPHEN_PATTERN } from '../../text/cleanText.js';

/** @typedef {import('../normalizeValue.js').Parser} Parser */

// The kanji 一 looks like a hyphen on Japanese and Chinese keyboards.
const SEPARATORS = new RegExp(`${HYPHEN_PATTERN}|[ .()/・一]`, 'g');
const PHONE_LABEL = /^TEL:?/;

function compactIdentifier(text) {
  return text.replace(SEPARATORS, '').toUpperCase();
}

function matchPattern(value, pattern, errorCode) {
  return pattern.test(value) ? { value } : { errorCode };
}

/** The check digit is 9 minus the sum, modulo 9, of the other digits weighted 1, 2, 1, 2… from the right. */
function computeCorporateCheckDigit(baseDigits) {
  const sum = [...baseDigits].reverse().reduce((total, digit, index) => total + Number(digit) * (1 + (index % 2)), 0);
  return 9 - (sum % 9);
}

/** @type {Parser} */
export function parsePostalCode(text) {
  return matchPattern(compactIdentifier(text).replace(/^〒/, ''), /^\d{7}$/, 'postal_code_invalid');
}

/** @type {Parser} */
export function parsePhone(text) {
  const nationalNumber = compactIdentifier(text)
    .replace(PHONE_LABEL, '')
    .replace(/^(\+|00)?810?(?=\d{9,10}$)/, '0');
  return matchPattern(nationalNumber, /^0([5-9]0\d{8}|(?![5-9]0)[1-9]\d{8})$/, 'phone_invalid');
}

/** @type {Parser} */
export function parseInternationalPhone(text) {
  return matchPattern(compactIdentifier(text).replace(PHONE_LABEL, ''), /^\+?\d{6,15}$/, 'international_phone_invalid');
}

/** @type {Parser} */
export function parseCorporateNumber(text) {
  // An invoice registration number is the corporate number with a leading T.
  const digits = compactIdentifier(text).replace(/^T/, '');
  if (!/^\d{13}$/.test(digits)) return { errorCode: 'corporate_number_length' };
  const isValid = Number(digits[0]) === computeCorporateCheckDigit(digits.slice(1));
  return isValid ? { value: digits } : { errorCode: 'corporate_number_check_digit' };
}

/** @type {Parser} */
export function parseCardNumber(text) {
  return matchPattern(compactIdentifier(text), /^[A-Z]{2}\d{8}[A-Z]{2}$/, 'card_number_invalid');
}

/** @type {Parser} */
export function parsePassportNumber(text) {
  return matchPattern(compactIdentifier(text), /^[A-Z0-9]{5,12}$/, 'passport_number_invalid');
}

/** @type {Parser} */
export function parseDigits(text, { digitCount }) {
  const digits = compactIdentifier(text);
  if (digitCount !== undefined && digits.length !== digitCount) return { errorCode: 'digit_count_invalid' };
  return matchPattern(digits, /^\d+$/, 'digits_invalid');
}
