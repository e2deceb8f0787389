import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { getProcedure } from '@sorotta/domain/procedures/index.js';
import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';
import { waitUntil } from '../server/test/waitUntil.js';
import { drawPhoto } from '../test/support/drawPhoto.js';
import { answerFileChooser, pressButton } from './support/capture.js';
import { CASE_WITHOUT_PASSPORT, COMPLETE_CASE, openThread, sendText } from './support/offices.js';
import { purchasePlan } from './support/previewPlatform.js';
import { setUpBrowserTests } from './support/setUpBrowserTests.js';

const harness = await setUpBrowserTests();

const FREE_QUESTION_COUNT = 5;

async function openAssistant(accountOptions, language) {
  const account = await harness.createAccount({ ...accountOptions, language });
  const phone = await harness.openDevice({ account, language });
  await openThread(phone, 'ai');
  return phone;
}

async function askQuestions(phone, questionCount) {
  for (let index = 0; index < questionCount; index += 1) {
    await sendText(phone, 'What papers do I need to renew a dependent visa?');
  }
}

async function listAnswers({ account }) {
  const thread = (await account.get('/threads')).body.threads.find(({ kind }) => kind === 'ai');
  return (await account.get(`/threads/${thread.id}/messages`)).body.messages.filter(
    ({ details }) => details.isAnswered,
  );
}

test("acceptance check 10: on a paid account, the spouse's procedure has unlimited questions", async () => {
  const phone = await openAssistant(COMPLETE_CASE);
  const { page, account } = phone;
  const procedureTitle = getProcedure('renewal-dependent').title.en;
  await askQuestions(phone, FREE_QUESTION_COUNT);
  await page.getByTestId('lock-notice').click();
  await purchasePlan(phone, 'pay');
  await openThread(phone, 'ai');
  await page.getByTestId('thread-menu').click();
  await page.getByTestId('menu-register').click();
  await pressButton(phone, 'messages:register.newCase');
  await page.getByRole('dialog').getByRole('textbox').fill(procedureTitle);
  await page.getByRole('radio', { name: procedureTitle }).click();
  await page
    .getByRole('radio', { name: getFullName(account.members.find(({ relation }) => relation === 'spouse')) })
    .click();
  await page.getByTestId('thread-case-progress').getByText(procedureTitle).waitFor();

  await askQuestions(phone, FREE_QUESTION_COUNT + 1);

  assert.equal((await listAnswers(phone)).length, 2 * FREE_QUESTION_COUNT + 1);
  assert.equal(await page.getByTestId('free-count').innerText(), 'Unlimited questions');
});

for (const language of LANGUAGES) {
  test(`answers every starter question in ${language}`, async () => {
    const phone = await openAssistant({}, language);
    const questions = Object.values(phone.t('messages:ai.starters', { returnObjects: true }));

    for (const question of questions) await sendText(phone, question);

    assert.equal((await listAnswers(phone)).length, questions.length);
  });
}

test('sends a photo and files it under a case', async () => {
  const phone = await openAssistant(CASE_WITHOUT_PASSPORT);
  const { page } = phone;
  await page.getByTestId('thread-menu').click();
  await page.getByTestId('menu-photo').click();
  await page.getByTestId('case-choice').click();
  await page.getByRole('radio', { name: /^Passport/ }).click();

  await answerFileChooser(page, { 'a.jpg': await drawPhoto() }, () => pressButton(phone, 'capture:chooseFromLibrary'));
  await page.getByTestId('accept-photo').click();

  await page.getByTestId('message-photo').waitFor();
  await phone.navigate('Send', { caseId: phone.account.caseId });
  assert.equal(await page.getByTestId('send-set').innerText(), phone.t('send:consent.required'));
});

test('shows the start of an answer that is taller than the screen', async () => {
  const phone = await openAssistant(COMPLETE_CASE);
  await phone.page.setViewportSize({ width: 360, height: 480 });

  await askQuestions(phone, 1);
  await phone.page.getByTestId('suggested-question').first().waitFor();

  const isStartVisible = await waitUntil(async () => {
    const listBox = await phone.page.getByTestId('message-list').boundingBox();
    const answerBox = await phone.page.getByTestId('message-answer').boundingBox();
    return answerBox.height > listBox.height && answerBox.y >= listBox.y;
  });
  assert.ok(isStartVisible);
});
