import { useNavigation } from '@react-navigation/native';
import { useServices } from './useServices.js';

const ROUTE_NAMES_BY_SCREEN = {
  form: 'Form',
  letters: 'Letters',
  reasonLetter: 'ReasonLetter',
  translation: 'Translation',
  itinerary: 'Itinerary',
  review: 'Form',
};

/**
 * @param {import('@sorotta/domain/cases/types.js').ResolvedCase} resolvedCase
 * @param {{ fieldKey?: string, docCode?: string, parameters?: { date?: string } }} finding
 * @returns {{ name: string, params: object }} The route that edits the finding's field or document, without `caseId`.
 */
export function getFindingRoute({ fields, groups, sections }, { fieldKey, docCode, parameters }) {
  const location = fields.get(fieldKey) ?? groups.get(fieldKey) ?? { docCode };
  if (location.docCode) {
    const name = ROUTE_NAMES_BY_SCREEN[(location.field ?? location.group)?.screen] ?? 'DocumentDetail';
    return { name, params: { docCode: location.docCode, fieldKey } };
  }
  const section = sections.find((resolvedSection) => resolvedSection.section.key === location.sectionKey)?.section;
  // An answer that no section lists, such as `itinerary.<day>`, starts with the name of its screen.
  const screen = section ? section.screen : fieldKey.split('.')[0];
  const params = screen === 'itinerary' ? { date: parameters?.date } : { fieldKey };
  return { name: ROUTE_NAMES_BY_SCREEN[screen] ?? 'Form', params };
}

/**
 * @param {string} caseId
 * @returns {(finding: { fieldKey?: string, docCode?: string }) => void} Opens the screen that edits the finding's
 *   field or document.
 */
export function useOpenFinding(caseId) {
  const navigation = useNavigation();
  const { caseViews } = useServices();
  return function openFinding(finding) {
    const { name, params } = getFindingRoute(caseViews.getResolvedCase(caseId), finding);
    navigation.navigate(name, { caseId, ...params });
  };
}
