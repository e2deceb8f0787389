import { z } from '@hono/zod-openapi';
import { defineRoute } from '../http/defineRoute.js';

const probeDefinition = { method: 'get', access: 'public', response: z.object({ status: z.literal('ok') }) };

export const getHealthRoute = defineRoute({
  ...probeDefinition,
  operationId: 'getHealth',
  path: '/health',
  summary: 'Succeed while the process is running',
});

export const getReadinessRoute = defineRoute({
  ...probeDefinition,
  operationId: 'getReadiness',
  path: '/ready',
  summary: 'Succeed while the database answers',
  errors: { 503: 'service_unavailable' },
});
