import assert from 'node:assert/strict';
import { createServer } from 'node:http';
import { test } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { createTemporaryDatabase } from '../../dev/databases.js';
import { createLogger } from '../createLogger.js';
import { createRealtime } from './createRealtime.js';

test('closes at any moment while its listening connection is being opened', async (context) => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  context.after(drop);

  for (let delayMilliseconds = 0; delayMilliseconds < 30; delayMilliseconds++) {
    const realtime = createRealtime({ DATABASE_URL: databaseUrl }, createLogger('silent'));
    realtime.io.attach(createServer());
    await setTimeout(delayMilliseconds);

    await assert.doesNotReject(realtime.close());
  }
});
