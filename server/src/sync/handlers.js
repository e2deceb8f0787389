import { applyMutations } from './applyMutations.js';
import { listChanges, NO_CHANGES } from './listChanges.js';
import { getRevision } from './queries.js';
import { syncRoute } from './routes.js';

async function pullChanges(database, accountId, cursor) {
  const revision = await getRevision(database, accountId);
  if (revision === cursor) {
    return { revision, changes: NO_CHANGES };
  }
  // A cursor is ahead of the account after a database restore. That device pulls everything again.
  return listChanges(database, accountId, cursor > revision ? 0 : cursor);
}

/**
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('../createServices.js').Services} services
 */
export function registerSyncHandlers(app, services) {
  app.openapi(syncRoute, async (context) => {
    const { accountId } = context.get('session');
    const { deviceId, cursor, mutations } = context.req.valid('json');
    const results = mutations.length > 0 ? await applyMutations(services, { accountId, deviceId, mutations }) : [];
    return context.json({ results, ...(await pullChanges(services.database, accountId, cursor)) });
  });
}
