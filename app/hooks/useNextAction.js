import { useNavigation } from '@react-navigation/native';
import { describeFinding } from '@sorotta/domain/check/describeFinding.js';
import { useTranslation } from 'react-i18next';
import { getFindingRoute } from './useOpenFinding.js';
import { useCaseProgress } from './useResolvedCase.js';
import { useServices } from './useServices.js';

function selectNextAction({ formSections, nextFinding }, resolvedCase) {
  if (!formSections.isComplete) {
    return { labelKey: 'answer', route: { name: 'Form' } };
  }
  if (!nextFinding) {
    return { labelKey: 'review', route: { name: 'Review' } };
  }
  const { name, location } = describeFinding(nextFinding, resolvedCase);
  return {
    labelKey: nextFinding.code === 'document_missing' ? 'addDocument' : 'finish',
    name: nextFinding.docCode ? name : location,
    route: getFindingRoute(resolvedCase, nextFinding),
  };
}

/**
 * @param {string} caseId
 * @returns {{ label: string, open: () => void } | undefined} What the applicant does next to complete the case.
 */
export function useNextAction(caseId) {
  const { t } = useTranslation('case');
  const navigation = useNavigation();
  const { caseViews } = useServices();
  const action = useCaseProgress(caseId, (progress) => selectNextAction(progress, caseViews.getResolvedCase(caseId)));
  if (!action) {
    return undefined;
  }
  const { labelKey, name, route } = action;
  return {
    label: t(`nextAction.${labelKey}`, { name }),
    open: () => navigation.navigate(route.name, { caseId, ...route.params }),
  };
}
