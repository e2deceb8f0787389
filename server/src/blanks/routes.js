import { z } from '@hono/zod-openapi';
import { defineRoute } from '../http/defineRoute.js';

export const getBlankRoute = defineRoute({
  operationId: 'getBlank',
  method: 'get',
  path: '/blanks/{sha256}',
  summary: 'Download one edition of an official blank form',
  access: 'session',
  params: z.object({ sha256: z.string().regex(/^[0-9a-f]{64}$/) }),
  binaryResponse: ['application/pdf'],
  errors: { 404: 'blank_unavailable' },
});
