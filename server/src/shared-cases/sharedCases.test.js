import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { buildStateMutation } from '../../test/createSyncClient.js';
import { createAdvisor, createConsentedCase, createSentCase, createUser } from '../../test/participants.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';

const server = setUpTestServer();

async function recordMilestone(staff, caseId, milestone) {
  return (await staff.post(`/shared-cases/${caseId}/milestones`, milestone)).body;
}

async function shareWithAdvisor({ user, caseId }) {
  await server.grantPlan(user.accountId);
  const sharingPath = `/threads/${(await user.findThread('advisor')).id}/cases/${caseId}`;
  await user.put(sharingPath);
  return { advisor: await createAdvisor(server), sharingPath };
}

test('the inbox finds a case by state, and by name with or without accents', async () => {
  const { office } = await createSentCase(server);
  const countCases = async (filter) =>
    (await office.get(`/shared-cases?${new URLSearchParams(filter)}`)).body.cases.length;

  for (const search of ['', 'van nguyen', 'Nguyễn', 'ｸﾞｴﾝ', '更新']) {
    assert.equal(await countCases({ search, state: 'sent' }), 1, search);
  }
  for (const filter of [{ search: 'Smith' }, { search: '%' }, { state: 'filed' }]) {
    assert.equal(await countCases(filter), 0, JSON.stringify(filter));
  }
});

test("the office sees the account holder's name, and no address or account id", async () => {
  const { user, office, caseId } = await createSentCase(server);

  const threads = await office.listThreads();
  const sharedCase = await office.get(`/shared-cases/${caseId}`);

  assert.deepEqual(threads[0].client, { name: 'Nguyễn Văn An', language: 'en' });
  assert.doesNotMatch(JSON.stringify([threads, sharedCase.body]), new RegExp(`${user.email}|${user.accountId}`));
});

test('marking receipt reaches the applicant live, with its date', async () => {
  const { user, office, caseId } = await createSentCase(server);

  await recordMilestone(office, caseId, { state: 'received' });

  const { milestones } = await user.socket.waitForEvent('case:progress', ({ state }) => state === 'received');
  assert.deepEqual(milestones.at(-1), { state: 'received', occurredOn: getTokyoDate(server.clock.now()) });
  const [pulledCase] = (await user.synchronize()).changes.cases;
  assert.deepEqual([pulledCase.milestones, pulledCase.officeId], [milestones, office.officeId]);
});

test('states advance one at a time and never go back', async () => {
  const { office, caseId } = await createSentCase(server);
  const results = [];

  for (const milestone of [
    { state: 'filed' },
    { state: 'received' },
    { state: 'filed' },
    { state: 'received' },
    { state: 'decided' },
    { state: 'decided', outcome: 'granted' },
  ]) {
    const { state, error } = await recordMilestone(office, caseId, milestone);
    results.push(state ?? error.code);
  }

  assert.deepEqual(results, [
    'invalid_transition',
    'received',
    'filed',
    'invalid_transition',
    'validation_failed',
    'decided',
  ]);
});

test('a repeated milestone changes nothing', async () => {
  const { office, caseId } = await createSentCase(server);
  const firstResult = await recordMilestone(office, caseId, { state: 'received' });

  assert.deepEqual(await recordMilestone(office, caseId, { state: 'received' }), firstResult);
});

test('refuses a milestone date in the future or before the previous milestone', async () => {
  const { office, caseId } = await createSentCase(server);

  for (const occurredOn of ['2099-01-01', '2001-01-01']) {
    const { error } = await recordMilestone(office, caseId, { state: 'received', occurredOn });
    assert.equal(error.code, 'invalid_milestone_date');
  }
});

test('a request for a document reaches the applicant', async () => {
  const { user, office, caseId } = await createSentCase(server);

  await office.post(`/shared-cases/${caseId}/document-requests`, { messageId: randomUUID(), docCode: 'passport' });

  const { message } = await user.socket.waitForEvent('message:new', (event) => event.message.sender === 'office');
  assert.deepEqual(
    [message.kind, message.details.caseId, message.details.docCode],
    ['documentRequest', caseId, 'passport'],
  );
});

test('a free account can neither write to an advisor nor share a case with one', async () => {
  const { user, caseId } = await createConsentedCase(server);
  const thread = await user.findThread('advisor');

  assert.equal(thread.lockReason, 'plan_required');
  assert.equal((await user.sendMessage(thread.id, 'Hello')).error.code, 'plan_required');
  assert.equal((await user.put(`/threads/${thread.id}/cases/${caseId}`)).body.error.code, 'plan_required');
});

test('advisors see a paid account only once it writes', async () => {
  const [user, advisor] = [await createUser(server), await createAdvisor(server)];
  await server.grantPlan(user.accountId);
  const { id: threadId } = await user.findThread('advisor');
  assert.equal((await advisor.get(`/threads/${threadId}`)).status, 404);

  await user.sendMessage(threadId, 'Hello');

  await advisor.socket.waitForEvent('message:new', ({ thread }) => thread.id === threadId);
  assert.equal((await advisor.sendMessage(threadId, 'How can I help?')).message.sender, 'advisor');
});

test('an advisor reads a shared draft live, until it is unshared', async () => {
  const { user, caseId } = await createConsentedCase(server);
  const { advisor, sharingPath } = await shareWithAdvisor({ user, caseId });
  await user.setAnswer(caseId, 'salary', '400000');

  assert.equal((await advisor.get(`/shared-cases/${caseId}`)).body.caseInput.answers.salary, '400000');
  await user.delete(sharingPath);
  assert.equal((await advisor.get(`/shared-cases/${caseId}`)).status, 404);
});

test("the advisors' inbox names the applicant of a filed case whose member was deleted", async () => {
  const { user, caseId } = await createConsentedCase(server);
  const { changes } = await user.synchronize(buildStateMutation(caseId, 'filed'));
  await user.synchronize({ type: 'deleteMember', memberId: changes.cases[0].memberId });

  const { advisor } = await shareWithAdvisor({ user, caseId });

  assert.equal((await advisor.get(`/shared-cases/${caseId}`)).body.applicantName, 'Nguyễn Văn An');
});

test("an advisor's milestone also reaches the office", async () => {
  const { user, office, caseId } = await createSentCase(server);
  const { advisor } = await shareWithAdvisor({ user, caseId });

  await recordMilestone(advisor, caseId, { state: 'received' });

  assert.ok(await office.socket.waitForEvent('case:progress', ({ state }) => state === 'received'));
});

test("the applicant's own milestone reaches the advisor live", async () => {
  const { user, caseId } = await createConsentedCase(server);
  const { advisor } = await shareWithAdvisor({ user, caseId });

  await user.synchronize(buildStateMutation(caseId, 'filed'));

  assert.equal((await advisor.socket.waitForEvent('case:progress')).state, 'filed');
});

test('deleting a shared case removes it from the thread live', async () => {
  const { user, caseId } = await createConsentedCase(server);
  const { advisor } = await shareWithAdvisor({ user, caseId });

  await user.synchronize({ type: 'deleteCase', caseId });

  assert.deepEqual((await advisor.socket.waitForEvent('thread:changed')).thread.sharedCaseIds, []);
});

test('the inbox searches for wildcard characters literally', async () => {
  const { office } = await createSentCase(server);

  for (const search of ['%', '_', '\\']) {
    assert.deepEqual((await office.get(`/shared-cases?search=${encodeURIComponent(search)}`)).body.cases, []);
  }
});

test('an office records no decision for a notice', async () => {
  const { office, caseId } = await createSentCase(server, { scenarioName: 'card-job-change' });
  await recordMilestone(office, caseId, { state: 'received' });
  assert.equal((await recordMilestone(office, caseId, { state: 'filed' })).state, 'filed');

  const { error } = await recordMilestone(office, caseId, { state: 'decided', outcome: 'granted' });

  assert.equal(error.code, 'invalid_transition');
});
