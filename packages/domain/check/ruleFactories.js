/**
 * @typedef {object} AnswerRuleDefinition
 * @property {string} code The rule's code and its finding's code.
 * @property {import('../text/localizedText.js').LocalizedText} title What holds when the rule passes.
 * @property {string} source
 * @property {string} key The field's own key, without the prefix of a person, row or document.
 * @property {string} triggerValue
 * @property {'error' | 'warning'} severity
 * @property {import('./types.js').FindingMessage} message
 */

export const CONSULT_PROFESSIONAL_REMEDY = {
  ja: '回答は事実のままにして、提出前に行政書士か弁護士に相談してください。',
  en: 'Keep your answer truthful, and talk to a scrivener or lawyer before you file.',
  vi: 'Hãy giữ câu trả lời đúng sự thật và hỏi chuyên viên hành chính hoặc luật sư trước khi nộp.',
  zh: '请保持如实回答，并在提交前咨询行政书士或律师。',
  ne: 'उत्तर साँचो नै राख्नुहोस् र बुझाउनुअघि ग्योसेइसोसी वा वकिलसँग सल्लाह गर्नुहोस्।',
};

/**
 * Lists the answered fields that have `key`, for whichever person, row or document.
 *
 * @param {import('../cases/types.js').ResolvedCase} resolvedCase
 * @param {string} key
 * @returns {import('../fields/types.js').ResolvedField[]}
 */
export function listAnswers(resolvedCase, key) {
  return resolvedCase.answersByKey.get(key) ?? [];
}

/**
 * @param {string} key
 * @returns {import('./types.js').Rule['hasInput']} True when some field with `key` is answered.
 */
export function hasAnswer(key) {
  return (resolvedCase) => resolvedCase.answersByKey.has(key);
}

/**
 * Builds a rule that reports every answer of `triggerValue` to one question.
 *
 * @param {AnswerRuleDefinition} definition
 * @returns {import('./types.js').Rule}
 */
export function createAnswerRule({ code, title, source, key, triggerValue, severity, message }) {
  const checkAnswer = (resolvedCase) =>
    listAnswers(resolvedCase, key)
      .filter(({ value }) => value === triggerValue)
      .map(({ fieldKey, docCode }) => (docCode ? { severity, code, docCode } : { severity, code, fieldKey }));
  return { code, title, source, check: checkAnswer, hasInput: hasAnswer(key), messages: { [code]: message } };
}
