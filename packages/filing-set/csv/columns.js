import { getSelectedOptions } from '@sorotta/domain/fields/formatValue.js';
import { isMobilePhone } from '@sorotta/domain/fields/phoneNumbers.js';
import { romanizeName } from '@sorotta/domain/text/romanize.js';

import { joinAnswers, splitPeriod } from '../sheets/answerTexts.js';

/**
 * @typedef {import('../layout/createAnswerReader.js').AnswerReader} AnswerReader
 * @typedef {{ prefecture: string, city: string }} Municipality
 * @typedef {(answers: AnswerReader, municipalities: Municipality[]) => string | undefined} CellReader
 * @typedef {{ header: string, getValue?: CellReader }} Column With no `getValue`, the office fills the cell in.
 */

const YES_NO_LABELS = { yes: '有 Yes', no: '無 No' };
const ACCENTED_LATIN_LETTER = /[\u00c0-\u024f\u1e00-\u1eff]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

// The workbook accepts no accented letters.
function removeAccents(text) {
  return text.replace(ACCENTED_LATIN_LETTER, (letter) =>
    letter === letter.toUpperCase() ? romanizeName(letter) : romanizeName(letter).toLowerCase(),
  );
}

function splitAddress(address, municipalities) {
  const [match] = municipalities
    .filter(({ prefecture, city }) => address.startsWith(prefecture) && address.startsWith(city, prefecture.length))
    .sort((first, second) => second.city.length - first.city.length);
  const { prefecture = '', city = '' } = match ?? {};
  return [prefecture, city, convertToFullWidth(address.slice(prefecture.length + city.length).trim())];
}

/**
 * @param {string} text
 * @returns {string}
 */
export function convertToFullWidth(text) {
  return removeAccents(text)
    .replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET))
    .replaceAll(' ', '\u3000');
}

/**
 * @param {string} key
 * @returns {CellReader} The normalised value, for numbers and identifiers.
 */
export function readValue(key) {
  return (answers) => answers.getValue(key);
}

/**
 * @param {...string} keys
 * @returns {CellReader} The printed texts, joined by spaces.
 */
export function readText(...keys) {
  return (answers) => removeAccents(joinAnswers(keys)(answers));
}

/**
 * @param {...string} keys
 * @returns {CellReader} The printed texts, for a column that accepts only full-width characters.
 */
export function readFullWidthText(...keys) {
  return (answers) => convertToFullWidth(readText(...keys)(answers));
}

/**
 * @param {string} key
 * @returns {CellReader} YYYYMMDD, or YYYYMM for a month.
 */
export function readDate(key) {
  return (answers) => answers.getValue(key)?.replaceAll('-', '');
}

/**
 * @param {string} key A field whose value is a number of months.
 * @param {'years' | 'months'} part
 * @returns {CellReader}
 */
export function readPeriodPart(key, part) {
  return (answers) => answers.getValue(key) && String(splitPeriod(answers.getValue(key))[part]);
}

/**
 * Reads a choice as the workbook's list words it: the Japanese label, a space and the English one.
 *
 * @param {string} key
 * @param {Record<string, string>} [labels] By option value, where the workbook's wording differs from ours.
 * @param {number} [index] Which option of a multiple choice.
 * @returns {CellReader}
 */
export function readChoice(key, labels = {}, index = 0) {
  return (answers) => {
    const value = answers.getValue(key)?.split(',')[index];
    if (!value || labels[value]) {
      return labels[value];
    }
    const { label } = getSelectedOptions(answers.resolvedCase.fields.get(answers.getFieldKey(key)))[index];
    return `${label.ja} ${label.en}`;
  };
}

/**
 * @param {string} key
 * @returns {CellReader}
 */
export function readYesNo(key) {
  return readChoice(key, YES_NO_LABELS);
}

/**
 * @param {boolean} isYes
 * @returns {string}
 */
export function formatYesNo(isYes) {
  return isYes ? YES_NO_LABELS.yes : YES_NO_LABELS.no;
}

/**
 * @param {'mobile' | 'landline'} kind
 * @param {...string} keys
 * @returns {CellReader} The digits of the first number of that kind.
 */
export function readPhone(kind, ...keys) {
  return (answers) => keys.map(answers.getValue).find((phone) => phone && isMobilePhone(phone) === (kind === 'mobile'));
}

/**
 * @param {string} header
 * @param {string} key
 * @returns {Column[]} The prefecture, the municipality and the rest of an address.
 */
export function createAddressColumns(header, key) {
  return [0, 1, 2].map((partIndex) => ({
    header,
    getValue: (answers, municipalities) => splitAddress(answers.getText(key), municipalities)[partIndex],
  }));
}

/**
 * Makes `columns` read the keys of another scope, such as 'sponsor.'.
 *
 * @param {Column[]} columns
 * @param {(answers: AnswerReader) => string | undefined} getKeyPrefix Undefined leaves the cells empty.
 * @returns {Column[]}
 */
export function scopeColumns(columns, getKeyPrefix) {
  return columns.map(({ header, getValue }) => ({
    header,
    getValue(answers, municipalities) {
      const keyPrefix = getKeyPrefix(answers);
      return keyPrefix === undefined ? undefined : getValue?.(answers.createScopedReader(keyPrefix), municipalities);
    },
  }));
}

/**
 * Repeats `columns` for the first `rowCount` rows of a group. Each repetition's first header starts with its number.
 *
 * @param {{ groupKey: string, title: string, rowCount: number, columns: Column[] }} group
 * @returns {Column[]}
 */
export function repeatColumns({ groupKey, title, rowCount, columns: [firstColumn, ...otherColumns] }) {
  return Array.from({ length: rowCount }, (_, rowIndex) =>
    scopeColumns(
      [{ ...firstColumn, header: `${title}${rowIndex + 1} ${firstColumn.header}` }, ...otherColumns],
      (answers) => answers.resolvedCase.groups.get(groupKey)?.rows[rowIndex]?.keyPrefix,
    ),
  ).flat();
}
