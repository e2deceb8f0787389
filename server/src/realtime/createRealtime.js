import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createAdapterPool } from './createAdapterPool.js';

const MAX_PACKET_BYTES = 64 * 1024;

/**
 * Reaches sockets on every server process.
 *
 * @typedef {object} Realtime
 * @property {Server} io
 * @property {(accountId: string, event: string, payload: object) => void} emitToAccount
 * @property {(officeId: string | null, event: string, payload: object) => void} emitToStaff Null selects the advisors.
 * @property {(sessionId: string) => void} disconnectSession
 * @property {(accountId: string) => void} disconnectAccount
 * @property {() => Promise<void>} close Also closes the attached HTTP server, once its requests have finished.
 */

const getSessionRoom = (sessionId) => `session:${sessionId}`;
const getAccountRoom = (accountId) => `account:${accountId}`;
const getStaffRoom = (officeId) => (officeId ? `office:${officeId}` : 'advisors');

/**
 * Rooms name people, never threads: the recipients of each event are chosen from the consent at that moment.
 *
 * @param {import('../sessions/queries.js').Session} session
 * @returns {string[]}
 */
export function getRooms(session) {
  const ownerRoom = session.role === 'account' ? getAccountRoom(session.accountId) : getStaffRoom(session.officeId);
  return [getSessionRoom(session.id), ownerRoom];
}

/**
 * @param {import('../settings.js').Settings} settings
 * @param {import('pino').Logger} logger
 * @returns {Realtime}
 */
export function createRealtime(settings, logger) {
  const pool = createAdapterPool({
    databaseUrl: settings.DATABASE_URL,
    logger,
    // Events from other processes were lost while nothing listened. A client that reconnects fetches what it missed.
    onListen: () => io.of('/').sockets.forEach((socket) => socket.conn.close()),
  });
  const io = new Server({
    adapter: createAdapter(pool, { errorHandler: (error) => logger.warn({ err: error }, 'socket adapter failed') }),
    // Long polling would need sticky sessions at the load balancer.
    transports: ['websocket'],
    maxHttpBufferSize: MAX_PACKET_BYTES,
    serveClient: false,
  });

  function disconnectRoom(room, code) {
    io.to(room).emit('session:revoked', { code });
    io.in(room).disconnectSockets();
  }

  return {
    io,
    emitToAccount: (accountId, event, payload) => io.to(getAccountRoom(accountId)).emit(event, payload),
    emitToStaff: (officeId, event, payload) => io.to(getStaffRoom(officeId)).emit(event, payload),
    disconnectSession: (sessionId) => disconnectRoom(getSessionRoom(sessionId), 'session_revoked'),
    disconnectAccount: (accountId) => disconnectRoom(getAccountRoom(accountId), 'account_deleted'),
    async close() {
      await io.close();
      await pool.end();
    },
  };
}
