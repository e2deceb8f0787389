import { MAX_MEMBER_COUNT } from '@sorotta/domain/limits.js';
import { MEMBER_PROPERTIES } from '@sorotta/domain/members/memberFields.js';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { TEST_MEMBERS } from '../../test/fixtures.js';
import { renderScreen } from '../../test/renderScreen.js';
import { MEMBER_SECTIONS } from './memberSchema.js';

async function renderMemberEdit(params, members = TEST_MEMBERS) {
  const view = await renderScreen('MemberEdit', { params, members });
  return { ...view, listMembers: () => view.services.accountStore.getState().members };
}

const pressButton = (name) => fireEventAsync.press(screen.getByRole('button', { name }));
const enterText = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);

test('the sections hold every Member property once', () => {
  expect(MEMBER_SECTIONS.flatMap(({ properties }) => properties).sort()).toEqual([...MEMBER_PROPERTIES].sort());
});

test('marks the blank required fields and saves nothing', async () => {
  const { listMembers } = await renderMemberEdit(undefined, []);

  await pressButton('Save');

  expect(screen.getAllByText('Please fill this in.')).toHaveLength(3);
  expect(listMembers()).toEqual([]);
});

test('a new child starts with the account holder’s address and nationality, and keeps what was typed', async () => {
  await renderMemberEdit();
  await enterText('Family name', 'Lê');

  await fireEventAsync.press(screen.getByRole('radio', { name: 'Child' }));

  expect(screen.getByLabelText('Address in Japan')).toHaveDisplayValue(TEST_MEMBERS[0].address);
  expect(screen.getByTestId('field-nationality')).toHaveTextContent(/Vietnam/);
  expect(screen.getByLabelText('Family name')).toHaveDisplayValue('Lê');
});

test('a preselected relation brings its suggested values', async () => {
  await renderMemberEdit({ initialValues: { relation: 'spouse' } }, [TEST_MEMBERS[0]]);

  expect(screen.getByRole('radio', { name: 'Spouse' })).toBeChecked();
  expect(screen.getByLabelText('Address in Japan')).toHaveDisplayValue(TEST_MEMBERS[0].address);
});

test('passes a preselected relation to the card scan', async () => {
  const params = { initialValues: { relation: 'spouse' } };
  const { getCurrentRoute } = await renderMemberEdit(params, [TEST_MEMBERS[0]]);

  await pressButton(/scan/i);

  expect(getCurrentRoute()).toMatchObject({ name: 'ScanMember', params });
});

test('names the calendar of a Bikram Sambat birth date', async () => {
  await renderMemberEdit({ memberId: 'an' });

  await enterText('Date of birth: Year', '2052');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/Bikram Sambat/);
});

test('saves normalised edits without undoing a change from elsewhere', async () => {
  const { services, listMembers, getCurrentRoute } = await renderMemberEdit({ memberId: 'an' });

  await enterText('Residence card number', 'xy 87654321 zz');
  await act(async () => services.actions.saveMember({ id: 'an', phone: '07011112222' }));
  await pressButton('Save');

  expect(listMembers()[0]).toMatchObject({ cardNumber: 'XY87654321ZZ', phone: '07011112222' });
  expect(getCurrentRoute().name).toBe('Tabs');
});

test('a member abroad is not asked for a card or a Japanese address', async () => {
  await renderMemberEdit();

  await fireEventAsync.press(screen.getByRole('switch', { name: /Lives outside Japan/ }));

  expect(screen.queryByLabelText('Residence card number')).toBeNull();
  expect(screen.queryByLabelText('Postal code')).toBeNull();
});

test('offers Self only while no other member is Self', async () => {
  await renderMemberEdit();

  expect(screen.getByRole('radio', { name: 'Spouse' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Self' })).toBeNull();
});

test('keeps the photoRead source of the values that the user does not edit', async () => {
  const readFields = { familyName: 'THAPA', birthDate: '1990-04-02', nationality: 'NPL' };
  const { listMembers } = await renderMemberEdit({ readFields }, []);

  await enterText('Family name', 'THAPA MAGAR');
  await pressButton('Save');

  expect(listMembers()[0].fieldSources).toMatchObject({ familyName: 'typed', birthDate: 'photoRead' });
});

test('asks before Back discards an edit', async () => {
  const { getCurrentRoute } = await renderMemberEdit({ memberId: 'an' });
  await enterText('Family name', 'Lê');

  await pressButton('Back');
  expect(getCurrentRoute().name).toBe('MemberEdit');

  await pressButton('Discard');
  expect(getCurrentRoute().name).toBe('Tabs');
});

test('deletes the member after confirmation', async () => {
  const { listMembers } = await renderMemberEdit({ memberId: 'mai' });

  fireEvent.press(screen.getByRole('button', { name: 'Delete this person' }));
  await pressButton('Delete');

  expect(listMembers().map(({ id }) => id)).toEqual(['an', 'minh']);
});

test('names the member limit before anything is typed', async () => {
  const members = Array.from({ length: MAX_MEMBER_COUNT }, (_, index) => ({
    ...TEST_MEMBERS[2],
    id: `child-${index}`,
  }));
  await renderMemberEdit(undefined, members);

  expect(screen.getByText('An account holds at most 30 people.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test.each([
  ['+818012345678', '080-1234-5678'],
  ['+9779841234567', ''],
])('the account holder who signed in as %s starts with the phone number "%s"', async (recipient, expectedText) => {
  const account = { email: null, identities: [{ id: 'identity-1', channel: 'phone', recipient }] };

  await renderScreen('MemberEdit', { members: [], account });

  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(expectedText);
});
