import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLogRecorder } from '../test/createLogRecorder.js';

test('logs no line of a message that a library extended after the stack was captured', () => {
  const { logger, entries } = createLogRecorder();
  const error = new Error('Recipient refused:\nlinh@example.com');
  assert.match(error.stack, /linh/);
  error.message += ': 550';

  logger.error({ err: error }, 'code delivery failed');

  assert.doesNotMatch(JSON.stringify(entries), /linh/);
  assert.match(entries[0].err.frames[0], /createLogger\.test\.js/);
});
