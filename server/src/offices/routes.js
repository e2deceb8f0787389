import { z } from '@hono/zod-openapi';
import { defineRoute } from '../http/defineRoute.js';
import { idSchema } from '../http/schemas.js';
import { threadSchema } from '../threads/schemas.js';
import { officeSchema } from './schemas.js';

const consentDefinition = {
  path: '/offices/{officeId}/consent',
  params: z.object({ officeId: idSchema }),
  response: threadSchema,
  errors: { 404: 'not_found' },
};

export const listOfficesRoute = defineRoute({
  operationId: 'listOffices',
  method: 'get',
  path: '/offices',
  summary: "List the partner offices: the app's own first, then by price",
  response: z.object({ offices: z.array(officeSchema) }),
});

export const grantConsentRoute = defineRoute({
  ...consentDefinition,
  operationId: 'grantConsent',
  method: 'put',
  summary: "Let an office see the account holder's name and language, and what is then sent to it",
});

export const withdrawConsentRoute = defineRoute({
  ...consentDefinition,
  operationId: 'withdrawConsent',
  method: 'delete',
  summary: "End an office's access to its thread and to every case that was sent to it",
});
