/**
 * @typedef {import('../database/createDatabase.js').Queryable} Queryable
 * @typedef {import('zod').infer<typeof import('./schemas.js').officeSchema>} Office
 * @typedef {{ accountId: string, officeId: string }} ConsentSelector
 * @typedef {{ id: string, accountId: string }} ThreadKey
 */

const OFFICE_COLUMNS = 'id, name, license_type, price_from_jpy, languages';

/**
 * @param {Queryable} queryable
 * @returns {Promise<Office[]>} The app's own office first, then by price.
 */
export function listOffices(queryable) {
  return queryable.query(
    `SELECT ${OFFICE_COLUMNS} FROM offices ORDER BY license_type <> 'inHouse', price_from_jpy, name`,
  );
}

/**
 * @param {Queryable} queryable
 * @param {string} officeId
 * @returns {Promise<Office | undefined>}
 */
export function findOffice(queryable, officeId) {
  return queryable.queryOne(`SELECT ${OFFICE_COLUMNS} FROM offices WHERE id = $1`, [officeId]);
}

/**
 * Creates an office, or updates the one with the same name.
 *
 * @param {Queryable} queryable
 * @param {Omit<Office, 'id'>} office
 * @returns {Promise<Office>}
 */
export function upsertOffice(queryable, { name, licenseType, priceFromJpy, languages }) {
  return queryable.queryOne(
    `INSERT INTO offices (name, license_type, price_from_jpy, languages) VALUES ($1, $2, $3, $4)
     ON CONFLICT (name) DO UPDATE SET license_type = $2, price_from_jpy = $3, languages = $4
     RETURNING ${OFFICE_COLUMNS}`,
    [name, licenseType, priceFromJpy, languages],
  );
}

/**
 * Records consent on the account's thread with the office. Only a new thread receives `freeLeft`.
 *
 * @param {Queryable} queryable
 * @param {ConsentSelector & { freeLeft: number, now: Date }} consent
 * @returns {Promise<ThreadKey>}
 */
export function upsertConsent(queryable, { accountId, officeId, freeLeft, now }) {
  return queryable.queryOne(
    `INSERT INTO threads (kind, account_id, office_id, free_left, consent_at, updated_at)
     VALUES ('office', $1, $2, $3, $4, $4)
     ON CONFLICT (account_id, office_id) DO UPDATE SET consent_at = coalesce(threads.consent_at, $4)
     RETURNING id, account_id`,
    [accountId, officeId, freeLeft, now],
  );
}

/**
 * @param {Queryable} queryable
 * @param {ConsentSelector} selector
 * @returns {Promise<ThreadKey | undefined>}
 */
export function clearConsent(queryable, { accountId, officeId }) {
  return queryable.queryOne(
    `UPDATE threads SET consent_at = NULL, open_quote_id = NULL, staff_unread_count = 0, staff_mail_due_at = NULL
     WHERE account_id = $1 AND office_id = $2 RETURNING id, account_id`,
    [accountId, officeId],
  );
}

/**
 * @param {Queryable} queryable
 * @param {ConsentSelector} selector
 * @returns {Promise<ThreadKey | undefined>}
 */
export function findConsentedThread(queryable, { accountId, officeId }) {
  return queryable.queryOne(
    'SELECT id, account_id FROM threads WHERE account_id = $1 AND office_id = $2 AND consent_at IS NOT NULL',
    [accountId, officeId],
  );
}

/**
 * Takes every case of the thread's account from the office. A case keeps its state, and the applicant can send it again
 * or record its progress alone.
 *
 * @param {Queryable} transaction
 * @param {{ thread: ThreadKey, officeId: string, revision: number }} withdrawal
 * @returns {Promise<void>}
 */
export async function releaseCases(transaction, { thread, officeId, revision }) {
  await transaction.query('DELETE FROM shared_cases WHERE thread_id = $1', [thread.id]);
  await transaction.query(
    `UPDATE cases SET office_id = NULL, revision = $3
     WHERE account_id = $1 AND office_id = $2`,
    [thread.accountId, officeId, revision],
  );
}
