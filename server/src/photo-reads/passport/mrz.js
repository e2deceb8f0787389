// The machine-readable zone of a passport (ICAO Doc 9303, TD3): a name line and a data line of 44 characters each.

import { splitDate } from '@sorotta/domain/dates/calendarDates.js';
import { buildDate } from '../text/buildDate.js';

export const MRZ_LINE_LENGTH = 44;

const CHECK_WEIGHTS = [7, 3, 1];
const SEXES = { M: 'male', F: 'female' };
const DIGITS_BY_LETTER = { O: '0', Q: '0', D: '0', I: '1', Z: '2', S: '5', B: '8' };
const LETTERS_BY_DIGIT = { 0: 'O', 1: 'I', 2: 'Z', 5: 'S', 6: 'G', 8: 'B' };
const GERMANY_MRZ_CODE = 'D<<';
const DATA_LINE_PATTERN =
  /^(?<number>.*?)(?<nationality>.{3})(?<birth>[\dOQDIZSB]{7})(?<sex>[MFX<])(?<expiry>[\dOQDIZSB]{7})/;
const NAME_LINE_PATTERN =
  /^P.[A-Z][A-Z<]{2}(?<family>[A-Z]+(?:<[A-Z]+)*)(?:<<(?<given>[A-Z]+(?:<[A-Z]+)*))?(?<filler><*)$/;

function replaceCharacters(text, replacements) {
  return text.replace(/./g, (character) => replacements[character] ?? character);
}

function computeCheckDigit(text) {
  const values = [...text].map((character) => (character === '<' ? 0 : parseInt(character, 36)));
  return String(values.reduce((sum, value, index) => sum + value * CHECK_WEIGHTS[index % 3], 0) % 10);
}

function parseNumber(text) {
  if (text.length !== 10) return undefined;
  const number = text.slice(0, 9);
  const checkDigit = replaceCharacters(text[9], DIGITS_BY_LETTER);
  // Some pairs of O and 0 leave the check digit unchanged, so exactly one spelling must pass.
  const spellings = new Set([number, replaceCharacters(number, { O: '0', I: '1' })]);
  const validSpellings = [...spellings].filter((spelling) => computeCheckDigit(spelling) === checkDigit);
  return validSpellings.length === 1 ? validSpellings[0].match(/^([A-Z\d]{6,})<*$/)?.[1] : undefined;
}

function parseDate(text, maxYear) {
  const digits = replaceCharacters(text, DIGITS_BY_LETTER);
  if (computeCheckDigit(digits.slice(0, 6)) !== digits[6]) return undefined;
  const [shortYear, month, day] = digits.match(/\d\d/g).map(Number);
  return buildDate({ year: maxYear - ((maxYear - shortYear) % 100), month, day });
}

/**
 * Parses the second line. A number or date whose check digit fails is undefined.
 *
 * @param {string} line
 * @param {string} today ISO date, which decides the century of two-digit years.
 * @returns {Record<string, string | undefined>}
 */
export function parseDataLine(line, today) {
  const groups = line.match(DATA_LINE_PATTERN)?.groups;
  if (!groups) return {};
  const { year } = splitDate(today);
  const birthDate = parseDate(groups.birth, year);
  const passportExpiry = parseDate(groups.expiry, year + 50);
  if (!birthDate && !passportExpiry) return {};
  return {
    passportNumber: parseNumber(groups.number),
    nationality:
      groups.nationality === GERMANY_MRZ_CODE ? 'DEU' : replaceCharacters(groups.nationality, LETTERS_BY_DIGIT),
    birthDate,
    sex: SEXES[groups.sex],
    passportExpiry,
  };
}

/**
 * Parses the first line. A name that fills the line may have been truncated by the issuer, and is not returned.
 *
 * @param {string} line
 * @returns {{ fullName: string, familyName: string, givenName?: string } | undefined}
 */
export function parseNameLine(line) {
  // No name follows four fillers, and a long run of them is often misread.
  const groups = line.replace(/(<{4}).*/, '$1').match(NAME_LINE_PATTERN)?.groups;
  if (!groups) return undefined;
  const isComplete = groups.filler.length > 2 || (groups.filler.length > 0 && line.length === MRZ_LINE_LENGTH);
  if (!isComplete) return undefined;
  const [familyName, givenName] = [groups.family, groups.given].map((name) => name?.replaceAll('<', ' '));
  return givenName
    ? { fullName: `${familyName} ${givenName}`, familyName, givenName }
    : { fullName: familyName, familyName };
}
