import { useNavigation } from '@react-navigation/native';
import { act } from '@testing-library/react-native';
import { BLANK_CASE, TEST_MEMBERS } from '../test/fixtures.js';
import { renderScreen } from '../test/renderScreen.js';
import { useResolvedCase } from './useResolvedCase.js';

async function renderUnfocusedScreen() {
  const selector = jest.fn(({ values }) => values.employerName);
  const probe = {};
  function Probe() {
    probe.navigation = useNavigation();
    probe.selection = useResolvedCase(BLANK_CASE.id, selector);
    return null;
  }
  const { services } = await renderScreen(<Probe />, { members: TEST_MEMBERS, cases: [BLANK_CASE] });
  act(() => probe.navigation.navigate('Form'));
  selector.mockClear();
  const changeAnswer = (employerName) => act(() => services.actions.setAnswers(BLANK_CASE.id, { employerName }));
  return { probe, selector, changeAnswer };
}

test('does not run the selector of an unfocused screen', async () => {
  const { selector, changeAnswer } = await renderUnfocusedScreen();

  changeAnswer('Minato');

  expect(selector).not.toHaveBeenCalled();
});

test('returns the current value once the screen is focused again', async () => {
  const { probe, changeAnswer } = await renderUnfocusedScreen();
  changeAnswer('Minato');

  act(() => probe.navigation.popTo('Subject'));

  expect(probe.selection).toBe('Minato');
});
