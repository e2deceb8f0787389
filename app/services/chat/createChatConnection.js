import { io } from 'socket.io-client';
import { ApiError } from '../api/ApiError.js';

const TIMEOUT_MILLISECONDS = 15_000;
const MIN_BACKOFF_MILLISECONDS = 1000;
const MAX_BACKOFF_MILLISECONDS = 30_000;
const UNAUTHORIZED_CODES = ['unauthenticated', 'session_expired', 'session_revoked', 'account_deleted'];

/**
 * @typedef {'connecting' | 'connected' | 'reconnecting'} ConnectionStatus
 *
 * @typedef {object} ChatConnection
 * @property {import('socket.io-client').Socket} socket
 * @property {(isEnabled: boolean) => void} setEnabled While enabled, a dropped socket reconnects with backoff.
 * @property {(eventName: string, payload: object) => Promise<object>} emitEvent Resolves to the acknowledgement, or
 *   rejects with an `ApiError`.
 */

/**
 * @param {object} options
 * @param {string} options.apiUrl
 * @param {() => string | null} options.getToken
 * @param {(error: { code: string }) => void} options.onUnauthorized
 * @param {(status: ConnectionStatus) => void} options.onStatusChange
 * @param {typeof io} [options.createSocket]
 * @returns {ChatConnection}
 */
export function createChatConnection({ apiUrl, getToken, onUnauthorized, onStatusChange, createSocket = io }) {
  // Socket.IO would read the path of apiUrl as a namespace.
  const { origin, pathname } = new URL(apiUrl);
  const socket = createSocket(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    timeout: TIMEOUT_MILLISECONDS,
    reconnectionDelay: MIN_BACKOFF_MILLISECONDS,
    reconnectionDelayMax: MAX_BACKOFF_MILLISECONDS,
    auth: (sendCredentials) => sendCredentials({ token: getToken() }),
  });
  let isEnabled = false;
  let refusalCount = 0;
  let reconnectionTimer;

  function handleDrop(error) {
    if (UNAUTHORIZED_CODES.includes(error?.code)) {
      onUnauthorized(error);
    }
    if (!isEnabled) {
      return;
    }
    onStatusChange('reconnecting');
    // Socket.IO reconnects after a network failure, but not after the server refused or closed the connection.
    if (!socket.active) {
      const delay = Math.min(MIN_BACKOFF_MILLISECONDS * 2 ** refusalCount, MAX_BACKOFF_MILLISECONDS);
      refusalCount += 1;
      reconnectionTimer = setTimeout(() => socket.connect(), delay);
    }
  }

  socket.on('connect', () => {
    refusalCount = 0;
    onStatusChange('connected');
  });
  socket.on('connect_error', (error) => handleDrop(error.data?.error));
  socket.on('disconnect', () => handleDrop());
  socket.on('session:revoked', (payload) => onUnauthorized({ code: 'session_revoked', ...payload }));

  function setEnabled(shouldEnable) {
    if (shouldEnable === isEnabled) {
      return;
    }
    isEnabled = shouldEnable;
    clearTimeout(reconnectionTimer);
    onStatusChange('connecting');
    if (isEnabled) {
      socket.connect();
    } else {
      socket.disconnect();
    }
  }

  async function emitEvent(eventName, payload) {
    // Socket.IO would buffer the event, and could then send it in another account's session.
    if (!socket.connected) {
      throw new ApiError({ code: 'network_unavailable', message: `eventName ${eventName} needs a connected socket` });
    }
    const acknowledgement = await socket
      .timeout(TIMEOUT_MILLISECONDS)
      .emitWithAck(eventName, payload)
      .catch(({ message }) => ({ error: { code: socket.connected ? 'timeout' : 'network_unavailable', message } }));
    const { error } = acknowledgement;
    if (!error) {
      return acknowledgement;
    }
    if (UNAUTHORIZED_CODES.includes(error.code)) {
      onUnauthorized(error);
    }
    throw new ApiError(error);
  }

  return { socket, setEnabled, emitEvent };
}
