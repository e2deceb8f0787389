import { z } from '@hono/zod-openapi';
import { defineRoute } from '../http/defineRoute.js';
import { idSchema, instantSchema } from '../http/schemas.js';

export const sessionSchema = z
  .object({
    id: idSchema,
    deviceName: z.string(),
    createdAt: instantSchema,
    lastSeenAt: instantSchema,
    isCurrent: z.boolean(),
  })
  .openapi('Session');

export const listSessionsRoute = defineRoute({
  operationId: 'listSessions',
  method: 'get',
  path: '/sessions',
  summary: 'List the signed-in devices',
  response: z.object({ sessions: z.array(sessionSchema) }),
});

export const revokeSessionRoute = defineRoute({
  operationId: 'revokeSession',
  method: 'delete',
  path: '/sessions/{sessionId}',
  summary: 'Sign out one device of the account',
  params: z.object({ sessionId: idSchema }),
  errors: { 404: 'not_found' },
});

export const signOutRoute = defineRoute({
  operationId: 'signOut',
  method: 'delete',
  path: '/session',
  summary: 'Sign out this device',
  access: 'session',
});

export const renewSessionRoute = defineRoute({
  operationId: 'renewSession',
  method: 'post',
  path: '/session/renewal',
  summary: 'Get a token with a new expiry for this session',
  response: z.object({ token: z.string() }),
});
