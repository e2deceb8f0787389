import { getAccountQuota, getTier } from '../account/quotas.js';
import { ApiError } from '../http/ApiError.js';

/**
 * @typedef {import('./queries.js').ThreadRow} ThreadRow
 * @typedef {import('./schemas.js').Thread} Thread
 * @typedef {import('../database/createDatabase.js').Queryable} Queryable
 */

const LOCK_MESSAGES = {
  consent_required: 'The account has not consented to this office',
  awaiting_quote: 'awaiting quote',
  plan_required: 'The advisor thread requires the paid tier',
  quota_exceeded: "Today's free questions are used up",
};

function getOfficePermissions({ consentAt, hasAcceptedQuote, freeLeft }) {
  const permissions = { freeLeft: hasAcceptedQuote ? null : freeLeft, allowsPhotos: hasAcceptedQuote };
  if (consentAt === null) {
    return { ...permissions, lockReason: 'consent_required' };
  }
  return { ...permissions, lockReason: permissions.freeLeft === 0 ? 'awaiting_quote' : null };
}

/**
 * Returns what the account holder may send in `thread`.
 *
 * @param {Queryable} queryable
 * @param {ThreadRow} thread
 * @param {Date} now
 * @returns {Promise<Pick<Thread, 'freeLeft' | 'lockReason' | 'allowsPhotos'>>}
 */
export async function getUserPermissions(queryable, thread, now) {
  const account = { id: thread.accountId, vipUntil: thread.vipUntil };
  if (thread.kind === 'office') {
    return getOfficePermissions(thread);
  }
  if (thread.kind === 'advisor') {
    return { freeLeft: null, lockReason: getTier(account, now) === 'vip' ? null : 'plan_required', allowsPhotos: true };
  }
  const { remainingCount } = await getAccountQuota(queryable, { account, kind: 'ai', now });
  return { freeLeft: remainingCount, lockReason: remainingCount === 0 ? 'quota_exceeded' : null, allowsPhotos: true };
}

/**
 * Throws a 403 error whose code is the `lockReason`, if there is one.
 *
 * @param {Pick<Thread, 'lockReason'>} permissions
 */
export function assertUnlocked({ lockReason }) {
  if (lockReason) {
    throw new ApiError(403, lockReason, LOCK_MESSAGES[lockReason]);
  }
}
