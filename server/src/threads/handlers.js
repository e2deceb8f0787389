import { fetchPage } from '../http/pagination.js';
import { insertMessage } from '../messages/queries.js';
import { loadCase } from '../shared-cases/loadCase.js';
import { deleteSharedCase, upsertSharedCase } from '../shared-cases/queries.js';
import { getSide } from './access.js';
import { changeThread } from './changeThread.js';
import { describeThread } from './describeThread.js';
import { assertUnlocked, getUserPermissions } from './permissions.js';
import { getThread, insertDefaultThreads, listThreads, updateThreadCase } from './queries.js';
import { getThreadRoute, listThreadsRoute, registerCaseRoute, unregisterCaseRoute } from './routes.js';

async function registerCase(transaction, { thread, caseId, now }) {
  const { caseInput } = await loadCase(transaction, { accountId: thread.accountId, caseId, now });
  await updateThreadCase(transaction, thread.id, caseId);
  if (thread.kind !== 'advisor' || thread.sharedCaseIds.includes(caseId)) {
    return [];
  }
  assertUnlocked(await getUserPermissions(transaction, thread, now));
  await upsertSharedCase(transaction, { thread, caseId, caseInput, now });
  const details = { caseId, procedureCode: caseInput.procedureCode };
  return [await insertMessage(transaction, thread, { sender: 'user', kind: 'caseShared', details, sentAt: now })];
}

async function unregisterCase(transaction, { thread, caseId }) {
  if (thread.caseProgress?.caseId === caseId) {
    await updateThreadCase(transaction, thread.id, null);
  }
  if (thread.kind === 'advisor') {
    await deleteSharedCase(transaction, thread.id, caseId);
  }
}

/**
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('../createServices.js').Services} services
 */
export function registerThreadHandlers(app, services) {
  const { database, clock } = services;

  async function changeThreadCase(context, applyChange) {
    const { threadId, caseId } = context.req.valid('param');
    const result = await changeThread(services, context.get('session'), threadId, (transaction, thread) =>
      applyChange(transaction, { thread, caseId, now: clock.now() }),
    );
    return context.json(result.thread);
  }

  app.openapi(listThreadsRoute, async (context) => {
    const session = context.get('session');
    if (session.role === 'account') {
      await insertDefaultThreads(database, session.accountId, clock.now());
    }
    const { offset } = context.req.valid('query');
    const { rows, nextOffset } = await fetchPage(offset, (page) => listThreads(database, session, page));
    const threads = await Promise.all(rows.map((thread) => describeThread(services, thread, getSide(session))));
    return context.json({ threads, nextOffset });
  });

  app.openapi(getThreadRoute, async (context) => {
    const session = context.get('session');
    const thread = await getThread(database, session, context.req.valid('param').threadId);
    return context.json(await describeThread(services, thread, getSide(session)));
  });

  app.openapi(registerCaseRoute, (context) => changeThreadCase(context, registerCase));

  app.openapi(unregisterCaseRoute, (context) => changeThreadCase(context, unregisterCase));
}
