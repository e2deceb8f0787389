import { getDocumentKeyPrefix } from '../documents/documentKeys.js';
import { listDocumentQuestions } from '../documents/documentQuestions.js';
import { evaluateProperty } from './conditions.js';
import { collectFileFacts } from './knownFacts.js';
import { flattenItems, resolveFields } from './resolveFields.js';

function resolveSlot(template, instance, context) {
  const docCode = instance ? `${template.code}:${instance.id}` : template.code;
  const files = context.documents
    .filter((document) => document.docCode === docCode)
    .sort((first, second) => first.position - second.position);
  const isRequired = instance?.isRequired ?? Boolean(evaluateProperty(template.isRequired ?? true, context));
  const memberId = instance?.memberId ?? context[template.owner]?.id;
  const person = [context.applicant, ...context.family].find((member) => member.id === memberId) ?? null;

  const values = {};
  const items = resolveFields(listDocumentQuestions(template, { hasFiles: files.length > 0, isRequired }), {
    context: { ...context, person, template, files, scopeValues: values },
    keyPrefix: getDocumentKeyPrefix(docCode),
    location: { docCode },
    facts: collectFileFacts(context.otherCases, files),
  });

  return {
    docCode,
    template,
    instance,
    name: instance?.name ?? template.name,
    memberId,
    isRequired,
    isWaived: values.isUnavailable === 'yes',
    sheetIds: evaluateProperty(template.sheetIds ?? [], context),
    files,
    items,
    fields: flattenItems(items),
    values,
  };
}

/**
 * Lists the documents that apply to a case, in template order, with their files and questions.
 *
 * @param {import('./types.js').ResolvedCase} context With its sections already resolved.
 * @returns {import('../documents/types.js').DocumentSlot[]}
 */
export function resolveDocumentSlots(context) {
  return context.procedure.documents
    .filter((template) => evaluateProperty(template.isVisible ?? true, context))
    .flatMap((template) => {
      const instances = template.getInstances?.(context) ?? [undefined];
      return instances.map((instance) => resolveSlot(template, instance, context));
    });
}
