import { createPool } from '../database/createDatabase.js';

// One connection listens. A single one publishes, which keeps this process's events in order.
const POOL_SIZE = 2;

/**
 * Creates the pool for @socket.io/postgres-adapter, which publishes with `query` and listens on a client from
 * `connect`. The adapter never releases a client that was lost, or one that arrives after it has closed. Either
 * would exhaust a plain pool and block its shutdown, so this pool releases the listening client itself.
 *
 * @param {object} options
 * @param {string} options.databaseUrl
 * @param {import('pino').Logger} options.logger
 * @param {() => void} options.onListen Called for each new listening client.
 * @returns {Pick<import('pg').Pool, 'query' | 'connect' | 'end'>}
 */
export function createAdapterPool({ databaseUrl, logger, onListen }) {
  const pool = createPool({ databaseUrl, poolSize: POOL_SIZE, logger });
  let listeningClient;

  async function acquireListeningClient() {
    const client = await pool.connect();
    const { release } = client;
    client.release = () => {
      client.release = () => {};
      release(true);
    };
    client.once('end', () => client.release());
    return client;
  }

  async function connect() {
    listeningClient = pool.ending ? undefined : await acquireListeningClient();
    if (pool.ending) {
      listeningClient?.release();
      // The adapter retries a rejection for ever, which would keep the process alive.
      return new Promise(() => {});
    }
    onListen();
    return listeningClient;
  }

  function end() {
    listeningClient?.release();
    return pool.end();
  }

  return { query: (sql, values) => pool.query(sql, values), connect, end };
}
