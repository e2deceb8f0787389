import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** @typedef {{ to: string, subject?: string, text: string }} Mail */

/**
 * Starts an SMTP server on a free loopback port. It passes every mail to `onMail` and relays nothing.
 *
 * @param {(mail: Mail) => void} onMail
 * @returns {Promise<{ url: string, stop: () => Promise<void> }>}
 */
export async function startSmtpSink(onMail) {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject, text }) => {
        envelope.rcptTo.forEach(({ address }) => onMail({ to: address, subject, text }));
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${listener.address().port}`,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
