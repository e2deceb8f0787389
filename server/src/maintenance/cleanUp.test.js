import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { startServerProcess } from '../../dev/startServerProcess.js';
import { buildValueMutation, createAccountWithDraft, createSyncClient } from '../../test/createSyncClient.js';
import { listStoredPaths, uploadFile } from '../../test/files.js';
import { createEngagedCase } from '../../test/participants.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';
import { waitUntil } from '../../test/waitUntil.js';
import { deleteAbandonedFiles } from '../files/deleteFiles.js';
import { listFiles } from '../files/queries.js';
import { DAY } from '../time.js';
import { deleteExpiredRows } from './deleteExpiredRows.js';

const server = setUpTestServer();

async function countRows(table) {
  return (await server.services.database.queryOne(`SELECT count(*) FROM ${table}`)).count;
}

test('deletes an abandoned upload, and keeps recent ones and those of documents, snapshots and messages', async () => {
  const { user, caseId, documents, photoKey } = await createEngagedCase(server);
  await user.synchronize({ type: 'removeDocument', caseId, documentId: documents[0].id });
  const unsentPhoto = await user.addPhoto(caseId, 'passport');
  await uploadFile(user);
  server.clock.advance(8 * DAY);
  const recentFileId = await uploadFile(user);

  await deleteAbandonedFiles(server.services);

  const expectedIds = [...[...documents, unsentPhoto].map(({ fileId }) => fileId), photoKey, recentFileId];
  const files = await listFiles(server.services.database, user.accountId);
  assert.deepEqual(new Set(files.map(({ id }) => id)), new Set(expectedIds));
  assert.equal((await listStoredPaths(server)).length, expectedIds.length);
});

test('deletes expired codes, rate limits and sessions, and keeps live ones', async () => {
  const requestCode = (recipient) =>
    server.anonymous.post('/auth/codes', { channel: 'email', recipient, language: 'en' });
  await requestCode((await server.signIn()).email);
  server.clock.advance(181 * DAY);
  await requestCode((await server.signIn()).email);

  await deleteExpiredRows(server.services);

  assert.deepEqual(await Promise.all(['sign_in_codes', 'rate_limits', 'sessions'].map(countRows)), [1, 3, 1]);
});

test('deletes old mutation results, after which a replay still undoes no correction', async () => {
  const { user, device, caseId } = await createAccountWithDraft(server);
  const mutation = { ...buildValueMutation(caseId, 'first'), mutationId: randomUUID() };
  const { revision: baseRevision } = await device.synchronize([mutation]);
  server.clock.advance(91 * DAY);
  await createSyncClient(user).synchronize([buildValueMutation(caseId, 'corrected', { baseRevision })]);

  await deleteExpiredRows(server.services);

  assert.equal(await countRows('mutation_results'), 1);
  assert.equal((await device.synchronize([mutation])).changes.answers[0].value, 'corrected');
});

test('a process cleans up when it starts, so frequent restarts skip no clean-up', async (context) => {
  server.clock.set(Date.now() - 8 * DAY);
  const user = await server.signIn();
  await uploadFile(user);
  const liveCodeCount = await countRows('sign_in_codes');
  await server.anonymous.post('/auth/codes', { channel: 'email', recipient: user.email, language: 'en' });

  const peer = await startServerProcess(server.environment);
  context.after(() => peer.stop('SIGKILL'));

  await waitUntil(async () => (await listFiles(server.services.database, user.accountId)).length === 0);
  await waitUntil(async () => (await countRows('sign_in_codes')) === liveCodeCount);
});
