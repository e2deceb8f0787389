import { createNotFoundError } from '../http/ApiError.js';
import { findCaseProgress } from '../shared-cases/queries.js';
import { listSubmissions } from './queries.js';
import { createSubmissionRoute, listSubmissionsRoute } from './routes.js';
import { submitCase } from './submitCase.js';

/**
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('../createServices.js').Services} services
 */
export function registerSubmissionHandlers(app, services) {
  const { database } = services;

  app.openapi(createSubmissionRoute, async (context) => {
    const request = { ...context.req.valid('json'), ...context.req.valid('param') };
    return context.json(await submitCase(services, context.get('session'), request));
  });

  app.openapi(listSubmissionsRoute, async (context) => {
    const { accountId } = context.get('session');
    const { caseId } = context.req.valid('param');
    if (!(await findCaseProgress(database, { accountId, caseId }))) {
      throw createNotFoundError('caseId', caseId);
    }
    return context.json({ submissions: await listSubmissions(database, { accountId, caseId }) });
  });
}
