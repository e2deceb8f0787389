import { purgeDeletedFiles } from '../files/deleteFiles.js';
import { consumeCode, readCodeRequest, sendCode } from '../sign-in/codes.js';
import { describeAccount } from './describeAccount.js';
import { linkIdentity, unlinkIdentity } from './identities.js';
import { deleteAccount, updateLanguage } from './queries.js';
import {
  deleteAccountRoute,
  getAccountRoute,
  linkIdentityRoute,
  requestIdentityCodeRoute,
  unlinkIdentityRoute,
  updateAccountRoute,
} from './routes.js';

/**
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('../createServices.js').Services} services
 */
export function registerAccountHandlers(app, services) {
  const { database, clock, realtime } = services;

  async function respondWithAccount(context) {
    return context.json(await describeAccount(database, context.get('session').accountId, clock.now()));
  }

  function readLinkRequest(context) {
    return readCodeRequest(services, context, `link:${context.get('session').accountId}`);
  }

  app.openapi(getAccountRoute, respondWithAccount);

  app.openapi(updateAccountRoute, async (context) => {
    await updateLanguage(database, context.get('session').accountId, context.req.valid('json').language);
    return respondWithAccount(context);
  });

  app.openapi(deleteAccountRoute, async (context) => {
    const { accountId } = context.get('session');
    await deleteAccount(database, accountId);
    realtime.disconnectAccount(accountId);
    await purgeDeletedFiles(services);
    return context.body(null, 204);
  });

  app.openapi(requestIdentityCodeRoute, async (context) => {
    return context.json(await sendCode(services, await readLinkRequest(context)));
  });

  app.openapi(linkIdentityRoute, async (context) => {
    const request = await readLinkRequest(context);
    await consumeCode(services, request);
    await linkIdentity(database, context.get('session').accountId, request);
    return respondWithAccount(context);
  });

  app.openapi(unlinkIdentityRoute, async (context) => {
    await unlinkIdentity(database, context.get('session').accountId, context.req.valid('param').identityId);
    return respondWithAccount(context);
  });
}
