import assert from 'node:assert/strict';
import { test } from 'node:test';
import { OPERATOR_COMMANDS } from '../../server/src/operator/commands.js';
import { waitUntil } from '../../server/test/waitUntil.js';
import { setUpSyncTests, synchronizeInOrder } from '../support/setUpSyncTests.js';

const { server, createDevicePair, signInWithCode } = setUpSyncTests();

/** Returns devices whose server was restored to a backup that lacks the phone's second case. */
async function createRestoredAccount() {
  const fixture = await createDevicePair();
  const { phone, memberId } = fixture;
  const { accountId, cursor } = phone.getState();
  const laterCaseId = phone.actions.createCase({ procedureCode: 'renewal-engineer', memberId });
  await phone.synchronize();
  await server.services.database.query('DELETE FROM cases WHERE id = $1', [laterCaseId]);
  await server.services.database.query('UPDATE accounts SET revision = $2 WHERE id = $1', [accountId, cursor]);
  return fixture;
}

test("a device that is ahead of the server converges on the server's records, with its unsent work", async () => {
  const { phone, tablet, caseId } = await createRestoredAccount();
  phone.actions.setAnswers(caseId, { employerName: 'Sakura', salary: '250000' });

  await synchronizeInOrder(phone, tablet);

  assert.deepEqual(phone.getCase(caseId).answers, { employerName: 'Sakura', salary: '250000' });
  assert.deepEqual(phone.getState().records, tablet.getState().records);
});

test('after revoke-sessions a device converges even when another one has reused its revisions', async () => {
  const { phone, tablet, memberId } = await createRestoredAccount();
  tablet.actions.createCase({ procedureCode: 'renewal-engineer', memberId });

  await OPERATOR_COMMANDS['revoke-sessions'].run(server.services.database);
  for (const device of [tablet, phone]) {
    await device.synchronize();
    await waitUntil(() => device.getState().accountId === null);
    await signInWithCode(device, phone.user.email);
  }

  assert.equal(phone.getState().cases.length, 2);
  assert.deepEqual(phone.getState().records, tablet.getState().records);
});
