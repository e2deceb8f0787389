import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { waitUntil } from '../../test/waitUntil.js';
import { createLogger } from '../createLogger.js';
import { createDatabase } from './createDatabase.js';
import { isConnectionError } from './isConnectionError.js';

const { databaseUrl, drop } = await createTemporaryDatabase();
const logger = createLogger('silent');
const database = createDatabase({ databaseUrl, poolSize: 2, logger, idleTransactionTimeout: 1000 });
after(() => database.close().then(drop));

async function acquireLock(queryable) {
  return (await queryable.queryOne('SELECT pg_try_advisory_xact_lock(1) AS is_acquired')).isAcquired;
}

test('a transaction whose process hangs loses its locks, and fails with a retryable error', async () => {
  const hungTransaction = database.runTransaction(async (transaction) => {
    await acquireLock(transaction);
    await waitUntil(() => acquireLock(database));
  });

  await assert.rejects(hungTransaction, isConnectionError);
});

test('a host that is unreachable or unresolved during a failover is a retryable error', () => {
  for (const code of ['EHOSTUNREACH', 'ENETUNREACH', 'ENOTFOUND', 'EAI_AGAIN']) {
    assert.ok(isConnectionError(Object.assign(new Error('connect failed'), { code })), code);
  }
});
