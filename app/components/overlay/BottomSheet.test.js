import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { renderScreen } from '../../test/renderScreen.js';
import { BottomSheet } from './BottomSheet.js';

test.each([
  { inputTop: 500, expectedCalls: [[{ y: 330 }]] },
  { inputTop: 100, expectedCalls: [] },
])('the keyboard leaves a focused input at $inputTop pt in view', async ({ inputTop, expectedCalls }) => {
  await renderScreen(<BottomSheet isOpen title="Sheet" onClose={jest.fn()} />);
  const { scrollTo } = screen.UNSAFE_getByType(ScrollView).instance;
  scrollTo.mockClear();
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (ancestor, onSuccess) => onSuccess(0, inputTop, 320, 50),
  });
  fireEvent(screen.getByTestId('sheet-scroll-view'), 'layout', { nativeEvent: { layout: { height: 300 } } });

  act(() => DeviceEventEmitter.emit('keyboardDidShow', {}));

  expect(scrollTo.mock.calls).toEqual(expectedCalls);
});

test('a sheet that stays open after a drag returns to its position', async () => {
  const onClose = jest.fn();
  await renderScreen(<BottomSheet isOpen title="Sheet" onClose={onClose} />);

  fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: 150 }, { translationY: 200 }]);

  expect(onClose).toHaveBeenCalledTimes(1);
  await waitFor(() =>
    expect(screen.getByTestId('sheet-panel')).toHaveAnimatedStyle({ transform: [{ translateY: 0 }] }),
  );
});
