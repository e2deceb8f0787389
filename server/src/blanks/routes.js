import { z } from '@hono/zod-openapi';
import { defineRoute } from '../http/defineRoute.js';

const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/);

export const listBlanksRoute = defineRoute({
  operationId: 'listBlanks',
  method: 'get',
  path: '/blanks',
  summary: 'List the editions of official blank forms that the server has or can download',
  access: 'session',
  response: z.object({ hashes: z.array(sha256Schema) }),
});

export const getBlankRoute = defineRoute({
  operationId: 'getBlank',
  method: 'get',
  path: '/blanks/{sha256}',
  summary: 'Download one edition of an official blank form',
  access: 'session',
  params: z.object({ sha256: sha256Schema }),
  binaryResponse: ['application/pdf'],
  errors: { 404: 'blank_unavailable' },
});
