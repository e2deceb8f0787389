import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { DEMO_STAFF_EMAILS } from './offices.js';

const DEMO_QUOTE = { quoteJpy: 44_000, text: 'Demo quote: we check your set and file it for you.' };

/**
 * Runs a demo office as an ordinary console client. It echoes each message, and posts a canned quote once the free
 * messages are used up.
 *
 * @param {Pick<import('../startDevServer.js').DevServer, 'url' | 'signInStaff' | 'services'>} server
 * @returns {Promise<{ stop: () => void }>}
 */
export async function startStandInOffice({ url, signInStaff, services }) {
  const logFailure = (error) => services.logger.warn({ err: error }, 'stand-in office failed');
  let staff;
  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    auth: async (provideAuth) => {
      staff = await signInStaff(DEMO_STAFF_EMAILS.standIn).catch(logFailure);
      provideAuth({ token: staff?.token });
    },
  });

  async function replyToMessage({ message, thread }) {
    if (message.sender !== 'user' || !message.text) {
      return;
    }
    await socket.emitWithAck('message:send', { threadId: thread.id, text: message.text });
    if (thread.lockReason === 'awaiting_quote' && !thread.openQuoteId) {
      await staff.post(`/threads/${thread.id}/quotes`, { messageId: randomUUID(), ...DEMO_QUOTE });
    }
  }

  socket.on('message:new', (event) => replyToMessage(event).catch(logFailure));
  // The server closes the socket when the staff session expires, and the client does not reconnect by itself then.
  socket.on('disconnect', (reason) => reason === 'io server disconnect' && socket.connect());
  await new Promise((resolve) => socket.once('connect', resolve));
  return { stop: () => socket.disconnect() };
}
