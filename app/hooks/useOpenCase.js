import { useNavigation } from '@react-navigation/native';

/**
 * Returns a function that opens a case with only the tabs under it, so that Back does not return through the pickers.
 *
 * @returns {(caseId: string) => void}
 */
export function useOpenCase() {
  const navigation = useNavigation();

  return function openCase(caseId) {
    const state = navigation.getState();
    const caseRoute = state.routes.find(({ name, params }) => name === 'Case' && params.caseId === caseId);
    navigation.reset({
      ...state,
      index: 1,
      routes: [state.routes[0], caseRoute ?? { name: 'Case', params: { caseId } }],
    });
  };
}
