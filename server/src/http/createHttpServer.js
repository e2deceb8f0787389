import { createAdaptorServer } from '@hono/node-server';
import { MINUTE, SECOND } from '../time.js';

// Above the 60-second idle timeout of common load balancers, so that they close an idle connection first.
const KEEP_ALIVE_TIMEOUT = 65 * SECOND;
// The largest file takes 27 minutes at 128 kbit/s, the speed of a mobile plan whose data allowance is used up.
const REQUEST_TIMEOUT = 30 * MINUTE;
// Releases the memory of a transfer whose client has gone. Above the 60 seconds that the app waits for a photo read.
const INACTIVITY_TIMEOUT = 75 * SECOND;

/**
 * @param {import('hono').Hono} app
 * @returns {import('node:http').Server}
 */
export function createHttpServer(app) {
  const serverOptions = { keepAliveTimeout: KEEP_ALIVE_TIMEOUT, requestTimeout: REQUEST_TIMEOUT };
  return createAdaptorServer({ fetch: app.fetch, serverOptions }).setTimeout(INACTIVITY_TIMEOUT);
}
