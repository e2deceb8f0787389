import { MONTHS_PER_YEAR, splitDate } from '@sorotta/domain/dates/calendarDates.js';
import { isMobilePhone } from '@sorotta/domain/fields/phoneNumbers.js';
import { getPrintedName } from '@sorotta/domain/members/memberNames.js';

/**
 * @typedef {import('../layout/createAnswerReader.js').AnswerReader} AnswerReader
 * @typedef {import('./types.js').ItemSource} ItemSource
 */

/**
 * Returns a `getText` that joins the answered fields among `keys`.
 *
 * @param {string[]} keys
 * @param {string} [separator]
 * @returns {(answers: AnswerReader) => string}
 */
export function joinAnswers(keys, separator = ' ') {
  return (answers) => keys.map(answers.getText).filter(Boolean).join(separator);
}

/**
 * @param {AnswerReader} answers
 * @returns {string} The name of the person in scope, with their kanji name.
 */
export function getFullNameText(answers) {
  const keys = ['familyName', 'givenName', 'nameKanji', 'nationality'];
  return getPrintedName(Object.fromEntries(keys.map((key) => [key, answers.getValue(key)])));
}

/**
 * Returns an `isPrinted` that holds when the field `key` has one of `values`.
 *
 * @param {string} key
 * @param {...string} values
 * @returns {(answers: AnswerReader) => boolean}
 */
export function hasAnswer(key, ...values) {
  return (answers) => values.includes(answers.getValue(key));
}

function findPhoneText(answers, keys, isMobile) {
  const phoneKey = keys.find((key) => answers.getValue(key) && isMobilePhone(answers.getValue(key)) === isMobile);
  return phoneKey && answers.getText(phoneKey);
}

/**
 * For a 電話番号 line beside a 携帯電話番号 line: the first of `keys` that holds a landline number.
 *
 * @param {...string} keys
 * @returns {ItemSource}
 */
export function selectLandlinePhone(...keys) {
  return { fieldKey: keys[0], getText: (answers) => findPhoneText(answers, keys, false) };
}

/**
 * For a 携帯電話番号 line: the first of `keys` that holds a mobile number.
 *
 * @param {...string} keys
 * @returns {ItemSource}
 */
export function selectMobilePhone(...keys) {
  return { fieldKey: keys[0], getText: (answers) => findPhoneText(answers, keys, true) };
}

/**
 * For a box that takes numbers from an official list: the chosen option values instead of their labels.
 *
 * @param {string} fieldKey
 * @returns {ItemSource}
 */
export function selectOptionCodes(fieldKey) {
  return { fieldKey, getText: (answers) => answers.getValue(fieldKey)?.replaceAll(',', ', ') };
}

/**
 * One number of a date or month, for a form that gives each its own cell.
 *
 * @param {string} fieldKey
 * @param {'year' | 'month' | 'day'} part
 * @returns {ItemSource}
 */
export function selectDatePart(fieldKey, part) {
  const getText = (answers) => {
    const date = answers.getValue(fieldKey);
    return date && String(splitDate(date)[part]);
  };
  return { fieldKey, getText };
}

/**
 * @param {AnswerReader} answers
 * @returns {string} The reason for the application: a chosen one, or the applicant's own words.
 */
export function getReasonText(answers) {
  return answers.getText(answers.getValue('reason') === 'other' ? 'reasonText' : 'reason');
}

/**
 * @param {string | number} monthCount
 * @returns {{ years: number, months: number }}
 */
export function splitPeriod(monthCount) {
  return { years: Math.floor(monthCount / MONTHS_PER_YEAR), months: monthCount % MONTHS_PER_YEAR };
}
