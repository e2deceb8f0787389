import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { ConfigurationError, getLocalDatabaseUrl, parseSettings } from '../src/settings.js';

const UNDEFINED_DATABASE = '3D000';
const INSUFFICIENT_PRIVILEGE = '42501';

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, databaseName) {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

function describeFailure(error) {
  if (error.code === INSUFFICIENT_PRIVILEGE) {
    return 'does not let this role create databases';
  }
  return error.syscall || error instanceof AggregateError ? 'does not answer' : `refused the login (${error.message})`;
}

function createConnectionError(databaseUrl, error) {
  return new ConfigurationError(
    `PostgreSQL at ${new URL(databaseUrl).host} ${describeFailure(error)}. Set DATABASE_URL to ` +
      'postgres://<role>:<password>@<host>:<port>/sorotta_dev, for a running server and a role that can create databases.',
  );
}

async function runStatement(databaseUrl, sql) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(sql);
  } finally {
    await client.end();
  }
}

function runMaintenanceStatement(databaseUrl, createSql) {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  return runStatement(replaceDatabaseName(databaseUrl, 'postgres'), createSql(identifier)).catch((error) => {
    throw createConnectionError(databaseUrl, error);
  });
}

/**
 * @param {Record<string, string | undefined>} environment
 * @returns {string} DATABASE_URL, or the development database on a local server.
 */
export function getDevelopmentDatabaseUrl(environment) {
  const DATABASE_URL = environment.DATABASE_URL || getLocalDatabaseUrl('sorotta_dev');
  return parseSettings({ DATABASE_URL }, ['DATABASE_URL']).DATABASE_URL;
}

/**
 * @param {string} databaseUrl
 * @returns {Promise<void>}
 */
export async function createDatabaseIfAbsent(databaseUrl) {
  try {
    await runStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== UNDEFINED_DATABASE) {
      throw createConnectionError(databaseUrl, error);
    }
    // A cluster that was initialised with no locale defaults to SQL_ASCII.
    await runMaintenanceStatement(databaseUrl, (name) => `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  }
}

/**
 * Creates an empty database on the server that DATABASE_URL names.
 *
 * @returns {Promise<{ databaseUrl: string, drop: () => Promise<void> }>}
 */
export async function createTemporaryDatabase() {
  const databaseName = `sorotta_test_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(process.env), databaseName);
  await createDatabaseIfAbsent(databaseUrl);
  return { databaseUrl, drop: () => runMaintenanceStatement(databaseUrl, (name) => `DROP DATABASE ${name} (FORCE)`) };
}
