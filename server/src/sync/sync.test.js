import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import {
  MAX_CASE_ANSWER_BYTES,
  MAX_CASE_COUNT,
  MAX_CASE_FILE_COUNT,
  MAX_FILE_BYTES,
  MAX_MEMBER_COUNT,
  MAX_SYNC_BATCH_SIZE,
} from '@sorotta/domain/limits.js';
import {
  buildCaseMutation,
  buildDocumentMutation,
  buildMemberMutation,
  buildStateMutation,
  buildValueMutation,
  createAccountWithDraft,
  createSyncClient,
} from '../../test/createSyncClient.js';
import { createJpeg, createPdf, uploadFile } from '../../test/files.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';

const server = setUpTestServer();

async function pushMutationBatches(device, count, buildMutation) {
  const outcomes = [];
  while (outcomes.length < count) {
    const length = Math.min(MAX_SYNC_BATCH_SIZE, count - outcomes.length);
    outcomes.push(...(await device.pushMutations(...Array.from({ length }, () => buildMutation()))));
  }
  return outcomes;
}

test('ignores a replay, and keeps the correction made after it', async () => {
  const { device, caseId } = await createAccountWithDraft(server);
  const firstWrite = buildValueMutation(caseId, 'first', { mutationId: randomUUID() });
  const { revision } = await device.synchronize([firstWrite, buildValueMutation(caseId, 'corrected')]);

  const response = await device.synchronize([firstWrite]);

  assert.equal(response.revision, revision);
  assert.equal(response.changes.answers[0].value, 'corrected');
});

test('applies exactly one of several concurrent writes of one answer', async () => {
  const { user, caseId } = await createAccountWithDraft(server);

  const outcomes = await Promise.all(
    ['a', 'b', 'c'].map((value) => createSyncClient(user).pushMutations(buildValueMutation(caseId, value))),
  );

  assert.deepEqual(outcomes.flat().sort(), ['applied', 'conflict', 'conflict']);
});

test('reports no conflict when two devices wrote the same value', async () => {
  const { user, device, caseId } = await createAccountWithDraft(server);
  await device.pushMutations(buildValueMutation(caseId, 'Sakura'));

  assert.deepEqual(await createSyncClient(user).pushMutations(buildValueMutation(caseId, 'Sakura')), ['applied']);
});

test('detects conflicts on member values, sponsors and issue dates', async () => {
  const { user, device, memberId, caseId } = await createAccountWithDraft(server);
  const documentMutation = buildDocumentMutation(caseId, await uploadFile(user));
  const buildWrites = (address, sponsorId, issuedOn) => [
    buildValueMutation(memberId, address, { entity: 'member', key: 'address' }),
    buildValueMutation(caseId, sponsorId, { entity: 'case', key: 'sponsorMemberId' }),
    buildValueMutation(documentMutation.document.id, issuedOn, { entity: 'document', key: 'issuedOn' }),
  ];
  await device.pushMutations(documentMutation, ...buildWrites('東京都', memberId, '2026-12-01'));

  const outcomes = await createSyncClient(user).pushMutations(...buildWrites('大阪府', '', '2026-12-02'));

  assert.deepEqual(outcomes, ['conflict', 'conflict', 'conflict']);
});

test('skips no change for a device that pulls while others push', async () => {
  const { user, device, caseId } = await createAccountWithDraft(server);
  const keys = Array.from({ length: 30 }, (_, index) => `answer${index}`);
  const pushes = keys.map((key) => createSyncClient(user).pushMutations(buildValueMutation(caseId, 'x', { key })));
  const pulledKeys = [];
  let cursor = 0;

  for (const push of pushes) {
    await push;
    const { revision, changes } = await device.synchronize([], cursor);
    pulledKeys.push(...changes.answers.map(({ key }) => key));
    cursor = revision;
  }

  assert.deepEqual(pulledKeys.sort(), keys.sort());
});

test("neither shows nor changes another account's records", async () => {
  const owner = await createAccountWithDraft(server);
  const other = await createAccountWithDraft(server);
  const fileId = await uploadFile(owner.user);
  const expectedChanges = await owner.device.pullChanges();

  const { results, changes } = await other.device.synchronize([
    buildValueMutation(owner.caseId, 'x'),
    buildValueMutation(owner.memberId, 'x', { entity: 'member', key: 'address' }),
    buildValueMutation(other.caseId, owner.memberId, { entity: 'case', key: 'sponsorMemberId' }),
    buildCaseMutation(owner.memberId),
    buildStateMutation(owner.caseId, 'cancelled'),
    buildDocumentMutation(other.caseId, fileId),
  ]);
  await other.device.pushMutations(
    { type: 'deleteCase', caseId: owner.caseId },
    { type: 'deleteMember', memberId: owner.memberId },
  );

  assert.ok(results.every(({ status }) => status === 'rejected'));
  assert.deepEqual(changes.members, [{ id: other.memberId }]);
  assert.deepEqual(await owner.device.pullChanges(), expectedChanges);
});

test('leaves only tombstones of a deleted member and their draft', async () => {
  const { device, memberId, caseId } = await createAccountWithDraft(server);

  await device.pushMutations(buildValueMutation(caseId, 'Sakura'), { type: 'deleteMember', memberId });

  const { tombstones, ...rows } = await device.pullChanges();
  assert.deepEqual(new Set(tombstones.map(({ id }) => id)), new Set([memberId, caseId]));
  assert.deepEqual(Object.values(rows).flat(), []);
  assert.deepEqual(await device.pushMutations(buildMemberMutation(memberId)), ['id_in_use']);
});

test('removes a deleted sponsor from a draft', async () => {
  const { device, caseId } = await createAccountWithDraft(server);
  const sponsorId = randomUUID();
  await device.pushMutations(
    buildMemberMutation(sponsorId),
    buildValueMutation(caseId, sponsorId, { entity: 'case', key: 'sponsorMemberId' }),
  );

  const { changes } = await device.synchronize([{ type: 'deleteMember', memberId: sponsorId }]);

  assert.equal(changes.cases[0].sponsorMemberId, null);
});

test('stores text as typed, less what PostgreSQL cannot hold', async () => {
  const { device, caseId } = await createAccountWithDraft(server);

  const { changes } = await device.synchronize([buildValueMutation(caseId, " O'Brien'); --\0 𠮷\ud842")]);

  assert.equal(changes.answers[0].value, " O'Brien'); -- 𠮷\ufffd");
});

test("reports a document's type and page count as measured, not as claimed", async () => {
  const { user, device, caseId } = await createAccountWithDraft(server);
  const fileId = await uploadFile(user, await createPdf({ pageCount: 3 }));

  const { changes } = await device.synchronize([
    buildDocumentMutation(caseId, fileId, { mime: 'image/jpeg', pages: 1 }),
  ]);

  assert.deepEqual([changes.documents[0].mime, changes.documents[0].pages], ['application/pdf', 3]);
});

test('rejects the member after MAX_MEMBER_COUNT', async () => {
  const { device } = await createAccountWithDraft(server);

  const outcomes = await pushMutationBatches(device, MAX_MEMBER_COUNT, buildMemberMutation);

  assert.deepEqual(outcomes.slice(-2), ['applied', 'member_limit']);
});

test('rejects the case after MAX_CASE_COUNT', async () => {
  const { device, memberId } = await createAccountWithDraft(server);

  const outcomes = await pushMutationBatches(device, MAX_CASE_COUNT, () => buildCaseMutation(memberId));

  assert.deepEqual(outcomes.slice(-2), ['applied', 'case_limit']);
});

test('rejects the document after MAX_CASE_FILE_COUNT', async () => {
  const { user, device, caseId } = await createAccountWithDraft(server);
  const fileId = await uploadFile(user);

  const outcomes = await pushMutationBatches(device, MAX_CASE_FILE_COUNT + 1, () =>
    buildDocumentMutation(caseId, fileId),
  );

  assert.deepEqual(outcomes.slice(-2), ['applied', 'case_file_limit']);
});

test('rejects the document that passes MAX_CASE_BYTES', async () => {
  const { user, device, caseId } = await createAccountWithDraft(server);
  const fileId = await uploadFile(user, Buffer.concat([await createJpeg()], MAX_FILE_BYTES));

  const outcomes = await pushMutationBatches(device, 3, () => buildDocumentMutation(caseId, fileId));

  assert.deepEqual(outcomes, ['applied', 'applied', 'case_size_limit']);
});

test('applies the rest of a batch around its rejected mutations', async () => {
  const { device, memberId, caseId } = await createAccountWithDraft(server);

  const outcomes = await device.pushMutations(
    buildValueMutation(caseId, 'x'.repeat(MAX_CASE_ANSWER_BYTES)),
    buildCaseMutation(memberId, { procedureCode: 'no-such-procedure' }),
    buildValueMutation(caseId, 'Sakura'),
  );

  assert.deepEqual(outcomes, ['case_answer_limit', 'unknown_procedure', 'applied']);
});

async function getFullPullEncoding(user) {
  const { headers } = await user.post('/sync', { deviceId: randomUUID(), cursor: 0, mutations: [] });
  return headers.get('content-encoding');
}

test('compresses a large response', async () => {
  const user = await server.signIn();
  await server.seedScenario(user.accountId);

  assert.equal(await getFullPullEncoding(user), 'gzip');
});

test('leaves a small response uncompressed', async () => {
  assert.equal(await getFullPullEncoding(await server.signIn()), null);
});
