import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '@sorotta/domain/limits.js';
import { Hono } from 'hono';
import { MINUTE, SECOND } from '../time.js';
import { createHttpServer } from './createHttpServer.js';

const THROTTLED_BYTES_PER_SECOND = 128_000 / 8;

test('leaves time to upload the largest file over a throttled mobile connection', () => {
  const { requestTimeout } = createHttpServer(new Hono());

  assert.ok((requestTimeout / SECOND) * THROTTLED_BYTES_PER_SECOND > MAX_FILE_BYTES);
});

test('closes an inactive connection, but not one that waits for a photo read', () => {
  const { timeout } = createHttpServer(new Hono());

  assert.ok(timeout > MINUTE && timeout < 2 * MINUTE, `timeout ${timeout}`);
});
