import { createNotFoundError } from '../http/ApiError.js';
import { deleteSession, listSessions } from './queries.js';
import { listSessionsRoute, renewSessionRoute, revokeSessionRoute, signOutRoute } from './routes.js';
import { renewSession } from './tokens.js';

/**
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('../createServices.js').Services} services
 */
export function registerSessionHandlers(app, services) {
  const { database, clock, realtime } = services;

  async function revokeSession(context, sessionId) {
    if (!(await deleteSession(database, context.get('session'), sessionId))) {
      throw createNotFoundError('sessionId', sessionId);
    }
    realtime.disconnectSession(sessionId);
    return context.body(null, 204);
  }

  app.openapi(listSessionsRoute, async (context) => {
    const sessions = await listSessions(database, { session: context.get('session'), now: clock.now() });
    return context.json({ sessions });
  });

  app.openapi(revokeSessionRoute, (context) => revokeSession(context, context.req.valid('param').sessionId));

  app.openapi(signOutRoute, (context) => revokeSession(context, context.get('session').id));

  app.openapi(renewSessionRoute, async (context) => {
    return context.json({ token: await renewSession(services, context.get('session')) });
  });
}
