import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_MEMBER_COUNT } from '@sorotta/domain/limits.js';
import { TEST_MEMBERS } from './support/fixtures.js';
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

test('the last member of a full family can be scrolled to and deleted', async () => {
  const child = TEST_MEMBERS[2];
  const lastMember = { ...child, relation: 'other', givenName: 'Long' };
  const account = await harness.createAccount({ members: [...Array(MAX_MEMBER_COUNT - 1).fill(child), lastMember] });
  const { page, navigate } = await harness.openDevice({ account });
  await navigate('Tabs', { screen: 'Family' });

  await page.getByTestId('member-card').first().hover();
  await page.mouse.wheel(0, 10_000);
  await page.getByRole('button', { name: 'Edit Nguyễn Long' }).click();
  await page.getByRole('button', { name: 'Delete this person' }).click();
  await page.getByTestId('confirm-button').click();

  await page.getByRole('button', { name: 'Add a person', disabled: false }).waitFor();
  assert.doesNotMatch(await page.getByTestId('family-screen').innerText(), /Nguyễn Long/);
});
