import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { OTHER_DOCUMENTS } from '@sorotta/domain/documents/templates/otherDocuments.js';

/** The usual answers to the questions that add the most documents. They are never stored. */
const TYPICAL_ANSWERS = { employerCategory: '3', isWorking: 'yes', 'sponsor.isWorking': 'yes' };

function resolveTypicalCase({ input, values }) {
  const assumedEntries = Object.entries(TYPICAL_ANSWERS).filter(([fieldKey]) => !(fieldKey in values));
  return resolveCase({ ...input, answers: { ...input.answers, ...Object.fromEntries(assumedEntries) } });
}

/** An unconditional template has no slot while there is no person to repeat it for. */
function isApplicable(template, { documentSlots }) {
  return !template.isVisible || documentSlots.some((slot) => slot.template === template);
}

/**
 * Splits a procedure's documents for its guide. `listedTemplates` apply already, or else are among
 * `assumedTemplates`, which typical answers would add. Other answers add `conditionalTemplates`.
 *
 * @param {import('@sorotta/domain/cases/types.js').ResolvedCase} resolvedCase
 * @returns {Record<'listedTemplates' | 'assumedTemplates' | 'conditionalTemplates',
 *   import('@sorotta/domain/documents/types.js').DocumentTemplate[]>}
 */
export function partitionTemplates(resolvedCase) {
  const typicalCase = resolveTypicalCase(resolvedCase);
  const templates = resolvedCase.procedure.documents.filter((template) => template !== OTHER_DOCUMENTS);
  const listedTemplates = templates.filter(
    (template) => isApplicable(template, resolvedCase) || isApplicable(template, typicalCase),
  );
  return {
    listedTemplates,
    assumedTemplates: listedTemplates.filter((template) => !isApplicable(template, resolvedCase)),
    conditionalTemplates: templates.filter((template) => !listedTemplates.includes(template) && !template.letterType),
  };
}
