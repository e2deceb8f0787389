import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { createApiClient } from '../app/services/api/createApiClient.js';
import { downloadBytes } from '../app/services/api/downloadBytes.js';

/** Starts a loopback server whose requests the test answers one by one. */
async function connectClient(context) {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  context.after(() => server.close().closeAllConnections());
  const session = { token: 'first', unauthorizedCodes: [] };
  const api = createApiClient({
    apiUrl: `http://127.0.0.1:${server.address().port}`,
    getToken: () => session.token,
    onUnauthorized: ({ code }) => session.unauthorizedCodes.push(code),
  });
  return { api, session, receiveRequest: () => once(server, 'request') };
}

/** Starts a download whose first bytes arrive after 14 seconds. */
async function startSlowDownload(context) {
  const { api, receiveRequest } = await connectClient(context);
  context.mock.timers.enable({ apis: ['setTimeout'] });
  let onDownloadProgress;
  const progressPromise = new Promise((resolve) => (onDownloadProgress = resolve));
  const call = api.get('/files/1', { responseType: 'arraybuffer', onDownloadProgress });
  const [, response] = await receiveRequest();

  context.mock.timers.tick(14_000);
  response.write('first ');
  await progressPromise;
  return { call, response };
}

function respondWithError(response, status, code) {
  response
    .writeHead(status, { 'Content-Type': 'application/json' })
    .end(JSON.stringify({ error: { code, message: code } }));
}

test('times out after 15 seconds without a response', async (context) => {
  const { api, receiveRequest } = await connectClient(context);
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const call = api.get('/account');
  await receiveRequest();

  context.mock.timers.tick(15_000);

  await assert.rejects(call, { code: 'timeout', isRetryable: true });
});

test('lets a transfer pass 15 seconds while bytes keep arriving', async (context) => {
  const { call, response } = await startSlowDownload(context);

  context.mock.timers.tick(14_000);
  response.end('second');

  assert.equal(new TextDecoder().decode((await call).data), 'first second');
});

test("sends the bearer token and only a view's own bytes", async (context) => {
  const { api, receiveRequest } = await connectClient(context);

  const call = api.put('/files/1', Uint8Array.of(1, 2, 3, 4).subarray(1, 3), {
    headers: { 'Content-Type': 'image/jpeg' },
  });

  const [request, response] = await receiveRequest();
  assert.equal(request.headers.authorization, 'Bearer first');
  assert.deepEqual([...(await buffer(request))], [2, 3]);
  response.end();
  await call;
});

test("reads the server's error code from a failed download", async (context) => {
  const { api, session, receiveRequest } = await connectClient(context);
  const call = downloadBytes(api, '/files/1');

  respondWithError((await receiveRequest())[1], 401, 'session_revoked');

  await assert.rejects(call, { code: 'session_revoked', isRetryable: false });
  assert.deepEqual(session.unauthorizedCodes, ['session_revoked']);
});

test('downloads the bytes of a response that arrives in parts', async (context) => {
  const { api, receiveRequest } = await connectClient(context);
  const fileBytes = new Uint8Array(randomBytes(1_000_000));
  const call = downloadBytes(api, '/files/1');

  const [request, response] = await receiveRequest();
  response.end(fileBytes);

  assert.equal(request.headers.authorization, 'Bearer first');
  assert.deepEqual(await call, fileBytes);
});

test('rejects a download whose connection closes before the last byte', async (context) => {
  const { api, receiveRequest } = await connectClient(context);
  const call = downloadBytes(api, '/files/1');

  const [, response] = await receiveRequest();
  response.writeHead(200, { 'Content-Length': 100 }).write('first', () => response.destroy());

  await assert.rejects(call, { code: 'network_unavailable', isRetryable: true });
});

test('times out 15 seconds after a download stalls', async (context) => {
  const { call } = await startSlowDownload(context);

  context.mock.timers.tick(15_000);

  await assert.rejects(call, { code: 'timeout', isRetryable: true });
});

test('ignores a 401 for a token that has since been replaced', async (context) => {
  const { api, session, receiveRequest } = await connectClient(context);
  const call = api.get('/account');
  const [, response] = await receiveRequest();

  session.token = 'second';
  respondWithError(response, 401, 'session_expired');

  await assert.rejects(call, { status: 401 });
  assert.deepEqual(session.unauthorizedCodes, []);
});

test("treats a proxy's error page as a retryable server error", async (context) => {
  const { api, receiveRequest } = await connectClient(context);
  const call = api.get('/account');

  (await receiveRequest())[1].writeHead(502, { 'Content-Type': 'text/html' }).end('<h1>Bad Gateway</h1>');

  await assert.rejects(call, { code: 'server_error', isRetryable: true });
});
