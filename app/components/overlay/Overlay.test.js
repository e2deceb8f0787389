import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderScreen } from '../../test/renderScreen.js';
import { BottomSheet, Button, useConfirm } from '../index.js';

const androidTest = Platform.OS === 'android' ? test : test.skip;

function ConfirmButton({ onAnswer }) {
  const confirm = useConfirm();
  return <Button label="Ask" onPress={() => confirm({ title: 'Sure?', confirmLabel: 'Proceed' }).then(onAnswer)} />;
}

test.each([
  { buttonName: 'Proceed', expectedAnswer: true },
  { buttonName: 'Cancel', expectedAnswer: false },
])('$buttonName resolves a confirmation to $expectedAnswer', async ({ buttonName, expectedAnswer }) => {
  const onAnswer = jest.fn();
  await renderScreen(<ConfirmButton onAnswer={onAnswer} />);

  fireEvent.press(screen.getByRole('button', { name: 'Ask' }));
  await fireEventAsync.press(screen.getByRole('button', { name: buttonName }));

  expect(onAnswer).toHaveBeenCalledWith(expectedAnswer);
  expect(screen.queryByText('Sure?')).toBeNull();
});

test('a dialog hides the sheet under it from screen readers', async () => {
  await renderScreen(
    <BottomSheet isOpen title="Sheet" onClose={jest.fn()}>
      <ConfirmButton />
    </BottomSheet>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Ask' }));

  expect(screen.getByRole('heading')).toHaveTextContent('Sure?');
});

androidTest('the back button closes a sheet instead of its screen', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onAnswer = jest.fn();
  await renderScreen(<ConfirmButton onAnswer={onAnswer} />);
  fireEvent.press(screen.getByRole('button', { name: 'Ask' }));
  const [, handleBackPress] = addEventListener.mock.lastCall;

  const isHandled = await act(async () => handleBackPress());

  expect(isHandled).toBe(true);
  expect(onAnswer).toHaveBeenCalledWith(false);
});
