import { lockAccount } from '../account/queries.js';
import { addMilliseconds, DAY } from '../time.js';
import { dequeueStorageDeletions, listDueStorageDeletions } from './queries.js';

/** @typedef {import('../createServices.js').Services} Services */

const PURGE_BATCH_SIZE = 25;
// A client uploads a file before the document or message that refers to it.
const ABANDONED_UPLOAD_AGE = 7 * DAY;

const REFERRING_TABLES = ['documents', 'case_snapshot_files', 'messages'];
const IS_UNREFERENCED = REFERRING_TABLES.map(
  (table) => `NOT EXISTS (SELECT FROM ${table} WHERE account_id = files.account_id AND file_id = files.id)`,
).join(' AND ');

/**
 * Removes the stored objects of deleted files. After a failure they stay queued for the periodic clean-up.
 *
 * @param {Services} services
 * @returns {Promise<void>}
 */
export async function purgeDeletedFiles({ database, fileStorage, clock, logger }) {
  try {
    let storageKeys;
    do {
      storageKeys = await listDueStorageDeletions(database, clock.now(), PURGE_BATCH_SIZE);
      await Promise.all(storageKeys.map((storageKey) => fileStorage.deleteObject(storageKey)));
      await dequeueStorageDeletions(database, storageKeys);
    } while (storageKeys.length === PURGE_BATCH_SIZE);
  } catch (error) {
    logger.error({ err: error }, 'file purge failed');
  }
}

/**
 * Deletes those of `fileIds` that no document, snapshot or message refers to.
 *
 * @param {Services} services
 * @param {{ accountId: string, fileIds: string[] }} selector
 * @returns {Promise<void>}
 */
export async function deleteUnreferencedFiles(services, { accountId, fileIds }) {
  if (fileIds.length === 0) {
    return;
  }
  await services.database.runTransaction(async (transaction) => {
    await lockAccount(transaction, accountId);
    await transaction.query(
      `DELETE FROM files
       WHERE account_id = $1 AND id = ANY($2) AND ${IS_UNREFERENCED}`,
      [accountId, fileIds],
    );
  });
  await purgeDeletedFiles(services);
}

/**
 * Deletes every unreferenced file that is older than ABANDONED_UPLOAD_AGE.
 *
 * @param {Services} services
 * @returns {Promise<void>}
 */
export async function deleteAbandonedFiles(services) {
  const cutoff = addMilliseconds(services.clock.now(), -ABANDONED_UPLOAD_AGE);
  await services.database.query(`DELETE FROM files WHERE uploaded_at < $1 AND ${IS_UNREFERENCED}`, [cutoff]);
  await purgeDeletedFiles(services);
}
