import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { compareCases } from '@sorotta/domain/submissions/compareCases.js';
import { isCaseEditable } from '@sorotta/domain/sync/caseRules.js';
import { useMemo } from 'react';
import { useCase } from '../../hooks/useCases.js';
import { useResolvedCase } from '../../hooks/useResolvedCase.js';

/**
 * @param {string} caseId
 * @returns {ReturnType<typeof compareCases> | null} What the office that holds the case lacks, or null if nothing.
 */
export function useUnsentChanges(caseId) {
  const snapshot = useCase(caseId, (record) => (record.officeId && isCaseEditable(record) ? record.snapshot : null));
  const sentCase = useMemo(() => snapshot && resolveCase(snapshot), [snapshot]);
  const changes = useResolvedCase(caseId, (resolvedCase) => sentCase && compareCases(sentCase, resolvedCase));
  return changes && Object.values(changes).some((list) => list.length > 0) ? changes : null;
}
