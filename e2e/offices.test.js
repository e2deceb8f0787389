import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getProcedure } from '@sorotta/domain/procedures/index.js';
import JSZip from 'jszip';
import { DEMO_STAFF_EMAILS } from '../server/dev/demo/offices.js';
import { createAdvisor } from '../server/test/participants.js';
import { drawPhoto } from '../test/support/drawPhoto.js';
import { answerFileChooser, pressButton } from './support/capture.js';
import { downloadFile, readPageTexts } from './support/downloads.js';
import {
  CASE_WITHOUT_PASSPORT,
  COMPLETE_CASE,
  openSharedCase,
  openThread,
  sendSet,
  sendText,
} from './support/offices.js';
import { VIEWPORTS } from './support/openDevice.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';
import { signIn } from './support/signIn.js';

const harness = await setUpBrowserTests();

const PASSPORT_NAME = getProcedure('renewal-engineer').documents.find(({ code }) => code === 'passport').name.en;

async function openPhone(routeName, accountOptions = COMPLETE_CASE) {
  const account = await harness.createAccount(accountOptions);
  const phone = await harness.openDevice({ account });
  await phone.navigate(routeName, { caseId: account.caseId });
  return phone;
}

async function openSentCase(routeName) {
  const phone = await openPhone(routeName);
  const fixture = await sendSet(harness, phone.account);
  return { ...fixture, phone, office: await openSharedCase(harness, fixture) };
}

test('acceptance check 6: Send is disabled and names the one missing document', async () => {
  const { page } = await openPhone('Send', CASE_WITHOUT_PASSPORT);
  await page.getByTestId('send-consent').click();

  assert.equal(await page.getByTestId('send-set').innerText(), `Missing: ${PASSPORT_NAME}`);
  assert.ok(await page.getByTestId('send-set').isDisabled());
});

test('acceptance check 7: the fourth message is blocked with "awaiting quote" until a quote is accepted', async () => {
  const phone = await openPhone('Offices');
  const tablet = await harness.openDevice({ account: phone.account, size: 'tablet' });
  const office = await harness.openConsole();
  await signIn(office, harness.server, DEMO_STAFF_EMAILS.lawyer);
  await phone.page.getByTestId('office-card-lawyer').click();
  await phone.page.getByTestId('grant-consent').click();
  await openThread(tablet, 'office');

  await sendText(phone, 'First');
  await sendText(tablet, 'Second');
  await sendText(phone, 'Third');

  for (const { page } of [phone, tablet]) {
    assert.match(await page.getByTestId('lock-notice').innerText(), /awaiting quote/i);
    assert.equal(await page.getByTestId('message-input').isEditable(), false);
  }

  await office.page.getByTestId('inbox-tab-threads').click();
  await office.page.getByRole('button', { name: 'Awaiting quote' }).click();
  await office.page.getByTestId('post-quote').click();
  await office.page.getByRole('textbox', { name: 'Amount' }).fill('８８，０００');
  await office.page.getByTestId('submit-sheet').click();
  assert.equal(await phone.page.getByTestId('message-quote').innerText(), 'Quote: ¥88,000');
  await phone.page.getByTestId('accept-quote').click();
  await pressButton(phone, 'messages:quote.confirm');
  await sendText(tablet, 'Fourth');
  await office.page.getByTestId('message-list').getByText('Fourth').waitFor();
});

test('acceptance check 9: two photos sent from device B raise the file count of the same case by 2', async () => {
  const deviceA = await openPhone('Send');
  const { caseId } = deviceA.account;
  const deviceB = await harness.openDevice({ account: deviceA.account });
  await deviceB.navigate('Send', { caseId });
  await deviceA.page.getByTestId('send-consent').click();
  await deviceA.page.getByTestId('send-set').click();
  const office = await openSharedCase(harness, {
    staff: await harness.server.signInStaff(DEMO_STAFF_EMAILS.inHouse),
    caseId,
  });
  const sentFileCount = await office.page.getByTestId('case-file').count();
  await office.page.getByRole('heading', { name: `${sentFileCount} files`, exact: true }).waitFor();

  await deviceB.page.getByRole('button', { name: 'Send additional' }).click();
  await deviceB.page.getByRole('dialog').getByText(PASSPORT_NAME, { exact: true }).click();
  const photo = await drawPhoto();
  await answerFileChooser(deviceB.page, { 'a.jpg': photo, 'b.jpg': photo }, () =>
    pressButton(deviceB, 'capture:chooseFromLibrary'),
  );
  await deviceB.page.getByTestId('accept-photo').click();
  await deviceA.page.getByRole('button', { name: 'Send 1 additional file' }).waitFor();
  await deviceB.page.getByTestId('accept-photo').click();
  await deviceB.page.getByRole('button', { name: 'Send 2 additional files' }).click();

  await office.page.getByRole('heading', { name: `${sentFileCount + 2} files`, exact: true }).waitFor();
  assert.equal(await office.page.getByTestId('added-file').innerText(), '2 added');
  assert.match(await deviceA.page.getByTestId('sent-summary').innerText(), new RegExp(`${sentFileCount + 2} files`));
});

test("shows the office's milestones on the open Case screen, and asks for the new card after a grant", async () => {
  const { phone, office } = await openSentCase('Case');

  await office.page.getByTestId('mark-received').click();
  assert.equal(
    await phone.page.getByTestId('milestone-received').innerText(),
    'Office received the set\n8 January 2027',
  );
  await office.page.getByTestId('mark-filed').click();
  await office.page.getByTestId('submit-sheet').click();
  await office.page.getByTestId('mark-decided').click();
  await office.page.getByRole('radio', { name: 'Granted', exact: true }).click();
  await office.page.getByTestId('submit-sheet').click();

  await phone.page.getByTestId('new-card-prompt').waitFor();
});

test('shows the office what a correction changed', async () => {
  const { phone, office, user, caseId } = await openSentCase('Send');
  await user.setAnswer(caseId, 'salary', '320000');

  await phone.page.getByTestId('send-correction').click();

  await office.page.getByTestId('view-tab-history').click();
  assert.match(await office.page.getByTestId('changed-salary').innerText(), /Before: .+\nNow: .*320,000/);
});

test('opens the camera for a document that the office asks for', async () => {
  const { phone, office } = await openSentCase('Case');
  await phone.page.getByTestId('open-office-thread').click();
  await office.page.getByTestId('request-document').click();
  await office.page.getByTestId('field-docCode').getByRole('button').click();
  await office.page.getByRole('dialog').getByText(PASSPORT_NAME, { exact: true }).click();
  await office.page.getByTestId('submit-sheet').click();

  await phone.page.getByTestId('add-requested-document').click();

  assert.ok((await phone.page.getByTestId('camera-screen').innerText()).includes(PASSPORT_NAME));
});

test('delivers a requested document that the procedure does not list', async () => {
  const { phone, office } = await openSentCase('Case');
  await phone.page.getByTestId('open-office-thread').click();
  await office.page.getByTestId('request-document').click();
  await office.page.getByTestId('field-docCode').getByRole('button').click();
  await office.page.getByRole('dialog').getByText('Other papers', { exact: true }).click();
  await office.page.getByTestId('field-text').getByRole('textbox').fill('Your certificate of leaving');
  await office.page.getByTestId('submit-sheet').click();

  await phone.page.getByTestId('add-requested-document').click();
  await answerFileChooser(phone.page, { 'a.jpg': await drawPhoto() }, () =>
    pressButton(phone, 'capture:chooseFromLibrary'),
  );
  await phone.page.getByTestId('accept-photo').click();
  await phone.page.getByTestId('send-addition').click();

  await office.page.getByTestId('added-file').waitFor();
  assert.match(await office.page.getByTestId('case-file').first().innerText(), /Other papers/);
});

test('shows the office a warning that the applicant left', async () => {
  const { phone, office } = await openSentCase('Case');
  await phone.navigate('Form', { caseId: phone.account.caseId, fieldKey: 'homeCountryAddress' });
  await phone.page.getByTestId('field-homeCountryAddress').getByRole('textbox').fill('');
  await phone.navigate('Send', { caseId: phone.account.caseId });
  await phone.page.getByTestId('send-correction').click();

  await office.page.getByTestId('view-tab-check').click();

  await office.page
    .getByTestId('case-findings')
    .getByText(/address is blank/)
    .waitFor();
});

test('keeps a typed quote when the console narrows to two columns', async () => {
  const { office } = await openSentCase('Case');
  const amountInput = office.page.getByRole('textbox', { name: 'Amount' });
  await office.page.getByTestId('post-quote').click();
  await amountInput.fill('500');

  await office.page.setViewportSize(VIEWPORTS.tablet);

  await office.page.getByTestId('pane-tab-thread').waitFor();
  assert.equal(await amountInput.inputValue(), '500');
});

test('builds the office ZIP in the console', async () => {
  const { office } = await openSentCase('Case');

  const { bytes } = await downloadFile(office.page.getByTestId('download-office-copy'));

  const zip = await JSZip.loadAsync(bytes);
  assert.equal(zip.file(/\.csv$/).length, 1);
  assert.match((await readPageTexts(await zip.file(/\.pdf$/)[0].async('uint8array'))).join(), /NGUYEN/);
});

test('records only the file that staff open', async () => {
  const { office, user } = await openSentCase('Case');

  await office.page.getByTestId('case-file').first().click();
  await office.page.getByRole('dialog').getByRole('img').waitFor();

  assert.equal((await user.get('/account/export')).body.fileAccesses.length, 1);
});

test('filters the inbox by state and by name', async () => {
  const { office, caseId } = await openSentCase('Case');
  const caseRow = office.page.getByTestId(`inbox-case-${caseId}`);

  await office.page.getByRole('radio', { name: 'Filed' }).click();
  await caseRow.waitFor({ state: 'detached' });
  await office.page.getByRole('radio', { name: 'Sent' }).click();
  await caseRow.waitFor();
  await office.page.getByRole('textbox', { name: 'Search' }).fill('Sukarno');

  await office.page.getByRole('heading', { name: 'No matching cases' }).waitFor();
  assert.equal(await caseRow.count(), 0);
});

test('closes the open case and thread in the console when consent is withdrawn', async () => {
  const { phone, office } = await openSentCase('Case');
  await phone.page.getByTestId('open-office-thread').click();

  await phone.page.getByTestId('office-details').click();
  await phone.page.getByTestId('withdraw-consent').click();
  await phone.page.getByRole('alertdialog').getByRole('button', { name: 'Withdraw consent' }).click();

  await office.page.getByTestId('case-unshared').waitFor();
  assert.equal(await office.page.getByTestId('message-list').count(), 0);
});

test('shows an advisor the case that a paid user registers, and delivers the reply', async () => {
  const account = await harness.createAccount(COMPLETE_CASE);
  await harness.server.grantPlan(account.accountId);
  const phone = await harness.openDevice({ account });
  await openThread(phone, 'advisor');

  await phone.page.getByTestId('thread-menu').click();
  await phone.page.getByTestId('menu-register').click();
  await phone.page.getByTestId('case-choice').click();
  const advisor = await openSharedCase(harness, { staff: await createAdvisor(harness.server), caseId: account.caseId });
  await sendText(advisor, 'Your set looks complete.');

  assert.equal(await phone.page.getByTestId('message-text').innerText(), 'Your set looks complete.');
  assert.ok(await phone.page.getByTestId('thread-case-progress').isVisible());
});
