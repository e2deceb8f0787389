import { io } from 'socket.io-client';
import { waitUntil } from './waitUntil.js';

/** Connects to the server at `url`. Rejects with the error body when the server refuses the connection. */
export async function connectSocket(url, token) {
  const socket = io(url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    ackTimeout: 20_000,
  });
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', (error) => reject(error.data?.error ?? error));
    socket.once('disconnect', (reason) => reject(new Error(reason)));
  });

  const getEvents = (eventName) => events.filter(({ name }) => name === eventName).map(({ payload }) => payload ?? {});
  return {
    emit: (eventName, payload) => socket.emitWithAck(eventName, payload),
    events,
    getEvents,
    waitForEvent: (eventName, isMatch = () => true) => waitUntil(() => getEvents(eventName).find(isMatch)),
    waitForDisconnect: () => waitUntil(() => socket.disconnected),
  };
}
