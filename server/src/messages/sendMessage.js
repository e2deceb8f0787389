import { MAX_MESSAGE_LENGTH } from '@sorotta/domain/limits.js';
import { consumeQuota } from '../account/quotas.js';
import { findFile } from '../files/queries.js';
import { ApiError, createNotFoundError } from '../http/ApiError.js';
import { enforceRateLimit } from '../rate-limits/enforceRateLimit.js';
import { assertUnlocked, getUserPermissions } from '../threads/permissions.js';
import { decrementFreeLeft, getThread } from '../threads/queries.js';
import { MINUTE } from '../time.js';
import { appendMessage } from './appendMessage.js';
import { askAssistant } from './askAssistant.js';
import { findMessage, insertMessage } from './queries.js';

const MESSAGE_RATE_LIMIT = { name: 'messages_per_sender', maxRequestCount: 60, windowMilliseconds: MINUTE };

function assertTextLength(text) {
  const textLength = [...text].length;
  if (textLength > MAX_MESSAGE_LENGTH) {
    const message = `textLength ${textLength} exceeds MAX_MESSAGE_LENGTH ${MAX_MESSAGE_LENGTH}`;
    throw new ApiError(422, 'message_too_long', message, { maxMessageLength: MAX_MESSAGE_LENGTH });
  }
}

async function assertPhotoAllowed(transaction, { accountId, photoKey, allowsPhotos }) {
  if (!allowsPhotos) {
    throw new ApiError(403, 'photos_not_allowed', 'photoKey is not allowed from this sender in this thread');
  }
  const file = await findFile(transaction, accountId, photoKey);
  if (file?.mime !== 'image/jpeg') {
    throw createNotFoundError('photoKey', photoKey);
  }
}

// The assistant may wait for a model, so it answers before the transaction starts.
async function prepareReply(services, session, { threadId, messageId, text }) {
  const { database, clock } = services;
  const thread = await getThread(database, session, threadId);
  if (thread.kind !== 'ai' || !text) {
    return undefined;
  }
  // Read before the message: a retry that sees its own charge then also sees its stored message.
  const permissions = await getUserPermissions(database, thread, clock.now());
  if (await findMessage(database, threadId, messageId)) {
    return undefined;
  }
  assertUnlocked(permissions);
  return askAssistant(services, thread, text);
}

async function chargeUser(transaction, { thread, reply, now }) {
  const permissions = await getUserPermissions(transaction, thread, now);
  assertUnlocked(permissions);
  if (reply?.isAnswered) {
    await consumeQuota(transaction, { accountId: thread.accountId, kind: 'ai', now });
  }
  if (thread.kind === 'office' && permissions.freeLeft !== null) {
    await decrementFreeLeft(transaction, thread.id);
  }
  return permissions;
}

/**
 * Stores a message, its charge and the assistant's reply in one transaction.
 *
 * @param {import('../createServices.js').Services} services
 * @param {import('../sessions/queries.js').Session} session
 * @param {{ threadId: string, messageId: string, text: string, photoKey?: string }} request
 * @returns {Promise<{ thread: import('../threads/schemas.js').Thread, message: import('./schemas.js').Message }>}
 */
export async function sendMessage(services, session, request) {
  const { messageId, text, photoKey } = request;
  const sender = session.role === 'account' ? 'user' : session.role;
  assertTextLength(text);
  await enforceRateLimit(services, MESSAGE_RATE_LIMIT, session.accountId ?? session.staffId);
  const reply = await prepareReply(services, session, request);

  return appendMessage(services, session, request, async (transaction, thread) => {
    const now = services.clock.now();
    const { allowsPhotos } = sender === 'user' ? await chargeUser(transaction, { thread, reply, now }) : {};
    if (photoKey) {
      await assertPhotoAllowed(transaction, { accountId: thread.accountId, photoKey, allowsPhotos });
    }
    const messages = [await insertMessage(transaction, thread, { id: messageId, sender, text, photoKey, sentAt: now })];
    if (reply) {
      const { answer, ...details } = reply;
      messages.push(
        await insertMessage(transaction, thread, { sender: 'ai', kind: 'answer', text: answer, details, sentAt: now }),
      );
    }
    return messages;
  });
}
