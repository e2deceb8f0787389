import { ApiError } from '../http/ApiError.js';

/**
 * @typedef {import('../database/createDatabase.js').Queryable} Queryable
 * @typedef {{ id: string, language: string, vipUntil: string | null, revision: number }} AccountRow
 */

const SELECT_ACCOUNT = 'SELECT id, language, vip_until, revision FROM accounts WHERE id = $1';

function createDeletionError(accountId) {
  return new ApiError(401, 'account_deleted', `accountId ${accountId} was deleted`);
}

// Another device can delete the account after this request was authenticated.
function requireAccount(account, accountId) {
  if (!account) {
    throw createDeletionError(accountId);
  }
  return account;
}

/**
 * @param {Queryable} queryable
 * @param {string} accountId
 * @returns {Promise<AccountRow>}
 */
export async function getAccount(queryable, accountId) {
  return requireAccount(await queryable.queryOne(SELECT_ACCOUNT, [accountId]), accountId);
}

/**
 * Serialises the account's writes until `transaction` ends. Take this lock before any other, to avoid deadlocks.
 *
 * @param {Queryable} transaction
 * @param {string} accountId
 * @returns {Promise<AccountRow>}
 */
export async function lockAccount(transaction, accountId) {
  return requireAccount(await transaction.queryOne(`${SELECT_ACCOUNT} FOR NO KEY UPDATE`, [accountId]), accountId);
}

/**
 * @param {Queryable} transaction
 * @param {string} accountId
 * @param {number} [changeCount]
 * @returns {Promise<number>} The new revision.
 */
export async function incrementRevision(transaction, accountId, changeCount = 1) {
  const account = await transaction.queryOne(
    'UPDATE accounts SET revision = revision + $2 WHERE id = $1 RETURNING revision',
    [accountId, changeCount],
  );
  return requireAccount(account, accountId).revision;
}

/**
 * @param {Queryable} queryable
 * @param {{ language: string, now: Date }} account
 * @returns {Promise<string>} The account id.
 */
export async function insertAccount(queryable, { language, now }) {
  const { id } = await queryable.queryOne(
    `INSERT INTO accounts (language, created_at)
     VALUES ($1, $2) RETURNING id`,
    [language, now],
  );
  return id;
}

/**
 * @param {Queryable} queryable
 * @param {string} accountId
 * @param {string} language
 * @returns {Promise<void>}
 */
export async function updateLanguage(queryable, accountId, language) {
  await queryable.query('UPDATE accounts SET language = $2 WHERE id = $1', [accountId, language]);
}

/**
 * @param {Queryable} queryable
 * @param {string} accountId
 * @param {string | null} vipUntil The last day of the paid tier. Null ends it.
 * @returns {Promise<void>}
 */
export async function updateVipUntil(queryable, accountId, vipUntil) {
  await queryable.query('UPDATE accounts SET vip_until = $2 WHERE id = $1', [accountId, vipUntil]);
}

/**
 * Deletes the account. Foreign keys cascade to every row that it owns, and only a hash of its id remains.
 *
 * @param {Queryable} queryable
 * @param {string} accountId
 * @returns {Promise<void>}
 */
export async function deleteAccount(queryable, accountId) {
  await queryable.query(
    `WITH deleted AS (DELETE FROM accounts WHERE id = $1 RETURNING id)
     INSERT INTO deleted_accounts SELECT sha256(uuid_send(id)) FROM deleted`,
    [accountId],
  );
}

/**
 * Throws a 401 error if the account's holder has deleted it.
 *
 * @param {Queryable} queryable
 * @param {string} accountId
 * @returns {Promise<void>}
 */
export async function assertAccountNotDeleted(queryable, accountId) {
  const sql = 'SELECT FROM deleted_accounts WHERE account_id_sha256 = sha256(uuid_send($1))';
  if (await queryable.queryOne(sql, [accountId])) {
    throw createDeletionError(accountId);
  }
}
