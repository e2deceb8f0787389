import { once } from 'node:events';
import { createApp } from './createApp.js';
import { closeServices } from './createServices.js';
import { createHttpServer } from './http/createHttpServer.js';
import { startPeriodicTasks } from './maintenance/startPeriodicTasks.js';
import { CHAT_EVENTS } from './messages/events.js';
import { acceptSockets } from './realtime/acceptSockets.js';
import { ConfigurationError } from './settings.js';
import { SECOND } from './time.js';

const SHUTDOWN_TIMEOUT = 20 * SECOND;
const IDLE_CHECK_INTERVAL = 50;

/**
 * Serves HTTP and Socket.IO. `stop` lets requests in progress finish, then closes `services`.
 *
 * @param {import('./createServices.js').Services} services
 * @param {import('hono').Hono} [app]
 * @returns {Promise<{ port: number, stop: () => Promise<void> }>}
 */
export async function startServer(services, app = createApp(services)) {
  const { settings, realtime, logger } = services;
  const httpServer = createHttpServer(app);
  realtime.io.attach(httpServer);
  acceptSockets(services, CHAT_EVENTS);

  await once(httpServer.listen(settings.PORT, settings.HOST), 'listening').catch((error) => {
    throw new ConfigurationError(
      `Cannot listen on ${settings.HOST}:${settings.PORT} (${error.code}). Set HOST or PORT.`,
    );
  });
  const periodicTasks = startPeriodicTasks(services);
  const { port } = httpServer.address();
  logger.info({ port }, 'server started');

  async function stop() {
    // A keep-alive connection stays open after its last response, and would delay the shutdown.
    const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CHECK_INTERVAL);
    const timeoutTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT);
    await periodicTasks.stop();
    await closeServices(services);
    clearInterval(idleTimer);
    clearTimeout(timeoutTimer);
    logger.info('server stopped');
  }

  return { port, stop };
}
