import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listStoredPaths, uploadFile } from '../../test/files.js';
import { createEngagedCase } from '../../test/participants.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';
import { deleteAbandonedFiles } from '../files/deleteFiles.js';
import { consumeQuota } from './quotas.js';

// These tables hold no account's data. The socket adapter empties its table within a minute.
const SHARED_TABLES = [
  'migrations',
  'offices',
  'staff',
  'blanks',
  'rate_limits',
  'sign_in_codes',
  'deleted_accounts',
  'storage_deletions',
  'socket_io_attachments',
];

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

async function dumpTables() {
  const { database } = server.services;
  const tables = await database.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const dump = {};
  for (const { tablename } of tables) {
    const rows = await database.query(`SELECT entry::text FROM ${tablename} AS entry ORDER BY 1`);
    dump[tablename] = rows.map(({ entry }) => entry);
  }
  return dump;
}

async function createAccountInEveryTable() {
  const { database, clock } = server.services;
  const { user, office, caseId, threadId, photoKey } = await createEngagedCase(server);
  const photo = await user.addPhoto(caseId, 'passport');
  await user.synchronize({ type: 'removeDocument', caseId, documentId: photo.id });
  await office.get(`/threads/${threadId}/photos/${photoKey}`);
  await uploadFile(user);
  await consumeQuota(database, { accountId: user.accountId, kind: 'ai', now: clock.now() });
  await database.query("INSERT INTO photo_reads VALUES ($1, 'image hash', now())", [user.accountId]);
  await office.delete('/session');
  return user;
}

test("leaves no row in any table and no stored file, and keeps another account's data", async () => {
  await createAccountInEveryTable();
  const [expectedDump, expectedPaths] = [await dumpTables(), await listStoredPaths(server)];
  const user = await createAccountInEveryTable();
  const filledDump = await dumpTables();

  assert.equal((await user.delete('/account')).status, 204);

  const dump = await dumpTables();
  for (const table of Object.keys(dump).filter((name) => !SHARED_TABLES.includes(name))) {
    assert.ok(filledDump[table].length > expectedDump[table].length, `the fixture wrote no row to table ${table}`);
    assert.deepEqual(dump[table], expectedDump[table], table);
  }
  assert.doesNotMatch(JSON.stringify(dump), new RegExp(`${user.accountId}|${user.email}`));
  assert.deepEqual(new Set(await listStoredPaths(server)), new Set(expectedPaths));
});

test("signs out every device and removes the thread from the office's console", async () => {
  const { user, office, threadId } = await createEngagedCase(server);
  const otherDevice = await server.signIn(user.email);

  await otherDevice.delete('/account');

  await user.socket.waitForDisconnect();
  assert.deepEqual(user.socket.getEvents('session:revoked'), [{ code: 'account_deleted' }]);
  assert.equal((await user.get('/account')).body.error.code, 'account_deleted');
  assert.deepEqual(await office.socket.waitForEvent('thread:removed'), { threadId });
});

test('the clean-up removes the files after a storage outage', async (context) => {
  const expectedCount = (await listStoredPaths(server)).length;
  const user = await server.signIn();
  await uploadFile(user);
  context.mock.method(server.services.fileStorage, 'deleteObject', () => Promise.reject(new Error('outage')), {
    times: 1,
  });
  assert.equal((await user.delete('/account')).status, 204);

  await deleteAbandonedFiles(server.services);

  assert.equal((await listStoredPaths(server)).length, expectedCount);
});
