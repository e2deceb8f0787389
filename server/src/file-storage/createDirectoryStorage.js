import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

function ignoreAbsentFile(error) {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}

/**
 * @param {string} rootDirectory
 * @returns {import('./createFileStorage.js').FileStorage}
 */
export function createDirectoryStorage(rootDirectory) {
  const getPath = (storageKey) => path.resolve(rootDirectory, storageKey.slice(0, 2), storageKey);
  return {
    async writeObject(storageKey, bytes) {
      const filePath = getPath(storageKey);
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      await writeFile(filePath, bytes, { mode: 0o600, flush: true });
    },
    readObject: (storageKey) => readFile(getPath(storageKey)).catch(ignoreAbsentFile),
    deleteObject: (storageKey) => rm(getPath(storageKey), { force: true }),
  };
}
