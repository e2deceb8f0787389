/**
 * @typedef {import('../database/createDatabase.js').Queryable} Queryable
 * @typedef {object} FileProperties
 * @property {'application/pdf' | 'image/jpeg'} mime
 * @property {number} pages
 * @property {number | null} pixelWidth
 * @property {number | null} pixelHeight
 * @typedef {FileProperties & { id: string, byteCount: number, storageKey: string, sha256: string }} FileRow
 */

const FILE_COLUMNS = 'id, storage_key, sha256, mime, byte_count, pages, pixel_width, pixel_height';

/**
 * @param {Queryable} queryable
 * @param {string} accountId
 * @param {string} fileId
 * @returns {Promise<FileRow | undefined>}
 */
export function findFile(queryable, accountId, fileId) {
  return queryable.queryOne(`SELECT ${FILE_COLUMNS} FROM files WHERE account_id = $1 AND id = $2`, [accountId, fileId]);
}

/**
 * @param {Queryable} queryable
 * @param {string} accountId
 * @returns {Promise<FileRow[]>}
 */
export function listFiles(queryable, accountId) {
  return queryable.query(`SELECT ${FILE_COLUMNS} FROM files WHERE account_id = $1 ORDER BY uploaded_at`, [accountId]);
}

/**
 * @param {Queryable} queryable
 * @param {string} accountId
 * @returns {Promise<number>}
 */
export async function sumFileBytes(queryable, accountId) {
  const { byteCount } = await queryable.queryOne(
    'SELECT coalesce(sum(byte_count), 0) AS byte_count FROM files WHERE account_id = $1',
    [accountId],
  );
  return byteCount;
}

/**
 * Postpones the clean-up of a file that nothing refers to yet.
 *
 * @param {Queryable} queryable
 * @param {{ accountId: string, fileId: string, uploadedAt: Date }} upload
 * @returns {Promise<FileRow | undefined>}
 */
export function updateUploadTime(queryable, { accountId, fileId, uploadedAt }) {
  return queryable.queryOne(
    `UPDATE files SET uploaded_at = $3 WHERE account_id = $1 AND id = $2 RETURNING ${FILE_COLUMNS}`,
    [accountId, fileId, uploadedAt],
  );
}

/**
 * Inserts `file`. When a concurrent upload has taken its id, that upload's row is kept.
 *
 * @param {Queryable} queryable
 * @param {FileRow & { accountId: string, uploadedAt: Date }} file
 * @returns {Promise<FileRow>} The stored row.
 */
export function upsertFile(queryable, file) {
  const { accountId, uploadedAt, id, storageKey, sha256, mime, byteCount, pages, pixelWidth, pixelHeight } = file;
  return queryable.queryOne(
    `INSERT INTO files (account_id, uploaded_at, ${FILE_COLUMNS}) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
     ON CONFLICT (account_id, id) DO UPDATE SET uploaded_at = $2 RETURNING ${FILE_COLUMNS}`,
    [accountId, uploadedAt, id, storageKey, sha256, mime, byteCount, pages, pixelWidth, pixelHeight],
  );
}

/**
 * @param {Queryable} queryable
 * @param {string} storageKey
 * @param {Date} dueAt
 * @returns {Promise<void>}
 */
export async function enqueueStorageDeletion(queryable, storageKey, dueAt) {
  await queryable.query('INSERT INTO storage_deletions (storage_key, due_at) VALUES ($1, $2)', [storageKey, dueAt]);
}

/**
 * @param {Queryable} queryable
 * @param {string[]} storageKeys
 * @returns {Promise<void>}
 */
export async function dequeueStorageDeletions(queryable, storageKeys) {
  await queryable.query('DELETE FROM storage_deletions WHERE storage_key = ANY($1)', [storageKeys]);
}

/**
 * @param {Queryable} queryable
 * @param {Date} now
 * @param {number} maxCount
 * @returns {Promise<string[]>} Storage keys.
 */
export async function listDueStorageDeletions(queryable, now, maxCount) {
  const rows = await queryable.query(
    `SELECT storage_key FROM storage_deletions
     WHERE due_at <= $1 LIMIT $2`,
    [now, maxCount],
  );
  return rows.map(({ storageKey }) => storageKey);
}
