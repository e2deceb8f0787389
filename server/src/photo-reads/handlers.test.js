import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '@sorotta/domain/limits.js';
import { drawCard2012 } from '../../test/photo-reads/drawDocuments.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';
import { waitUntil } from '../../test/waitUntil.js';
import { PhotoReadError } from './PhotoReadError.js';

const PASSPORT_READ = { documentType: 'passport', fields: { passportNumber: 'C4821937' } };

const server = setUpTestServer();

function mockReader(context, readPhoto = async () => PASSPORT_READ) {
  return context.mock.method(server.services.photoReader, 'readPhoto', readPhoto).mock;
}

// Holds each later read until two have passed the early quota check.
function synchronizeTwoReads(reader) {
  let startedCount = 0;
  reader.mockImplementation(async () => {
    startedCount++;
    await waitUntil(() => startedCount === 2);
    return PASSPORT_READ;
  });
}

function postPhoto(user, content) {
  return user.post('/photo-reads', Buffer.from(content));
}

async function consumeReads(user, readCount) {
  for (let index = 0; index < readCount; index++) await postPhoto(user, `photo ${index}`);
}

async function getUsedCount(user) {
  return (await user.get('/account')).body.quotas.photoRead.usedCount;
}

test('reads a card in a worker process and charges one read', async () => {
  const user = await server.signIn();

  const { body } = await postPhoto(user, await drawCard2012());

  assert.equal(body.documentType, 'residenceCard');
  assert.equal(body.fields.cardNumber, 'KP40719352RE');
  assert.equal(body.quota.remainingCount, 9);
});

test('requires a session', async () => {
  assert.equal((await postPhoto(server.anonymous, 'photo')).status, 401);
});

test('refuses bad input by its cause and charges nothing', async () => {
  const user = await server.signIn();
  const inputsByCode = {
    unsupported_file_type: 'not an image',
    unreadable_file: (await drawCard2012()).subarray(0, 5000),
    body_too_large: Buffer.alloc(MAX_FILE_BYTES + 1),
  };

  for (const [code, input] of Object.entries(inputsByCode)) {
    assert.equal((await postPhoto(user, input)).body.error.code, code);
  }
  assert.equal(await getUsedCount(user), 0);
});

test('refuses the eleventh free read without running it', async (context) => {
  const reader = mockReader(context);
  const user = await server.signIn();
  await consumeReads(user, 10);

  const { body } = await postPhoto(user, 'another photo');

  assert.equal(body.error.code, 'quota_exceeded');
  assert.equal(reader.callCount(), 10);
});

test('gives a paid account 100 reads', async (context) => {
  mockReader(context);
  const user = await server.signIn();
  await server.grantPlan(user.accountId);
  await consumeReads(user, 10);

  assert.equal((await postPhoto(user, 'another photo')).body.quota.remainingCount, 89);
});

test('resets the quota when the month ends in Tokyo', async (context) => {
  mockReader(context);
  server.clock.set('2027-01-31T14:59:59Z');
  const user = await server.signIn();
  await consumeReads(user, 10);

  server.clock.advance(1000);

  assert.equal((await postPhoto(user, 'another photo')).body.quota.remainingCount, 9);
});

test('answers a replay of the last read without a charge', async (context) => {
  mockReader(context);
  const user = await server.signIn();
  await consumeReads(user, 10);

  const { body } = await postPhoto(user, 'photo 9');

  assert.deepEqual(body.fields, PASSPORT_READ.fields);
  assert.equal(body.quota.usedCount, 10);
});

test('charges once for a replay that overlaps the original', async (context) => {
  synchronizeTwoReads(mockReader(context));
  const user = await server.signIn();

  const responses = await Promise.all([postPhoto(user, 'photo'), postPhoto(user, 'photo')]);

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200],
  );
  assert.equal(await getUsedCount(user), 1);
});

test('lets exactly one of two devices use the last read', async (context) => {
  const reader = mockReader(context);
  const deviceA = await server.signIn();
  const deviceB = await server.signIn(deviceA.email);
  await consumeReads(deviceA, 9);
  synchronizeTwoReads(reader);

  const responses = await Promise.all([postPhoto(deviceA, 'photo A'), postPhoto(deviceB, 'photo B')]);

  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 429]);
  assert.equal(await getUsedCount(deviceA), 10);
});

test('charges nothing when no field is read', async (context) => {
  mockReader(context, async () => ({ documentType: null, fields: {} }));
  const user = await server.signIn();

  assert.equal((await postPhoto(user, 'photo')).body.error.code, 'nothing_read');
  assert.equal(await getUsedCount(user), 0);
});

test('charges nothing when the worker fails', async (context) => {
  mockReader(context, () => Promise.reject(new PhotoReadError('read_failed', 'exitCode 1')));
  const user = await server.signIn();

  assert.equal((await postPhoto(user, 'photo')).status, 503);
  assert.equal(await getUsedCount(user), 0);
});

test('limits the rate of uncharged reads', async (context) => {
  mockReader(context);
  const user = await server.signIn();
  for (let index = 0; index < 40; index++) await postPhoto(user, 'photo');

  assert.equal((await postPhoto(user, 'photo')).body.error.code, 'rate_limited');
});
