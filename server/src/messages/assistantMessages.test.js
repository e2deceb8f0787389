import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { uploadFile } from '../../test/files.js';
import { createUser } from '../../test/participants.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';
import { DAY } from '../time.js';
import { messageSchema } from './schemas.js';

const QUESTION = 'I lost my residence card. What should I do?';
const server = setUpTestServer();

async function createAssistantThread({ askedCount = 0, isPaid = false } = {}) {
  const user = await createUser(server);
  await server.grantPlan(user.accountId, isPaid ? '2099-12-31' : null);
  const { id: threadId } = await user.findThread('ai');
  for (let questionIndex = 0; questionIndex < askedCount; questionIndex++) {
    await user.sendMessage(threadId, QUESTION);
  }
  return { user, threadId };
}

test('delivers the answer as a thread event and charges one question', async () => {
  const { user } = await createAssistantThread({ askedCount: 1 });

  const { message, thread } = await user.socket.waitForEvent('message:new', (event) => event.message.sender === 'ai');

  assert.deepEqual(messageSchema.parse(message), message);
  assert.match(message.details.sourceUrl, /^https:/);
  assert.equal(thread.freeLeft, 4);
});

test("gives the assistant the account's language and cases", async (context) => {
  const answerQuestion = context.mock.method(server.services.assistant, 'answerQuestion');
  const { user, threadId } = await createAssistantThread();
  const { caseRecord } = await server.seedScenario(user.accountId);
  await user.patch('/account', { language: 'vi' });

  await user.sendMessage(threadId, QUESTION);

  const [{ language, cases }] = answerQuestion.mock.calls.at(-1).arguments;
  assert.deepEqual(
    [language, cases[0].caseId, cases[0].caseInput.procedureCode],
    ['vi', caseRecord.id, 'renewal-engineer'],
  );
});

test('does not charge a declined question or a photo', async () => {
  const { user, threadId } = await createAssistantThread();

  await user.sendMessage(threadId, 'Will it rain?');
  const { thread } = await user.sendMessage(threadId, '', { photoKey: await uploadFile(user) });

  assert.equal(thread.freeLeft, 5);
});

test("refuses another account's photo", async () => {
  const { user, threadId } = await createAssistantThread();
  const photoKey = await uploadFile(await server.signIn());

  assert.equal((await user.sendMessage(threadId, '', { photoKey })).error.code, 'not_found');
});

test('refuses the sixth question until the next day', async () => {
  const { user, threadId } = await createAssistantThread({ askedCount: 5 });

  assert.equal((await user.sendMessage(threadId, QUESTION)).error.code, 'quota_exceeded');
  server.clock.advance(DAY);
  assert.equal((await user.sendMessage(threadId, QUESTION)).thread.freeLeft, 4);
});

test('a paid account has no limit', async () => {
  const { user, threadId } = await createAssistantThread({ askedCount: 7, isPaid: true });

  assert.equal((await user.listMessages(threadId)).length, 14);
});

test('answers and charges a retried last question once', async () => {
  const { user, threadId } = await createAssistantThread({ askedCount: 4 });
  const messageId = randomUUID();
  await user.sendMessage(threadId, QUESTION, { messageId });

  const { error } = await user.sendMessage(threadId, QUESTION, { messageId });

  assert.equal(error, undefined);
  assert.equal((await user.listMessages(threadId)).length, 10);
});

test('exactly one of two devices gets the last question', async () => {
  const { user, threadId } = await createAssistantThread({ askedCount: 4 });
  const devices = [user, await createUser(server, user.email)];

  const results = await Promise.all(devices.map((device) => device.sendMessage(threadId, QUESTION)));

  assert.deepEqual(results.map(({ error }) => error?.code).sort(), ['quota_exceeded', undefined]);
});
