import { getFamilyEvent } from '@sorotta/domain/fields/sections/supporterSections.js';

import { getFullNameText, selectLandlinePhone, selectMobilePhone } from '../answerTexts.js';

/**
 * @typedef {import('../types.js').ItemSource} ItemSource
 * @typedef {Record<'name' | 'kinship' | 'address' | 'landline' | 'mobile', ItemSource>} ContactSources
 */

/** @type {ItemSource} */
export const PASSPORT_NUMBER_SOURCE = {
  fieldKey: 'passportNumber',
  getText: (answers) =>
    answers.getValue('isPassportPending') === 'yes' ? '未取得' : answers.getText('passportNumber'),
};

/** @type {ContactSources} */
export const SPONSOR_CONTACT = {
  name: {
    fieldKey: 'sponsor.familyName',
    getText: (answers) => getFullNameText(answers.createScopedReader('sponsor.')),
  },
  kinship: { fieldKey: 'sponsor.kinshipToApplicant' },
  address: { fieldKey: 'sponsor.address' },
  landline: selectLandlinePhone('sponsor.phone', 'sponsor.landlinePhone'),
  mobile: selectMobilePhone('sponsor.phone'),
};

/**
 * @param {string} prefix Such as 'representative', for `representativeName` and its sibling keys.
 * @returns {ContactSources}
 */
export function selectContact(prefix) {
  return {
    name: { fieldKey: `${prefix}Name` },
    kinship: { fieldKey: `${prefix}Kinship` },
    address: { fieldKey: `${prefix}Address` },
    landline: selectLandlinePhone(`${prefix}Phone`),
    mobile: selectMobilePhone(`${prefix}Phone`),
  };
}

/**
 * Builds the five lines on which forms name a representative, guarantor or guardian.
 *
 * @param {ContactSources} sources
 * @param {Record<keyof ContactSources, import('../types.js').ItemBackground & { line: import('../types.js').Rule }>} lines
 * @returns {import('../types.js').SheetItem[]}
 */
export function createContactItems(sources, lines) {
  return Object.entries(lines).map(([part, line]) => ({ type: 'textLine', ...sources[part], ...line }));
}

/**
 * For a registration item: the answer about the marriage, birth or adoption, whichever the case asks about.
 *
 * @param {'JapanOffice' | 'JapanDate' | 'ForeignOffice' | 'ForeignDate'} keySuffix
 * @returns {ItemSource}
 */
export function selectRegistration(keySuffix) {
  return { fieldKey: keySuffix, getKeyPrefix: (resolvedCase) => getFamilyEvent(resolvedCase) ?? '' };
}

/**
 * For a choice with an 'other' option: the choice, or else the answer to `<fieldKey>Other`.
 *
 * @param {string} fieldKey
 * @returns {ItemSource}
 */
export function selectChoiceOrOther(fieldKey) {
  return {
    fieldKey,
    getText: (answers) => answers.getText(answers.getValue(fieldKey) === 'other' ? `${fieldKey}Other` : fieldKey),
  };
}
