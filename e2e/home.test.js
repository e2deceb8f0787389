import assert from 'node:assert/strict';
import { test } from 'node:test';
import { TEST_MEMBERS } from './support/fixtures.js';
import { submitMemberForm } from './support/forms.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';

const harness = await setUpBrowserTests();

async function openMemberPicker(page) {
  await page.getByTestId('group-renewal').click();
  await page.getByTestId('procedure-renewal-engineer').click();
  return page.getByRole('dialog', { name: 'Who is this for?' });
}

test('acceptance check 2: two taps from Home show the member picker, which creates a draft case', async () => {
  const account = await harness.createAccount({ members: TEST_MEMBERS.slice(0, 2) });
  const { page, navigate, synchronize } = await harness.openDevice({ account });
  await navigate('Tabs', { screen: 'Home' });

  const picker = await openMemberPicker(page);
  assert.match(await picker.innerText(), /Nguyễn Văn An.*Trần Thị Mai/s);
  await picker.getByRole('button', { name: 'Nguyễn Văn An' }).click();
  await page.getByRole('heading', { name: 'What to prepare' }).waitFor();
  await synchronize();

  const { cases } = (await account.get('/account/export')).body;
  assert.deepEqual(
    cases.map(({ procedureCode, memberId, state }) => ({ procedureCode, memberId, state })),
    [{ procedureCode: 'renewal-engineer', memberId: account.members[0].id, state: 'draft' }],
  );
});

test('a person added from the member picker can start the case, and Back leads to Home', async () => {
  const device = await harness.openDevice({ account: await harness.createAccount() });
  const { page } = device;
  await device.navigate('Tabs', { screen: 'Home' });
  const picker = await openMemberPicker(page);

  await picker.getByRole('button', { name: 'Add myself' }).click();
  await submitMemberForm(device, TEST_MEMBERS[0]);
  await picker.getByRole('button', { name: 'Nguyễn Văn An' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByTestId('case-screen').getByRole('button', { name: 'Back' }).click();

  assert.match(await page.getByRole('button', { name: 'Engineer renewal' }).innerText(), /Next: Answer the questions/);
});

test('a tablet shows the procedures to the right of the groups', async () => {
  const { page, navigate } = await harness.openDevice({ account: await harness.createAccount(), size: 'tablet' });
  await navigate('Tabs', { screen: 'Home' });

  const groupBox = await page.getByTestId('group-change').boundingBox();
  const procedureBox = await page.getByTestId('procedure-renewal-engineer').boundingBox();

  assert.ok(procedureBox.x > groupBox.x + groupBox.width);
});
