import { purgeDeletedFiles } from '../files/deleteFiles.js';
import { consumeCode, readCodeRequest, sendCode } from '../sign-in/codes.js';
import { isVisibleToStaff } from '../threads/access.js';
import { listThreads } from '../threads/queries.js';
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
    const session = context.get('session');
    const threads = await listThreads(database, session);
    await deleteAccount(database, session.accountId);
    realtime.disconnectAccount(session.accountId);
    for (const { id, officeId } of threads.filter(isVisibleToStaff)) {
      realtime.emitToStaff(officeId, 'thread:removed', { threadId: id });
    }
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
