/**
 * What a mutation handler runs with. The transaction holds the account's lock.
 *
 * @typedef {object} MutationContext
 * @property {import('../../database/createDatabase.js').Queryable} transaction
 * @property {string} accountId
 * @property {string} deviceId
 * @property {number} revision The revision of the rows that this mutation changes.
 * @property {Date} now
 * @property {import('@sorotta/domain/text/localizedText.js').Language} language
 * @property {Set<string>} releasedFileIds Files that lost a reference. They are considered for deletion after the commit.
 * @property {import('pino').Logger} logger
 */

/**
 * @typedef {import('@sorotta/domain/sync/types.js').Mutation} Mutation
 */

export {};
