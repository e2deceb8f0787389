// The visa application is an English form, so its choices and dates do not print in Japanese.
import { getSelectedOptions } from '@sorotta/domain/fields/formatValue.js';

/** @typedef {import('../types.js').ItemSource} ItemSource */

/** What the inviter or guarantor is to a visitor, by what the visitor is to them. */
const INVERSE_KINSHIPS = [
  { kinships: ['father', 'mother'], male: 'SON', female: 'DAUGHTER' },
  { kinships: ['child'], male: 'FATHER', female: 'MOTHER' },
  { kinships: ['husband', 'wife'], male: 'HUSBAND', female: 'WIFE' },
  { kinships: ['olderBrother', 'olderSister', 'youngerBrother', 'youngerSister'], male: 'BROTHER', female: 'SISTER' },
  { kinships: ['fatherInLaw', 'motherInLaw'], male: 'SON-IN-LAW', female: 'DAUGHTER-IN-LAW' },
  { kinships: ['childInLaw'], male: 'FATHER-IN-LAW', female: 'MOTHER-IN-LAW' },
  { kinships: ['siblingInLaw'], male: 'BROTHER-IN-LAW', female: 'SISTER-IN-LAW' },
  { kinships: ['grandfather', 'grandmother'], male: 'GRANDSON', female: 'GRANDDAUGHTER' },
  { kinships: ['grandchild'], male: 'GRANDFATHER', female: 'GRANDMOTHER' },
  { kinships: ['uncle', 'aunt'], male: 'NEPHEW', female: 'NIECE' },
  { kinships: ['nephew', 'niece'], male: 'UNCLE', female: 'AUNT' },
  { kinships: ['cousin'], male: 'COUSIN', female: 'COUSIN' },
  { kinships: ['otherRelative'], male: 'RELATIVE', female: 'RELATIVE' },
  { kinships: ['cohabitant'], male: 'HOUSEMATE', female: 'HOUSEMATE' },
  { kinships: ['acquaintance'], male: 'ACQUAINTANCE', female: 'ACQUAINTANCE' },
];

function getEnglishLabel(answers, key) {
  const field = answers.resolvedCase.fields.get(answers.getFieldKey(key));
  return answers.getValue(key) && getSelectedOptions(field)[0].label.en.toUpperCase();
}

/**
 * @param {...string} keys
 * @returns {ItemSource} The English labels of the chosen options.
 */
export function selectEnglishChoices(...keys) {
  return {
    fieldKey: keys[0],
    getText: (answers) =>
      keys
        .map((key) => getEnglishLabel(answers, key))
        .filter(Boolean)
        .join(', '),
  };
}

/**
 * @param {string} fieldKey
 * @returns {ItemSource} The date as DD/MM/YYYY.
 */
export function selectDayFirstDate(fieldKey) {
  return { fieldKey, getText: (answers) => answers.getValue(fieldKey)?.split('-').reverse().join('/') };
}

/**
 * @param {string | undefined} kinship What a visitor is to the inviter or guarantor.
 * @param {string | undefined} residentSex The sex of that inviter or guarantor.
 * @returns {string | undefined} What they are to the visitor.
 */
export function getInverseKinshipText(kinship, residentSex) {
  return INVERSE_KINSHIPS.find(({ kinships }) => kinships.includes(kinship))?.[residentSex];
}
