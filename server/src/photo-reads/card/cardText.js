// Parsers for the rows of a residence card. PaddleOCR drops kana and returns Chinese forms of some kanji, so the
// patterns rely only on the characters that it reads reliably.

import { buildDate } from '../text/buildDate.js';
import { UNKNOWN_CHARACTER } from '../text/consensus.js';

const DATE = String.raw`(?<!\d)(?<year>(?:19|20)\d\d)年(?<month>\d\d)月(?<day>\d\d)[日目曰]`;
const DATE_PATTERNS = {
  birthDate: [`生年\\D{0,3}${DATE}`, `${DATE}(?:生$|生\\d{4}|\\D{0,3}[性别別男女])`],
  stayExpiry: [`\\(${DATE}`, `${DATE}\\)`, `[满満了]\\D{0,3}${DATE}`, `在留期[^年]{1,5}${DATE}`],
  // The ま of まで有効 is often read as 生.
  cardExpiry: [`${DATE}(?:[^年生]{0,5}|生.?)[有效効]`],
};
// 0 and 1 stand for O and I only where the length of the number leaves no doubt.
const CARD_NUMBER_PATTERN = /([A-Za-z]{2}|(?<![A-Z\d\uFFFD])[A-Za-z01]{2})([\dOI]{8})([A-Za-z01]{2})(?![A-Z\d\uFFFD])/;
const ONE_WORD_FAMILY_NAME_NATIONALITIES = ['CHN', 'KOR', 'TWN', 'VNM'];

function removeSpaces(text) {
  return text.replaceAll(' ', '');
}

// Replaces the characters that have the shape of a capital letter.
function restoreLetters(text) {
  return text
    .replace(/[1l]/g, 'I')
    .replaceAll('0', 'O')
    .replace(/[copsuvwxz]/g, (letter) => letter.toUpperCase());
}

/**
 * @param {string} rowText
 * @param {'birthDate' | 'stayExpiry' | 'cardExpiry'} fieldName
 * @returns {string | undefined} The ISO date that the surrounding words identify as `fieldName`.
 */
export function parseCardDate(rowText, fieldName) {
  const groups = DATE_PATTERNS[fieldName].map((pattern) => removeSpaces(rowText).match(pattern)).find(Boolean)?.groups;
  return groups && buildDate({ year: Number(groups.year), month: Number(groups.month), day: Number(groups.day) });
}

/**
 * @param {string} rowText
 * @returns {string | undefined}
 */
export function parseCardNumber(rowText) {
  const parts = removeSpaces(rowText).replace('No', '').match(CARD_NUMBER_PATTERN);
  // Twelve digits are another number, such as the My Number.
  if (!parts || /^\d+$/.test(parts[0])) return undefined;
  const [, prefix, digits, suffix] = parts;
  return (
    restoreLetters(prefix) +
    digits.replaceAll('O', '0').replaceAll('I', '1') +
    restoreLetters(suffix)
  ).toUpperCase();
}

/**
 * @param {string} rowText
 * @returns {'male' | 'female' | undefined}
 */
export function parseSex(rowText) {
  const text = removeSpaces(rowText);
  if (/[性别別]男(?!F)|男M/.test(text)) return 'male';
  return /[性别別]女(?!M)|女F/.test(text) ? 'female' : undefined;
}

/**
 * @param {string} rowText
 * @returns {string | undefined} The period as printed, such as 4年3月.
 */
export function parsePeriodText(rowText) {
  return removeSpaces(rowText).match(/(?:^|[A-Z)])(\d年(?:\d{1,2}月)?|\d{1,2}月)\(\d{4}年/)?.[1];
}

/**
 * Returns the Roman name in `rowText`, without its caption or a kanji name after it. A comma is kept.
 *
 * @param {string} rowText
 * @returns {string | undefined}
 */
export function parseName(rowText) {
  if (rowText.includes(UNKNOWN_CHARACTER)) return undefined;
  const name = restoreLetters(rowText).match(/^[^a-zA-Z\d]*([A-Z][A-Z ,'-]*[A-Z])[^a-zA-Z\d]*$/)?.[1];
  return name?.replace(/ *, */, ', ').replace(/ +/g, ' ');
}

/**
 * Splits a printed name, whose family name comes first. The card does not mark where that ends, so a name that could
 * be split in several ways has only `fullName`.
 *
 * @param {string} name
 * @param {string} [nationality]
 * @returns {{ fullName: string, familyName?: string, givenName?: string }}
 */
export function splitName(name, nationality) {
  const fullName = name.replaceAll(',', '');
  const [familyName, ...givenNames] = name.split(name.includes(', ') ? ', ' : ' ');
  if (givenNames.length === 0) return { fullName, familyName };
  const isUnambiguous = givenNames.length === 1 || ONE_WORD_FAMILY_NAME_NATIONALITIES.includes(nationality);
  return isUnambiguous ? { fullName, familyName, givenName: givenNames.join(' ') } : { fullName };
}
