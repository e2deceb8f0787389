import { findStaff } from './queries.js';
import { getStaffRoute } from './routes.js';

/**
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('../createServices.js').Services} services
 */
export function registerStaffHandlers(app, { database }) {
  app.openapi(getStaffRoute, async (context) =>
    context.json(await findStaff(database, context.get('session').staffId)),
  );
}
