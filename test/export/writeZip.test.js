import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';

import { writeZip } from '@sorotta/filing-set/archive/writeZip.js';

import { readZip } from '../support/exports.js';

const FILE = { name: 'scan.pdf', bytes: new Uint8Array(randomBytes(1_000_000)) };
const FLAGS_OFFSET = 6;
const DATA_DESCRIPTOR_FLAG = 8;

/** Makes `setImmediate` a microtask, as React Native does, and advances the clock by 10 ms on every read. */
function simulateSlowPhone(context) {
  let time = performance.now();
  context.mock.method(globalThis, 'setImmediate', queueMicrotask);
  context.mock.method(performance, 'now', () => (time += 10));
}

test('lets timers fire while it checksums one large file', async (context) => {
  simulateSlowPhone(context);
  const onTick = context.mock.fn();
  const timer = setInterval(onTick, 1);

  const chunks = await writeZip([FILE]).finally(() => clearInterval(timer));

  assert.ok(onTick.mock.callCount() >= 5);
  assert.deepEqual(await readZip(chunks), new Map([[FILE.name, FILE.bytes]]));
});

test('writes no data descriptor, which streaming readers refuse on a stored file', async () => {
  const zipBytes = Buffer.concat(await writeZip([FILE]));

  assert.equal(zipBytes.readUInt16LE(FLAGS_OFFSET) & DATA_DESCRIPTOR_FLAG, 0);
});
