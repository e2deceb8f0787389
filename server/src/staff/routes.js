import { z } from '@hono/zod-openapi';
import { defineRoute } from '../http/defineRoute.js';
import { idSchema, languageSchema } from '../http/schemas.js';

export const staffSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    email: z.string(),
    language: languageSchema,
    role: z.enum(['office', 'advisor']),
    officeId: idSchema.nullable(),
    officeName: z.string().nullable(),
  })
  .openapi('Staff');

export const getStaffRoute = defineRoute({
  operationId: 'getStaff',
  method: 'get',
  path: '/staff',
  summary: 'Get the signed-in staff member',
  access: 'staff',
  response: staffSchema,
});
