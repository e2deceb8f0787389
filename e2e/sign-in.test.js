import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_MEMBERS } from './support/fixtures.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';
import { enterCode, signIn } from './support/signIn.js';

const harness = await setUpBrowserTests();

test('a returning user signs in by e-mail and lands on Home', async () => {
  const { email } = await harness.createAccount({ members: TEST_MEMBERS });
  const device = await harness.openDevice();

  await signIn(device, harness.server, email);

  assert.equal(await device.page.getByRole('tab', { selected: true }).innerText(), 'Home');
});

test('a new user signs in by phone and lands on Family', async () => {
  const device = await harness.openDevice();
  const { page } = device;

  await page.getByRole('radio', { name: 'Phone' }).click();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill('090-1234-5678');
  await page.getByRole('button', { name: 'Send code' }).click();
  await enterCode(device, await harness.server.readCode('+819012345678'));

  assert.equal(await page.getByRole('tab', { selected: true }).innerText(), 'Family');
});

test('a revoked session returns to Sign-in with the reason', async () => {
  const account = await harness.createAccount({ members: TEST_MEMBERS });
  const { page, navigate, synchronize } = await harness.openDevice({ account });
  await navigate('MemberEdit');

  await account.delete('/session');
  await synchronize();

  assert.match(await page.getByTestId('sign-in-screen').innerText(), /This device was signed out/);
});
