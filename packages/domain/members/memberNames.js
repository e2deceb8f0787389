import { isSameSpelling, romanizeName } from '../text/romanize.js';
import { isJapanese } from './memberTraits.js';

/** @typedef {{ familyName?: string, givenName?: string, nameKanji?: string, nationality?: string }} NameParts */

/**
 * Returns the name for the screen: family name first, accents kept.
 *
 * @param {NameParts} member
 * @returns {string}
 */
export function getFullName({ familyName, givenName }) {
  return [familyName, givenName].filter(Boolean).join(' ');
}

/**
 * Returns the name in unaccented capitals, then the kanji name if there is one.
 *
 * @param {NameParts} member
 * @returns {string}
 */
export function getRomanAndKanjiName(member) {
  return [romanizeName(getFullName(member)), member.nameKanji].filter(Boolean).join(' ');
}

/**
 * Returns the name for a form. A Japanese national's kanji name stands alone, as in the family register.
 *
 * @param {NameParts} member
 * @returns {string}
 */
export function getPrintedName(member) {
  return isJapanese(member) && member.nameKanji ? member.nameKanji : getRomanAndKanjiName(member);
}

/**
 * Returns whether `name` is the member's Roman name in either order, kanji name or both, ignoring case, accents and spaces.
 *
 * @param {NameParts | undefined} member
 * @param {string} name
 * @returns {boolean}
 */
export function hasName(member, name) {
  if (!member) return false;
  const spellings = [
    getFullName(member),
    getRomanAndKanjiName(member),
    member.nameKanji,
    `${member.givenName} ${member.familyName}`,
  ];
  return spellings.some((spelling) => spelling && isSameSpelling(spelling, name));
}
