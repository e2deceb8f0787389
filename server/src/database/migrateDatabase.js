import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { ConfigurationError } from '../settings.js';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/**
 * Applies pending migrations. Processes that start together wait for each other.
 *
 * @param {string} databaseUrl
 * @param {import('pino').Logger} logger
 * @returns {Promise<void>}
 */
export async function migrateDatabase(databaseUrl, logger) {
  const client = new pg.Client({ connectionString: databaseUrl });
  await client.connect().catch((error) => {
    const reason = error.message || error.code;
    throw new ConfigurationError(`Cannot connect to PostgreSQL at ${client.host} (${reason}). Check DATABASE_URL.`);
  });
  const migrations = await runner({
    dbClient: client,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  }).finally(() => client.end());
  for (const { name } of migrations) {
    logger.info({ migration: name }, 'migration applied');
  }
}
