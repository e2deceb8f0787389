import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../server/src/time.js';
import { createEmail } from '../../server/dev/createTestLogins.js';
import { waitUntil } from '../../server/test/waitUntil.js';
import { addPhoto, MEMBER, setUpSyncTests, synchronizeInOrder } from '../support/setUpSyncTests.js';

const { server, createDevice, createDevicePair, signInWithCode } = setUpSyncTests();

function getSession(device) {
  return device.services.auth.store.getState();
}

function listStoredKeys({ disk }) {
  return Object.values(disk).flatMap((entries) => [...entries.keys()]);
}

async function expireSessionWithQueuedEdit() {
  const { phone, caseId } = await createDevicePair();
  phone.actions.setAnswers(caseId, { employerName: 'Sakura' });
  server.clock.advance(200 * DAY);
  await phone.synchronize();
  return { phone, caseId };
}

test('starts offline with its records and unsent work', async () => {
  const { phone, caseId } = await createDevicePair();
  phone.actions.setAnswers(caseId, { employerName: 'Sakura' });
  await phone.flush();
  const exchangeCount = phone.exchanges.length;

  await phone.restart();

  assert.equal(phone.exchanges.length, exchangeCount);
  assert.equal(getSession(phone).status, 'signedIn');
  assert.equal(phone.getCase(caseId).answers.employerName, 'Sakura');
});

test('sends work queued under an expired token after the next sign-in', async () => {
  const { phone, caseId } = await expireSessionWithQueuedEdit();
  assert.deepEqual(getSession(phone), { status: 'signedOut', accountId: null, signOutReason: 'expired' });

  await signInWithCode(phone, phone.user.email);

  const newDevice = await createDevice(phone.user.email);
  assert.equal(newDevice.getCase(caseId).answers.employerName, 'Sakura');
});

test('shows and sends nothing of the first account when a second one signs in', async () => {
  const { phone } = await expireSessionWithQueuedEdit();

  await signInWithCode(phone, createEmail());

  const { members, cases, outbox, issues } = phone.getState();
  assert.deepEqual([...members, ...cases, ...outbox, ...issues], []);
});

test('discards a response that arrives after another account has signed in', async () => {
  const { phone, tablet } = await createDevicePair();
  tablet.actions.saveMember({ ...MEMBER, relation: 'spouse' });
  await tablet.synchronize();
  let signInPromise;
  phone.faults.beforeResponse = async () => {
    phone.faults.beforeResponse = () => {};
    await phone.services.auth.signOut();
    signInPromise = signInWithCode(phone, createEmail());
    await waitUntil(() => phone.getState().accountId);
  };

  await phone.synchronize();
  await signInPromise;

  assert.deepEqual(phone.getState().members, []);
});

test('removes synced data from a revoked device and keeps its unsent work', async () => {
  const { phone, tablet, caseId } = await createDevicePair();
  await addPhoto(phone, caseId);
  await phone.synchronize();
  await addPhoto(phone, caseId);
  const sessions = await tablet.services.account.listSessions();
  await tablet.services.account.revokeSession(sessions.find(({ isCurrent }) => !isCurrent).id);

  await phone.synchronize();
  await waitUntil(() => phone.getState().accountId === null);
  assert.doesNotMatch([...phone.disk.items.values()].join(), new RegExp(MEMBER.familyName));
  assert.equal(phone.disk.files.size, 1);

  await signInWithCode(phone, phone.user.email);
  await synchronizeInOrder(tablet);
  assert.equal(tablet.getCase(caseId).documents.length, 2);
});

for (const methodName of ['signOut', 'deleteAccount']) {
  test(`${methodName} ends the session and leaves nothing on the device`, async () => {
    const { phone, memberId, caseId } = await createDevicePair();
    phone.actions.saveMember({ id: memberId, cardExpiry: `${new Date().getFullYear() + 2}-03-14` });
    await addPhoto(phone, caseId);
    await phone.services.appLock.setEnabled(true);

    await phone.services.auth[methodName]();

    assert.deepEqual(listStoredKeys(phone), []);
    await waitUntil(async () => (await phone.user.get('/account')).status === 401);
  });
}

test('renews a token that is over a week old', async () => {
  const phone = await createDevice(createEmail(), { clock: server.clock });
  server.clock.advance(100 * DAY);

  await phone.services.auth.renewTokenIfDue();
  server.clock.advance(100 * DAY);
  await phone.restart();

  assert.equal((await phone.services.account.fetchAccount()).id, phone.user.accountId);
});

for (const dayCount of [0, 200]) {
  test(`erases a device that reconnects ${dayCount} days after the account was deleted elsewhere`, async () => {
    const { phone, tablet, caseId } = await createDevicePair();
    await addPhoto(phone, caseId);
    await tablet.services.auth.deleteAccount();
    server.clock.advance(dayCount * DAY);

    await phone.synchronize();

    assert.equal(getSession(phone).signOutReason, 'deleted');
    await waitUntil(() => listStoredKeys(phone).length === 0);
  });
}

test('completes a deletion whose acknowledgement was dropped when the user repeats it', async () => {
  const { phone } = await createDevicePair();
  phone.faults.shouldDropResponse = () => true;
  await assert.rejects(phone.services.auth.deleteAccount(), { code: 'network_unavailable' });

  await phone.services.auth.deleteAccount();

  assert.deepEqual(listStoredKeys(phone), []);
});
