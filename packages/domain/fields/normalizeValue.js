import { MAX_ANSWER_LENGTH, MAX_LINE_LENGTH } from '../limits.js';
import { cleanLine, cleanParagraphs } from '../text/cleanText.js';
import { findUnprintableCharacters } from '../text/printableCharacters.js';
import { parseChoice, parseMultiChoice } from './parsers/choiceParsers.js';
import { parseDate, parseYearMonth } from './parsers/dateParsers.js';
import {
  parseCardNumber,
  parseCorporateNumber,
  parseDigits,
  parseInternationalPhone,
  parsePassportNumber,
  parsePhone,
  parsePostalCode,
} from './parsers/identifierParsers.js';
import { parseInteger, parseYen } from './parsers/numberParsers.js';
import { parseAddress, parseEmail, parseKatakana, parseRomanName, parseText } from './parsers/textParsers.js';

/**
 * @typedef {{ value?: string, errorCode?: string }} ParseResult Has neither property for blank input.
 * @typedef {{ today: string, person?: { birthDate?: string } | null }} ParseContext
 * @typedef {import('./types.js').Option} Option
 * @typedef {(text: string, field: import('./types.js').Field, context: ParseContext, options?: Option[]) => ParseResult}
 *   Parser
 */

/** @type {Record<import('./types.js').FieldType, Parser>} */
const PARSERS = {
  text: parseText,
  longText: parseText,
  romanName: parseRomanName,
  katakana: parseKatakana,
  address: parseAddress,
  email: parseEmail,
  date: parseDate,
  yearMonth: parseYearMonth,
  choice: parseChoice,
  multiChoice: parseMultiChoice,
  yesNo: parseChoice,
  toggle: parseChoice,
  integer: parseInteger,
  yen: parseYen,
  digits: parseDigits,
  postalCode: parsePostalCode,
  phone: parsePhone,
  internationalPhone: parseInternationalPhone,
  corporateNumber: parseCorporateNumber,
  cardNumber: parseCardNumber,
  passportNumber: parsePassportNumber,
};

export const FIELD_TYPES = Object.keys(PARSERS);

/**
 * @param {Pick<import('./types.js').Field, 'type'>} field
 * @returns {number} The most characters that an answer to `field` may have.
 */
export function getMaxLength(field) {
  return field.type === 'longText' || field.type === 'multiChoice' ? MAX_ANSWER_LENGTH : MAX_LINE_LENGTH;
}

/**
 * Converts a value as a user typed it to the normalised form of its field type, or names why it is invalid.
 *
 * @param {import('./types.js').Field} field
 * @param {string} rawValue
 * @param {ParseContext} [context] Required for date types, and a whole CaseContext for `field.getOptions`.
 * @param {Option[]} [options] The options of a choice, when the caller has already listed them.
 * @returns {ParseResult}
 */
export function normalizeValue(field, rawValue, context, options) {
  if (rawValue === '') return {};
  if (rawValue.length > getMaxLength(field)) return { errorCode: 'text_too_long' };
  const text = field.type === 'longText' ? cleanParagraphs(rawValue) : cleanLine(rawValue);
  if (text === '') return {};
  const result = PARSERS[field.type](text, field, context, options);
  const isUnprintable = result.value && field.isPrinted !== false && findUnprintableCharacters(result.value).length > 0;
  return isUnprintable ? { errorCode: 'character_unprintable' } : result;
}
