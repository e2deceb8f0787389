import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { createApiClient } from '../dev/createApiClient.js';
import { createEmail, createTestLogins } from '../dev/createTestLogins.js';
import { startServerProcess } from '../dev/startServerProcess.js';
import { createPdf, uploadFile } from '../test/files.js';
import { createOffice, createUser } from '../test/participants.js';
import { setUpTestServer } from '../test/setUpTestServer.js';

describe('two processes on one database', () => {
  const server = setUpTestServer();
  let peer;
  before(async () => {
    const peerProcess = await startServerProcess(server.environment);
    peer = { ...server, ...peerProcess, ...createTestLogins(server.services, peerProcess.url) };
  });
  after(() => peer.stop('SIGKILL'));

  test('deliver messages to each other, including one too large for NOTIFY', async () => {
    const [user, office] = [await createUser(server), await createOffice(peer)];
    const { id: threadId } = await user.grantConsent(office);
    const longText = '在'.repeat(4000);

    await user.sendMessage(threadId, 'Hello');
    await office.sendMessage(threadId, longText);

    assert.ok(await office.socket.waitForEvent('message:new', ({ message }) => message.text === 'Hello'));
    assert.ok(await user.socket.waitForEvent('message:new', ({ message }) => message.text === longText));
  });

  test('share the free message count', async () => {
    const user = await createUser(server);
    const devices = [user, await createUser(peer, user.email)];
    const { id: threadId } = await user.grantConsent(await createOffice(server));

    const results = await Promise.all(
      [...devices, ...devices, ...devices].map((device) => device.sendMessage(threadId, 'Hi')),
    );

    assert.equal(results.filter(({ error }) => !error).length, 3);
  });

  test('share rate limits', async () => {
    const body = { channel: 'email', recipient: createEmail(), language: 'en' };
    const clients = Array.from({ length: 8 }, (_, index) => createApiClient([server, peer][index % 2].url));

    const responses = await Promise.all(clients.map((client) => client.post('/auth/codes', body)));

    assert.equal(responses.filter(({ status }) => status === 200).length, 5);
  });

  test('share files', async () => {
    const user = await peer.signIn();
    const bytes = await createPdf();

    const fileId = await uploadFile(user, bytes);

    assert.deepEqual((await createApiClient(server.url, user.token).get(`/files/${fileId}`)).body, bytes);
  });

  test("close each other's sockets on a revocation", async () => {
    const user = await createUser(peer);

    await createApiClient(server.url, user.token).delete('/session');

    await user.socket.waitForDisconnect();
    assert.equal((await user.get('/account')).status, 401);
  });
});
