import { getSide } from './access.js';
import { describeThread } from './describeThread.js';
import { clearUnreadCount, getThread } from './queries.js';

/**
 * Clears the unread count of the viewer's side. The other side is not told, so there are no read receipts.
 *
 * @param {import('../createServices.js').Services} services
 * @param {import('./access.js').Viewer} viewer
 * @param {string} threadId
 * @returns {Promise<import('./schemas.js').Thread>}
 */
export async function markThreadRead(services, viewer, threadId) {
  const { database, realtime } = services;
  const side = getSide(viewer);
  const { unreadCount, ...properties } = await describeThread(
    services,
    await getThread(database, viewer, threadId),
    side,
  );
  const thread = { ...properties, unreadCount: 0 };
  if (unreadCount === 0) {
    return thread;
  }
  await clearUnreadCount(database, threadId, side);
  if (side === 'user') {
    realtime.emitToAccount(viewer.accountId, 'thread:changed', { thread });
  } else {
    realtime.emitToStaff(viewer.officeId, 'thread:changed', { thread });
  }
  return thread;
}
