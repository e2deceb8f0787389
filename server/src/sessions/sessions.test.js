import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { createApiClient } from '../../dev/createApiClient.js';
import { connectSocket } from '../../test/connectSocket.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';
import { disconnectStaleSockets } from '../realtime/acceptSockets.js';
import { DAY } from '../time.js';

const server = setUpTestServer();

async function getErrorCode(token) {
  return (await createApiClient(server.url, token).get('/account')).body.error?.code;
}

test('lists the devices of the account, the current one first', async () => {
  const phone = await server.signIn(undefined, { deviceName: 'Phone' });
  await server.signIn(phone.email, { deviceName: 'Tablet' });
  await server.signIn();

  const { body } = await phone.get('/sessions');

  assert.deepEqual(
    body.sessions.map(({ deviceName, isCurrent }) => `${deviceName} ${isCurrent}`),
    ['Phone true', 'Tablet false'],
  );
});

test('revoking a session refuses its token and closes its socket', async () => {
  const phone = await server.signIn();
  const tablet = await server.signIn(phone.email);
  const socket = await connectSocket(server.url, tablet.token);

  await phone.delete(`/sessions/${decodeJwt(tablet.token).sid}`);

  await socket.waitForEvent('session:revoked');
  await socket.waitForDisconnect();
  assert.equal(await getErrorCode(tablet.token), 'session_revoked');
  assert.equal(await getErrorCode(phone.token), undefined);
  await assert.rejects(connectSocket(server.url, tablet.token), { code: 'session_revoked' });
});

test('signing out revokes the current session', async () => {
  const user = await server.signIn();

  await user.delete('/session');

  assert.equal(await getErrorCode(user.token), 'session_revoked');
});

test('refuses a token that this server did not sign', async () => {
  const claims = decodeJwt((await server.signIn()).token);
  const foreignToken = await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(new Uint8Array(32));

  assert.equal(await getErrorCode(foreignToken), 'unauthenticated');
  assert.equal(await getErrorCode(new UnsecuredJWT(claims).encode()), 'unauthenticated');
});

test('a renewed token outlives the original', async () => {
  const user = await server.signIn();
  server.clock.advance(100 * DAY);
  const { body } = await user.post('/session/renewal');
  server.clock.advance(100 * DAY);

  assert.equal(await getErrorCode(user.token), 'session_expired');
  assert.equal(await getErrorCode(body.token), undefined);
});

test('closes the socket of an expired session without reporting a revocation', async () => {
  const socket = await connectSocket(server.url, (await server.signIn()).token);
  server.clock.advance(181 * DAY);

  await disconnectStaleSockets(server.services);

  await socket.waitForDisconnect();
  assert.deepEqual(socket.getEvents('session:revoked'), []);
});
