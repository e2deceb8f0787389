import { useResolvedCase } from './useResolvedCase.js';

/**
 * @param {string} caseId
 * @param {string} docCode
 * @returns {import('@sorotta/domain/documents/types.js').DocumentSlot | undefined} Undefined when the case does not
 *   exist or the document no longer applies to it.
 */
export function useDocumentSlot(caseId, docCode) {
  return useResolvedCase(caseId, ({ documentSlots }) => documentSlots.find((slot) => slot.docCode === docCode));
}
