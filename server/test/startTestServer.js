import { pino } from 'pino';
import { createApiClient } from '../dev/createApiClient.js';
import { createDirectoryBlankSource } from '../dev/createDirectoryBlankSource.js';
import { createTemporaryEnvironment } from '../dev/createTemporaryEnvironment.js';
import { createTestLogins } from '../dev/createTestLogins.js';
import { seedScenario } from '../dev/demo/seedScenario.js';
import { startInbox } from '../dev/mail/startInbox.js';
import { startDevServer } from '../dev/startDevServer.js';
import { createServices } from '../src/createServices.js';
import { parseSettings } from '../src/settings.js';
import { startServer } from '../src/startServer.js';
import { createTestClock } from './createTestClock.js';
import { waitUntil } from './waitUntil.js';

async function startProductionServer({ environment, overrides }) {
  const inbox = await startInbox();
  const services = await createServices(parseSettings({ ...environment, SMTP_URL: inbox.smtpUrl }), {
    logger: pino({ level: environment.LOG_LEVEL }),
    blankSource: createDirectoryBlankSource(),
    ...overrides,
  });
  const server = await startServer(services);
  const url = `http://127.0.0.1:${server.port}`;
  return { ...createTestLogins(services, url), url, services, inbox, stop: () => server.stop().then(inbox.stop) };
}

/**
 * Starts the real server on a temporary database and a free port, with a mail inbox and a movable clock.
 * `environment` adds settings, and `createOverrides` replaces services.
 * `isDev` adds the stand-ins and demo offices of `npm run dev`.
 */
export async function startTestServer({ environment: extraEnvironment, createOverrides, isDev = false } = {}) {
  const temporary = await createTemporaryEnvironment();
  const environment = { ...temporary.environment, LOG_LEVEL: 'error', ...extraEnvironment };
  const clock = createTestClock();
  const overrides = { clock, ...(await createOverrides?.()) };
  const server = await (isDev ? startDevServer : startProductionServer)({ environment, overrides });
  const { mails } = server.inbox;

  /** Waits until the latest code to `recipient` is one that has not been read. */
  async function readCode(recipient) {
    const hasCode = ({ to, code }) => code && (to === recipient || `+${to.split('@')[0]}` === recipient);
    const mail = await waitUntil(() => [mails.findLast(hasCode)].find((latestMail) => !latestMail?.isRead));
    mail.isRead = true;
    return mail.code;
  }

  return {
    ...server,
    environment: { ...environment, SMTP_URL: server.inbox.smtpUrl },
    clock,
    mails,
    anonymous: createApiClient(server.url),
    readCode,
    seedScenario: (accountId, options) => seedScenario(server.services, { accountId, ...options }),
    stop: () => server.stop().then(temporary.remove),
  };
}
