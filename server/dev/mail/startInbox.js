import { once } from 'node:events';
import { createAdaptorServer } from '@hono/node-server';
import { Hono } from 'hono';
import { renderInboxPage } from './renderInboxPage.js';
import { startSmtpSink } from './startSmtpSink.js';

const MAX_MAIL_COUNT = 200;
const LOOPBACK_HOSTNAMES = ['127.0.0.1', 'localhost'];

/**
 * @typedef {import('./startSmtpSink.js').Mail & { code?: string, receivedAt: Date }} InboxMail
 * @typedef {object} Inbox
 * @property {string} smtpUrl
 * @property {string} pageUrl
 * @property {InboxMail[]} mails Oldest first.
 * @property {(mail: import('./startSmtpSink.js').Mail) => void} addMail
 * @property {() => Promise<void>} stop
 */

/**
 * Starts an SMTP sink and a page that lists its mail, each on a free loopback port.
 *
 * @param {(mail: InboxMail) => void} [onMail]
 * @returns {Promise<Inbox>}
 */
export async function startInbox(onMail) {
  const mails = [];

  function addMail(mail) {
    mails.push({ ...mail, code: mail.text.match(/\b\d{6}\b/)?.[0], receivedAt: new Date() });
    mails.splice(0, mails.length - MAX_MAIL_COUNT);
    onMail?.(mails.at(-1));
  }

  const app = new Hono().get('/', (context) => {
    // A web page whose hostname resolves to 127.0.0.1 must not read sign-in codes.
    const isLoopbackHost = LOOPBACK_HOSTNAMES.includes(new URL(context.req.url).hostname);
    return isLoopbackHost ? context.html(renderInboxPage(mails)) : context.notFound();
  });
  const pageServer = createAdaptorServer({ fetch: app.fetch });
  await once(pageServer.listen(0, '127.0.0.1').unref(), 'listening');
  const smtpSink = await startSmtpSink(addMail);

  return {
    smtpUrl: smtpSink.url,
    pageUrl: `http://127.0.0.1:${pageServer.address().port}`,
    mails,
    addMail,
    async stop() {
      pageServer.close().closeAllConnections();
      await smtpSink.stop();
    },
  };
}
