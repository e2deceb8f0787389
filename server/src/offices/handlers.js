import { createNotFoundError } from '../http/ApiError.js';
import { deleteSharedCase } from '../shared-cases/queries.js';
import { loadAccountRecords, writeCaseProgress } from '../sync/accountRecords.js';
import { publishThread } from '../threads/publishThread.js';
import { clearConsent, findOffice, listOffices, upsertConsent } from './queries.js';
import { grantConsentRoute, listOfficesRoute, withdrawConsentRoute } from './routes.js';

const FREE_MESSAGE_COUNT = 3;

// A case keeps its state. With no office, the applicant can send it again or record its progress alone.
async function withdrawConsent(transaction, { accountId, officeId }) {
  const { cases } = await loadAccountRecords(transaction, accountId);
  const thread = await clearConsent(transaction, { accountId, officeId });
  if (!thread) {
    throw createNotFoundError('officeId', officeId);
  }
  let revision;
  for (const caseRecord of cases.filter((candidate) => candidate.officeId === officeId)) {
    await deleteSharedCase(transaction, thread.id, caseRecord.id);
    revision = await writeCaseProgress(transaction, {
      ...caseRecord,
      accountId,
      caseId: caseRecord.id,
      officeId: null,
    });
  }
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
    if (revision) {
      realtime.emitToAccount(selector.accountId, 'sync:changed', { revision });
    }
    return context.json(await publishThread(services, context.get('session'), { thread }));
  });
}
