import { respondWithStoredFile } from '../files/respondWithStoredFile.js';
import { createNotFoundError } from '../http/ApiError.js';
import { fetchPage } from '../http/pagination.js';
import { appendMessage } from '../messages/appendMessage.js';
import { insertMessage } from '../messages/queries.js';
import { advanceCase } from './advanceCase.js';
import { loadSharedCase } from './loadSharedCase.js';
import { getSharedCase, listSharedCases } from './queries.js';
import {
  getSharedCaseRoute,
  getSharedFileRoute,
  listSharedCasesRoute,
  recordMilestoneRoute,
  requestDocumentRoute,
} from './routes.js';

function omitOwnerIds({ accountId, officeId, ...sharedCase }) {
  return sharedCase;
}

/**
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('../createServices.js').Services} services
 */
export function registerSharedCaseHandlers(app, services) {
  const { database, clock } = services;

  app.openapi(listSharedCasesRoute, async (context) => {
    const filter = context.req.valid('query');
    const { rows, nextOffset } = await fetchPage(filter.offset, (page) =>
      listSharedCases(database, context.get('session'), { ...filter, ...page }),
    );
    return context.json({ cases: rows.map(omitOwnerIds), nextOffset });
  });

  app.openapi(getSharedCaseRoute, async (context) => {
    const sharedCase = await loadSharedCase(services, context.get('session'), context.req.valid('param').caseId);
    return context.json(omitOwnerIds(sharedCase));
  });

  app.openapi(getSharedFileRoute, async (context) => {
    const session = context.get('session');
    const { caseId, fileId } = context.req.valid('param');
    const { accountId, caseInput } = await loadSharedCase(services, session, caseId);
    if (!caseInput.documents.some((document) => document.fileId === fileId)) {
      throw createNotFoundError('fileId', fileId);
    }
    return respondWithStoredFile(services, context, { accountId, fileId, caseId });
  });

  app.openapi(recordMilestoneRoute, async (context) => {
    const request = { ...context.req.valid('json'), ...context.req.valid('param') };
    return context.json(await advanceCase(services, context.get('session'), request));
  });

  app.openapi(requestDocumentRoute, async (context) => {
    const session = context.get('session');
    const { caseId } = context.req.valid('param');
    const { messageId, docCode, text } = context.req.valid('json');
    const { threadId, procedureCode } = await getSharedCase(database, session, caseId);
    const details = { caseId, procedureCode, docCode };
    const message = {
      id: messageId,
      sender: session.role,
      kind: 'documentRequest',
      text,
      details,
      sentAt: clock.now(),
    };
    const result = await appendMessage(services, session, { threadId, messageId }, async (transaction, thread) => [
      await insertMessage(transaction, thread, message),
    ]);
    return context.json(result);
  });
}
