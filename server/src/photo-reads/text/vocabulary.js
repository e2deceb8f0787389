// Maps the Japanese terms on a card to the values of the domain's option lists.

import { NATIONALITY_OPTIONS } from '@sorotta/domain/fields/options/nationalities.js';
import { PERIOD_OPTIONS } from '@sorotta/domain/fields/options/periods.js';
import { STATUS_OPTIONS } from '@sorotta/domain/fields/options/statuses.js';
import { getEditDistance } from './fuzzyMatch.js';

const MAX_ERROR_RATE = 0.2;
const SMALL_KANA = { ァ: 'ア', ィ: 'イ', ェ: 'エ', ォ: 'オ', ッ: 'ツ', ャ: 'ヤ', ュ: 'ユ', ョ: 'ヨ' };
const KANA_HOMOGLYPHS = {
  一: 'ー',
  力: 'カ',
  口: 'ロ',
  二: 'ニ',
  卜: 'ト',
  夕: 'タ',
  八: 'ハ',
  工: 'エ',
  へ: 'ヘ',
  り: 'リ',
};

// Removes the distinctions that OCR misses in small print: voicing marks, kana size and middle dots.
function foldTerm(text) {
  return text
    .normalize('NFD')
    .replace(/[^\p{L}\d]/gu, '')
    .replace(/./g, (character) => SMALL_KANA[character] ?? KANA_HOMOGLYPHS[character] ?? character);
}

function matchOption(text, options) {
  const term = foldTerm(text);
  const [best, runnerUp] = options
    .map(({ value, label }) => ({ value, distance: getEditDistance(foldTerm(label.ja), term) }))
    .sort((first, second) => first.distance - second.distance);
  return best.distance <= MAX_ERROR_RATE * term.length && best.distance < runnerUp.distance ? best.value : undefined;
}

/**
 * @param {string} text
 * @returns {string | undefined} Undefined unless one nationality clearly fits.
 */
export function matchNationality(text) {
  return matchOption(text, NATIONALITY_OPTIONS);
}

/**
 * @param {string} text
 * @returns {string | undefined} Undefined unless one status clearly fits.
 */
export function matchStatus(text) {
  return matchOption(text, STATUS_OPTIONS);
}

/**
 * @param {string} [text] Such as 4年3月.
 * @returns {string | undefined}
 */
export function matchPeriodOfStay(text) {
  return PERIOD_OPTIONS.find(({ label }) => label.ja === text)?.value;
}

/**
 * @param {string} [code]
 * @returns {boolean}
 */
export function isKnownNationality(code) {
  return NATIONALITY_OPTIONS.some(({ value }) => value === code);
}
