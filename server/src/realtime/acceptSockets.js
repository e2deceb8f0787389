import { createValidationError, toApiError } from '../http/ApiError.js';
import { assertAccess } from '../sessions/middleware.js';
import { filterLiveSessionIds } from '../sessions/queries.js';
import { authenticateToken } from '../sessions/tokens.js';
import { getRooms } from './createRealtime.js';

/**
 * @typedef {import('../createServices.js').Services} Services
 * @typedef {object} SocketEvent An event that clients send.
 * @property {string} name
 * @property {'account' | 'session'} access
 * @property {import('zod').ZodType} schema
 * @property {(services: Services, session: import('../sessions/queries.js').Session, payload: any) => Promise<object>}
 *   handle Its result is the acknowledgement.
 */

const MAX_PENDING_EVENT_COUNT = 100;

async function dispatchEvent(services, socket, event, payload) {
  try {
    const session = await authenticateToken(services, socket.handshake.auth.token);
    assertAccess(session, event.access);
    const parsed = event.schema.safeParse(payload);
    if (!parsed.success) {
      throw createValidationError(parsed.error);
    }
    return await event.handle(services, session, parsed.data);
  } catch (error) {
    return toApiError(error, services.logger).toJSON();
  }
}

/**
 * Authenticates each connection, and then each of its events again.
 *
 * @param {Services} services
 * @param {SocketEvent[]} events
 */
export function acceptSockets(services, events) {
  const { io } = services.realtime;

  io.use(async (socket, next) => {
    try {
      socket.data.session = await authenticateToken(services, socket.handshake.auth.token);
      next();
    } catch (error) {
      const apiError = toApiError(error, services.logger);
      next(Object.assign(new Error(apiError.code), { data: apiError.toJSON() }));
    }
  });

  io.on('connection', (socket) => {
    socket.join(getRooms(socket.data.session));
    // Events run one at a time, so that messages are stored in the order in which they were sent.
    let queue = Promise.resolve();
    let pendingEventCount = 0;
    for (const event of events) {
      socket.on(event.name, async (payload, acknowledge) => {
        if (pendingEventCount === MAX_PENDING_EVENT_COUNT) {
          socket.conn.close();
          return;
        }
        pendingEventCount += 1;
        queue = queue.then(() => dispatchEvent(services, socket, event, payload));
        const result = await queue;
        pendingEventCount -= 1;
        if (typeof acknowledge === 'function') {
          acknowledge(result);
        }
      });
    }
  });
}

/**
 * Closes this process's sockets whose session has expired, or was revoked without an event reaching this process.
 *
 * @param {Services} services
 * @returns {Promise<void>}
 */
export async function disconnectStaleSockets({ realtime, database, clock }) {
  const sockets = await realtime.io.local.fetchSockets();
  const sessionIds = sockets.map((socket) => socket.data.session.id);
  const liveSessionIds = await filterLiveSessionIds(database, sessionIds, clock.now());
  for (const socket of sockets.filter(({ data }) => !liveSessionIds.has(data.session.id))) {
    socket.disconnect(true);
  }
}
