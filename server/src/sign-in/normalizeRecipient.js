import { parseEmail } from '@sorotta/domain/fields/parsers/textParsers.js';
import { cleanLine, HYPHEN_PATTERN } from '@sorotta/domain/text/cleanText.js';
import { ApiError } from '../http/ApiError.js';

const DIGIT_SEPARATORS = new RegExp(`${HYPHEN_PATTERN}|[ ().]`, 'g');
const E164_NUMBER = /^\+[1-9]\d{7,14}$/;
// People keep the domestic 0 after a country code. In these countries it is never part of the number.
const TRUNK_PREFIX = /^(\+(?:62|63|66|81|82|84|86|91|94|95|880|886|977))0/;
const JAPANESE_MOBILE_NUMBER = /^(?:\+81|0)([6-9]0\d{8})$/;

/**
 * Converts full-width and Devanagari digits to ASCII, and removes the separators that people type between digits.
 *
 * @param {string} text
 * @returns {string}
 */
export function normalizeDigits(text) {
  return cleanLine(text).replace(DIGIT_SEPARATORS, '');
}

/**
 * @param {string} text
 * @returns {string | undefined} A lower-case address, or undefined when `text` is not an address.
 */
export function normalizeEmail(text) {
  return parseEmail(cleanLine(text)).value;
}

/**
 * @param {string} text A number with no country code is a Japanese one.
 * @returns {string | undefined} An E.164 number, or undefined when `text` cannot receive a code.
 */
export function normalizePhone(text) {
  const number = normalizeDigits(text).replace(TRUNK_PREFIX, '$1');
  const [, subscriberNumber] = number.match(JAPANESE_MOBILE_NUMBER) ?? [];
  if (subscriberNumber) {
    return `+81${subscriberNumber}`;
  }
  return E164_NUMBER.test(number) && !number.startsWith('+81') ? number : undefined;
}

/**
 * Returns the stored form of `recipient`, or throws a 400 error.
 *
 * @param {{ channel: 'email' | 'phone', recipient: string }} identity As typed.
 * @returns {string}
 */
export function normalizeRecipient({ channel, recipient }) {
  const normalizedRecipient = channel === 'email' ? normalizeEmail(recipient) : normalizePhone(recipient);
  if (!normalizedRecipient) {
    throw new ApiError(400, `invalid_${channel}`, `recipient is not valid for channel ${channel}`);
  }
  return normalizedRecipient;
}
