import { screen } from '@testing-library/react-native';
import { renderScreen } from '../../test/renderScreen.js';

test('says that purchase is not available yet in a build with no billing vendor', async () => {
  await renderScreen('Plan', { isOnline: true });

  expect(await screen.findByText(/not available yet/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /yearly plan|Restore/ })).toBeNull();
});

test('shows the stored tier and quotas offline', async () => {
  await renderScreen('Plan', { account: { tier: 'vip', vipUntil: '2028-01-07' } });

  expect(await screen.findByText(/until 7 January 2028/)).toBeOnTheScreen();
  expect(screen.getByText('10 of 10 left')).toBeOnTheScreen();
});
