import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCase } from '../hooks/useCases.js';
import { COMPLETE_CASE, TEST_MEMBERS } from '../test/fixtures.js';
import { renderScreen } from '../test/renderScreen.js';
import { ErrorBoundary } from './ErrorBoundary.js';
import { Text } from './Text.js';

test('reports a render error and offers a way back with the draft intact', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  function FailingAnswer() {
    const { employerName } = useCase(COMPLETE_CASE.id).answers;
    if (employerName === 'Last edit' && onError.mock.calls.length === 0) throw new Error('render failure');
    return <Text>{employerName}</Text>;
  }
  const { services } = await renderScreen(
    <ErrorBoundary onError={onError}>
      <FailingAnswer />
    </ErrorBoundary>,
    { members: TEST_MEMBERS, cases: [COMPLETE_CASE] },
  );
  act(() => services.actions.setAnswers(COMPLETE_CASE.id, { employerName: 'Last edit' }));

  fireEvent.press(screen.getByRole('button', { name: 'Back to Home' }));

  expect(onError).toHaveBeenCalledWith(new Error('render failure'));
  expect(screen.getByText('Last edit')).toBeOnTheScreen();
});
