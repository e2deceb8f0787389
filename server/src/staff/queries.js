/**
 * @typedef {import('../database/createDatabase.js').Queryable} Queryable
 * @typedef {import('zod').infer<typeof import('./routes.js').staffSchema>} Staff
 */

const SELECT_ACTIVE_STAFF = `
  SELECT staff.id, staff.name, email, language, role, office_id, offices.name AS office_name
  FROM staff LEFT JOIN offices ON offices.id = staff.office_id WHERE is_active`;

/**
 * @param {Queryable} queryable
 * @param {string} staffId
 * @returns {Promise<Staff | undefined>}
 */
export function findStaff(queryable, staffId) {
  return queryable.queryOne(`${SELECT_ACTIVE_STAFF} AND staff.id = $1`, [staffId]);
}

/**
 * @param {Queryable} queryable
 * @param {string} email Normalised.
 * @returns {Promise<Staff | undefined>}
 */
export function findStaffByEmail(queryable, email) {
  return queryable.queryOne(`${SELECT_ACTIVE_STAFF} AND email = $1`, [email]);
}

/**
 * @param {Queryable} queryable
 * @param {string | null} officeId Null selects the advisors.
 * @returns {Promise<Staff[]>}
 */
export function listStaff(queryable, officeId) {
  return queryable.query(`${SELECT_ACTIVE_STAFF} AND office_id IS NOT DISTINCT FROM $1 ORDER BY email`, [officeId]);
}

/**
 * @param {Queryable} queryable
 * @param {{ name: string, email: string, language: string, officeId?: string }} staff An advisor has no `officeId`.
 * @returns {Promise<string>} The staff id.
 */
export async function insertStaff(queryable, { name, email, language, officeId }) {
  const { id } = await queryable.queryOne(
    'INSERT INTO staff (role, office_id, name, email, language) VALUES ($1, $2, $3, $4, $5) RETURNING id',
    [officeId ? 'office' : 'advisor', officeId, name, email, language],
  );
  return id;
}

/**
 * Deactivates a staff member and revokes their sessions.
 *
 * @param {Queryable} queryable
 * @param {string} staffId
 * @returns {Promise<void>}
 */
export async function deactivateStaff(queryable, staffId) {
  await queryable.query(
    `WITH revoked AS (DELETE FROM sessions WHERE staff_id = $1)
     UPDATE staff SET is_active = false WHERE id = $1`,
    [staffId],
  );
}
