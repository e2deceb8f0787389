import { romanizeName } from '../text/romanize.js';

/** @typedef {{ familyName?: string, givenName?: string, nameKanji?: string }} NameParts */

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
 * Returns the name for a form: unaccented capitals, then the kanji name if there is one.
 *
 * @param {NameParts} member
 * @returns {string}
 */
export function getPrintedName(member) {
  return [romanizeName(getFullName(member)), member.nameKanji].filter(Boolean).join(' ');
}
