import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BYTES_PER_MEGABYTE, MAX_ANSWER_LENGTH } from '@sorotta/domain/limits.js';
import { startServerProcess } from '../../server/dev/startServerProcess.js';
import { addPhoto, createPaddedJpeg, setUpSyncTests, synchronizeInOrder } from '../support/setUpSyncTests.js';

const { server, createDevicePair } = setUpSyncTests();

test('keeps a 3 MB photo queued offline across a restart, outside AsyncStorage', async () => {
  const { phone, tablet, caseId } = await createDevicePair();
  const bytes = await createPaddedJpeg(3 * BYTES_PER_MEGABYTE);
  const document = await addPhoto(phone, caseId, { bytes });
  assert.ok([...phone.disk.items.values()].every((value) => value.length < 10_000));

  await phone.restart();
  await synchronizeInOrder(phone, tablet);

  assert.ok(bytes.equals(await tablet.actions.readDocumentBytes(document)));
});

for (const writeCount of [0, 1, 2, 3, 4, 5]) {
  test(`loses nothing when the app is killed after ${writeCount} writes of a sync response`, async () => {
    const { phone, tablet, memberId, caseId } = await createDevicePair();
    tablet.actions.saveMember({ id: memberId, postalCode: '1600023' });
    tablet.actions.setAnswers(caseId, { employerName: 'from tablet' });
    phone.actions.setAnswers(caseId, { employerName: 'from phone', salary: '250000' });
    await Promise.all([tablet.synchronize(), phone.flush()]);

    phone.faults.remainingWriteCount = writeCount;
    await phone.synchronize();
    await phone.restart();
    await phone.synchronize();

    const { members, issues } = phone.getState();
    assert.equal(members[0].postalCode, '1600023');
    assert.deepEqual(phone.getCase(caseId).answers, { employerName: 'from tablet', salary: '250000' });
    assert.deepEqual(
      issues.map(({ entry }) => entry.mutation.value),
      ['from phone'],
    );
  });
}

test('uploads a file again after the server is killed mid-upload', async (context) => {
  const { phone, tablet, caseId } = await createDevicePair();
  const bytes = await createPaddedJpeg(20 * BYTES_PER_MEGABYTE);
  const document = await addPhoto(phone, caseId, { bytes });
  const serverProcess = await startServerProcess(server.environment);
  const killServer = () => serverProcess.stop('SIGKILL');
  context.after(killServer);
  phone.services.api.defaults.baseURL = serverProcess.url;
  phone.services.api.defaults.onUploadProgress = killServer;
  await phone.synchronize();
  assert.equal(phone.getStatus(), 'waiting');

  phone.services.api.defaults.baseURL = server.url;
  await synchronizeInOrder(phone, tablet);

  assert.equal(tablet.getCase(caseId).documents.length, 1);
  assert.ok(bytes.equals(await tablet.actions.readDocumentBytes(document)));
});

test("does not undo another device's correction by replaying a write whose acknowledgement was dropped", async () => {
  const { phone, tablet, caseId } = await createDevicePair();
  phone.actions.setAnswers(caseId, { employerName: 'first' });
  phone.faults.shouldDropResponse = () => true;
  await synchronizeInOrder(phone, tablet);
  tablet.actions.setAnswers(caseId, { employerName: 'corrected' });

  phone.faults.shouldDropResponse = () => false;
  await synchronizeInOrder(tablet, phone);

  assert.equal(phone.getCase(caseId).answers.employerName, 'corrected');
  assert.equal(phone.getStatus(), 'saved');
});

test('sends a keystroke made while the previous one is in flight, with no conflict', async () => {
  const { phone, tablet, caseId } = await createDevicePair();
  phone.actions.setAnswers(caseId, { employerName: 'Saku' });
  phone.faults.beforeResponse = () => phone.actions.setAnswers(caseId, { employerName: 'Sakura' });
  await phone.synchronize();
  assert.equal(phone.getCase(caseId).answers.employerName, 'Sakura');

  await synchronizeInOrder(phone, tablet);

  assert.equal(tablet.getCase(caseId).answers.employerName, 'Sakura');
  assert.equal(phone.getStatus(), 'saved');
});

test('reports full storage and still sends the edit to the server', async () => {
  const { phone, caseId } = await createDevicePair();
  phone.faults.isStorageFull = true;
  phone.actions.setAnswers(caseId, { employerName: 'Sakura' });
  await phone.synchronize();
  assert.equal(phone.getStatus(), 'needsAttention');

  await phone.restart();
  await phone.synchronize();

  assert.equal(phone.getCase(caseId).answers.employerName, 'Sakura');
});

test('saves edits made on full storage once space is free', async () => {
  const { phone, caseId } = await createDevicePair();
  phone.faults.isStorageFull = true;
  phone.actions.setAnswers(caseId, { employerName: 'Sakura' });
  await phone.flush();

  phone.faults.isStorageFull = false;
  phone.actions.setAnswers(caseId, { salary: '250000' });
  await phone.flush();
  await phone.restart();

  assert.deepEqual(phone.getCase(caseId).answers, { employerName: 'Sakura', salary: '250000' });
});

test('refuses a retake on full storage and keeps the earlier photo', async () => {
  const { phone, caseId } = await createDevicePair();
  const document = await addPhoto(phone, caseId);
  phone.faults.isStorageFull = true;

  await assert.rejects(addPhoto(phone, caseId, { replacedDocumentId: document.id }), { code: 'storage_full' });

  assert.deepEqual(phone.getCase(caseId).documents, [document]);
});

test('sends the writes behind a refused file, and keeps that file until the user decides', async () => {
  const { phone, tablet, caseId } = await createDevicePair();
  await addPhoto(phone, caseId, { bytes: Buffer.from('not a photo') });
  phone.actions.setAnswers(caseId, { employerName: 'Sakura' });

  await synchronizeInOrder(phone, tablet);

  assert.equal(tablet.getCase(caseId).answers.employerName, 'Sakura');
  assert.equal(phone.getState().issues[0].code, 'unsupported_file_type');
  assert.equal(phone.disk.files.size, 1);
});

test('isolates the one write that makes the server refuse a whole request', async () => {
  const { phone, tablet, caseId } = await createDevicePair();
  phone.actions.setAnswers(caseId, { first: '1', 'invalid key': '2', last: '3' });

  await synchronizeInOrder(phone, tablet);

  assert.deepEqual(tablet.getCase(caseId).answers, { first: '1', last: '3' });
  assert.deepEqual(
    phone.getState().issues.map(({ entry }) => entry.mutation.key),
    ['invalid key'],
  );
});

test('splits queued text that exceeds one request body', async () => {
  const { phone, tablet, memberId } = await createDevicePair();
  const answers = { reason: 'あ'.repeat(MAX_ANSWER_LENGTH) };
  const caseIds = Array.from({ length: 40 }, () =>
    phone.actions.createCase({ procedureCode: 'renewal-engineer', memberId }),
  );
  caseIds.forEach((caseId) => phone.actions.setAnswers(caseId, answers));

  await synchronizeInOrder(phone, tablet);

  assert.deepEqual(tablet.getCase(caseIds.at(-1)).answers, answers);
  assert.equal(phone.getStatus(), 'saved');
});

test('uploads a reused file again on retry after the server deleted it', async () => {
  const { phone, tablet, caseId } = await createDevicePair();
  const original = await addPhoto(phone, caseId);
  await synchronizeInOrder(phone, tablet);
  tablet.actions.removeDocument(caseId, original.id);
  const reused = phone.actions.reuseDocument(caseId, 'residence-card', original);
  await synchronizeInOrder(tablet, phone);

  await phone.actions.retryRejectedWrite(phone.getState().issues[0]);
  await synchronizeInOrder(phone, tablet);

  assert.equal(tablet.getCase(caseId).documents[0].id, reused.id);
});
