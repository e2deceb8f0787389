/** @typedef {import('../database/createDatabase.js').Queryable} Queryable */

/**
 * @param {Queryable} queryable
 * @param {{ accountId: string, imageSha256: string }} selector
 * @returns {Promise<boolean>} Whether the account was already charged for this image.
 */
export async function hasPhotoRead(queryable, { accountId, imageSha256 }) {
  const row = await queryable.queryOne(
    'SELECT created_at FROM photo_reads WHERE account_id = $1 AND image_sha256 = $2',
    [accountId, imageSha256],
  );
  return row !== undefined;
}

/**
 * @param {Queryable} transaction
 * @param {{ accountId: string, imageSha256: string, now: Date }} photoRead
 * @returns {Promise<void>}
 */
export async function insertPhotoRead(transaction, { accountId, imageSha256, now }) {
  await transaction.query('INSERT INTO photo_reads (account_id, image_sha256, created_at) VALUES ($1, $2, $3)', [
    accountId,
    imageSha256,
    now,
  ]);
}
