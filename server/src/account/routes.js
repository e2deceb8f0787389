import { z } from '@hono/zod-openapi';
import { defineRoute } from '../http/defineRoute.js';
import { dateSchema, idSchema, languageSchema } from '../http/schemas.js';
import {
  channelSchema,
  CODE_REQUEST_ERRORS,
  CODE_SUBMISSION_ERRORS,
  codeReceiptSchema,
  codeRequestSchema,
  codeSubmissionSchema,
} from '../sign-in/schemas.js';

export const quotaSchema = z
  .object({
    limit: z.int().nullable().describe('Null is unlimited.'),
    usedCount: z.int(),
    remainingCount: z.int().nullable(),
    resetsOn: dateSchema,
  })
  .openapi('Quota');

export const accountSchema = z
  .object({
    id: idSchema,
    email: z.string().nullable(),
    language: languageSchema,
    tier: z.enum(['free', 'vip']),
    vipUntil: dateSchema.nullable().describe('The last day of the paid tier in Asia/Tokyo. It may be in the past.'),
    identities: z.array(z.object({ id: idSchema, channel: channelSchema, recipient: z.string() })),
    quotas: z.object({ ai: quotaSchema, photoRead: quotaSchema }),
  })
  .openapi('Account');

export const getAccountRoute = defineRoute({
  operationId: 'getAccount',
  method: 'get',
  path: '/account',
  summary: 'Get the account with its tier and quotas',
  response: accountSchema,
});

export const updateAccountRoute = defineRoute({
  operationId: 'updateAccount',
  method: 'patch',
  path: '/account',
  summary: 'Change the language',
  body: z.strictObject({ language: languageSchema }),
  response: accountSchema,
});

export const deleteAccountRoute = defineRoute({
  operationId: 'deleteAccount',
  method: 'delete',
  path: '/account',
  summary: 'Delete the account with all its rows, files and sessions',
});

export const requestIdentityCodeRoute = defineRoute({
  operationId: 'requestIdentityCode',
  method: 'post',
  path: '/account/identities/codes',
  summary: 'Send a code that verifies a second identity',
  body: codeRequestSchema,
  response: codeReceiptSchema,
  errors: CODE_REQUEST_ERRORS,
});

export const linkIdentityRoute = defineRoute({
  operationId: 'linkIdentity',
  method: 'post',
  path: '/account/identities',
  summary: 'Link a second identity',
  body: codeSubmissionSchema,
  response: accountSchema,
  errors: { ...CODE_SUBMISSION_ERRORS, 409: 'identity_in_use, identity_limit_reached' },
});

export const unlinkIdentityRoute = defineRoute({
  operationId: 'unlinkIdentity',
  method: 'delete',
  path: '/account/identities/{identityId}',
  summary: 'Remove one of two identities',
  params: z.object({ identityId: idSchema }),
  response: accountSchema,
  errors: { 404: 'not_found', 409: 'last_identity' },
});
