import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Button, useConfirm } from '../../components/index.js';
import { createTestServices } from '../../test/createTestServices.js';
import { renderScreen } from '../../test/renderScreen.js';
import { AppLockOverlay } from './AppLockOverlay.js';

function DeleteButton() {
  const confirm = useConfirm();
  return <Button label="Delete" onPress={() => confirm({ title: 'Sure?', confirmLabel: 'Proceed' })} />;
}

test("opens the system prompt once, with Cancel in the app's language", async () => {
  const services = await createTestServices({ language: 'ja' });
  const authenticate = jest.spyOn(services.platform.biometrics, 'authenticate').mockResolvedValue(false);
  services.appLock.store.setState({ isEnabled: true, isLocked: true });

  await renderScreen(<AppLockOverlay />, { services });

  expect(authenticate.mock.calls).toEqual([[{ promptMessage: expect.any(String), cancelLabel: 'キャンセル' }]]);
});

test('the sign-out dialog opens above the lock when another dialog is under it', async () => {
  const { services } = await renderScreen(
    <>
      <DeleteButton />
      <AppLockOverlay />
    </>,
  );
  jest.spyOn(services.platform.biometrics, 'authenticate').mockResolvedValue(false);
  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  await act(async () => services.appLock.store.setState({ isEnabled: true, isLocked: true }));

  fireEvent.press(screen.getByRole('button', { name: 'Sign out' }));

  expect(screen.getByTestId('confirm-button')).toHaveTextContent('Sign out');
});

test('only Android prevents screen capture, and only while the lock is enabled', async () => {
  const { services } = await renderScreen(<AppLockOverlay />);
  const calls = [];
  services.platform.screenCapture.prevent = async () => calls.push('prevent');
  services.platform.screenCapture.allow = async () => calls.push('allow');

  await act(() => services.appLock.setEnabled(true));
  await act(() => services.appLock.setEnabled(false));

  expect(calls).toEqual(Platform.OS === 'android' ? ['prevent', 'allow'] : []);
});
