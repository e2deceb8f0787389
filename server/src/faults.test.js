import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { test } from 'node:test';
import { createApiClient } from '../dev/createApiClient.js';
import { startServerProcess } from '../dev/startServerProcess.js';
import { connectSocket } from '../test/connectSocket.js';
import { createJpeg, listStoredPaths } from '../test/files.js';
import { createEngagedCase } from '../test/participants.js';
import { setUpTestServer } from '../test/setUpTestServer.js';
import { waitUntil } from '../test/waitUntil.js';
import { purgeDeletedFiles } from './files/deleteFiles.js';
import { HOUR } from './time.js';

const CLIENT_COUNT = 4;
const ROUND_COUNT = 15;

const server = setUpTestServer({ environment: { LOG_LEVEL: 'silent' } });
const photoBytes = await createJpeg();

async function startPeer(context) {
  const peer = await startServerProcess(server.environment);
  context.after(() => peer.stop('SIGKILL'));
  return peer;
}

function dropDatabaseConnections() {
  return server.services.database.query(
    'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()',
  );
}

/** Retries `sendRequest` across `urls` while the failure is a lost connection or a 503, as the app does. */
function sendWithRetry(urls, sendRequest) {
  let attemptCount = 0;
  return waitUntil(async () => {
    const result = await sendRequest(urls[attemptCount++ % urls.length]).catch(() => undefined);
    assert.ok([undefined, 'service_unavailable'].includes(result?.error?.code), result?.error?.message);
    return result && !result.error;
  });
}

async function writeRound(urls, { user, caseId, threadId }, value) {
  const [mutationId, fileId, messageId] = [randomUUID(), randomUUID(), randomUUID()];
  const mutation = {
    mutationId,
    type: 'setValue',
    entity: 'answer',
    entityId: caseId,
    key: value,
    value,
    source: 'typed',
    baseRevision: 0,
  };
  const callApi = (method, path, body) =>
    sendWithRetry(urls, async (url) => (await createApiClient(url, user.token)[method](path, body)).body);

  await callApi('post', '/sync', { deviceId: randomUUID(), cursor: 0, mutations: [mutation] });
  await callApi('put', `/files/${fileId}`, photoBytes);
  await sendWithRetry(urls, async (url) => {
    const socket = await connectSocket(url, user.token);
    return socket.emit('message:send', { threadId, messageId, text: value, photoKey: fileId });
  });
}

async function startPartialUpload(url, { token }, fileId) {
  const headers = { Authorization: `Bearer ${token}`, 'Content-Length': photoBytes.length, Expect: '100-continue' };
  const request = createRequest(`${url}/files/${fileId}`, { method: 'PUT', headers });
  await once(request, 'continue');
  request.write(photoBytes.subarray(0, 100));
  return { response: once(request, 'response'), finish: () => request.end(photoBytes.subarray(100)) };
}

test('loses and doubles no write when, under load, connections are dropped and a process is killed', async (context) => {
  const peer = await startPeer(context);
  const clients = await Promise.all(Array.from({ length: CLIENT_COUNT }, () => createEngagedCase(server)));
  const values = Array.from({ length: ROUND_COUNT }, (_, index) => `round${index}`);
  const faults = {
    8: dropDatabaseConnections,
    20: dropDatabaseConnections,
    32: () => peer.stop('SIGKILL'),
    44: dropDatabaseConnections,
  };
  let finishedRoundCount = 0;

  await Promise.all(
    clients.map(async (client) => {
      for (const value of values) {
        await writeRound([peer.url, server.url], client, value);
        await faults[++finishedRoundCount]?.();
      }
    }),
  );

  for (const { user, threadId } of clients) {
    const { answers } = (await user.synchronize()).changes;
    const messages = (await user.listMessages(threadId)).filter(({ text }) => text.startsWith('round'));
    assert.equal(answers.filter(({ value }) => values.includes(value)).length, ROUND_COUNT);
    assert.deepEqual(
      messages.map(({ text }) => text),
      values,
    );
    for (const { photoKey } of messages) {
      assert.deepEqual((await user.get(`/files/${photoKey}`)).body, photoBytes);
    }
  }
  await purgeDeletedFiles({ ...server.services, clock: { now: () => new Date(Date.now() + 2 * HOUR) } });
  const { count: fileCount } = await server.services.database.queryOne('SELECT count(*) FROM files');
  assert.equal((await listStoredPaths(server)).length, fileCount);
});

test('after each database outage, sockets are closed so that they catch up, and events flow again', async (context) => {
  const peer = await startPeer(context);
  const { user, office, threadId } = await createEngagedCase(server);
  let socket = await connectSocket(peer.url, user.token);

  for (const quoteJpy of [1000, 2000]) {
    await dropDatabaseConnections();
    await socket.waitForDisconnect();
    socket = await connectSocket(peer.url, user.token);
    await office.post(`/threads/${threadId}/quotes`, { messageId: randomUUID(), quoteJpy });

    assert.equal((await socket.waitForEvent('quote:new')).message.quoteJpy, quoteJpy);
  }
  assert.equal(await peer.stop(), 0);
});

test('an upload that a killed process interrupted can be repeated', async (context) => {
  const [peer, user, fileId] = [await startPeer(context), await server.signIn(), randomUUID()];
  const upload = await startPartialUpload(peer.url, user, fileId);

  await Promise.all([assert.rejects(upload.response), peer.stop('SIGKILL')]);

  assert.equal((await user.get(`/files/${fileId}`)).status, 404);
  assert.equal((await user.put(`/files/${fileId}`, photoBytes)).status, 200);
});

test('SIGTERM closes sockets, lets a request in progress finish, and exits with 0', async (context) => {
  const [peer, user] = [await startPeer(context), await server.signIn()];
  const socket = await connectSocket(peer.url, user.token);
  const upload = await startPartialUpload(peer.url, user, randomUUID());

  const exit = peer.stop();
  await socket.waitForDisconnect();
  upload.finish();

  const [response] = await upload.response;
  assert.equal(response.resume().statusCode, 200);
  assert.equal(await exit, 0);
});
