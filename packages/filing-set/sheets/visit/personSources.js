// The shared forms describe the inviter, the guarantor and the first visitor, whose fieldKeys depend on the case.
import { getAge } from '@sorotta/domain/dates/calendarDates.js';
import {
  getGuarantorPrefix,
  getInviterPrefix,
  getVisitorPrefix,
  hasSeparateGuarantor,
  listVisitors,
} from '@sorotta/domain/procedures/visit/participants.js';

import { getFullNameText, joinAnswers } from '../answerTexts.js';

/**
 * @typedef {import('../../layout/createAnswerReader.js').AnswerReader} AnswerReader
 * @typedef {import('../types.js').ItemSource} ItemSource
 */

export const PASSPORT_NAME = {
  fieldKey: 'familyName',
  getText: joinAnswers(['familyName', 'givenName']),
  label: '氏名',
};
export const FULL_NAME = { ...PASSPORT_NAME, getText: getFullNameText };
export const AGE = {
  fieldKey: 'birthDate',
  getText(answers) {
    const birthDate = answers.getValue('birthDate');
    return birthDate && String(getAge(birthDate, answers.resolvedCase.filingDate));
  },
};
export const POSTAL_CODE_START = {
  fieldKey: 'postalCode',
  getText: (answers) => answers.getValue('postalCode')?.slice(0, 3),
};
export const POSTAL_CODE_END = {
  fieldKey: 'postalCode',
  getText: (answers) => answers.getValue('postalCode')?.slice(3),
};

/** Makes an item's keys relative to the inviter. */
export const OF_INVITER = { getKeyPrefix: getInviterPrefix };

/** Makes an item's keys relative to the guarantor. */
export const OF_GUARANTOR = { getKeyPrefix: getGuarantorPrefix };

/** Makes an item's keys relative to the visitor who represents the group. */
export const OF_FIRST_VISITOR = {
  getKeyPrefix: (resolvedCase) => getVisitorPrefix(listVisitors(resolvedCase)[0] ?? { id: '' }),
};

/** The number in "ほか＿名". */
export const OTHER_VISITOR_COUNT = {
  fieldKey: 'visitorIds',
  getText({ resolvedCase }) {
    const visitorCount = listVisitors(resolvedCase).length;
    return visitorCount > 0 ? String(visitorCount - 1) : '';
  },
};

const LOCATION_KEY_BY_MISSION = { embassy: 'filingCountry', otherConsulate: 'consulateCity' };

/** The country or city in "在＿日本国大使／総領事". */
export const MISSION_LOCATION = {
  fieldKey: 'mission',
  getText: (answers) => answers.getText(LOCATION_KEY_BY_MISSION[answers.getValue('mission')] ?? 'mission'),
};

export const MISSION_TYPE = {
  fieldKey: 'mission',
  getValue(answers) {
    const mission = answers.getValue('mission');
    return mission && (mission === 'embassy' ? 'embassy' : 'consulate');
  },
};

/**
 * @param {AnswerReader} answers
 * @returns {string} The key of the answer that says what a visitor is to the guarantor.
 */
export function getGuarantorKinshipKey({ resolvedCase }) {
  return hasSeparateGuarantor(resolvedCase) ? 'kinshipToGuarantor' : 'kinshipToInviter';
}

/**
 * States each visitor's relationship from the signer's side, such as "NGUYEN VAN BINHは私の父".
 *
 * @param {AnswerReader} answers
 * @param {string} kinshipKey The key of the answer that says what a visitor is to the signer.
 * @returns {string}
 */
export function getRelationshipText(answers, kinshipKey) {
  const phrases = listVisitors(answers.resolvedCase)
    .map((visitor) => answers.createScopedReader(getVisitorPrefix(visitor)))
    .filter((visitor) => visitor.getValue(kinshipKey))
    .map((visitor) => `${PASSPORT_NAME.getText(visitor)}は私の${visitor.getText(kinshipKey)}`);
  return phrases.length > 0 ? `${phrases.join('、')}です。` : '';
}
