import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

/** @typedef {import('./createFileStorage.js').FileStorage} FileStorage */

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/**
 * Stores each object in `backend` as nonce, ciphertext and tag. The storage key is authenticated too, so an object
 * that is moved to another key does not decrypt.
 *
 * @param {FileStorage} backend
 * @param {import('node:crypto').KeyObject} key
 * @returns {FileStorage}
 */
export function createEncryptedStorage(backend, key) {
  return {
    writeObject(storageKey, bytes) {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(ALGORITHM, key, nonce).setAAD(Buffer.from(storageKey));
      const object = Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
      return backend.writeObject(storageKey, object);
    },
    async readObject(storageKey) {
      const object = await backend.readObject(storageKey);
      if (!object) {
        return undefined;
      }
      const decipher = createDecipheriv(ALGORITHM, key, object.subarray(0, NONCE_BYTES), { authTagLength: TAG_BYTES })
        .setAAD(Buffer.from(storageKey))
        .setAuthTag(object.subarray(-TAG_BYTES));
      const bytes = decipher.update(object.subarray(NONCE_BYTES, -TAG_BYTES));
      // In GCM, `final` verifies the tag and returns no bytes.
      decipher.final();
      return bytes;
    },
    deleteObject: backend.deleteObject,
  };
}
