import { getAccount } from '../account/queries.js';
import { applyMutations } from './applyMutations.js';
import { listChanges, NO_CHANGES } from './listChanges.js';
import { syncRoute } from './routes.js';

/**
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('../createServices.js').Services} services
 */
export function registerSyncHandlers(app, services) {
  const { database } = services;

  app.openapi(syncRoute, async (context) => {
    const { accountId } = context.get('session');
    const { deviceId, cursor, mutations } = context.req.valid('json');
    const { revision } = await getAccount(database, accountId);
    // A cursor is ahead of the account only after a database restore.
    const isReset = cursor > revision;
    if (mutations.length === 0 && cursor === revision) {
      return context.json({ results: [], isReset, revision, changes: NO_CHANGES });
    }
    const results = mutations.length > 0 ? await applyMutations(services, { accountId, deviceId, mutations }) : [];
    return context.json({ results, isReset, ...(await listChanges(database, accountId, isReset ? 0 : cursor)) });
  });
}
