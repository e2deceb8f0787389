import { createTransport } from 'nodemailer';
import { SECOND } from '../time.js';

// Below the app's 15-second request timeout, so that the user sees the delivery failure itself.
const SMTP_TIMEOUT = 10 * SECOND;

/** @typedef {{ sendMail: (mail: { to: string, subject?: string, text: string }) => Promise<void> }} Mailer */

/**
 * @param {import('../settings.js').Settings} settings
 * @returns {Mailer}
 */
export function createMailer(settings) {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: SMTP_TIMEOUT,
    greetingTimeout: SMTP_TIMEOUT,
    socketTimeout: SMTP_TIMEOUT,
  });
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from: settings.MAIL_FROM, to: { name: '', address: to }, subject, text });
    },
  };
}
