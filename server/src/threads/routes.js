import { z } from '@hono/zod-openapi';
import { defineRoute } from '../http/defineRoute.js';
import { pageQuerySchema } from '../http/pagination.js';
import { idSchema } from '../http/schemas.js';
import { threadParamsSchema, threadSchema } from './schemas.js';

const threadDefinition = { params: threadParamsSchema, response: threadSchema, errors: { 404: 'not_found' } };
const threadCaseDefinition = {
  ...threadDefinition,
  path: '/threads/{threadId}/cases/{caseId}',
  params: threadParamsSchema.extend({ caseId: idSchema }),
};

export const listThreadsRoute = defineRoute({
  operationId: 'listThreads',
  method: 'get',
  path: '/threads',
  summary: "List the caller's threads, the most recently active first",
  access: 'session',
  query: pageQuerySchema,
  response: z.object({ threads: z.array(threadSchema), nextOffset: z.int().nullable() }),
});

export const getThreadRoute = defineRoute({
  ...threadDefinition,
  operationId: 'getThread',
  method: 'get',
  path: '/threads/{threadId}',
  summary: 'Get one thread',
  access: 'session',
});

export const registerCaseRoute = defineRoute({
  ...threadCaseDefinition,
  operationId: 'registerCase',
  method: 'put',
  summary: "Show a case's progress in a thread. In the advisor thread this also shares the case",
});

export const unregisterCaseRoute = defineRoute({
  ...threadCaseDefinition,
  operationId: 'unregisterCase',
  method: 'delete',
  summary: 'Stop showing a case in a thread. In the advisor thread this also stops sharing it',
});
