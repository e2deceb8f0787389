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
 * @property {MutationEffects} effects
 * @property {import('pino').Logger} logger
 */

/**
 * What handlers leave to be published or cleaned up after the commit.
 *
 * @typedef {object} MutationEffects
 * @property {Set<string>} advancedCaseIds
 * @property {Set<string>} changedThreadIds
 * @property {Set<string>} releasedFileIds Files that lost a reference.
 */

/**
 * @typedef {import('@sorotta/domain/sync/types.js').Mutation} Mutation
 */

export {};
