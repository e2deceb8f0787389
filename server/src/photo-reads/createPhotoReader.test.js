import assert from 'node:assert/strict';
import { test } from 'node:test';
import sharp from 'sharp';
import { createPhotoReader } from './createPhotoReader.js';

const workerUrl = new URL('../../test/photo-reads/scriptedWorker.js', import.meta.url);

function createImage(sideLength) {
  return sharp({ create: { width: sideLength, height: sideLength, channels: 3, background: 'white' } })
    .jpeg()
    .toBuffer();
}

const imageBytes = await createImage(8);

function createReader(context, options) {
  const reader = createPhotoReader({ workerUrl, ...options });
  context.after(reader.close);
  return reader;
}

test('serves queued reads from one separate process', async (context) => {
  const reader = createReader(context);

  const [first, second] = await Promise.all(
    ['first', 'second'].map((command) => reader.readPhoto(imageBytes, command)),
  );

  assert.deepEqual([first.command, second.command], ['first', 'second']);
  assert.equal(first.processId, second.processId);
  assert.notEqual(first.processId, process.pid);
});

test('refuses a read when the queue is full', async (context) => {
  const reader = createReader(context, { maxQueueLength: 1 });

  const reads = Array.from({ length: 3 }, () => reader.readPhoto(imageBytes, 'hang'));

  await assert.rejects(Promise.race(reads), { code: 'reader_busy' });
});

test('replaces a crashed worker', async (context) => {
  const reader = createReader(context);

  await assert.rejects(reader.readPhoto(imageBytes, 'crash'), { code: 'read_failed' });

  assert.equal((await reader.readPhoto(imageBytes, 'next')).command, 'next');
});

test('replaces a worker that times out', async (context) => {
  const reader = createReader(context, { timeoutMilliseconds: 3000 });

  await assert.rejects(reader.readPhoto(imageBytes, 'hang'), { code: 'read_timeout' });

  assert.equal((await reader.readPhoto(imageBytes, 'next')).command, 'next');
});

test('starts no worker after close', async (context) => {
  const reader = createReader(context);

  reader.close();

  await assert.rejects(reader.readPhoto(imageBytes, 'next'), { code: 'read_failed' });
});

test('refuses input that is not a photo', async (context) => {
  const reader = createReader(context);

  for (const text of ['', '%PDF-1.7', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>']) {
    await assert.rejects(reader.readPhoto(Buffer.from(text), 'next'), { code: 'unsupported_file_type' });
  }
});

test('refuses an image over the pixel limit', async (context) => {
  await assert.rejects(createReader(context).readPhoto(await createImage(7100), 'next'), { code: 'too_many_pixels' });
});
