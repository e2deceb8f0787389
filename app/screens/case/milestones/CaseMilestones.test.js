import { fireEventAsync, screen, within } from '@testing-library/react-native';
import { COMPLETE_CASE, TEST_MEMBERS } from '../../../test/fixtures.js';
import { renderOnlineScreen, TEST_OFFICES } from '../../../test/renderOnlineScreen.js';
import { renderScreen } from '../../../test/renderScreen.js';

const pressButton = (testID) => fireEventAsync.press(screen.getByTestId(testID));

async function enterDate(fieldKey, isoDate) {
  for (const [index, text] of isoDate.split('-').entries()) {
    await fireEventAsync.changeText(
      within(screen.getByTestId(`field-${fieldKey}`)).getAllByDisplayValue(/^/)[index],
      text,
    );
  }
}

async function renderFiledCase(procedureCode = COMPLETE_CASE.procedureCode) {
  const { services } = await renderScreen('Case', {
    params: { caseId: COMPLETE_CASE.id },
    members: TEST_MEMBERS,
    cases: [{ ...COMPLETE_CASE, procedureCode }],
  });
  await pressButton('mark-filed');
  await enterDate('occurredOn', '2027-01-05');
  await pressButton('submit-sheet');
  await screen.findByTestId('milestone-filed');
  return services;
}

test('shows the date on which the applicant filed alone, and no office milestones', async () => {
  await renderFiledCase();

  expect(screen.getByTestId('milestone-filed')).toHaveTextContent(/5 January 2027/);
  expect(screen.getByTestId('case-milestones')).not.toHaveTextContent(/office/i);
});

test('ends a notice when it is filed', async () => {
  await renderFiledCase('card-address-notice');

  expect(screen.queryByTestId('mark-decided')).toBeNull();
  expect(screen.queryByText(/^(Decided|Decision)$/)).toBeNull();
});

test('refuses a decision dated before the filing', async () => {
  await renderFiledCase();
  await pressButton('mark-decided');

  await enterDate('occurredOn', '2027-01-04');
  await pressButton('submit-sheet');

  expect(screen.getByText('Enter 5 January 2027 or a later date.')).toBeOnTheScreen();
});

test("asks for the new expiry date after a grant, and saves it as the member's", async () => {
  const services = await renderFiledCase();
  await pressButton('mark-decided');
  await fireEventAsync.press(screen.getByRole('radio', { name: 'Granted' }));
  await pressButton('submit-sheet');

  await enterDate('cardExpiry', '2030-03-14');
  await pressButton('submit-sheet');

  expect(services.accountStore.getState().members[0].cardExpiry).toBe('2030-03-14');
  expect(screen.queryByTestId('new-card-prompt')).toBeNull();
});

test('points to an unread document request of the office', async () => {
  const [office] = TEST_OFFICES;
  const details = { caseId: COMPLETE_CASE.id, procedureCode: COMPLETE_CASE.procedureCode, docCode: 'passport' };
  const lastMessage = { id: 'message-1', sequence: 1, sender: 'office', kind: 'documentRequest', text: '', details };
  const thread = { id: 'thread-1', kind: 'office', office, unreadCount: 1, lastMessage };

  await renderOnlineScreen('Case', {
    params: { caseId: COMPLETE_CASE.id },
    members: TEST_MEMBERS,
    cases: [{ ...COMPLETE_CASE, state: 'sent', officeId: office.id }],
    bodiesByUrl: { '/threads': { threads: [thread], nextOffset: null } },
  });

  const threadRow = within(screen.getByTestId('open-office-thread'));
  expect(threadRow.getByText('Paper requested')).toBeOnTheScreen();
  expect(threadRow.getByLabelText('1 unread message')).toBeOnTheScreen();
});
