import { ApiError, createNotFoundError } from '../http/ApiError.js';
import { insertAccount, lockAccount } from './queries.js';

/**
 * @typedef {import('../database/createDatabase.js').Database} Database
 * @typedef {import('../database/createDatabase.js').Queryable} Queryable
 * @typedef {{ channel: 'email' | 'phone', recipient: string }} Identity
 */

const MAX_IDENTITY_COUNT = 2;

// The row may not exist yet, so an advisory lock serialises concurrent claims of one recipient.
async function lockRecipient(transaction, recipient) {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [recipient]);
}

async function insertIdentity(transaction, accountId, { channel, recipient }) {
  await transaction.query(
    `INSERT INTO identities (account_id, channel, recipient)
     VALUES ($1, $2, $3)`,
    [accountId, channel, recipient],
  );
}

/**
 * @param {Queryable} queryable
 * @param {string} recipient Normalised.
 * @returns {Promise<string | undefined>}
 */
export async function findAccountId(queryable, recipient) {
  const identity = await queryable.queryOne('SELECT account_id FROM identities WHERE recipient = $1', [recipient]);
  return identity?.accountId;
}

/**
 * @param {Queryable} queryable
 * @param {string} accountId
 * @returns {Promise<(Identity & { id: string })[]>} Oldest first.
 */
export function listIdentities(queryable, accountId) {
  return queryable.query(
    `SELECT id, channel, recipient FROM identities
     WHERE account_id = $1 ORDER BY position`,
    [accountId],
  );
}

/**
 * @param {import('../createServices.js').Services} services
 * @param {Identity & { language: string }} identity A verified identity, and the language of a new account.
 * @returns {Promise<{ accountId: string, isNewAccount: boolean }>}
 */
export function findOrCreateAccount({ database, clock }, identity) {
  return database.runTransaction(async (transaction) => {
    await lockRecipient(transaction, identity.recipient);
    const existingAccountId = await findAccountId(transaction, identity.recipient);
    if (existingAccountId) {
      return { accountId: existingAccountId, isNewAccount: false };
    }
    const accountId = await insertAccount(transaction, { language: identity.language, now: clock.now() });
    await insertIdentity(transaction, accountId, identity);
    return { accountId, isNewAccount: true };
  });
}

/**
 * @param {Database} database
 * @param {string} accountId
 * @param {Identity} identity A verified identity.
 * @returns {Promise<void>}
 */
export function linkIdentity(database, accountId, identity) {
  return database.runTransaction(async (transaction) => {
    await lockAccount(transaction, accountId);
    await lockRecipient(transaction, identity.recipient);
    const ownerAccountId = await findAccountId(transaction, identity.recipient);
    if (ownerAccountId === accountId) {
      return;
    }
    if (ownerAccountId) {
      throw new ApiError(409, 'identity_in_use', 'recipient belongs to another account');
    }
    if ((await listIdentities(transaction, accountId)).length >= MAX_IDENTITY_COUNT) {
      throw new ApiError(409, 'identity_limit_reached', `The account has MAX_IDENTITY_COUNT ${MAX_IDENTITY_COUNT}`);
    }
    await insertIdentity(transaction, accountId, identity);
  });
}

/**
 * @param {Database} database
 * @param {string} accountId
 * @param {string} identityId
 * @returns {Promise<void>}
 */
export function unlinkIdentity(database, accountId, identityId) {
  return database.runTransaction(async (transaction) => {
    await lockAccount(transaction, accountId);
    const identities = await listIdentities(transaction, accountId);
    if (!identities.some(({ id }) => id === identityId)) {
      throw createNotFoundError('identityId', identityId);
    }
    if (identities.length === 1) {
      throw new ApiError(409, 'last_identity', `identityId ${identityId} is the account's only identity`);
    }
    await transaction.query('DELETE FROM identities WHERE id = $1', [identityId]);
  });
}
