import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, rm } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { BYTES_PER_MEGABYTE, MAX_FILE_BYTES } from '@sorotta/domain/limits.js';
import { createLogRecorder } from '../../test/createLogRecorder.js';
import { createImage, createJpeg, createPdf, listStoredPaths, uploadFile } from '../../test/files.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';
import { HOUR } from '../time.js';
import { purgeDeletedFiles } from './deleteFiles.js';
import { findFile } from './queries.js';

const log = createLogRecorder();
const server = setUpTestServer({ createOverrides: () => ({ logger: log.logger }) });

function truncate(bytes) {
  return bytes.subarray(0, Math.floor(bytes.length * 0.6));
}

function startUpload(user, headers) {
  const options = { method: 'PUT', headers: { Authorization: `Bearer ${user.token}`, ...headers } };
  return createRequest(`${server.url}/files/${randomUUID()}`, options);
}

async function findStoredPath({ accountId }, fileId) {
  const { storageKey } = await findFile(server.services.database, accountId, fileId);
  return (await listStoredPaths(server)).find((path) => path.endsWith(storageKey));
}

async function readEarlyResponse(request) {
  const [response] = await once(request, 'response');
  const body = await json(response);
  request.destroy();
  return body;
}

test('returns an uploaded PDF unchanged, with its page count', async () => {
  const user = await server.signIn();
  const bytes = await createPdf({ pageCount: 3 });

  const { body: file } = await user.put(`/files/${randomUUID()}`, bytes);
  const download = await user.get(`/files/${file.id}`);

  assert.deepEqual([file.mime, file.pages, file.byteCount], ['application/pdf', 3, bytes.length]);
  assert.deepEqual(download.body, bytes);
  assert.equal(download.headers.get('cache-control'), 'no-store');
});

test('identifies a file by its content, whatever type is declared', async () => {
  const user = await server.signIn();

  const { body } = await user.put(`/files/${randomUUID()}`, await createJpeg(), { 'Content-Type': 'application/pdf' });

  assert.deepEqual([body.mime, body.pixelWidth, body.pixelHeight], ['image/jpeg', 320, 240]);
});

test('accepts a PDF that has only an owner password', async () => {
  const user = await server.signIn();
  const bytes = await createPdf({ pageCount: 2, encryption: { ownerPassword: 'owner', userPassword: '' } });

  assert.equal((await user.put(`/files/${randomUUID()}`, bytes)).body.pages, 2);
});

const REFUSALS = [
  ['an empty file', 'unsupported_file_type', () => Buffer.alloc(0)],
  ['a PNG', 'unsupported_file_type', () => createImage().png().toBuffer()],
  ['a truncated JPEG', 'unreadable_file', async () => truncate(await createJpeg({ width: 2000, height: 2000 }))],
  ['a truncated PDF', 'unreadable_file', async () => truncate(await createPdf())],
  ['a PDF with no pages', 'unreadable_file', () => createPdf({ pageCount: 0 })],
  ['a PDF with a user password', 'password_required', () => createPdf({ encryption: { userPassword: 'user' } })],
  ['a PDF of 101 pages', 'too_many_pages', () => createPdf({ pageCount: 101 })],
  ['a JPEG of 51 megapixels', 'too_many_pixels', () => createJpeg({ width: 8500, height: 6000 })],
];

for (const [description, expectedCode, createBytes] of REFUSALS) {
  test(`refuses ${description} with ${expectedCode}`, async () => {
    const user = await server.signIn();

    const { status, body } = await user.put(`/files/${randomUUID()}`, await createBytes());

    assert.deepEqual([status, body.error?.code], [422, expectedCode]);
  });
}

test('refuses a declared size of 130 MB before any of it is sent', async () => {
  const request = startUpload(await server.signIn(), { 'Content-Length': 130 * BYTES_PER_MEGABYTE });
  request.flushHeaders();

  const { error } = await readEarlyResponse(request);

  assert.deepEqual([error.code, error.details.maxBodyBytes], ['body_too_large', MAX_FILE_BYTES]);
});

test('refuses a chunked body as soon as it passes the limit', async () => {
  const request = startUpload(await server.signIn());
  request.write(Buffer.alloc(MAX_FILE_BYTES + 1));

  assert.equal((await readEarlyResponse(request)).error.code, 'body_too_large');
});

test('keeps one object when an upload is repeated concurrently', async () => {
  const user = await server.signIn();
  const [path, bytes] = [`/files/${randomUUID()}`, await createJpeg()];
  const initialCount = (await listStoredPaths(server)).length;

  const responses = await Promise.all([user.put(path, bytes), user.put(path, bytes), user.put(path, bytes)]);
  server.clock.advance(HOUR);
  await purgeDeletedFiles(server.services);

  assert.deepEqual(
    responses.map(({ status }) => status),
    [200, 200, 200],
  );
  assert.equal((await listStoredPaths(server)).length, initialCount + 1);
  assert.deepEqual((await user.get(path)).body, bytes);
});

test('never replaces the bytes of a fileId', async () => {
  const user = await server.signIn();
  const fileId = await uploadFile(user);

  assert.equal((await user.put(`/files/${fileId}`, await createPdf())).body.error.code, 'file_id_in_use');
});

test('keeps the same fileId apart for two accounts', async () => {
  const [owner, otherUser] = [await server.signIn(), await server.signIn()];
  const bytes = await createJpeg();
  const fileId = await uploadFile(owner, bytes);

  assert.equal((await otherUser.get(`/files/${fileId}`)).status, 404);
  await otherUser.put(`/files/${fileId}`, await createPdf());
  assert.deepEqual((await owner.get(`/files/${fileId}`)).body, bytes);
});

test('encrypts a file at rest', async () => {
  const user = await server.signIn();
  const fileId = await uploadFile(user, await createPdf());

  const storedBytes = await readFile(await findStoredPath(user, fileId));

  assert.equal(storedBytes.includes('%PDF'), false);
  assert.equal(storedBytes.includes('endobj'), false);
});

test('answers 404 and alerts the operator when a restored database names an object that storage lacks', async () => {
  const user = await server.signIn();
  const fileId = await uploadFile(user);
  await rm(await findStoredPath(user, fileId));

  assert.equal((await user.get(`/files/${fileId}`)).status, 404);
  assert.ok(log.entries.some(({ msg }) => msg === 'stored file is missing'));
});
