import { ApiError } from '../http/ApiError.js';
import { getHealthRoute, getReadinessRoute } from './routes.js';

/**
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('../createServices.js').Services} services
 */
export function registerHealthHandlers(app, { database }) {
  app.openapi(getHealthRoute, (context) => context.json({ status: 'ok' }));

  app.openapi(getReadinessRoute, async (context) => {
    await database.query('SELECT 1').catch(() => {
      throw new ApiError(503, 'service_unavailable', 'The database does not answer');
    });
    return context.json({ status: 'ok' });
  });
}
