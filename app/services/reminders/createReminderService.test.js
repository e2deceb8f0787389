import dayjs from 'dayjs';
import { createMemoryPlatform } from '../../../test/support/createMemoryPlatform.js';
import { createTestServices } from '../../test/createTestServices.js';

// These instants have no offset, so they are in the device's time zone, whatever it is.
const MORNING = '2027-01-08T07:00:00';
const AFTERNOON = '2027-01-08T15:00:00';
const EXPIRY_IN_30_DAYS = '2027-02-07';
const MEMBER = { id: 'mai', relation: 'self', familyName: 'Trần', givenName: 'Mai', cardExpiry: '2027-06-30' };

async function listFireTimes({ reminders, platform }) {
  await reminders.refresh();
  const notifications = [...platform.notifications.scheduled.values()];
  return Object.fromEntries(notifications.map(({ id, fireAt }) => [id, dayjs(fireAt).format('YYYY-MM-DD HH:mm')]));
}

function startWithExpiry(cardExpiry, options) {
  return createTestServices({ members: [{ ...MEMBER, cardExpiry }], now: AFTERNOON, ...options });
}

test('keeps three reminders with stable ids for a member saved 22 times', async () => {
  const services = await createTestServices({ members: [MEMBER] });

  for (let day = 1; day <= 22; day++) {
    services.actions.saveMember({ id: 'mai', cardExpiry: `2027-07-${String(day).padStart(2, '0')}` });
    await services.reminders.refresh();
  }

  expect(await listFireTimes(services)).toEqual({
    'mai:d90': '2027-04-23 09:00',
    'mai:d30': '2027-06-22 09:00',
    'mai:d7': '2027-07-15 09:00',
  });
});

test.each([
  [MORNING, '2027-01-08 09:00'],
  [AFTERNOON, '2027-01-08 15:10'],
  ['2027-01-08T23:55:00', '2027-01-08 23:59'],
])('schedules an expiry in 30 days, entered at %s, for %s', async (now, expectedTime) => {
  const services = await startWithExpiry(EXPIRY_IN_30_DAYS, { now });

  expect(await listFireTimes(services)).toEqual({ 'mai:d30': expectedTime, 'mai:d7': '2027-01-31 09:00' });
});

test.each([MORNING, AFTERNOON])("does not repeat today's reminder, planned at %s, after a restart", async (now) => {
  const platform = createMemoryPlatform({ isOnline: false });
  await listFireTimes(await startWithExpiry(EXPIRY_IN_30_DAYS, { platform, now }));

  const restartedServices = await startWithExpiry(EXPIRY_IN_30_DAYS, { platform, now: '2027-01-08T18:00:00' });

  expect(await listFireTimes(restartedServices)).toEqual({ 'mai:d7': '2027-01-31 09:00' });
});

test('schedules only the soonest 64 reminders', async () => {
  const members = Array.from({ length: 30 }, (_, index) => ({ ...MEMBER, id: `member-${index}` }));

  const ids = Object.keys(await listFireTimes(await createTestServices({ members })));

  expect(ids).toHaveLength(64);
  expect(ids.filter((id) => id.endsWith(':d7'))).toHaveLength(4);
});

test('rewrites reminders in a newly chosen language', async () => {
  const services = await createTestServices({ members: [MEMBER] });

  await services.preferences.setLanguage('vi');
  await services.reminders.refresh();

  expect(services.platform.notifications.scheduled.get('mai:d7')).toMatchObject({
    title: 'Thẻ cư trú hết hạn sau 7 ngày',
    body: expect.stringContaining('Trần Mai có hạn đến 30/6/2027'),
  });
});

test.each([
  ['the member is deleted', ({ actions }) => actions.deleteMember('mai')],
  ['the date becomes incomplete', ({ actions }) => actions.saveMember({ id: 'mai', cardExpiry: '2027-' })],
  ['they are switched off', ({ preferences }) => preferences.update({ areRemindersEnabled: false })],
  ['the user signs out', ({ auth }) => auth.signOut()],
])('cancels reminders when %s', async (description, applyChange) => {
  const services = await createTestServices({ members: [MEMBER] });
  await services.reminders.refresh();

  await applyChange(services);

  expect(await listFireTimes(services)).toEqual({});
});

test('keeps reminders when the session expires', async () => {
  const services = await createTestServices({ members: [MEMBER] });
  await services.reminders.refresh();

  await services.auth.handleUnauthorized({ code: 'session_expired' });

  expect(Object.keys(await listFireTimes(services))).toHaveLength(3);
});

test.each([
  ['dependent', ['mai:d90', 'mai:d30', 'mai:d7']],
  ['permanentResident', []],
  ['temporaryVisitor', []],
])('without a card expiry, the end of stay of a %s schedules %j', async (status, expectedIds) => {
  const services = await createTestServices({
    members: [{ ...MEMBER, status, cardExpiry: '', stayExpiry: '2027-06-30' }],
  });

  expect(Object.keys(await listFireTimes(services))).toEqual(expectedIds);
});
