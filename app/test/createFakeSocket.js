import { EventEmitter } from 'node:events';

/** A socket that never opens a connection. A test calls `acceptConnection` and emits the server's events itself. */
export function createFakeSocket() {
  const socket = new EventEmitter();
  return Object.assign(socket, {
    connected: false,
    active: true,
    connect() {},
    acceptConnection() {
      socket.connected = true;
      socket.emit('connect');
    },
    disconnect() {
      socket.connected = false;
      socket.emit('disconnect');
    },
    timeout: () => socket,
    emitWithAck: jest.fn(async (eventName) => ({
      error: { code: 'server_error', message: `eventName ${eventName} is not stubbed` },
    })),
  });
}
