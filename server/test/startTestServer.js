import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { createApiClient } from '../dev/createApiClient.js';
import { createTemporaryEnvironment } from '../dev/createTemporaryEnvironment.js';
import { startSmtpSink } from '../dev/mail/startSmtpSink.js';
import { findOrCreateAccount } from '../src/account/identities.js';
import { updateVipUntil } from '../src/account/queries.js';
import { createApp } from '../src/createApp.js';
import { createServices } from '../src/createServices.js';
import { createSession } from '../src/sessions/tokens.js';
import { parseSettings } from '../src/settings.js';
import { startServer } from '../src/startServer.js';
import { createTestClock } from './createTestClock.js';
import { waitUntil } from './waitUntil.js';

export function createEmail() {
  return `${randomUUID()}@example.test`;
}

/**
 * Starts the real server on a temporary database and a free port, with an SMTP sink and a movable clock.
 * `environment` adds settings, `createOverrides` replaces services, and `buildApp` replaces `createApp`.
 */
export async function startTestServer({ environment: extraEnvironment, createOverrides, buildApp = createApp } = {}) {
  const temporary = await createTemporaryEnvironment();
  const mails = [];
  const smtpSink = await startSmtpSink((mail) => mails.push(mail));
  const environment = { ...temporary.environment, SMTP_URL: smtpSink.url, LOG_LEVEL: 'error', ...extraEnvironment };
  const clock = createTestClock();
  const services = await createServices(parseSettings(environment), {
    clock,
    logger: pino({ level: environment.LOG_LEVEL }),
    ...(await createOverrides?.()),
  });
  const server = await startServer(services, buildApp(services));
  const url = `http://127.0.0.1:${server.port}`;

  /** Waits for a code to `recipient`, and removes that recipient's mail so that the next call waits for a new code. */
  async function readCode(recipient) {
    const isForRecipient = ({ to }) => to === recipient || `+${to.split('@')[0]}` === recipient;
    const { text } = await waitUntil(() => mails.findLast(isForRecipient));
    mails.splice(0, mails.length, ...mails.filter((mail) => !isForRecipient(mail)));
    assert.match(text, /\d{6}/);
    return text.match(/\d{6}/)[0];
  }

  /** Opens a session with no code. A new `email` creates an account. */
  async function signIn(email = createEmail(), { language = 'en', deviceName = 'Test device' } = {}) {
    const { accountId } = await findOrCreateAccount(services, { channel: 'email', recipient: email, language });
    const token = await createSession(services, { role: 'account', accountId, deviceName });
    return { accountId, email, token, ...createApiClient(url, token) };
  }

  return {
    url,
    environment,
    services,
    clock,
    mails,
    anonymous: createApiClient(url),
    readCode,
    signIn,
    grantPlan: (accountId, vipUntil = '2099-12-31') => updateVipUntil(services.database, accountId, vipUntil),
    async stop() {
      await server.stop();
      await smtpSink.stop();
      await temporary.remove();
    },
  };
}
