import { KANJI_DIGITS } from '@sorotta/domain/text/compareAddresses.js';
import { findClearBest, findClosestSubstring } from '../text/fuzzyMatch.js';

// More than one character of one reading can give.
const MIN_SCORE_LEAD = 3;
const MAX_MUNICIPALITY_ERROR_RATE = 1 / 3;
const MAX_TOWN_ERROR_RATE = 1 / 2;
const CHOME_PATTERN = /\d+丁目/;

function countErrors(name, text) {
  return findClosestSubstring(name, text).distance;
}

// Each matching character earns a point and each error loses one, so 本町東 beats 本町 only when 東 was read.
function scoreName(name, texts) {
  return texts.reduce((sum, text) => sum + name.length - 2 * countErrors(name, text), 0);
}

// 丁目 follows a town directly, so a reading that has it also gives the length of the town's name.
function scoreLocality(locality, texts) {
  return texts.reduce((sum, text) => {
    const suffix = CHOME_PATTERN.test(text) ? '丁目' : '';
    return sum + scoreName(locality + suffix, [text.replace(CHOME_PATTERN, suffix)]);
  }, 0);
}

function parseKanjiNumber(text) {
  const [ones, tens] = text.split('十').reverse();
  return (tens === undefined ? 0 : 10 * KANJI_DIGITS.indexOf(tens || '一')) + KANJI_DIGITS.indexOf(ones || '〇');
}

// The postal table omits 大字 and 字, and writes Hokkaido's 北1条 as 北一条.
function listSpellings(town) {
  return [town, `大字${town}`, `字${town}`, town.replace(/[一二三四五六七八九十]+(?=条)/, parseKanjiNumber)];
}

/**
 * Finds the prefecture, municipality and town that best explain several noisy readings of one address.
 *
 * @param {string[]} texts
 * @param {import('@sorotta/domain/postal/postalTable.js').PostalTable} postalTable
 * @returns {{ locality: string, town: string } | undefined} Undefined unless one town clearly fits best.
 */
export function findLocality(texts, postalTable) {
  const municipality = findClearBest(
    postalTable.listMunicipalities(),
    ({ prefecture, city }) => scoreName(prefecture + city, texts),
    MIN_SCORE_LEAD,
  );
  if (!municipality) return undefined;

  const prefix = municipality.prefecture + municipality.city;
  const towns = new Set(
    postalTable.listTowns(municipality.municipalityCode).flatMap(({ town }) => listSpellings(town)),
  );
  const town = findClearBest([...towns], (candidate) => scoreLocality(prefix + candidate, texts), MIN_SCORE_LEAD);
  if (!town) return undefined;

  const locality = prefix + town;
  const isLegible =
    texts.some((text) => countErrors(prefix, text) <= MAX_MUNICIPALITY_ERROR_RATE * prefix.length) &&
    texts.some((text) => countErrors(locality, text) - countErrors(prefix, text) <= MAX_TOWN_ERROR_RATE * town.length);
  return isLegible ? { locality, town } : undefined;
}
