import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices.js';

/**
 * Follows a case only while the screen is focused, so that typing in a form above it does not redraw its pages.
 *
 * @param {string} caseId
 * @returns {import('@sorotta/domain/cases/types.js').ResolvedCase | undefined}
 */
export function useFocusedCase(caseId) {
  const { caseViews } = useServices();
  const isFocused = useIsFocused();
  const [resolvedCase, setResolvedCase] = useState(() => caseViews.getResolvedCase(caseId));

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const updateCase = () => setResolvedCase(caseViews.getResolvedCase(caseId));
    updateCase();
    return caseViews.subscribe(updateCase);
  }, [caseViews, caseId, isFocused]);

  return resolvedCase;
}
