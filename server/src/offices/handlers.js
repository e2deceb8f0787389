import { incrementRevision } from '../account/queries.js';
import { createNotFoundError } from '../http/ApiError.js';
import { publishThread } from '../threads/publishThread.js';
import { clearConsent, findOffice, listOffices, releaseCases, upsertConsent } from './queries.js';
import { grantConsentRoute, listOfficesRoute, withdrawConsentRoute } from './routes.js';

const FREE_MESSAGE_COUNT = 3;

async function withdrawConsent(transaction, { accountId, officeId }) {
  const revision = await incrementRevision(transaction, accountId);
  const thread = await clearConsent(transaction, { accountId, officeId });
  if (!thread) {
    throw createNotFoundError('officeId', officeId);
  }
  await releaseCases(transaction, { thread, officeId, revision });
  return { thread, revision };
}

function getConsentSelector(context) {
  return { accountId: context.get('session').accountId, officeId: context.req.valid('param').officeId };
}

/**
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('../createServices.js').Services} services
 */
export function registerOfficeHandlers(app, services) {
  const { database, clock, realtime } = services;

  app.openapi(listOfficesRoute, async (context) => context.json({ offices: await listOffices(database) }));

  app.openapi(grantConsentRoute, async (context) => {
    const selector = getConsentSelector(context);
    if (!(await findOffice(database, selector.officeId))) {
      throw createNotFoundError('officeId', selector.officeId);
    }
    const thread = await upsertConsent(database, { ...selector, freeLeft: FREE_MESSAGE_COUNT, now: clock.now() });
    return context.json(await publishThread(services, context.get('session'), { thread }));
  });

  app.openapi(withdrawConsentRoute, async (context) => {
    const selector = getConsentSelector(context);
    const { thread, revision } = await database.runTransaction((transaction) => withdrawConsent(transaction, selector));
    realtime.emitToStaff(selector.officeId, 'thread:removed', { threadId: thread.id });
    realtime.emitToAccount(selector.accountId, 'sync:changed', { revision });
    return context.json(await publishThread(services, context.get('session'), { thread }));
  });
}
