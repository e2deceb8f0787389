import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { ApiError } from '../../services/api/ApiError.js';
import { renderScreen } from '../../test/renderScreen.js';
import { CodeScreen } from './CodeScreen.js';
import { SignInScreen } from './SignInScreen.js';

test('is blocked with a notice while offline', async () => {
  await renderScreen(<SignInScreen />, { isSignedIn: false, isOnline: false });

  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'an@example.com');

  expect(screen.getByText(/Connect to the internet to sign in/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send code' })).toBeDisabled();
});

test('a language choice applies at once and keeps the typed address', async () => {
  await renderScreen(<SignInScreen />, { isSignedIn: false });
  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'an@example.com');

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Tiếng Việt' }));

  expect(screen.getByLabelText('Địa chỉ email')).toHaveDisplayValue('an@example.com');
});

test('an unreachable server gives a message and allows a retry', async () => {
  await renderScreen(<SignInScreen />, { isSignedIn: false, isOnline: true });

  fireEvent.changeText(screen.getByLabelText('E-mail address'), 'an@example.com');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not reach Sorotta/);
  expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
});

test('submits six Devanagari digits as ASCII, and explains a refusal', async () => {
  const identity = { channel: 'email', recipient: 'an@example.com' };
  const verifyCode = jest.fn().mockRejectedValue(new ApiError({ code: 'code_expired', message: 'code expired' }));
  await renderScreen(<CodeScreen identity={identity} submitLabel="Sign in" verifyCode={verifyCode} />, {
    isOnline: true,
  });

  fireEvent.changeText(screen.getByLabelText('Six-digit code'), '१२३४५६');

  expect(await screen.findByRole('alert')).toHaveTextContent(/no longer works/);
  expect(verifyCode).toHaveBeenCalledWith({ ...identity, code: '123456' });
});
