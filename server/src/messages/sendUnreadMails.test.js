import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createSentCase } from '../../test/participants.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';
import { HOUR, MINUTE } from '../time.js';
import { sendUnreadMails } from './sendUnreadMails.js';

const server = setUpTestServer();

function listMails({ email }) {
  return server.mails.filter(({ to }) => to === email);
}

async function runTaskAfter(milliseconds) {
  server.clock.advance(milliseconds);
  await Promise.all([sendUnreadMails(server.services), sendUnreadMails(server.services)]);
}

test('mails each absent side once, in its language and with no details', async () => {
  const { user, office, threadId } = await createSentCase(server);
  await office.sendMessage(threadId, 'Your passport is blurred');
  await runTaskAfter(5 * MINUTE);
  await office.sendMessage(threadId, 'Are you there?');
  await runTaskAfter(2 * HOUR);

  const mails = [...listMails(user), ...listMails(office)];
  assert.deepEqual(
    mails.map(({ subject }) => subject),
    ['You have a new message in Sorotta', 'Sorotta に新しいメッセージがあります'],
  );
  assert.doesNotMatch(JSON.stringify(mails), /passport|Nguy|renewal|Office/i);
});

test('sends no mail for a message that is read in time', async () => {
  const { office, threadId } = await createSentCase(server);
  await runTaskAfter(MINUTE);
  await office.socket.emit('thread:join', { threadId });

  await runTaskAfter(HOUR);

  assert.deepEqual(listMails(office), []);
});

test('sends no mail to an office after a withdrawal', async () => {
  const { user, office } = await createSentCase(server);
  await user.withdrawConsent(office);

  await runTaskAfter(HOUR);

  assert.deepEqual(listMails(office), []);
});

test('retries after a mail server outage', async (context) => {
  const { office } = await createSentCase(server);
  context.mock.method(server.services.mailer, 'sendMail', () => Promise.reject(new Error('outage')), { times: 1 });
  await assert.rejects(runTaskAfter(5 * MINUTE), /outage/);

  await runTaskAfter(HOUR);

  assert.equal(listMails(office).length, 1);
});

const SMTP_REFUSALS = [
  ["retries after the mail server refuses the operator's login", { command: 'AUTH PLAIN', responseCode: 535 }, 1],
  ['does not retry an address that the mail server refuses', { command: 'RCPT TO', responseCode: 550 }, 0],
];

for (const [description, refusal, expectedMailCount] of SMTP_REFUSALS) {
  test(description, async (context) => {
    const { office } = await createSentCase(server);
    const error = Object.assign(new Error('refused'), refusal);
    context.mock.method(server.services.mailer, 'sendMail', () => Promise.reject(error), { times: 1 });
    await Promise.allSettled([runTaskAfter(5 * MINUTE)]);

    await runTaskAfter(HOUR);

    assert.equal(listMails(office).length, expectedMailCount);
  });
}
