import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/**
 * Applies pending migrations. Processes that start together wait for each other.
 *
 * @param {string} databaseUrl
 * @param {import('pino').Logger} logger
 * @returns {Promise<void>}
 */
export async function migrateDatabase(databaseUrl, logger) {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  });
  for (const { name } of migrations) {
    logger.info({ migration: name }, 'migration applied');
  }
}
