import { fireEvent, screen } from '@testing-library/react-native';
import { BLANK_CASE, TEST_MEMBERS } from '../../test/fixtures.js';
import { renderScreen } from '../../test/renderScreen.js';

test.each([
  { cardExpiry: '2027-01-09', expectedText: 'An’s card expires in 1 day' },
  { cardExpiry: '2027-01-08', expectedText: 'An’s card expires today' },
  { cardExpiry: '2027-01-07', expectedText: 'An’s card has expired' },
])('a card that expires on $cardExpiry has a banner that opens its renewal', async ({ cardExpiry, expectedText }) => {
  const { getCurrentRoute } = await renderScreen('Home', { members: [{ ...TEST_MEMBERS[0], cardExpiry }] });

  fireEvent.press(screen.getByText(expectedText));

  expect(getCurrentRoute()).toMatchObject({ name: 'Guide', params: { procedureCode: 'renewal-engineer' } });
});

test('greets a name typed in capitals in title case', async () => {
  await renderScreen('Home', { members: [{ ...TEST_MEMBERS[0], givenName: 'RAM BAHADUR' }] });

  expect(screen.getByRole('heading', { name: 'Hello, Ram Bahadur' })).toBeOnTheScreen();
});

test('picking a member who has an open case resumes it', async () => {
  const { getCurrentRoute } = await renderScreen('ProcedurePicker', {
    params: { group: 'renewal' },
    members: TEST_MEMBERS,
    cases: [BLANK_CASE],
  });

  fireEvent.press(screen.getByText('Engineer renewal'));
  fireEvent.press(screen.getByText('Nguyễn Văn An'));

  expect(getCurrentRoute()).toMatchObject({ name: 'Guide', params: { caseId: BLANK_CASE.id } });
});

test('Just read the guide creates no case', async () => {
  const { services, getCurrentRoute } = await renderScreen('ProcedurePicker', {
    params: { group: 'renewal' },
    members: TEST_MEMBERS,
  });

  fireEvent.press(screen.getByText('Engineer renewal'));
  fireEvent.press(screen.getByText('Just read the guide'));

  expect(getCurrentRoute().name).toBe('Guide');
  expect(services.accountStore.getState().cases).toEqual([]);
});
