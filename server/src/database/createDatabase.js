import { hash } from 'node:crypto';
import pg from 'pg';
import { SECOND } from '../time.js';

const CONNECTION_TIMEOUT = 10 * SECOND;
// The operating system's default would leave a dead listening connection undetected for two hours.
const KEEP_ALIVE_DELAY = 30 * SECOND;
// A process that hangs, or whose machine is lost, must not keep an account's lock from the other processes.
const IDLE_TRANSACTION_TIMEOUT = 30 * SECOND;

/**
 * Runs SQL. Column names are returned in camelCase.
 *
 * @typedef {object} Queryable
 * @property {(sql: string, values?: unknown[], options?: { shouldPrepare?: boolean }) => Promise<any[]>} query
 *   Turn off `shouldPrepare` when the best plan depends on `values`, since a prepared statement may keep one plan.
 * @property {(sql: string, values?: unknown[]) => Promise<any>} queryOne Returns the first row, or undefined.
 */

/**
 * @typedef {Queryable & {
 *   runTransaction: <Result>(callback: (transaction: Queryable) => Promise<Result>) => Promise<Result>,
 *   close: () => Promise<void>,
 * }} Database
 */

const types = new pg.TypeOverrides();
// pg parses a date as local midnight, which moves it by a day when serialised.
types.setTypeParser(pg.types.builtins.DATE, (text) => text);
types.setTypeParser(pg.types.builtins.INT8, Number);

function toCamelCase(columnName) {
  return columnName.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase());
}

function createQueryable(client) {
  async function query(sql, values, { shouldPrepare = values !== undefined } = {}) {
    // A named statement is planned once per connection. Planning costs more than running most of these queries.
    const name = shouldPrepare ? hash('sha256', sql, 'base64url') : undefined;
    const { fields, rows } = await client.query({ name, text: sql, values, rowMode: 'array' });
    const keys = fields.map((field) => toCamelCase(field.name));
    return rows.map((row) => Object.fromEntries(keys.map((key, index) => [key, row[index]])));
  }
  return { query, queryOne: async (sql, values) => (await query(sql, values))[0] };
}

/**
 * Creates a connection pool that survives the loss of any of its connections.
 *
 * @param {{ databaseUrl: string, poolSize: number, logger: import('pino').Logger }} options
 * @returns {pg.Pool}
 */
export function createPool({ databaseUrl, poolSize, logger }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY,
    types,
  });
  // An 'error' event with no listener ends the process. The pool repeats the errors of its idle clients.
  pool.on('connect', (client) => client.on('error', ({ code }) => logger.warn({ code }, 'database connection lost')));
  pool.on('error', () => {});
  return pool;
}

/**
 * @param {{ databaseUrl: string, poolSize: number, logger: import('pino').Logger,
 *   idleTransactionTimeout?: number }} options
 * @returns {Database}
 */
export function createDatabase({ idleTransactionTimeout = IDLE_TRANSACTION_TIMEOUT, ...poolOptions }) {
  const pool = createPool(poolOptions);

  async function runTransaction(callback) {
    const client = await pool.connect();
    let isConnectionBroken = false;
    try {
      // Set per transaction, because a pooler refuses it as a connection parameter.
      await client.query(`BEGIN; SET LOCAL idle_in_transaction_session_timeout = ${idleTransactionTimeout}`);
      const result = await callback(createQueryable(client));
      await client.query('COMMIT');
      return result;
    } catch (error) {
      await client.query('ROLLBACK').catch(() => {
        isConnectionBroken = true;
      });
      throw error;
    } finally {
      client.release(isConnectionBroken);
    }
  }

  return { ...createQueryable(pool), runTransaction, close: () => pool.end() };
}
