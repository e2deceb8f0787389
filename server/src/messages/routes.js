import { z } from '@hono/zod-openapi';
import { MAX_MESSAGE_LENGTH } from '@sorotta/domain/limits.js';
import { defineRoute } from '../http/defineRoute.js';
import { createTextSchema, idSchema } from '../http/schemas.js';
import { priceSchema } from '../offices/schemas.js';
import { threadParamsSchema, threadSchema } from '../threads/schemas.js';
import { messageSchema } from './schemas.js';

export const messageEventSchema = z
  .object({ message: messageSchema, thread: threadSchema })
  .openapi('MessageEvent', { description: 'Also the payload of the message:new and quote:new socket events.' });

export const listMessagesRoute = defineRoute({
  operationId: 'listMessages',
  method: 'get',
  path: '/threads/{threadId}/messages',
  summary: 'List up to 100 messages, oldest first: the latest ones, those after afterId, or those before beforeId',
  access: 'session',
  params: threadParamsSchema,
  query: z.object({ afterId: idSchema.optional(), beforeId: idSchema.optional() }),
  response: z.object({ messages: z.array(messageSchema), hasMore: z.boolean() }),
  errors: { 404: 'not_found' },
});

export const getPhotoRoute = defineRoute({
  operationId: 'getPhoto',
  method: 'get',
  path: '/threads/{threadId}/photos/{photoKey}',
  summary: 'Download a photo that was sent in a thread. Staff access is recorded',
  access: 'session',
  params: threadParamsSchema.extend({ photoKey: idSchema }),
  binaryResponse: ['image/jpeg'],
  errors: { 404: 'not_found' },
});

export const postQuoteRoute = defineRoute({
  operationId: 'postQuote',
  method: 'post',
  path: '/threads/{threadId}/quotes',
  summary: 'Post a quote, which replaces the open one',
  access: 'office',
  params: threadParamsSchema,
  body: z.object({ messageId: idSchema, quoteJpy: priceSchema, text: createTextSchema(MAX_MESSAGE_LENGTH).optional() }),
  response: messageEventSchema,
  errors: { 404: 'not_found' },
});
