import { INTERNSHIP_NAME_SEPARATOR } from '@sorotta/domain/procedures/specified-skilled/internshipOptions.js';

/** @typedef {import('../../layout/createAnswerReader.js').AnswerReader} AnswerReader */

/**
 * @param {AnswerReader} answers Of one row of tests.
 * @returns {string}
 */
export function getExamName(answers) {
  return answers.getText(answers.getValue('exam') === 'other' ? 'examName' : 'exam');
}

/**
 * @param {AnswerReader} answers Of one row of internships.
 * @returns {{ occupation: string, operation?: string }}
 */
export function getInternshipNames(answers) {
  const [occupation, operation] =
    answers.getValue('trade') === 'other'
      ? ['occupationName', 'operationName'].map(answers.getText)
      : answers.getText('trade').split(INTERNSHIP_NAME_SEPARATOR);
  return { occupation, operation };
}
