import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '@sorotta/domain/limits.js';
import { createLogRecorder } from '../../test/createLogRecorder.js';
import { createJpeg, uploadFile } from '../../test/files.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';
import { waitUntil } from '../../test/waitUntil.js';
import { createTransferLimiter } from './createTransferLimiter.js';

const log = createLogRecorder();
const server = setUpTestServer({ createOverrides: () => ({ logger: log.logger }) });

function startStalledUpload({ token }) {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Length': MAX_FILE_BYTES };
  const upload = request(`${server.url}/files/${randomUUID()}`, { method: 'PUT', headers });
  upload.on('error', () => {}).flushHeaders();
  return upload;
}

async function startStalledDownload({ token }, path) {
  const download = request(`${server.url}${path}`, { headers: { Authorization: `Bearer ${token}` } });
  const [response] = await once(download.end(), 'response');
  return response;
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

test("a device's stalled downloads delay only that device, and only until they end", async (context) => {
  const user = await server.signIn();
  const otherDevice = await server.signIn(user.email);
  const path = `/files/${await uploadFile(user, Buffer.concat([await createJpeg()], MAX_FILE_BYTES))}`;
  const downloads = await Promise.all(Array.from({ length: 3 }, () => startStalledDownload(user, path)));
  const abortDownloads = () => downloads.forEach((download) => download.destroy());
  context.after(abortDownloads);

  assert.equal((await user.get(path)).status, 503);
  assert.equal((await otherDevice.get(path)).status, 200);

  abortDownloads();
  await waitUntil(async () => (await user.get(path)).status === 200);
});

test('logs an upload that the client aborts as a client error', async (context) => {
  const { mock } = context.mock.method(server.services.uploadLimiter, 'reserveBytes');
  const upload = startStalledUpload(await server.signIn());
  await waitUntil(() => mock.callCount() === 1);
  log.entries.length = 0;

  upload.destroy();

  await waitUntil(() => log.entries.some(({ method }) => method === 'PUT'));
  assert.deepEqual(
    log.entries.map(({ status }) => status),
    [400],
  );
});

test('bounds the bytes that all accounts upload at once', () => {
  const { reserveBytes } = createTransferLimiter();
  Array.from({ length: 12 }, () => reserveBytes(randomUUID(), MAX_FILE_BYTES));

  assert.throws(() => reserveBytes(randomUUID(), 1), { status: 503 });
});
