import { randomUUID } from 'node:crypto';
import { BYTES_PER_MEGABYTE } from '@sorotta/domain/limits.js';
import { lockAccount } from '../account/queries.js';
import { computeSha256 } from '../crypto/computeSha256.js';
import { ApiError } from '../http/ApiError.js';
import { addMilliseconds, HOUR } from '../time.js';
import { inspectFile } from './inspectFile.js';
import {
  dequeueStorageDeletions,
  enqueueStorageDeletion,
  sumFileBytes,
  updateUploadTime,
  upsertFile,
} from './queries.js';

/**
 * @typedef {import('../createServices.js').Services} Services
 * @typedef {import('./queries.js').FileRow} FileRow
 */

const MAX_ACCOUNT_BYTES = 5120 * BYTES_PER_MEGABYTE;

async function assertStorageAvailable(database, accountId, byteCount) {
  if ((await sumFileBytes(database, accountId)) + byteCount > MAX_ACCOUNT_BYTES) {
    throw new ApiError(422, 'storage_limit_reached', `The account exceeds MAX_ACCOUNT_BYTES ${MAX_ACCOUNT_BYTES}`, {
      maxAccountBytes: MAX_ACCOUNT_BYTES,
    });
  }
}

async function createFile(services, { accountId, fileId, bytes, sha256 }) {
  const { database, fileStorage, clock } = services;
  await assertStorageAvailable(database, accountId, bytes.length);
  const properties = await inspectFile(services, bytes);
  const storageKey = randomUUID();
  const uploadedAt = clock.now();
  const file = { ...properties, accountId, id: fileId, storageKey, sha256, byteCount: bytes.length, uploadedAt };

  // The object is queued for deletion until its row commits, so neither a crash nor a concurrent retry orphans it.
  await enqueueStorageDeletion(database, storageKey, addMilliseconds(uploadedAt, HOUR));
  await fileStorage.writeObject(storageKey, bytes);
  return database.runTransaction(async (transaction) => {
    await lockAccount(transaction, accountId);
    const storedFile = await upsertFile(transaction, file);
    await dequeueStorageDeletions(transaction, [storedFile.storageKey]);
    return storedFile;
  });
}

/**
 * Validates and stores `bytes` under the client's `fileId`. Storing the same bytes again changes nothing.
 *
 * @param {Services} services
 * @param {{ accountId: string, fileId: string, bytes: Uint8Array }} upload
 * @returns {Promise<FileRow>}
 */
export async function storeFile(services, upload) {
  const { accountId, fileId, bytes } = upload;
  const sha256 = await computeSha256(bytes);
  const file =
    (await updateUploadTime(services.database, { accountId, fileId, uploadedAt: services.clock.now() })) ??
    (await createFile(services, { ...upload, sha256 }));
  if (file.sha256 !== sha256) {
    throw new ApiError(409, 'file_id_in_use', `fileId ${fileId} already holds different bytes`);
  }
  return file;
}
