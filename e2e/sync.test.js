import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openThread } from './support/offices.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';

const harness = await setUpBrowserTests();

async function openPassportField(account) {
  const device = await harness.openDevice({ account });
  await device.navigate('Form', { caseId: account.caseId, fieldKey: 'passportNumber' });
  const input = device.page.getByTestId('field-passportNumber').getByRole('textbox');
  const getIndicator = (status) =>
    device.page.getByRole('button', { name: device.t(`sync:status.${status}`), exact: true });
  return { ...device, input, getIndicator };
}

test('acceptance check 12: a field edited offline syncs after reconnecting, and the assistant showed a notice', async () => {
  const account = await harness.createAccount({ scenarioName: 'renewal-engineer' });
  const phone = await openPassportField(account);
  await phone.setOffline(true);
  await phone.input.fill('K7654321');
  await phone.getIndicator('waiting').waitFor();
  await openThread(phone, 'ai');
  const offlineNotice = phone.page.getByTestId('thread-screen').getByTestId('offline-notice');
  assert.equal(await offlineNotice.innerText(), phone.t('messages:offline'));
  assert.equal(await phone.page.getByTestId('message-input').isEditable(), false);

  await phone.setOffline(false);
  await offlineNotice.waitFor({ state: 'detached' });
  await phone.page.evaluate(
    (caseId) => globalThis.sorotta.navigationRef.navigate('Form', { caseId }, { pop: true }),
    account.caseId,
  );
  await phone.getIndicator('saved').waitFor();

  const tablet = await openPassportField(account);
  assert.equal(await tablet.input.inputValue(), 'K7654321');
});

test('starts offline with an edit that was never sent', async () => {
  const account = await harness.createAccount({ scenarioName: 'renewal-engineer' });
  const phone = await openPassportField(account);
  await phone.setOffline(true);
  await phone.input.fill('K7654321');

  await phone.page.reload();
  await phone.navigate('Form', { caseId: account.caseId, fieldKey: 'passportNumber' });

  assert.equal(await phone.input.inputValue(), 'K7654321');
});

test('lets the user choose between the values that two devices gave one field', async () => {
  const account = await harness.createAccount({ scenarioName: 'renewal-engineer' });
  const phone = await openPassportField(account);
  const tablet = await openPassportField(account);
  await phone.setOffline(true);
  await phone.input.fill('K1111111');
  await tablet.input.fill('K2222222');
  await tablet.synchronize();
  await phone.setOffline(false);

  await phone.getIndicator('needsAttention').click();
  await phone.page.getByRole('button', { name: 'K2222222' }).waitFor();
  await phone.page.getByRole('button', { name: 'K1111111' }).click();
  await phone.page.getByRole('heading', { name: phone.t('sync:saved.title') }).waitFor();

  assert.equal(await (await openPassportField(account)).input.inputValue(), 'K1111111');
});
