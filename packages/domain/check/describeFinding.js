import { locateItem } from '../cases/locateItem.js';
import { formatDate } from '../dates/formatDate.js';
import { getMaxLength } from '../fields/normalizeValue.js';
import { formatText } from '../text/localizedText.js';
import { VALIDATION_MESSAGES } from './validationMessages.js';

const ISO_DATE = /^\d{4}-\d{2}-\d{2}$/;

function findMessage({ code }, procedure) {
  return procedure.rules.find((rule) => code in rule.messages).messages[code];
}

function formatParameters(parameters, language) {
  return Object.fromEntries(
    Object.entries(parameters).map(([name, value]) => [
      name,
      ISO_DATE.test(value) ? formatDate(value, language) : value,
    ]),
  );
}

/**
 * Words a finding in the case's language.
 *
 * @param {import('./types.js').Finding} finding
 * @param {import('../cases/types.js').ResolvedCase} resolvedCase
 * @param {import('../text/localizedText.js').Language} [language]
 * @returns {{ title: string, reason: string, remedy: string, name: string, location: string, suggestsProfessional: boolean }}
 */
export function describeFinding(finding, resolvedCase, language = resolvedCase.language) {
  const message = findMessage(finding, resolvedCase.procedure);
  const { name, location } = locateItem(finding, resolvedCase, language);
  const parameters = { name, ...formatParameters(finding.parameters ?? {}, language) };
  return {
    title: formatText(message.title, language, parameters),
    reason: formatText(message.reason, language, parameters),
    remedy: formatText(message.remedy, language, parameters),
    name: name[language] ?? '',
    location,
    suggestsProfessional: message.suggestsProfessional ?? false,
  };
}

/**
 * @param {import('../fields/types.js').Field} field
 * @returns {Record<string, number | undefined>} The parameters that a validation message may name.
 */
export function getValidationParameters(field) {
  return { maxLength: getMaxLength(field), digitCount: field.digitCount };
}

/**
 * Words an `errorCode` from normalizeValue for display under its field, inside or outside a case.
 *
 * @param {import('../fields/types.js').Field} field
 * @param {string} errorCode
 * @param {import('../text/localizedText.js').Language} language
 * @returns {string}
 */
export function describeValueError(field, errorCode, language) {
  return formatText(VALIDATION_MESSAGES[errorCode].remedy, language, getValidationParameters(field));
}
