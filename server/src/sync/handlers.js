import { compress } from 'hono/compress';
import { getAccount } from '../account/queries.js';
import { applyMutations } from './applyMutations.js';
import { listChanges, NO_CHANGES } from './listChanges.js';
import { syncRoute } from './routes.js';

const MIN_COMPRESSED_BYTES = 4096;

// `compress` compares its threshold with Content-Length, which `context.json` does not set.
function respondWithSizedJson(context, body) {
  const json = JSON.stringify(body);
  return context.body(json, 200, {
    'Content-Type': 'application/json',
    'Content-Length': String(Buffer.byteLength(json)),
  });
}

/**
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('../createServices.js').Services} services
 */
export function registerSyncHandlers(app, services) {
  const { database } = services;

  app.use(syncRoute.path, compress({ threshold: MIN_COMPRESSED_BYTES }));
  app.openapi(syncRoute, async (context) => {
    const { accountId } = context.get('session');
    const { deviceId, cursor, mutations } = context.req.valid('json');
    const { revision } = await getAccount(database, accountId);
    // A cursor is ahead of the account only after a database restore.
    const isReset = cursor > revision;
    if (mutations.length === 0 && cursor === revision) {
      return respondWithSizedJson(context, { results: [], isReset, revision, changes: NO_CHANGES });
    }
    const results = mutations.length > 0 ? await applyMutations(services, { accountId, deviceId, mutations }) : [];
    return respondWithSizedJson(context, {
      results,
      isReset,
      ...(await listChanges(database, accountId, isReset ? 0 : cursor)),
    });
  });
}
