import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { homedir } from 'node:os';
import path from 'node:path';
import { createDatabaseIfAbsent, getDevelopmentDatabaseUrl } from './databases.js';

// Every checkout on a machine uses the same database, so the files and secrets of that database are shared too.
const DATA_DIRECTORY = path.join(process.env.XDG_DATA_HOME || path.join(homedir(), '.local', 'share'), 'sorotta-dev');

// The dev server is reachable from the local network, so its secrets are random and never committed.
async function loadSecret(fileName) {
  const secretPath = path.join(DATA_DIRECTORY, fileName);
  if (!existsSync(secretPath)) {
    await mkdir(DATA_DIRECTORY, { recursive: true, mode: 0o700 });
    await writeFile(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFile(secretPath, 'utf8');
}

/**
 * Creates the development database if it is absent, and returns the settings of the persistent dev server.
 *
 * @param {Record<string, string | undefined>} environment
 * @returns {Promise<Record<string, string | undefined>>}
 */
export async function loadDevEnvironment(environment) {
  const { HOST, PORT, LOG_LEVEL, FORM_DIRECTORY, ASSISTANT_MODEL_URL, ASSISTANT_MODEL_NAME } = environment;
  const DATABASE_URL = getDevelopmentDatabaseUrl(environment);
  await createDatabaseIfAbsent(DATABASE_URL);
  return {
    HOST,
    PORT,
    LOG_LEVEL,
    FORM_DIRECTORY,
    ASSISTANT_MODEL_URL,
    ASSISTANT_MODEL_NAME,
    DATABASE_URL,
    FILE_DIRECTORY: path.join(DATA_DIRECTORY, 'files'),
    SESSION_SECRET: await loadSecret('session-secret'),
    FILE_ENCRYPTION_SECRET: await loadSecret('file-encryption-secret'),
  };
}
