import { publishThread } from './publishThread.js';
import { lockThread } from './queries.js';

/** @typedef {import('../messages/schemas.js').Message} Message */

/**
 * Runs `applyChange` in a transaction that holds the thread's lock, then publishes the result.
 *
 * @param {import('../createServices.js').Services} services
 * @param {import('./access.js').Viewer} author
 * @param {string} threadId
 * @param {(transaction: import('../database/createDatabase.js').Queryable, thread: import('./queries.js').ThreadRow)
 *   => Promise<Message[] | void>} applyChange Returns the messages that it appended.
 * @returns {Promise<{ thread: import('./schemas.js').Thread, message?: Message }>} With the first of those messages.
 */
export async function changeThread(services, author, threadId, applyChange) {
  const change = await services.database.runTransaction(async (transaction) => {
    const thread = await lockThread(transaction, author, threadId);
    return { thread, messages: await applyChange(transaction, thread) };
  });
  return { thread: await publishThread(services, author, change), message: change.messages?.[0] };
}
