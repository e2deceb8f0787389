import { randomUUID } from 'node:crypto';
import { createTextSchema, idSchema } from '../http/schemas.js';
import { markThreadRead } from '../threads/markThreadRead.js';
import { threadParamsSchema } from '../threads/schemas.js';
import { acceptQuote } from './quotes.js';
import { sendMessage } from './sendMessage.js';

/** @type {import('../realtime/acceptSockets.js').SocketEvent[]} */
export const CHAT_EVENTS = [
  {
    name: 'thread:join',
    access: 'session',
    schema: threadParamsSchema,
    handle: async (services, session, { threadId }) => ({ thread: await markThreadRead(services, session, threadId) }),
  },
  {
    name: 'message:send',
    access: 'session',
    schema: threadParamsSchema
      .extend({
        messageId: idSchema.default(() => randomUUID()),
        text: createTextSchema(Infinity).default(''),
        photoKey: idSchema.nullish(),
      })
      .refine(({ text, photoKey }) => text || photoKey, { path: ['text'], error: 'is required without photoKey' }),
    handle: sendMessage,
  },
  {
    name: 'quote:accept',
    access: 'account',
    schema: threadParamsSchema.extend({ messageId: idSchema }),
    handle: acceptQuote,
  },
];
