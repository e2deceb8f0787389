import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase } from './databases.js';

/**
 * Creates the settings of a disposable server: a new database, a new file directory and a free loopback port.
 *
 * @returns {Promise<{ environment: Record<string, string>, remove: () => Promise<void> }>}
 */
export async function createTemporaryEnvironment() {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const fileDirectory = await mkdtemp(path.join(tmpdir(), 'sorotta-files-'));
  return {
    environment: {
      HOST: '127.0.0.1',
      PORT: '0',
      DATABASE_URL: databaseUrl,
      DATABASE_POOL_SIZE: '4',
      FILE_DIRECTORY: fileDirectory,
      SESSION_SECRET: randomUUID(),
      FILE_ENCRYPTION_SECRET: randomUUID(),
      MAIL_FROM: 'Sorotta <no-reply@sorotta.test>',
    },
    async remove() {
      await drop();
      await rm(fileDirectory, { recursive: true, force: true });
    },
  };
}
