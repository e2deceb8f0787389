import { resolveUnsavedCase } from '@sorotta/domain/cases/resolveUnsavedCase.js';
import { useMemo } from 'react';
import { useMembers } from '../../hooks/useMembers.js';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';
import { useToday } from '../../hooks/useToday.js';
import { useLanguage } from '../../i18n/useLanguage.js';

/**
 * Returns the case that a guide describes: the stored one, or else a blank one that is never saved.
 *
 * @param {{ procedureCode: string, memberId?: string, caseId?: string }} params
 * @returns {{ resolvedCase: import('@sorotta/domain/cases/types.js').ResolvedCase, isStored: boolean }}
 */
export function useGuideCase({ procedureCode, memberId, caseId }) {
  const storedCase = useResolvedCase(caseId);
  const members = useMembers();
  const today = useToday();
  const language = useLanguage();
  const resolvedCase = useMemo(
    () => storedCase ?? resolveUnsavedCase({ procedureCode, memberId, members, today, language }),
    [storedCase, procedureCode, memberId, members, today, language],
  );
  return { resolvedCase, isStored: Boolean(storedCase) };
}
