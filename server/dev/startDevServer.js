import { networkInterfaces } from 'node:os';
import { pino } from 'pino';
import { createServices } from '../src/createServices.js';
import { createMailer } from '../src/mail/createMailer.js';
import { parseSettings } from '../src/settings.js';
import { createCodeSenders } from '../src/sign-in/createCodeSenders.js';
import { startServer } from '../src/startServer.js';
import { createDevApp } from './createDevApp.js';
import { createDirectoryBlankSource } from './createDirectoryBlankSource.js';
import { createTestLogins } from './createTestLogins.js';
import { seedDemoOffices } from './demo/offices.js';
import { startStandInOffice } from './demo/startStandInOffice.js';
import { startInbox } from './mail/startInbox.js';

const DEV_SETTINGS = {
  MAIL_FROM: 'Sorotta <no-reply@sorotta.test>',
  SIGN_IN_CLIENT_LIMIT: '10000',
  SIGN_IN_RECIPIENT_LIMIT: '100',
};

/**
 * @typedef {import('./createTestLogins.js').TestLogins & {
 *   url: string,
 *   port: number,
 *   services: import('../src/createServices.js').Services,
 *   inbox: import('./mail/startInbox.js').Inbox,
 *   stop: () => Promise<void>,
 * }} DevServer
 */

function isLocalOrigin(origin) {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries.map(({ address }) => address));
  return URL.canParse(origin) && ['localhost', ...addresses].includes(new URL(origin).hostname);
}

function createFakePhoneSender(inbox) {
  return {
    sendCode: async ({ recipient, code }) => inbox.addMail({ to: recipient, subject: 'SMS', text: `Sorotta: ${code}` }),
  };
}

/**
 * Starts the real server with the development stand-ins and the demo offices. It contacts no outside host.
 *
 * @param {object} options
 * @param {Record<string, string | undefined>} options.environment Names an existing database.
 * @param {Partial<import('../src/createServices.js').Services>} [options.overrides]
 * @param {(mail: import('./mail/startInbox.js').InboxMail) => void} [options.onMail]
 * @returns {Promise<DevServer>}
 */
export async function startDevServer({ environment, overrides, onMail }) {
  const inbox = await startInbox(onMail);
  const settings = parseSettings({ ...DEV_SETTINGS, ...environment, SMTP_URL: inbox.smtpUrl });
  const services = await createServices(settings, {
    logger: pino({ level: environment.LOG_LEVEL || 'warn' }),
    codeSenders: { ...createCodeSenders(createMailer(settings)), phone: createFakePhoneSender(inbox) },
    blankSource: createDirectoryBlankSource(environment.FORM_DIRECTORY),
    isOriginAllowed: isLocalOrigin,
    ...overrides,
  });
  await seedDemoOffices(services.database);

  const server = await startServer(services, createDevApp(services));
  const url = `http://127.0.0.1:${server.port}`;
  const logins = createTestLogins(services, url);
  const standInOffice = await startStandInOffice({ ...logins, url, services });

  async function stop() {
    standInOffice.stop();
    await server.stop();
    await inbox.stop();
  }

  return { ...logins, url, port: server.port, services, inbox, stop };
}
