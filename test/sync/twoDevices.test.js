import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJpeg } from '../../server/test/files.js';
import { waitUntil } from '../../server/test/waitUntil.js';
import { addPhoto, setUpSyncTests, synchronizeInOrder } from '../support/setUpSyncTests.js';

const { createDevice, createDevicePair } = setUpSyncTests();

async function createConflict() {
  const { phone, tablet, caseId } = await createDevicePair();
  phone.actions.setAnswers(caseId, { employerName: 'from phone' });
  tablet.actions.setAnswers(caseId, { employerName: 'from tablet' });
  await synchronizeInOrder(phone, tablet);
  return { phone, tablet, caseId };
}

function listConflictValues(device) {
  return device.getState().issues.map(({ entry, remoteValue }) => [entry.mutation.value, remoteValue]);
}

test('gives a new device every record', async () => {
  const { phone, caseId } = await createDevicePair();
  phone.actions.setAnswers(caseId, { employerName: ' 株式会社さくら ' }, 'photoRead');
  await addPhoto(phone, caseId, { qualityIssues: ['tilt'], issuedOn: '2026-12-01' });
  await phone.synchronize();

  const newDevice = await createDevice(phone.user.email);

  assert.deepEqual(newDevice.getState().records, phone.getState().records);
  assert.equal(newDevice.getCase(caseId).answers.employerName, ' 株式会社さくら ');
  assert.deepEqual(newDevice.getCase(caseId).documents[0].qualityIssues, ['tilt']);
});

test('downloads a file once, when it is first read', async () => {
  const { phone, tablet, caseId } = await createDevicePair();
  const bytes = await createJpeg();
  const document = await addPhoto(phone, caseId, { bytes });
  await synchronizeInOrder(phone, tablet);
  assert.equal(tablet.disk.files.size, 0);

  const [downloadedBytes] = await Promise.all([
    tablet.actions.readDocumentBytes(document),
    tablet.actions.getDocumentUri(document),
  ]);

  assert.deepEqual(Buffer.from(downloadedBytes), bytes);
  assert.equal(tablet.exchanges.filter(({ url }) => url.startsWith('/files/')).length, 1);
});

test('pulls only the value that changed', async () => {
  const { phone, tablet, caseId } = await createDevicePair();
  phone.actions.setAnswers(caseId, { employerName: 'Sakura', salary: '250000' });
  await synchronizeInOrder(phone, tablet);

  phone.actions.setAnswers(caseId, { salary: '260000' });
  await synchronizeInOrder(phone, tablet);

  const { changes } = JSON.parse(tablet.exchanges.at(-1).responseBody);
  assert.deepEqual(Object.values(changes).flat(), [{ caseId, key: 'salary', value: '260000', source: 'typed' }]);
});

test('sends offline edits by itself on reconnection', async () => {
  const { phone, tablet, caseId } = await createDevicePair();
  phone.platform.network.setIsOnline(false);
  phone.platform.appState.setState('active');
  phone.actions.setAnswers(caseId, { employerName: 'Sakura' });
  assert.equal(phone.getStatus(), 'waiting');
  await phone.flush();

  phone.platform.network.setIsOnline(true);
  await waitUntil(() => phone.getStatus() === 'saved');

  await tablet.synchronize();
  assert.equal(tablet.getCase(caseId).answers.employerName, 'Sakura');
});

test('merges concurrent edits of different properties of one member', async () => {
  const { phone, tablet, memberId } = await createDevicePair();
  phone.actions.saveMember({ id: memberId, phone: '09012345678' });
  tablet.actions.saveMember({ id: memberId, postalCode: '1600023' });

  await synchronizeInOrder(phone, tablet, phone);

  const [member] = phone.getState().members;
  assert.deepEqual([member.phone, member.postalCode], ['09012345678', '1600023']);
  assert.equal(tablet.getStatus(), 'saved');
});

test('keeps the stored value on a conflict and offers both', async () => {
  const { tablet, caseId } = await createConflict();

  assert.equal(tablet.getCase(caseId).answers.employerName, 'from phone');
  assert.deepEqual(listConflictValues(tablet), [['from tablet', 'from phone']]);
  assert.equal(tablet.getStatus(), 'needsAttention');
});

test('sends the value that the user chooses in a conflict', async () => {
  const { phone, tablet, caseId } = await createConflict();

  tablet.actions.resolveConflict(tablet.getState().issues[0], 'from tablet');
  await synchronizeInOrder(tablet, phone);

  assert.equal(phone.getCase(caseId).answers.employerName, 'from tablet');
  assert.equal(tablet.getStatus(), 'saved');
});

test("still offers the other device's value when typing continues after a conflict", async () => {
  const { tablet, caseId } = await createConflict();

  tablet.actions.setAnswers(caseId, { employerName: 'from tablet, continued' });
  await tablet.synchronize();

  assert.deepEqual(listConflictValues(tablet), [['from tablet, continued', 'from phone']]);
});

test("offers the other device's latest value while a conflict is open", async () => {
  const { phone, tablet, caseId } = await createConflict();

  phone.actions.setAnswers(caseId, { employerName: 'from phone, corrected' });
  await synchronizeInOrder(phone, tablet);

  assert.deepEqual(listConflictValues(tablet), [['from tablet', 'from phone, corrected']]);
});

test('offers the latest local value when an earlier keystroke conflicts', async () => {
  const { phone, tablet, caseId } = await createDevicePair();
  phone.actions.setAnswers(caseId, { employerName: 'from phone' });
  tablet.actions.setAnswers(caseId, { employerName: 'from tab' });
  tablet.faults.beforeResponse = () => tablet.actions.setAnswers(caseId, { employerName: 'from tablet' });

  await synchronizeInOrder(phone, tablet);

  assert.deepEqual(listConflictValues(tablet), [['from tablet', 'from phone']]);
});

for (const year of [1999, 2099]) {
  test(`orders writes by revision when a device's clock says ${year}`, async () => {
    const { phone, tablet, caseId } = await createDevicePair({ tabletClock: { now: () => new Date(`${year}-01-01`) } });
    const storedValues = [];

    for (const [index, device] of [phone, tablet, phone].entries()) {
      device.actions.setAnswers(caseId, { employerName: `edit ${index}` });
      await synchronizeInOrder(device, phone, tablet);
      storedValues.push(tablet.getCase(caseId).answers.employerName);
    }

    assert.deepEqual(storedValues, ['edit 0', 'edit 1', 'edit 2']);
  });
}

test("deletes a member's draft and files on every device and on the server", async () => {
  const { phone, tablet, memberId, caseId } = await createDevicePair();
  const { fileId } = await addPhoto(phone, caseId);
  await synchronizeInOrder(phone, tablet);

  tablet.actions.deleteMember(memberId);
  await synchronizeInOrder(tablet, phone);

  assert.deepEqual(phone.getState().records, { members: {}, cases: {} });
  assert.equal(phone.disk.files.size, 0);
  assert.equal((await phone.user.get(`/files/${fileId}`)).status, 404);
});

test('reports an edit of a case that another device deleted', async () => {
  const { phone, tablet, caseId } = await createDevicePair();
  phone.actions.deleteCase(caseId);
  tablet.actions.setAnswers(caseId, { employerName: 'Sakura' });

  await synchronizeInOrder(phone, tablet);

  const [{ code, entry }] = tablet.getState().issues;
  assert.deepEqual([code, entry.mutation.value], ['record_not_found', 'Sakura']);
  assert.equal(tablet.getCase(caseId), undefined);
});

test('synchronises reordered and replaced documents', async () => {
  const { phone, tablet, caseId } = await createDevicePair();
  const first = await addPhoto(phone, caseId);
  const second = await addPhoto(phone, caseId);

  phone.actions.reorderDocuments(caseId, [second.id, first.id]);
  const retake = await addPhoto(phone, caseId, { replacedDocumentId: second.id });
  await synchronizeInOrder(phone, tablet);

  assert.deepEqual(
    tablet.getCase(caseId).documents.map(({ id }) => id),
    [retake.id, first.id],
  );
});

test('keeps a reused file when its first document is removed', async () => {
  const { phone, caseId } = await createDevicePair();
  const original = await addPhoto(phone, caseId);
  phone.actions.reuseDocument(caseId, 'residence-card', original);

  phone.actions.removeDocument(caseId, original.id);
  await phone.synchronize();

  assert.equal((await phone.user.get(`/files/${original.fileId}`)).status, 200);
  assert.equal(phone.disk.files.size, 1);
});

test('shows a filed case as it was filed after its member is edited and deleted', async () => {
  const { phone, tablet, memberId, caseId } = await createDevicePair();
  const getFiledName = (device) => device.services.caseViews.getResolvedCase(caseId).applicant.familyName;

  phone.actions.changeCaseState(caseId, 'filed');
  phone.actions.saveMember({ id: memberId, familyName: 'Trần' });
  phone.actions.deleteMember(memberId);
  const offlineName = getFiledName(phone);
  await synchronizeInOrder(phone, tablet);

  assert.deepEqual([offlineName, getFiledName(tablet)], ['Nguyễn', 'Nguyễn']);
});

test('reports progress in files while draining the outbox', async () => {
  const { phone, caseId } = await createDevicePair();
  await addPhoto(phone, caseId);
  await addPhoto(phone, caseId);
  const progressTexts = new Set();

  const revision = await phone.services.sync.drainOutbox({
    onProgress: ({ sentCount, totalCount }) => progressTexts.add(`${sentCount}/${totalCount}`),
  });

  assert.deepEqual([...progressTexts], ['0/2', '1/2', '2/2']);
  assert.equal(revision, JSON.parse(phone.exchanges.at(-1).responseBody).revision);
});

test('schedules reminders for an expiry that another device saved', async () => {
  const { phone, tablet, memberId } = await createDevicePair();
  phone.actions.saveMember({ id: memberId, cardExpiry: `${new Date().getFullYear() + 2}-03-14` });

  await synchronizeInOrder(phone, tablet);

  assert.equal(await waitUntil(() => tablet.disk.notifications.size >= 3 && tablet.disk.notifications.size), 3);
});
