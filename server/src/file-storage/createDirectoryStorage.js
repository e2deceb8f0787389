import { access, constants, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ConfigurationError } from '../settings.js';

const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };

async function prepareRootDirectory(rootDirectory) {
  try {
    await mkdir(rootDirectory, DIRECTORY_OPTIONS);
    await access(rootDirectory, constants.W_OK);
  } catch (error) {
    throw new ConfigurationError(`Cannot write to ${rootDirectory} (${error.code}). Check FILE_DIRECTORY.`);
  }
}

function ignoreAbsentFile(error) {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}

/**
 * @param {string} rootDirectory
 * @returns {Promise<import('./createFileStorage.js').FileStorage>}
 */
export async function createDirectoryStorage(rootDirectory) {
  await prepareRootDirectory(rootDirectory);
  const getPath = (storageKey) => path.resolve(rootDirectory, storageKey.slice(0, 2), storageKey);
  return {
    async writeObject(storageKey, bytes) {
      const filePath = getPath(storageKey);
      await mkdir(path.dirname(filePath), DIRECTORY_OPTIONS);
      await writeFile(filePath, bytes, { mode: 0o600, flush: true });
    },
    readObject: (storageKey) => readFile(getPath(storageKey)).catch(ignoreAbsentFile),
    deleteObject: (storageKey) => rm(getPath(storageKey), { force: true }),
  };
}
