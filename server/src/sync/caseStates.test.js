import assert from 'node:assert/strict';
import { test } from 'node:test';
import { seedScenario } from '../../dev/demo/seedScenario.js';
import { createEngagedCase } from '../../test/participants.js';
import {
  buildStateMutation,
  buildValueMutation,
  createAccountWithDraft,
  createSyncClient,
} from '../../test/createSyncClient.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';

const server = setUpTestServer();

async function createCompleteDraft(scenarioName) {
  const user = await server.signIn();
  const { caseRecord } = await seedScenario(server.services, { accountId: user.accountId, scenarioName });
  return { user, device: createSyncClient(user), caseRecord };
}

test('marks a complete draft ready', async () => {
  const { device, caseRecord } = await createCompleteDraft();

  const { changes } = await device.synchronize([buildStateMutation(caseRecord.id, 'ready')]);

  assert.equal(changes.cases[0].state, 'ready');
});

test('refuses to mark a draft ready while its check has errors', async () => {
  const { device, caseId } = await createAccountWithDraft(server);

  assert.deepEqual(await device.pushMutations(buildStateMutation(caseId, 'ready')), ['check_failed']);
});

test('moves a case that is filed alone only forward, and dates its milestones', async () => {
  const { device, caseId } = await createAccountWithDraft(server);
  const states = ['decided', 'filed', 'cancelled', 'decided', 'filed'];

  const { results, changes } = await device.synchronize(
    states.map((state) => buildStateMutation(caseId, state, { outcome: 'granted' })),
  );

  assert.deepEqual(
    results.map(({ status }) => status),
    ['rejected', 'applied', 'rejected', 'applied', 'rejected'],
  );
  assert.equal(changes.cases[0].outcome, 'granted');
  assert.deepEqual(changes.cases[0].milestones, [
    { state: 'filed', occurredOn: '2026-12-01' },
    { state: 'decided', occurredOn: '2026-12-01' },
  ]);
});

test('keeps a filing unchanged by later writes', async () => {
  const { device, caseRecord } = await createCompleteDraft();
  const { id: caseId, memberId, documents } = caseRecord;
  const { changes } = await device.synchronize([buildStateMutation(caseId, 'filed')]);

  const outcomes = await device.pushMutations(
    buildValueMutation(caseId, 'Another employer'),
    { type: 'removeDocument', caseId, documentId: documents[0].id },
    buildValueMutation(memberId, '大阪府', { entity: 'member', key: 'address', baseRevision: Number.MAX_SAFE_INTEGER }),
  );

  assert.deepEqual(outcomes, ['case_locked', 'case_locked', 'applied']);
  assert.equal(changes.cases[0].snapshot.documents.length, documents.length);
  assert.deepEqual((await device.pullChanges()).cases, changes.cases);
});

test("deletes a filing's files with the case", async () => {
  const { user, device, caseRecord } = await createCompleteDraft();

  await device.pushMutations(buildStateMutation(caseRecord.id, 'filed'), { type: 'deleteCase', caseId: caseRecord.id });

  assert.equal((await user.get(`/files/${caseRecord.documents[0].fileId}`)).status, 404);
});

test('lets the applicant neither file nor delete a case that an office holds', async () => {
  const { user, caseId } = await createEngagedCase(server);

  const outcomes = await createSyncClient(user).pushMutations(buildStateMutation(caseId, 'filed'), {
    type: 'deleteCase',
    caseId,
  });

  assert.deepEqual(outcomes, ['invalid_transition', 'case_locked']);
});

test('keeps the sent snapshot when a case is filed after its applicant was deleted', async () => {
  const { user, office, caseId } = await createEngagedCase(server);
  const [{ memberId, snapshot }] = (await user.synchronize()).changes.cases;
  await user.withdrawConsent(office);

  const { changes } = await user.synchronize({ type: 'deleteMember', memberId }, buildStateMutation(caseId, 'filed'));

  assert.deepEqual(changes.cases[0].snapshot, snapshot);
});

test('takes no decision for a notice', async () => {
  const { device, caseRecord } = await createCompleteDraft('card-address-notice');

  const outcomes = await device.pushMutations(
    buildStateMutation(caseRecord.id, 'filed'),
    buildStateMutation(caseRecord.id, 'decided', { outcome: 'granted' }),
  );

  assert.deepEqual(outcomes, ['applied', 'invalid_transition']);
});
