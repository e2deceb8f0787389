import { MEMBER_FIELDS } from '@sorotta/domain/members/memberFields.js';

/** @typedef {import('@sorotta/domain/cases/types.js').Member} Member */

// These middle names only mark the sex, and nobody is addressed by them.
const VIETNAMESE_MIDDLE_NAME = /^(v[aă]n|th[iị])\s+(?=\S)/i;

/**
 * Returns the name by which the app addresses a member. A name typed in capitals gets title case.
 *
 * @param {Member} member
 * @returns {string}
 */
export function getShortName({ givenName, familyName = '', nationality }) {
  const name =
    (nationality === 'VNM' ? givenName?.normalize().replace(VIETNAMESE_MIDDLE_NAME, '') : givenName) || familyName;
  return name === name.toUpperCase()
    ? name.replace(/[^\s'-]+/g, (word) => word[0] + word.slice(1).toLowerCase())
    : name;
}

/**
 * @param {Member} member
 * @param {'relation' | 'kinship' | 'status' | 'nationality'} property
 * @returns {import('@sorotta/domain/text/localizedText.js').LocalizedText | undefined} The label of the chosen option.
 */
export function getOptionLabel(member, property) {
  return MEMBER_FIELDS[property].options.find(({ value }) => value === member[property])?.label;
}

/**
 * @param {Member} member
 * @returns {import('@sorotta/domain/text/localizedText.js').LocalizedText | undefined} Such as "Spouse" or "Mother".
 */
export function getRelationLabel(member) {
  return (member.relation === 'other' && getOptionLabel(member, 'kinship')) || getOptionLabel(member, 'relation');
}
