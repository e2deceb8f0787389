import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '@sorotta/domain/limits.js';
import { createJpeg } from '../../test/files.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';
import { waitUntil } from '../../test/waitUntil.js';
import { createUploadLimiter } from './createUploadLimiter.js';

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });

function startStalledUpload({ token }) {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Length': MAX_FILE_BYTES };
  const upload = request(`${server.url}/files/${randomUUID()}`, { method: 'PUT', headers });
  upload.on('error', () => {}).flushHeaders();
  return upload;
}

async function getUploadStatus(user) {
  return (await user.put(`/files/${randomUUID()}`, await createJpeg())).status;
}

test("an account's stalled uploads delay only that account, and only until they end", async (context) => {
  const { mock } = context.mock.method(server.services.uploadLimiter, 'reserveBytes');
  const [user, otherUser] = [await server.signIn(), await server.signIn()];
  const uploads = Array.from({ length: 3 }, () => startStalledUpload(user));
  await waitUntil(() => mock.callCount() === uploads.length);

  assert.equal(await getUploadStatus(user), 503);
  assert.equal(await getUploadStatus(otherUser), 200);

  uploads.forEach((upload) => upload.destroy());
  await waitUntil(async () => (await getUploadStatus(user)) === 200);
});

test('bounds the bytes that all accounts upload at once', () => {
  const { reserveBytes } = createUploadLimiter();
  Array.from({ length: 12 }, () => reserveBytes(randomUUID(), MAX_FILE_BYTES));

  assert.throws(() => reserveBytes(randomUUID(), 1), { status: 503 });
});
