import { randomUUID } from 'node:crypto';
import { addMilliseconds, MINUTE } from '../time.js';

/**
 * @typedef {import('../database/createDatabase.js').Queryable} Queryable
 * @typedef {import('./schemas.js').Message} Message
 */

const UNREAD_MAIL_DELAY = 5 * MINUTE;

export const MESSAGE_COLUMNS = `id, thread_id AS "threadId", sequence, sender, kind, text, file_id AS "photoKey",
  quote_jpy AS "quoteJpy", details, sent_at AS "sentAt"`;

/**
 * Appends a message, and counts it as unread for the other side. Hold the account's lock.
 *
 * @param {Queryable} transaction
 * @param {{ id: string, accountId: string }} thread
 * @param {Partial<Message> & { sender: Message['sender'], sentAt: Date }} message
 * @returns {Promise<Message>}
 */
export function insertMessage(transaction, thread, message) {
  const { id = randomUUID(), sender, kind = 'text', text = '', photoKey, quoteJpy, details = {}, sentAt } = message;
  const side = sender === 'user' ? 'staff' : 'user';
  return transaction.queryOne(
    `WITH thread AS (
       UPDATE threads SET
         last_sequence = last_sequence + 1,
         updated_at = $10,
         ${side}_unread_count = ${side}_unread_count + 1,
         ${side}_mail_due_at = CASE WHEN ${side}_unread_count = 0 AND kind <> 'ai' THEN $11 ELSE ${side}_mail_due_at END
       WHERE id = $1 RETURNING last_sequence
     )
     INSERT INTO messages (sequence, thread_id, account_id, id, sender, kind, text, file_id, quote_jpy, details, sent_at)
     SELECT last_sequence, $1, $2, $3, $4, $5, $6, $7, $8, $9, $10 FROM thread
     RETURNING ${MESSAGE_COLUMNS}`,
    [
      thread.id,
      thread.accountId,
      id,
      sender,
      kind,
      text,
      photoKey,
      quoteJpy,
      details,
      sentAt,
      addMilliseconds(sentAt, UNREAD_MAIL_DELAY),
    ],
  );
}

/**
 * @param {Queryable} queryable
 * @param {string} threadId
 * @param {string} messageId
 * @returns {Promise<Message | undefined>}
 */
export function findMessage(queryable, threadId, messageId) {
  return queryable.queryOne(
    `SELECT ${MESSAGE_COLUMNS}
     FROM messages WHERE thread_id = $1 AND id = $2`,
    [threadId, messageId],
  );
}

/**
 * @param {Queryable} queryable
 * @param {{ threadId: string, firstSequence: number, lastSequence: number }} range Inclusive.
 * @returns {Promise<Message[]>} Oldest first.
 */
export function listMessages(queryable, { threadId, firstSequence, lastSequence }) {
  return queryable.query(
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE thread_id = $1 AND sequence BETWEEN $2 AND $3 ORDER BY sequence`,
    [threadId, firstSequence, lastSequence],
  );
}

/**
 * @param {Queryable} queryable
 * @param {{ id: string, accountId: string }} thread
 * @param {string} photoKey
 * @returns {Promise<boolean>}
 */
export async function hasPhoto(queryable, thread, photoKey) {
  const message = await queryable.queryOne(
    'SELECT id FROM messages WHERE account_id = $1 AND file_id = $2 AND thread_id = $3',
    [thread.accountId, photoKey, thread.id],
  );
  return message !== undefined;
}

/**
 * @param {Queryable} queryable
 * @param {Message} quote
 * @returns {Promise<Message | undefined>}
 */
export function findQuoteAcceptance(queryable, quote) {
  return queryable.queryOne(
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE thread_id = $1 AND sequence > $2 AND details ->> 'quoteId' = $3`,
    [quote.threadId, quote.sequence, quote.id],
  );
}
