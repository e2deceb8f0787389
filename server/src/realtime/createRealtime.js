import { createAdapter } from '@socket.io/postgres-adapter';
import { Server } from 'socket.io';
import { createPool } from '../database/createDatabase.js';

const MAX_PACKET_BYTES = 64 * 1024;
// One connection listens. A single one publishes, which keeps this process's events in order.
const ADAPTER_POOL_SIZE = 2;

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

// The adapter replaces a lost LISTEN connection without releasing it, which would exhaust the pool.
function releaseEndedClients(pool) {
  const acquiredClients = new Set();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => client.once('end', () => acquiredClients.has(client) && client.release(true)));
}

// Events from other processes are lost while no connection listens. Closing the transports when one listens again
// makes every client reconnect and fetch what it missed.
function closeTransportsOnListen(pool, io) {
  pool.on('connect', (client) => {
    client.on('newListener', (eventName) => {
      if (eventName === 'notification') {
        io.of('/').sockets.forEach((socket) => socket.conn.close());
      }
    });
  });
}

/**
 * @param {import('../settings.js').Settings} settings
 * @param {import('pino').Logger} logger
 * @returns {Realtime}
 */
export function createRealtime(settings, logger) {
  const pool = createPool({ databaseUrl: settings.DATABASE_URL, poolSize: ADAPTER_POOL_SIZE, logger });
  releaseEndedClients(pool);
  const io = new Server({
    adapter: createAdapter(pool, { errorHandler: (error) => logger.warn({ err: error }, 'socket adapter failed') }),
    // Long polling would need sticky sessions at the load balancer.
    transports: ['websocket'],
    maxHttpBufferSize: MAX_PACKET_BYTES,
    serveClient: false,
  });
  closeTransportsOnListen(pool, io);

  function disconnectRoom(room) {
    io.to(room).emit('session:revoked');
    io.in(room).disconnectSockets();
  }

  return {
    io,
    emitToAccount: (accountId, event, payload) => io.to(getAccountRoom(accountId)).emit(event, payload),
    emitToStaff: (officeId, event, payload) => io.to(getStaffRoom(officeId)).emit(event, payload),
    disconnectSession: (sessionId) => disconnectRoom(getSessionRoom(sessionId)),
    disconnectAccount: (accountId) => disconnectRoom(getAccountRoom(accountId)),
    async close() {
      await io.close();
      await pool.end();
    },
  };
}
