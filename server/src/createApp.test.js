import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLogRecorder } from '../test/createLogRecorder.js';
import { setUpTestServer } from '../test/setUpTestServer.js';

const CONSOLE_ORIGIN = 'https://console.example.test';
const log = createLogRecorder();
const server = setUpTestServer({
  environment: { CORS_ORIGINS: `${CONSOLE_ORIGIN}/, https://other.example.test` },
  createOverrides: () => ({ logger: log.logger }),
});

const INVALID_BODIES = [
  ['no body', undefined, undefined],
  ['a missing property', { channel: 'email' }, undefined],
  ['malformed JSON', Buffer.from('{"channel":'), { 'Content-Type': 'application/json' }],
  ['another media type', Buffer.from('channel=email'), { 'Content-Type': 'text/plain' }],
];

for (const [description, body, headers] of INVALID_BODIES) {
  test(`answers ${description} with validation_failed`, async () => {
    assert.equal((await server.anonymous.post('/auth/codes', body, headers)).body.error.code, 'validation_failed');
  });
}

test('refuses a JSON body past the limit', async () => {
  const { status, body } = await server.anonymous.post('/auth/codes', { recipient: 'a'.repeat(100_000) });

  assert.deepEqual([status, body.error.code], [413, 'body_too_large']);
});

test('answers an unknown path in the error shape, with security headers', async () => {
  const { body, headers } = await server.anonymous.get('/unknown');

  assert.equal(body.error.code, 'not_found');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.match(headers.get('content-security-policy'), /default-src 'none'/);
  assert.match(headers.get('strict-transport-security'), /max-age/);
});

test('allows only the configured origins', async () => {
  const getAllowedOrigin = async (origin) => {
    const { headers } = await server.anonymous.get('/account', undefined, { Origin: origin });
    return headers.get('access-control-allow-origin');
  };

  assert.equal(await getAllowedOrigin(CONSOLE_ORIGIN), CONSOLE_ORIGIN);
  assert.equal(await getAllowedOrigin('https://unlisted.example.test'), null);
});

test('is healthy but not ready while the database fails', async (context) => {
  assert.equal((await server.anonymous.get('/ready')).status, 200);
  context.mock.method(server.services.database, 'query', () => Promise.reject(new Error('Connection terminated')));

  assert.equal((await server.anonymous.get('/ready')).status, 503);
  assert.equal((await server.anonymous.get('/health')).status, 200);
});

test('logs no personal data, even from an error that quotes it', async (context) => {
  const email = 'nguyen@example.test';
  const user = await server.signIn(email);
  context.mock.method(server.services.mailer, 'sendMail', () => Promise.reject(new Error(`550 <${email}>\nunknown`)));

  await server.anonymous.post('/auth/codes', { channel: 'email', recipient: email, language: 'en' });
  await user.get(`/files/${user.accountId}?name=nguyen`);

  const output = JSON.stringify(log.entries);
  assert.match(output, /code delivery failed.*\/files\/:fileId/);
  assert.doesNotMatch(output, new RegExp(`nguyen|${user.accountId}|${user.token}`));
});
