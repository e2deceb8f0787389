import { ApiError, createNotFoundError } from '../http/ApiError.js';
import { changeThread } from '../threads/changeThread.js';
import { updateThreadQuote } from '../threads/queries.js';
import { appendMessage } from './appendMessage.js';
import { findMessage, findQuoteAcceptance, insertMessage } from './queries.js';

/**
 * @typedef {import('../createServices.js').Services} Services
 * @typedef {import('../sessions/queries.js').Session} Session
 * @typedef {{ thread: import('../threads/schemas.js').Thread, message: import('./schemas.js').Message }} Result
 */

/**
 * Posts a quote, which replaces the thread's open one.
 *
 * @param {Services} services
 * @param {Session} session
 * @param {{ threadId: string, messageId: string, quoteJpy: number, text: string }} request
 * @returns {Promise<Result>}
 */
export function postQuote(services, session, request) {
  const { messageId, quoteJpy, text } = request;
  return appendMessage(services, session, request, async (transaction, thread) => {
    await updateThreadQuote(transaction, { ...thread, openQuoteId: messageId });
    const quote = { id: messageId, sender: 'office', kind: 'quote', text, quoteJpy, sentAt: services.clock.now() };
    return [await insertMessage(transaction, thread, quote)];
  });
}

/**
 * Accepts the thread's open quote, which lifts the limit on messages and allows photos. A retry changes nothing.
 *
 * @param {Services} services
 * @param {Session} session
 * @param {{ threadId: string, messageId: string }} request `messageId` is the quote that the user saw.
 * @returns {Promise<Result>}
 */
export function acceptQuote(services, session, { threadId, messageId }) {
  return changeThread(services, session, threadId, async (transaction, thread) => {
    const quote = await findMessage(transaction, threadId, messageId);
    if (quote?.kind !== 'quote') {
      throw createNotFoundError('messageId', messageId);
    }
    const storedAcceptance = await findQuoteAcceptance(transaction, quote);
    if (storedAcceptance) {
      return [storedAcceptance];
    }
    if (thread.openQuoteId !== messageId) {
      throw new ApiError(409, 'quote_closed', `messageId ${messageId} was closed by a newer quote or a withdrawal`);
    }
    await updateThreadQuote(transaction, { id: threadId, openQuoteId: null, hasAcceptedQuote: true });
    const acceptance = {
      sender: 'user',
      kind: 'quoteAccepted',
      quoteJpy: quote.quoteJpy,
      details: { quoteId: messageId },
    };
    return [await insertMessage(transaction, thread, { ...acceptance, sentAt: services.clock.now() })];
  });
}
