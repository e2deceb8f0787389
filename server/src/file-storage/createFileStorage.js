import { deriveKey } from '../crypto/deriveKey.js';
import { createDirectoryStorage } from './createDirectoryStorage.js';
import { createEncryptedStorage } from './createEncryptedStorage.js';

/**
 * @typedef {object} FileStorage
 * @property {(storageKey: string, bytes: Uint8Array) => Promise<void>} writeObject Resolves once the bytes are durable.
 * @property {(storageKey: string) => Promise<Buffer | undefined>} readObject Undefined when the object is absent.
 * @property {(storageKey: string) => Promise<void>} deleteObject Succeeds when the object is absent.
 */

async function createBackend(settings) {
  if (!settings.S3_BUCKET) {
    return createDirectoryStorage(settings.FILE_DIRECTORY);
  }
  // The AWS SDK is slow to load, so only a server that uses it imports it.
  const { createS3Storage } = await import('./createS3Storage.js');
  return createS3Storage(settings);
}

/**
 * Creates encrypted storage in an S3-compatible bucket when one is configured, and otherwise in a directory.
 *
 * @param {import('../settings.js').Settings} settings
 * @returns {Promise<FileStorage>}
 */
export async function createFileStorage(settings) {
  return createEncryptedStorage(await createBackend(settings), deriveKey(settings.FILE_ENCRYPTION_SECRET, 'files'));
}
