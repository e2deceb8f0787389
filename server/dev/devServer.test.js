import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { checkCase } from '@sorotta/domain/check/checkCase.js';
import { loadCase } from '../src/shared-cases/loadCase.js';
import { createUser } from '../test/participants.js';
import { setUpTestServer } from '../test/setUpTestServer.js';
import { createDatabaseIfAbsent } from './databases.js';
import { DEMO_FAMILY_EMAIL, seedDemoFamily } from './demo/family.js';
import { DEMO_STAFF_EMAILS } from './demo/offices.js';
import { startSmtpSink } from './mail/startSmtpSink.js';

const server = setUpTestServer({ isDev: true });

test('the inbox page lists the code of the phone fake', async () => {
  await server.anonymous.post('/auth/codes', { channel: 'phone', recipient: '090-1111-2222', language: 'en' });

  const page = await (await fetch(server.inbox.pageUrl)).text();

  assert.ok(page.includes(`<code>${await server.readCode('+819011112222')}</code>`));
});

test('the billing fake grants a plan and restores it', async () => {
  const user = await server.signIn();
  assert.equal((await user.post('/dev/billing/restore')).body.tier, 'free');

  assert.equal((await user.post('/dev/billing/purchase')).body.tier, 'vip');
  await server.grantPlan(user.accountId, null);

  assert.equal((await user.post('/dev/billing/restore')).body.tier, 'vip');
});

test('the stand-in office echoes, then quotes after the last free message', async () => {
  const user = await createUser(server);
  const { id: threadId } = await user.grantConsent(await server.signInStaff(DEMO_STAFF_EMAILS.standIn));

  for (const text of ['One', 'Two', 'Three']) {
    await user.sendMessage(threadId, text);
  }
  await user.socket.waitForEvent('quote:new');

  const replies = (await user.listMessages(threadId)).filter(({ sender }) => sender === 'office');
  assert.deepEqual(
    replies.map(({ text, quoteJpy }) => quoteJpy ?? text),
    ['One', 'Two', 'Three', 44_000],
  );
});

test('the demo family has one complete and one incomplete case, on any date, however often it is seeded', async () => {
  server.clock.set('2029-08-15T00:00:00Z');
  await seedDemoFamily(server.services);
  await seedDemoFamily(server.services);
  const user = await createUser(server, DEMO_FAMILY_EMAIL);

  const errorCounts = [];
  for (const { id: caseId } of (await user.get('/account/export')).body.cases) {
    const { caseInput } = await loadCase(server.services.database, { ...user, caseId, now: server.clock.now() });
    errorCounts.push(checkCase(resolveCase(caseInput)).errors.length);
  }

  assert.deepEqual(errorCounts.map(Math.sign), [0, 1]);
});

test('says in one line what to set when PostgreSQL does not answer', async () => {
  const closedServer = await startSmtpSink(() => {});
  await closedServer.stop();

  await assert.rejects(createDatabaseIfAbsent(`${closedServer.url.replace('smtp', 'postgres')}/sorotta_dev`), {
    message: /^PostgreSQL at 127\.0\.0\.1:\d+ does not answer\. Set DATABASE_URL to .*$/,
  });
});

test('says in one line what to set when the login is refused', async () => {
  const databaseUrl = Object.assign(new URL(server.environment.DATABASE_URL), { username: 'sorotta_absent_role' });

  await assert.rejects(createDatabaseIfAbsent(databaseUrl.href), {
    message: /^.* refused the login .* Set DATABASE_URL .*$/,
  });
});
