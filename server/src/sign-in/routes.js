import { z } from '@hono/zod-openapi';
import { accountSchema } from '../account/routes.js';
import { defineRoute } from '../http/defineRoute.js';
import { createTextSchema, languageSchema } from '../http/schemas.js';
import { staffSchema } from '../staff/routes.js';
import {
  channelSchema,
  CODE_REQUEST_ERRORS,
  CODE_SUBMISSION_ERRORS,
  codeReceiptSchema,
  codeRequestSchema,
  codeSubmissionSchema,
} from './schemas.js';

const signInRequestSchema = codeSubmissionSchema
  .extend({ language: languageSchema, deviceName: createTextSchema(200) })
  .openapi('SignInRequest');

const codeRequestDefinition = {
  method: 'post',
  access: 'public',
  body: codeRequestSchema,
  response: codeReceiptSchema,
  errors: CODE_REQUEST_ERRORS,
};
const signInDefinition = {
  method: 'post',
  access: 'public',
  body: signInRequestSchema,
  errors: CODE_SUBMISSION_ERRORS,
};

export const listChannelsRoute = defineRoute({
  operationId: 'listChannels',
  method: 'get',
  path: '/auth/channels',
  summary: 'List the channels that can deliver a code',
  access: 'public',
  response: z.object({ channels: z.array(channelSchema) }),
});

export const requestCodeRoute = defineRoute({
  ...codeRequestDefinition,
  operationId: 'requestCode',
  path: '/auth/codes',
  summary: 'Send a sign-in code',
});

export const signInRoute = defineRoute({
  ...signInDefinition,
  operationId: 'signIn',
  path: '/auth/sessions',
  summary: 'Exchange a code for a session token, creating the account if it is new',
  response: z.object({ token: z.string(), account: accountSchema, isNewAccount: z.boolean() }),
});

export const requestStaffCodeRoute = defineRoute({
  ...codeRequestDefinition,
  operationId: 'requestStaffCode',
  path: '/auth/staff/codes',
  summary: 'Send a sign-in code if the recipient is a staff member',
});

export const signInStaffRoute = defineRoute({
  ...signInDefinition,
  operationId: 'signInStaff',
  path: '/auth/staff/sessions',
  summary: 'Exchange a code for a staff session token',
  response: z.object({ token: z.string(), staff: staffSchema }),
});
