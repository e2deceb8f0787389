import { changeThread } from '../threads/changeThread.js';
import { findMessage } from './queries.js';

/**
 * Like `changeThread`, for a change that stores `messageId`. A retry returns the stored message and changes nothing.
 *
 * @param {import('../createServices.js').Services} services
 * @param {import('../threads/access.js').Viewer} author
 * @param {{ threadId: string, messageId: string }} identifiers
 * @param {Parameters<typeof changeThread>[3]} insertMessages
 * @returns {Promise<{ thread: import('../threads/schemas.js').Thread, message: import('./schemas.js').Message }>}
 */
export function appendMessage(services, author, { threadId, messageId }, insertMessages) {
  return changeThread(services, author, threadId, async (transaction, thread) => {
    // A stored message is published again, because the first attempt may have failed between commit and publication.
    const storedMessage = await findMessage(transaction, threadId, messageId);
    return storedMessage ? [storedMessage] : insertMessages(transaction, thread);
  });
}
