import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { waitUntil } from '../server/test/waitUntil.js';
import { TEST_MEMBERS } from './support/fixtures.js';
import { listScheduledNotifications, setNotificationPermission, tapNotification } from './support/previewPlatform.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';

const { cardExpiry, stayExpiry, ...MEMBER_WITHOUT_EXPIRY } = TEST_MEMBERS[0];

const harness = await setUpBrowserTests();

async function waitForNotifications(page, expectedCount) {
  await waitUntil(async () => (await listScheduledNotifications(page)).length === expectedCount);
  return listScheduledNotifications(page);
}

test('acceptance check 11: a card expiry 30 days ahead schedules a notification for that day', async () => {
  const account = await harness.createAccount({ members: [MEMBER_WITHOUT_EXPIRY] });
  const device = await harness.openDevice({ account });
  const { page, t } = device;
  await setNotificationPermission(device, 'undetermined');
  await device.navigate('MemberEdit', { memberId: account.members[0].id });

  for (const [index, text] of ['2027', '02', '07'].entries()) {
    await page.getByTestId('field-cardExpiry').getByRole('textbox').nth(index).fill(text);
  }
  await page.getByRole('button', { name: t('common:save'), exact: true }).click();
  await page.getByRole('button', { name: t('reminders:prompt.allow') }).click();

  const notifications = await waitForNotifications(page, 2);
  assert.deepEqual(
    notifications.map(({ fireAt }) => getTokyoDate(new Date(fireAt))),
    ['2027-01-08', '2027-01-31'],
  );
  assert.match(notifications[0].title, /30 days/);
});

test("opens the member's renewal when a reminder is tapped", async () => {
  const { page } = await harness.openDevice({ account: await harness.createAccount({ members: [TEST_MEMBERS[0]] }) });
  const [notification] = await waitForNotifications(page, 2);
  await page.getByRole('tablist').waitFor();

  await tapNotification(page, notification);

  assert.match(await page.getByTestId('guide-screen').innerText(), /Engineer renewal/);
});

test('holds the permission prompt back until the user leaves the form', async () => {
  const account = await harness.createAccount({ scenarioName: 'renewal-engineer' });
  const device = await harness.openDevice({ account });
  const prompt = device.page.getByRole('dialog', { name: device.t('reminders:prompt.title') });
  await device.navigate('Form', { caseId: account.caseId });
  await setNotificationPermission(device, 'undetermined');
  assert.equal(await prompt.count(), 0);

  await device.page.getByRole('button', { name: device.t('common:back') }).click();

  await prompt.waitFor();
});
