/**
 * @typedef {Pick<import('../sessions/queries.js').Session, 'role' | 'accountId' | 'officeId'>} Viewer
 * @typedef {'user' | 'staff'} Side
 */

/**
 * Returns the SQL condition on `threads` that selects what `viewer` may read. Staff reach every case, message and file
 * through a thread, so this condition is the whole of their access rule.
 *
 * @param {Viewer} viewer
 * @returns {{ condition: string, value: string }} `value` is the query's $1.
 */
export function getThreadAccess({ role, accountId, officeId }) {
  return {
    account: { condition: 'threads.account_id = $1', value: accountId },
    office: { condition: 'threads.office_id = $1 AND threads.consent_at IS NOT NULL', value: officeId },
    advisor: { condition: 'threads.kind = $1 AND threads.last_sequence > 0', value: 'advisor' },
  }[role];
}

/**
 * @param {import('./queries.js').ThreadRow} thread
 * @returns {boolean} Whether the thread's office or the advisors may read it.
 */
export function isVisibleToStaff({ kind, consentAt, lastSequence }) {
  return kind === 'advisor' ? lastSequence > 0 : consentAt !== null;
}

/**
 * @param {Viewer} viewer
 * @returns {Side}
 */
export function getSide({ role }) {
  return role === 'account' ? 'user' : 'staff';
}

/**
 * @param {string} accountId
 * @returns {Viewer}
 */
export function createAccountViewer(accountId) {
  return { role: 'account', accountId, officeId: null };
}
