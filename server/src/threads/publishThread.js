import { createAccountViewer, getSide, isVisibleToStaff } from './access.js';
import { describeThread } from './describeThread.js';
import { getThread } from './queries.js';

function emitEvents(emit, thread, messages) {
  if (messages.length === 0) {
    emit('thread:changed', { thread });
  }
  for (const message of messages) {
    emit(message.kind === 'quote' ? 'quote:new' : 'message:new', { message, thread });
  }
}

/**
 * Sends a committed change of a thread to the account's devices and to the staff who may read the thread.
 *
 * @param {import('../createServices.js').Services} services
 * @param {import('./access.js').Viewer} author
 * @param {object} change
 * @param {{ id: string, accountId: string }} change.thread
 * @param {import('../messages/schemas.js').Message[]} [change.messages] The messages that the change appended.
 * @returns {Promise<import('./schemas.js').Thread>} The changed thread as `author` sees it.
 */
export async function publishThread(services, author, { thread: { id, accountId }, messages = [] }) {
  const { database, realtime } = services;
  const thread = await getThread(database, createAccountViewer(accountId), id);

  const views = { user: await describeThread(services, thread, 'user') };
  emitEvents((event, payload) => realtime.emitToAccount(accountId, event, payload), views.user, messages);
  if (isVisibleToStaff(thread)) {
    views.staff = await describeThread(services, thread, 'staff');
    emitEvents((event, payload) => realtime.emitToStaff(thread.officeId, event, payload), views.staff, messages);
  }
  return views[getSide(author)];
}
