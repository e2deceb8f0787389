/**
 * @typedef {object} CaseRuleDefinition
 * @property {string} code The rule's code and its finding's code.
 * @property {import('../text/localizedText.js').LocalizedText} title What holds when the rule passes.
 * @property {string} source
 * @property {string} fieldKey The field that the finding opens. The rule runs only once it is answered.
 * @property {(resolvedCase: import('../cases/types.js').ResolvedCase) => boolean} isTriggered
 * @property {'error' | 'warning'} severity
 * @property {import('./types.js').FindingMessage} message
 */

/**
 * Builds a rule that reports one finding when a condition on the whole case holds.
 *
 * @param {CaseRuleDefinition} definition
 * @returns {import('./types.js').Rule}
 */
export function createCaseRule({ code, title, source, fieldKey, isTriggered, severity, message }) {
  const hasInput = ({ values }) => fieldKey in values;
  const checkCondition = (resolvedCase) =>
    hasInput(resolvedCase) && isTriggered(resolvedCase) ? [{ severity, code, fieldKey }] : [];
  return { code, title, source, check: checkCondition, hasInput, messages: { [code]: message } };
}
