import { resolveUnsavedCase } from '@sorotta/domain/cases/resolveUnsavedCase.js';
import { useCases } from '../../hooks/useCases.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useToday } from '../../hooks/useToday.js';
import { useLanguage } from '../../i18n/useLanguage.js';

/** @typedef {{ procedureCode: string, memberId: string, answers: Record<string, string> }} Screening */

/**
 * Resolves the case that `screening` would start, pre-filled from the account's other cases.
 *
 * @param {Screening} screening
 * @returns {import('@sorotta/domain/cases/types.js').ResolvedCase}
 */
export function useScreenedCase(screening) {
  const members = useMembers();
  const cases = useCases();
  const today = useToday();
  const language = useLanguage();
  return resolveUnsavedCase({ ...screening, members, cases, today, language });
}
