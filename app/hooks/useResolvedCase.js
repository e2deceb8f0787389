import { useSelection } from './useSelection.js';
import { useServices } from './useServices.js';

/**
 * @typedef {import('@sorotta/domain/cases/types.js').ResolvedCase} ResolvedCase
 * @typedef {import('@sorotta/domain/check/types.js').CheckResult} CheckResult
 * @typedef {ReturnType<import('../services/storage/createCaseViews.js').CaseViews['getProgress']>} CaseProgress
 */

/**
 * @template [Selection=ResolvedCase]
 * @param {string | undefined} caseId
 * @param {(resolvedCase: ResolvedCase) => Selection} [selector]
 * @returns {Selection | undefined} Undefined when the case does not exist.
 */
export function useResolvedCase(caseId, selector) {
  const { caseViews } = useServices();
  return useSelection(caseViews.subscribe, () => caseViews.getResolvedCase(caseId), selector);
}

/**
 * @param {string} caseId
 * @param {string} fieldKey
 * @returns {import('@sorotta/domain/fields/types.js').ResolvedField | undefined} Undefined while the field is hidden.
 */
export function useResolvedField(caseId, fieldKey) {
  return useResolvedCase(caseId, ({ fields }) => fields.get(fieldKey));
}

/**
 * Subscribes to the check of a case. It runs without lookups, on which no error depends.
 *
 * @template [Selection=CheckResult]
 * @param {string | undefined} caseId
 * @param {(checkResult: CheckResult) => Selection} [selector]
 * @returns {Selection | undefined}
 */
export function useCheckResult(caseId, selector) {
  const { caseViews } = useServices();
  return useSelection(caseViews.subscribe, () => caseViews.getCheckResult(caseId), selector);
}

/**
 * @template [Selection=CaseProgress]
 * @param {string | undefined} caseId
 * @param {(progress: CaseProgress) => Selection} [selector]
 * @returns {Selection | undefined}
 */
export function useCaseProgress(caseId, selector) {
  const { caseViews } = useServices();
  return useSelection(caseViews.subscribe, () => caseViews.getProgress(caseId), selector);
}
