import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { createConsentedCase, createOffice, createSentCase, createUser } from '../../test/participants.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';
import { DAY } from '../time.js';

const server = setUpTestServer();

async function getSharedCase(office, caseId) {
  return (await office.get(`/shared-cases/${caseId}`)).body;
}

async function pullCase(user) {
  return (await user.synchronize()).changes.cases[0];
}

test('an office sees nothing of a case before it is sent, even one registered in its thread', async () => {
  const { user, office, threadId, caseId } = await createConsentedCase(server);

  const { body: userThread } = await user.put(`/threads/${threadId}/cases/${caseId}`);

  assert.equal(userThread.caseProgress.caseId, caseId);
  assert.doesNotMatch(
    JSON.stringify([await office.listThreads(), office.socket.getEvents('thread:changed')]),
    /renewal/,
  );
  assert.equal((await getSharedCase(office, caseId)).error.code, 'not_found');
});

test('a complete set reaches the office and moves the case to sent on every device', async () => {
  const { user, office, caseId, documents } = await createSentCase(server);

  const sharedCase = await getSharedCase(office, caseId);
  const { state, officeId, milestones, snapshot } = await pullCase(user);

  assert.deepEqual([sharedCase.applicantName, sharedCase.fileCount], ['Nguyễn Văn An', documents.length]);
  assert.deepEqual([state, officeId, milestones.at(-1).state], ['sent', office.officeId, 'sent']);
  assert.deepEqual(snapshot, sharedCase.caseInput);
  assert.equal((await office.socket.waitForEvent('case:progress')).state, 'sent');
});

test('sending costs no free message', async () => {
  const { user } = await createSentCase(server);

  assert.equal((await user.findThread('office')).freeLeft, 3);
});

test('repeats the check, so a ready case that lost a document is not sent', async () => {
  const { user, office, caseId, documents } = await createConsentedCase(server);
  const passport = documents.find(({ docCode }) => docCode === 'passport');
  await user.synchronize(
    { type: 'changeCaseState', caseId, state: 'ready', occurredOn: '2020-01-01' },
    { type: 'removeDocument', caseId, documentId: passport.id },
  );

  const { error } = (await user.submitCase(caseId, office)).body;

  assert.deepEqual([error.code, error.details.errors.map(({ docCode }) => docCode)], ['check_failed', ['passport']]);
  assert.equal((await pullCase(user)).state, 'ready');
});

test('refuses an office without consent', async () => {
  const { user, caseId } = await createConsentedCase(server);

  assert.equal((await user.submitCase(caseId, await createOffice(server))).body.error.code, 'consent_required');
});

test('refuses a device that has not seen the latest revision', async () => {
  const { user, office, caseId } = await createConsentedCase(server);

  assert.equal((await user.submitCase(caseId, office, { expectedRevision: 0 })).body.error.code, 'revision_mismatch');
});

test('a retried send stores one submission and one message', async () => {
  const { user, office, threadId, caseId } = await createConsentedCase(server);
  const request = { id: randomUUID(), expectedRevision: (await user.synchronize()).revision };

  const [first, retry] = await Promise.all([1, 2].map(() => user.submitCase(caseId, office, request)));

  assert.deepEqual(retry.body, first.body);
  assert.deepEqual((await user.get(`/cases/${caseId}/submissions`)).body.submissions, [first.body]);
  assert.equal((await office.listMessages(threadId)).length, 1);
});

test('does not send a case to a second office', async () => {
  const { user, caseId } = await createSentCase(server);
  const otherOffice = await createOffice(server);
  await user.grantConsent(otherOffice);
  await user.addPhoto(caseId, 'passport');

  for (const kind of ['set', 'addition', 'correction']) {
    assert.equal((await user.submitCase(caseId, otherOffice, { kind })).body.error.code, 'invalid_transition');
  }
});

test('later edits and deletions do not change what the office has', async () => {
  const { user, office, caseId, documents } = await createSentCase(server);
  const sentCase = await getSharedCase(office, caseId);

  await user.setAnswer(caseId, 'salary', '400000');
  await user.synchronize({ type: 'removeDocument', caseId, documentId: documents[0].id });
  const unsentPhoto = await user.addPhoto(caseId, 'passport');

  assert.deepEqual(await getSharedCase(office, caseId), sentCase);
  assert.equal((await office.get(`/shared-cases/${caseId}/files/${documents[0].fileId}`)).status, 200);
  assert.equal((await office.get(`/shared-cases/${caseId}/files/${unsentPhoto.fileId}`)).status, 404);
});

test('an addition from a second device raises the file count and carries no changed answer', async () => {
  const { user, office, caseId, documents } = await createSentCase(server);
  const otherDevice = await createUser(server, user.email);
  const photos = [await otherDevice.addPhoto(caseId, 'passport'), await otherDevice.addPhoto(caseId, 'residence-card')];
  await user.setAnswer(caseId, 'salary', '400000');

  await otherDevice.submitCase(caseId, office, { kind: 'addition' });

  const { fileCount, addedFileCount, submissions, caseInput } = await getSharedCase(office, caseId);
  assert.deepEqual([fileCount, addedFileCount], [documents.length + 2, 2]);
  assert.deepEqual(new Set(submissions[1].addedDocumentIds), new Set(photos.map(({ id }) => id)));
  assert.equal(caseInput.answers.salary, '380000');
});

test('a correction shows the office what changed', async () => {
  const { user, office, caseId } = await createSentCase(server);
  await user.setAnswer(caseId, 'salary', '40万円');

  await user.submitCase(caseId, office, { kind: 'correction' });

  const { version, changedAnswers } = (await getSharedCase(office, caseId)).submissions.at(-1);
  assert.equal(version, 2);
  assert.deepEqual(changedAnswers, [{ fieldKey: 'salary', previousValue: '380000', value: '400000' }]);
});

test('a correction must pass the check', async () => {
  const { user, office, caseId } = await createSentCase(server);
  await user.setAnswer(caseId, 'employerPostalCode', '12345');

  assert.equal((await user.submitCase(caseId, office, { kind: 'correction' })).body.error.code, 'check_failed');
});

test('an answer that is only typed differently is not a change', async () => {
  const { user, office, caseId } = await createSentCase(server);
  await user.setAnswer(caseId, 'salary', '380,000');

  for (const kind of ['addition', 'correction']) {
    assert.equal((await user.submitCase(caseId, office, { kind })).body.error.code, 'nothing_to_send');
  }
});

test('after a withdrawal the case can go to another office, which sees only its own submission', async () => {
  const { user, office, caseId } = await createSentCase(server);
  const otherOffice = await createOffice(server);
  await user.withdrawConsent(office);
  await user.grantConsent(otherOffice);

  await user.submitCase(caseId, otherOffice);

  assert.equal((await getSharedCase(otherOffice, caseId)).submissions.length, 1);
  assert.equal((await pullCase(user)).officeId, otherOffice.officeId);
});

test('consenting again does not share the case again', async () => {
  const { user, office, caseId } = await createSentCase(server);

  await user.withdrawConsent(office);
  await user.grantConsent(office);

  assert.equal((await getSharedCase(office, caseId)).error.code, 'not_found');
});

test('a received case that goes to another office waits for that office to receive it', async () => {
  const { user, office, caseId } = await createSentCase(server);
  const otherOffice = await createOffice(server);
  await office.post(`/shared-cases/${caseId}/milestones`, { state: 'received' });
  await user.withdrawConsent(office);
  await user.grantConsent(otherOffice);
  server.clock.advance(3 * DAY);

  await user.submitCase(caseId, otherOffice);

  const { state, milestones } = await pullCase(user);
  assert.equal(state, 'sent');
  assert.deepEqual(milestones.slice(1), [{ state: 'sent', occurredOn: getTokyoDate(server.clock.now()) }]);
});

test('a set that is sent to the same office again shows none of the earlier additions', async () => {
  const { user, office, caseId } = await createSentCase(server);
  await user.addPhoto(caseId, 'passport');
  await user.submitCase(caseId, office, { kind: 'addition' });
  await user.withdrawConsent(office);
  await user.grantConsent(office);

  await user.submitCase(caseId, office);

  const { addedFileCount, submissions } = await getSharedCase(office, caseId);
  assert.equal(addedFileCount, 0);
  assert.equal(submissions.length, 1);
});

test('does not add a file that only an unsent answer asks for, since the office copy would leave it out', async () => {
  const { user, office, caseId } = await createSentCase(server);
  await user.setAnswer(caseId, 'hasChangedOrganization', 'yes');
  await user.addPhoto(caseId, 'employment-contract');

  const { body } = await user.submitCase(caseId, office, { kind: 'addition' });

  assert.equal(body.error?.code, 'correction_required');
});

test('after a withdrawal, a case whose applicant was deleted is sent as the app shows it', async () => {
  const { user, office, caseId } = await createSentCase(server);
  const { memberId, snapshot } = await pullCase(user);
  await user.synchronize({ type: 'deleteMember', memberId });
  await user.withdrawConsent(office);
  await user.grantConsent(office);

  const { status } = await user.submitCase(caseId, office);

  assert.equal(status, 200);
  assert.deepEqual((await getSharedCase(office, caseId)).caseInput.applicant, snapshot.applicant);
});

test("an addition's message names the documents that it adds", async () => {
  const { user, office, threadId, caseId } = await createSentCase(server);
  await user.addPhoto(caseId, 'passport');

  await user.submitCase(caseId, office, { kind: 'addition' });

  assert.deepEqual((await user.listMessages(threadId)).at(-1).details.addedDocCodes, ['passport']);
});
