import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_MEMBERS } from '../../test/fixtures.js';
import { renderScreen } from '../../test/renderScreen.js';

test('labels a past expiry date as expired', async () => {
  await renderScreen('Reminders', { members: [{ ...TEST_MEMBERS[0], cardExpiry: '2026-12-30' }] });

  expect(screen.getByText('Card expired 30 December 2026')).toBeOnTheScreen();
});

test('lists no reminder date while reminders are disabled', async () => {
  await renderScreen('Reminders', { members: [TEST_MEMBERS[0]] });

  fireEvent.press(screen.getByRole('switch'));

  expect(await screen.findByText('Reminders are off')).toBeOnTheScreen();
  expect(screen.queryByText('30 days before')).toBeNull();
});
