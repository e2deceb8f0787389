import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEmail } from '../../dev/createTestLogins.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';
import { consumeQuota } from './quotas.js';

const server = setUpTestServer();

function chargeQuota({ accountId }, kind) {
  const { database, clock } = server.services;
  return database.runTransaction((transaction) => consumeQuota(transaction, { accountId, kind, now: clock.now() }));
}

async function linkEmail(user, recipient) {
  await user.post('/account/identities/codes', { channel: 'email', recipient, language: 'en' });
  return user.post('/account/identities', { channel: 'email', recipient, code: await server.readCode(recipient) });
}

test('changes the language', async () => {
  const user = await server.signIn();

  assert.equal((await user.patch('/account', { language: 'ne' })).body.language, 'ne');
});

test('no request grants the paid tier', async () => {
  const user = await server.signIn();

  assert.equal((await user.patch('/account', { language: 'en', tier: 'vip', vipUntil: '2099-01-01' })).status, 400);
  assert.equal((await user.post('/dev/billing/purchase')).status, 404);
  assert.equal((await user.get('/account')).body.tier, 'free');
});

test('the paid tier lapses at midnight in Tokyo after vipUntil', async () => {
  server.clock.set('2027-03-31T23:59:00+09:00');
  const user = await server.signIn();
  await server.grantPlan(user.accountId, '2027-03-31');
  const getLimits = async () => {
    const { tier, quotas } = (await user.get('/account')).body;
    return [tier, quotas.ai.limit, quotas.photoRead.limit];
  };

  assert.deepEqual(await getLimits(), ['vip', null, 100]);
  server.clock.set('2027-04-01T00:00:00+09:00');
  assert.deepEqual(await getLimits(), ['free', 5, 10]);
});

test('questions reset with the Tokyo day, and photo reads with the Tokyo month', async () => {
  server.clock.set('2027-03-30T23:59:00+09:00');
  const user = await server.signIn();
  await chargeQuota(user, 'ai');
  await chargeQuota(user, 'photoRead');
  const getUsedCounts = async () =>
    Object.values((await user.get('/account')).body.quotas).map(({ usedCount }) => usedCount);

  assert.deepEqual(await getUsedCounts(), [1, 1]);
  server.clock.set('2027-03-31T00:00:00+09:00');
  assert.deepEqual(await getUsedCounts(), [0, 1]);
  server.clock.set('2027-04-01T00:00:00+09:00');
  assert.deepEqual(await getUsedCounts(), [0, 0]);
});

test('concurrent charges never exceed the limit', async () => {
  const user = await server.signIn();

  const results = await Promise.allSettled(Array.from({ length: 12 }, () => chargeQuota(user, 'ai')));

  assert.equal(results.filter(({ status }) => status === 'fulfilled').length, 5);
});

test('a linked identity signs in to the same account', async () => {
  const user = await server.signIn();
  const secondEmail = createEmail();

  await linkEmail(user, secondEmail);

  assert.equal((await server.signIn(secondEmail)).accountId, user.accountId);
});

test('does not link an identity without its code', async () => {
  const user = await server.signIn();

  const { status } = await user.post('/account/identities', { channel: 'email', recipient: createEmail(), code: '1' });

  assert.equal(status, 400);
});

test("does not link another account's identity", async () => {
  const [user, otherUser] = [await server.signIn(), await server.signIn()];

  assert.equal((await linkEmail(user, otherUser.email)).body.error.code, 'identity_in_use');
});

test('does not link a third identity', async () => {
  const user = await server.signIn();
  await linkEmail(user, createEmail());

  assert.equal((await linkEmail(user, createEmail())).body.error.code, 'identity_limit_reached');
});

test('removes one identity but never the last', async () => {
  const user = await server.signIn();
  const [first, second] = (await linkEmail(user, createEmail())).body.identities;

  assert.equal((await user.delete(`/account/identities/${first.id}`)).body.email, second.recipient);
  assert.equal((await user.delete(`/account/identities/${second.id}`)).body.error.code, 'last_identity');
});
