import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { decodeJwt } from 'jose';
import { createEmail } from '../../dev/createTestLogins.js';
import { setUpTestServer } from '../../test/setUpTestServer.js';
import { insertStaff } from '../staff/queries.js';
import { MINUTE } from '../time.js';

function createSignInClient(server, pathPrefix = '/auth') {
  const createBody = (recipient) => ({
    channel: /[@＠]/.test(recipient) ? 'email' : 'phone',
    recipient,
    language: 'vi',
  });
  return {
    requestCode: (recipient, headers) => server.anonymous.post(`${pathPrefix}/codes`, createBody(recipient), headers),
    submitCode: (recipient, code) =>
      server.anonymous.post(`${pathPrefix}/sessions`, { ...createBody(recipient), code, deviceName: 'Pixel 8' }),
  };
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

describe('with an SMS gateway', () => {
  const server = setUpTestServer({ environment: { SMS_GATEWAY_DOMAIN: 'sms.example.test' } });
  const { requestCode, submitCode } = createSignInClient(server);
  const staffClient = createSignInClient(server, '/auth/staff');

  async function receiveCode(email = createEmail()) {
    await requestCode(email);
    return { email, code: await server.readCode(email) };
  }

  test('creates an account in the chosen language at the first sign-in', async () => {
    const { email, code } = await receiveCode();

    const { body } = await submitCode(email, code);

    assert.equal(body.isNewAccount, true);
    assert.deepEqual([body.account.email, body.account.language, body.account.tier], [email, 'vi', 'free']);
    assert.equal(decodeJwt(body.token).sub, body.account.id);
  });

  test('writes the mail in the chosen language', async () => {
    await requestCode(createEmail());

    assert.match(server.mails.at(-1).subject, /^Mã xác nhận Sorotta của bạn: \d{6}$/);
  });

  test('finds the same account however the address and code are typed', async () => {
    const user = await server.signIn('linh@example.test');
    await requestCode(' Ｌinh＠Example.TEST ');
    const code = await server.readCode(user.email);
    const devanagariCode = code.replace(/\d/g, (digit) => '०१२३४५६७८९'[digit]);

    const { body } = await submitCode('LINH@example.test', ` ${devanagariCode} `);

    assert.deepEqual([body.account.id, body.isNewAccount], [user.accountId, false]);
  });

  test('signs in by phone through the gateway', async () => {
    await requestCode('090-1234-5678');
    assert.equal(server.mails.at(-1).to, '819012345678@sms.example.test');

    const { body } = await submitCode('+81 90 1234 5678', await server.readCode('+819012345678'));

    assert.equal(body.account.identities[0].recipient, '+819012345678');
  });

  test('gives the same reply for a known and an unknown address', async () => {
    const user = await server.signIn();

    for (const email of [user.email, createEmail()]) {
      assert.deepEqual((await requestCode(email)).body, { recipient: email, expiresInSeconds: 600 });
    }
  });

  test('stores neither the code nor the recipient', async () => {
    const { email, code } = await receiveCode();

    const rows = await server.services.database.query('SELECT key, code_hash FROM sign_in_codes');

    assert.ok(rows.length > 0);
    assert.doesNotMatch(JSON.stringify(rows), new RegExp(`${code}|${email}`));
  });

  test('accepts a code once, even from parallel requests', async () => {
    const { email, code } = await receiveCode();

    const responses = await Promise.all([submitCode(email, code), submitCode(email, code)]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 400]);
  });

  test('rejects a code after 10 minutes', async () => {
    const { email, code } = await receiveCode();
    server.clock.advance(10 * MINUTE);

    assert.equal((await submitCode(email, code)).body.error.code, 'code_expired');
  });

  test('rejects the right code after five wrong attempts', async () => {
    const { email, code } = await receiveCode();
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
      assert.equal((await submitCode(email, getWrongCode(code))).body.error.code, 'invalid_code');
    }

    assert.equal((await submitCode(email, code)).body.error.code, 'code_expired');
  });

  test('limits one recipient to five codes in 15 minutes', async () => {
    const email = createEmail();
    await Promise.all(Array.from({ length: 5 }, () => requestCode(email)));

    const response = await requestCode(email);
    assert.equal(response.body.error.code, 'rate_limited');
    assert.ok(Number(response.headers.get('retry-after')) > 0);

    server.clock.advance(15 * MINUTE);
    assert.equal((await requestCode(email)).status, 200);
  });

  test('signs in a staff member', async () => {
    const email = createEmail();
    await insertStaff(server.services.database, { name: 'Sato', email, language: 'ja' });
    await staffClient.requestCode(email);

    const { body } = await staffClient.submitCode(email, await server.readCode(email));

    assert.deepEqual([body.staff.name, decodeJwt(body.token).role], ['Sato', 'advisor']);
  });

  test('does not reveal that an address is not a staff member', async () => {
    const email = createEmail();

    assert.equal((await staffClient.requestCode(email)).status, 200);
    assert.equal((await staffClient.submitCode(email, 'x')).body.error.code, 'invalid_code');
  });

  test("rejects an applicant's code at the staff sign-in", async () => {
    const { email, code } = await receiveCode();
    await insertStaff(server.services.database, { name: 'Sato', email, language: 'ja' });

    assert.equal((await staffClient.submitCode(email, code)).status, 400);
  });
});

describe('with no SMS gateway and a failing mail server', () => {
  const server = setUpTestServer({
    environment: { SIGN_IN_CLIENT_LIMIT: '2', TRUSTED_PROXY_COUNT: '1', LOG_LEVEL: 'silent' },
    createOverrides: () => ({ mailer: { sendMail: () => Promise.reject(new Error('SMTP 550')) } }),
  });
  const { requestCode } = createSignInClient(server);

  async function getStatuses(forwardedAddresses) {
    const statuses = [];
    for (const address of forwardedAddresses) {
      statuses.push((await requestCode(createEmail(), { 'X-Forwarded-For': address })).status);
    }
    return statuses;
  }

  test('does not offer phone sign-in', async () => {
    assert.deepEqual((await server.anonymous.get('/auth/channels')).body, { channels: ['email'] });
    assert.equal((await requestCode('09012345678')).body.error.code, 'channel_unavailable');
  });

  test('reports a failed delivery', async () => {
    assert.equal((await requestCode(createEmail())).body.error.code, 'code_delivery_failed');
  });

  test('limits a client by the address that the trusted proxy appended', async () => {
    const statuses = await getStatuses(['a, 192.0.2.1', 'b, 192.0.2.1', 'c, 192.0.2.1', '192.0.2.2']);

    assert.deepEqual(statuses, [502, 502, 429, 502]);
  });

  test('limits an IPv6 client by its /64 prefix', async () => {
    const statuses = await getStatuses(['2001:db8::1', '2001:db8::2', '2001:db8:0:0:5::3', '2001:db8:0:1::1']);

    assert.deepEqual(statuses, [502, 502, 429, 502]);
  });
});
