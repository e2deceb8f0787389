import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_MEMBERS } from './support/fixtures.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';

const harness = await setUpBrowserTests();

async function openTab(screen) {
  const account = await harness.createAccount({ members: TEST_MEMBERS.slice(0, 1) });
  const device = await harness.openDevice({ account });
  await device.navigate('Tabs', { screen });
  return device;
}

async function listStoredCases({ account, synchronize }) {
  await synchronize();
  return (await account.get('/account/export')).body.cases;
}

test('Home leads through the screener, whose answers carry into the case', async () => {
  const device = await openTab('Home');
  const { page } = device;
  await page.getByTestId('group-permanent').click();
  await page.getByTestId('procedure-permanent-work').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Nguyễn Văn An' }).click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();

  await page.getByTestId('field-hasLatePayments').getByRole('radio', { name: 'Yes' }).click();
  await page.getByRole('button', { name: 'See the conditions' }).click();
  assert.match(await page.getByTestId('condition-payments').innerText(), /Not met/);
  await page.getByRole('button', { name: 'Start with these answers' }).click();
  await page.getByTestId('case-screen').waitFor();

  const [caseRecord] = await listStoredCases(device);
  assert.deepEqual(caseRecord.answers, { hasLatePayments: 'yes' });
});

test('Family leads to the screener, which creates no case until it is finished', async () => {
  const device = await openTab('Family');
  const { page } = device;

  await page.getByRole('button', { name: 'Nguyễn Văn An' }).first().click();
  await page.getByTestId('procedure-permanent-work').click();
  await page.getByRole('button', { name: 'Start', exact: true }).click();
  await page.getByTestId('screener-screen').waitFor();

  assert.deepEqual(await listStoredCases(device), []);
});
