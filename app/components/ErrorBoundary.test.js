import { act, fireEvent, screen } from '@testing-library/react-native';
import { useCase } from '../hooks/useCases.js';
import { COMPLETE_CASE, TEST_MEMBERS } from '../test/fixtures.js';
import { renderScreen } from '../test/renderScreen.js';
import { ErrorBoundary } from './ErrorBoundary.js';
import { BottomSheet } from './overlay/BottomSheet.js';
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

test("catches a render error in a screen's sheet", async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onError = jest.fn();
  function FailingContent() {
    throw new Error('render failure');
  }

  await renderScreen(
    <ErrorBoundary onError={onError}>
      <BottomSheet isOpen title="Sheet" onClose={jest.fn()}>
        <FailingContent />
      </BottomSheet>
    </ErrorBoundary>,
  );

  expect(onError.mock.calls).toEqual([[new Error('render failure')]]);
  expect(screen.getByRole('button', { name: 'Back to Home' })).toBeOnTheScreen();
});
