import { evaluateProperty } from '../cases/conditions.js';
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

/**
 * Adds what every procedure offers: a reason letter, a résumé and a slot for other documents.
 * A visit gets no letters, since its invitation letter is its reason letter.
 *
 * @param {import('./types.js').Procedure} procedure
 * @returns {import('./types.js').Procedure}
 */
export function addCommonParts(procedure) {
  const { group, sections, documents, rules } = procedure;
  if (group === 'visit') return { ...procedure, documents: [...documents, OTHER_DOCUMENTS] };
  return {
    ...procedure,
    sections: [...sections, REASON_LETTER_SECTION, createResumeSection(sections)],
    documents: [...documents.map(hideAttachedResume), REASON_LETTER, GENERATED_RESUME, OTHER_DOCUMENTS],
    rules: [...rules, REASON_LETTER_RULE],
  };
}
