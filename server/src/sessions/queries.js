/** @typedef {import('../database/createDatabase.js').Queryable} Queryable */

/**
 * An applicant's session has an `accountId`. A staff session has a `staffId`, and an `officeId` in the 'office' role.
 *
 * @typedef {object} Session
 * @property {string} id
 * @property {'account' | 'office' | 'advisor'} role
 * @property {string | null} accountId
 * @property {string | null} staffId
 * @property {string | null} officeId
 * @property {Date} lastSeenAt
 */

/**
 * @param {Queryable} queryable
 * @param {{ accountId?: string, staffId?: string, deviceName: string, now: Date, expiresAt: Date }} session
 * @returns {Promise<string>} The session id.
 */
export async function insertSession(queryable, { accountId, staffId, deviceName, now, expiresAt }) {
  const { id } = await queryable.queryOne(
    `INSERT INTO sessions (account_id, staff_id, device_name, created_at, last_seen_at, expires_at)
     VALUES ($1, $2, $3, $4, $4, $5) RETURNING id`,
    [accountId, staffId, deviceName, now, expiresAt],
  );
  return id;
}

/**
 * @param {Queryable} queryable
 * @param {string} sessionId
 * @returns {Promise<Session | undefined>}
 */
export function findSession(queryable, sessionId) {
  return queryable.queryOne(
    `SELECT sessions.id, coalesce(staff.role, 'account') AS role, account_id, staff_id, office_id, last_seen_at
     FROM sessions LEFT JOIN staff ON staff.id = sessions.staff_id
     WHERE sessions.id = $1 AND staff.is_active IS NOT false`,
    [sessionId],
  );
}

/**
 * @param {Queryable} queryable
 * @param {string[]} sessionIds
 * @param {Date} now
 * @returns {Promise<Set<string>>} Those of `sessionIds` that are neither revoked nor expired.
 */
export async function filterLiveSessionIds(queryable, sessionIds, now) {
  const rows = await queryable.query('SELECT id FROM sessions WHERE id = ANY($1) AND expires_at > $2', [
    sessionIds,
    now,
  ]);
  return new Set(rows.map(({ id }) => id));
}

/**
 * @param {Queryable} queryable
 * @param {{ session: Session, now: Date }} options
 * @returns {Promise<object[]>} The live sessions of the same account, the current one first.
 */
export function listSessions(queryable, { session, now }) {
  return queryable.query(
    `SELECT id, device_name, created_at, last_seen_at, id = $2 AS is_current
     FROM sessions WHERE account_id = $1 AND expires_at > $3 ORDER BY is_current DESC, last_seen_at DESC`,
    [session.accountId, session.id, now],
  );
}

/**
 * @param {Queryable} queryable
 * @param {{ sessionId: string, lastSeenAt: Date, expiresAt?: Date }} changes
 * @returns {Promise<void>}
 */
export async function updateSession(queryable, { sessionId, lastSeenAt, expiresAt }) {
  await queryable.query(
    `UPDATE sessions SET last_seen_at = $2, expires_at = coalesce($3, expires_at)
     WHERE id = $1`,
    [sessionId, lastSeenAt, expiresAt],
  );
}

/**
 * @param {Queryable} queryable
 * @param {Session} owner A session of the account or staff member that owns `sessionId`.
 * @param {string} sessionId
 * @returns {Promise<boolean>} Whether a session was deleted.
 */
export async function deleteSession(queryable, owner, sessionId) {
  const row = await queryable.queryOne(
    'DELETE FROM sessions WHERE id = $1 AND (account_id = $2 OR staff_id = $3) RETURNING id',
    [sessionId, owner.accountId, owner.staffId],
  );
  return row !== undefined;
}

/**
 * @param {Queryable} queryable
 * @returns {Promise<void>}
 */
export async function deleteAllSessions(queryable) {
  await queryable.query('DELETE FROM sessions');
}
