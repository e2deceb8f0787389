import { respondWithStoredFile } from '../files/respondWithStoredFile.js';
import { createNotFoundError } from '../http/ApiError.js';
import { PAGE_SIZE } from '../http/pagination.js';
import { getThread } from '../threads/queries.js';
import { findMessage, hasPhoto, listMessages } from './queries.js';
import { postQuote } from './quotes.js';
import { getPhotoRoute, listMessagesRoute, postQuoteRoute } from './routes.js';

async function getSequence(database, threadId, messageId) {
  const message = await findMessage(database, threadId, messageId);
  if (!message) {
    throw createNotFoundError('messageId', messageId);
  }
  return message.sequence;
}

async function getPageRange(database, thread, { afterId, beforeId }) {
  if (afterId) {
    const sequence = await getSequence(database, thread.id, afterId);
    const lastSequence = sequence + PAGE_SIZE;
    return { firstSequence: sequence + 1, lastSequence, hasMore: lastSequence < thread.lastSequence };
  }
  const sequence = beforeId ? await getSequence(database, thread.id, beforeId) : thread.lastSequence + 1;
  const firstSequence = sequence - PAGE_SIZE;
  return { firstSequence, lastSequence: sequence - 1, hasMore: firstSequence > 1 };
}

/**
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('../createServices.js').Services} services
 */
export function registerMessageHandlers(app, services) {
  const { database } = services;

  app.openapi(listMessagesRoute, async (context) => {
    const { threadId } = context.req.valid('param');
    const thread = await getThread(database, context.get('session'), threadId);
    const { hasMore, ...range } = await getPageRange(database, thread, context.req.valid('query'));
    return context.json({ messages: await listMessages(database, { threadId, ...range }), hasMore });
  });

  app.openapi(getPhotoRoute, async (context) => {
    const session = context.get('session');
    const { threadId, photoKey } = context.req.valid('param');
    const thread = await getThread(database, session, threadId);
    if (!(await hasPhoto(database, thread, photoKey))) {
      throw createNotFoundError('photoKey', photoKey);
    }
    return respondWithStoredFile(services, context, { accountId: thread.accountId, fileId: photoKey });
  });

  app.openapi(postQuoteRoute, async (context) => {
    const request = { ...context.req.valid('json'), ...context.req.valid('param') };
    return context.json(await postQuote(services, context.get('session'), request));
  });
}
