/**
 * @typedef {import('../database/createDatabase.js').Queryable} Queryable
 * @typedef {import('zod').infer<typeof import('./schemas.js').officeSchema>} Office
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
