import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildCaseInput } from '@sorotta/domain/cases/buildCaseInput.js';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { checkCase } from '@sorotta/domain/check/checkCase.js';
import { getCaseProgress } from '@sorotta/domain/check/getCaseProgress.js';
import { loadAccountRecords } from '../src/sync/accountRecords.js';
import { createUser } from '../test/participants.js';
import { setUpTestServer } from '../test/setUpTestServer.js';
import { createEmail } from './createTestLogins.js';
import { createDatabaseIfAbsent } from './databases.js';
import { DEMO_FAMILY_EMAIL, seedDemoFamily } from './demo/family.js';
import { DEMO_STAFF_EMAILS } from './demo/offices.js';
import { startSmtpSink } from './mail/startSmtpSink.js';

const server = setUpTestServer({ isDev: true });

async function loadResolvedCases(email, today) {
  const records = await loadAccountRecords(server.services.database, (await server.signIn(email)).accountId);
  return records.cases.map((caseRecord) =>
    resolveCase(buildCaseInput({ ...records, caseRecord, today, language: 'en' })),
  );
}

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

for (const today of ['2025-06-30', '2027-07-01', '2028-02-29', '2035-12-31']) {
  test(`on ${today} the demo family has a complete case and the spouse's half-done one`, async () => {
    const email = createEmail();
    server.clock.set(today);
    await seedDemoFamily(server.services, email);

    const [completeCase, spouseCase] = await loadResolvedCases(email, today);

    const { errors, warnings } = checkCase(completeCase);
    assert.deepEqual([...errors, ...warnings], []);
    const { percent } = getCaseProgress(spouseCase, checkCase(spouseCase));
    assert.equal(spouseCase.procedure.code, 'renewal-dependent');
    assert.ok(percent > 30 && percent < 100, `percent ${percent}`);
  });
}

test('seeds the demo family once', async () => {
  await seedDemoFamily(server.services);
  await seedDemoFamily(server.services);

  const user = await server.signIn(DEMO_FAMILY_EMAIL);
  assert.equal((await user.get('/account/export')).body.cases.length, 2);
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
