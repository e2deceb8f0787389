import assert from 'node:assert/strict';
import { test } from 'node:test';
import { submitMemberForm } from './support/forms.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';
import { signIn } from './support/signIn.js';

const harness = await setUpBrowserTests();

test('acceptance check 1: a new account shows the empty prompt, and one card after adding Self', async () => {
  const device = await harness.openDevice();
  const { page } = device;
  await signIn(device, harness.server, 'new.user@example.test');
  await page.getByRole('heading', { name: 'Add yourself first' }).waitFor();

  await page.getByRole('button', { name: 'Add myself' }).click();
  await submitMemberForm(device, {
    relation: 'self',
    familyName: 'Đặng',
    givenName: 'Thị Hồng',
    birthDate: '1995-3-7',
    nationality: 'VNM',
  });

  const cards = page.getByTestId('member-card');
  await cards.waitFor();
  assert.equal(await cards.count(), 1);
  assert.match(await cards.innerText(), /Đặng Thị Hồng\s+Self/);
});
