import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import JSZip from 'jszip';
import { createEmail } from '../server/dev/createTestLogins.js';
import { waitUntil } from '../server/test/waitUntil.js';
import { enableAppLock } from './support/previewPlatform.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';

const harness = await setUpBrowserTests();

async function openSettings() {
  const device = await harness.openDevice({
    account: await harness.createAccount({ scenarioName: 'renewal-engineer' }),
  });
  await device.navigate('Tabs', { screen: 'Settings' });
  return { ...device, pressButton: (textKey) => device.page.getByRole('button', { name: device.t(textKey) }).click() };
}

test('changes the language of the screens and of the account', async () => {
  const { page, account, pressButton } = await openSettings();

  await pressButton('settings:language');
  await page.getByRole('radio', { name: 'Tiếng Việt' }).click();

  await page.getByRole('heading', { name: 'Cài đặt' }).waitFor();
  await waitUntil(async () => (await account.get('/account')).body.language === 'vi');
});

test('links a second address that opens the same account', async () => {
  const { page, t, account, pressButton } = await openSettings();
  const recipient = createEmail();
  await pressButton('settings:identities.title');
  await pressButton('settings:identities.add');

  await page.getByRole('textbox').fill(recipient);
  await pressButton('sign-in:sendCode');
  await page.getByRole('textbox', { name: t('sign-in:code.label') }).fill(await harness.server.readCode(recipient));

  await page.getByText(t('settings:identities.added', { recipient })).waitFor();
  assert.equal((await harness.server.signIn(recipient)).accountId, account.accountId);
});

test('signs another device out', async () => {
  const { page, t, account, pressButton } = await openSettings();
  const otherSession = await harness.server.signIn(account.email);
  await pressButton('settings:devices.title');

  await page.getByTestId('session-row').getByRole('button').click();
  await page.getByTestId('confirm-button').click();

  await page.getByText(t('settings:devices.signedOut')).waitFor();
  assert.equal((await otherSession.get('/account')).body.error.code, 'session_revoked');
});

test('hides the app after a restart until it is unlocked', async () => {
  const device = await openSettings();
  await enableAppLock(device);
  await device.page.reload();
  await device.page.getByTestId('app-lock').waitFor();
  assert.equal(await device.page.getByRole('tablist').count(), 0);

  device.page.on('dialog', (dialog) => dialog.accept());
  await device.pressButton('settings:lock.unlock');

  await device.page.getByRole('tablist').waitFor();
});

test('downloads the data export as one ZIP', async () => {
  const { page, pressButton } = await openSettings();
  await pressButton('settings:export.title');

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton('settings:export.action')]);

  const zip = await JSZip.loadAsync(await readFile(await download.path()));
  assert.match(await zip.file('Family.txt').async('string'), /Trần Thị Mai/);
});

test('warns about unsent work before signing out', async () => {
  const { page, t, setOffline, pressButton } = await openSettings();
  await setOffline(true);
  await page.evaluate(() => globalThis.sorotta.services.actions.saveMember({ relation: 'child', familyName: 'Lê' }));

  await pressButton('settings:signOut.action');

  await page.getByRole('alertdialog', { name: t('settings:signOut.unsentTitle', { count: 1 }) }).waitFor();
  await pressButton('settings:signOut.unsentAction');
  await page.getByRole('heading', { name: t('sign-in:title') }).waitFor();
});

test('deletes the account and its local data', async () => {
  const { page, t, account, pressButton } = await openSettings();
  await pressButton('settings:deletion.title');

  await pressButton('settings:deletion.action');
  await pressButton('settings:deletion.confirmAction');

  await page.getByText(t('sign-in:signOutReason.deleted')).waitFor();
  assert.doesNotMatch(await page.evaluate(() => JSON.stringify(localStorage)), /Nguyễn|sessionToken|accounts\//);
  assert.notEqual((await harness.server.signIn(account.email)).accountId, account.accountId);
});
