import { evaluateProperty } from '../cases/conditions.js';
import { TEMPORARY_VISITOR_RULE } from '../check/rules/standingRules.js';
import { OTHER_DOCUMENTS } from '../documents/templates/otherDocuments.js';
import { REASON_LETTER, REASON_LETTER_RULE, REASON_LETTER_SECTION } from '../letters/reasonLetter.js';
import { createResumeSection, GENERATED_RESUME, hasGeneratedResume } from '../letters/resume.js';

/** A résumé made in the app takes the place of the one that a procedure asks the user to attach. */
function hideAttachedResume(template) {
  if (template.code !== 'resume') return template;
  return {
    conditionText: {
      ja: 'アプリで作らない場合',
      en: 'Unless you make it in the app',
      vi: 'Trừ khi bạn tạo trong ứng dụng',
      zh: '未在应用内生成时',
      ne: 'एपमा नबनाएमा',
    },
    ...template,
    isVisible: (context) => !hasGeneratedResume(context) && evaluateProperty(template.isVisible ?? true, context),
  };
}

function addReasonLetter(procedure) {
  const { group, sections, documents, rules } = procedure;
  // A visit's invitation letter is its reason letter.
  if (group === 'visit') return procedure;
  return {
    ...procedure,
    sections: [...sections, REASON_LETTER_SECTION],
    documents: [...documents, REASON_LETTER],
    rules: [...rules, REASON_LETTER_RULE],
  };
}

function addResume(procedure) {
  const { group, isCardProcedure, sections, documents } = procedure;
  if (group === 'visit' || isCardProcedure) return procedure;
  return {
    ...procedure,
    sections: [...sections, createResumeSection(sections)],
    documents: [...documents.map(hideAttachedResume), GENERATED_RESUME],
  };
}

/**
 * Adds what does not vary within a group: the reason letter, the résumé, a slot for other documents and the group's rules.
 *
 * @param {import('./types.js').Procedure} definition
 * @returns {import('./types.js').Procedure}
 */
export function addCommonParts(definition) {
  const procedure = addResume(addReasonLetter(definition));
  const groupRules = procedure.group === 'change' ? [TEMPORARY_VISITOR_RULE] : [];
  return {
    ...procedure,
    documents: [...procedure.documents, OTHER_DOCUMENTS],
    rules: [...groupRules, ...procedure.rules],
  };
}
