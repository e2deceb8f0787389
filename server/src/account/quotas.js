import { addDays, addMonths, getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { ApiError } from '../http/ApiError.js';
import { getAccount, lockAccount } from './queries.js';

/**
 * @typedef {import('../database/createDatabase.js').Queryable} Queryable
 * @typedef {{ accountId: string, kind: 'ai' | 'photoRead', now: Date }} QuotaSelector
 * @typedef {{ limit: number | null, usedCount: number, remainingCount: number | null, resetsOn: string }} Quota
 *   A null `limit` is unlimited.
 */

function getDayPeriod(today) {
  return { startsOn: today, resetsOn: addDays(today, 1) };
}

function getMonthPeriod(today) {
  const startsOn = `${today.slice(0, 7)}-01`;
  return { startsOn, resetsOn: addMonths(startsOn, 1) };
}

const QUOTA_RULES = {
  ai: { limits: { free: 5, vip: null }, getPeriod: getDayPeriod },
  photoRead: { limits: { free: 10, vip: 100 }, getPeriod: getMonthPeriod },
};

function createQuota({ limit, usedCount, resetsOn }) {
  return { limit, usedCount, remainingCount: limit === null ? null : Math.max(0, limit - usedCount), resetsOn };
}

/**
 * @param {{ vipUntil: string | null }} account
 * @param {Date} now
 * @returns {'free' | 'vip'} The paid tier lasts through `vipUntil` in Asia/Tokyo.
 */
export function getTier({ vipUntil }, now) {
  return vipUntil !== null && getTokyoDate(now) <= vipUntil ? 'vip' : 'free';
}

/**
 * @param {Queryable} queryable
 * @param {{ account: import('./queries.js').AccountRow, kind: QuotaSelector['kind'], now: Date }} selector
 * @returns {Promise<Quota>}
 */
export async function getAccountQuota(queryable, { account, kind, now }) {
  const { limits, getPeriod } = QUOTA_RULES[kind];
  const { startsOn, resetsOn } = getPeriod(getTokyoDate(now));
  const usage = await queryable.queryOne(
    'SELECT used_count FROM quota_usage WHERE account_id = $1 AND kind = $2 AND period_start = $3',
    [account.id, kind, startsOn],
  );
  return createQuota({ limit: limits[getTier(account, now)], usedCount: usage?.usedCount ?? 0, resetsOn });
}

/**
 * @param {Queryable} queryable
 * @param {QuotaSelector} selector
 * @returns {Promise<Quota>}
 */
export async function getQuota(queryable, { accountId, kind, now }) {
  return getAccountQuota(queryable, { account: await getAccount(queryable, accountId), kind, now });
}

/**
 * Throws a 429 error when the quota is used up.
 *
 * @param {Queryable} queryable
 * @param {QuotaSelector} selector
 * @returns {Promise<Quota>}
 */
export async function assertQuotaAvailable(queryable, selector) {
  const quota = await getQuota(queryable, selector);
  if (quota.remainingCount === 0) {
    const { kind } = selector;
    throw new ApiError(429, 'quota_exceeded', `Quota ${kind} has reached limit ${quota.limit}`, { kind, ...quota });
  }
  return quota;
}

/**
 * Charges one unit, or throws a 429 error. Call it in the transaction of the action that it pays for.
 *
 * @param {Queryable} transaction
 * @param {QuotaSelector} selector
 * @returns {Promise<Quota>} The quota after the charge.
 */
export async function consumeQuota(transaction, selector) {
  const { accountId, kind, now } = selector;
  await lockAccount(transaction, accountId);
  const quota = await assertQuotaAvailable(transaction, selector);
  await transaction.query(
    `INSERT INTO quota_usage (account_id, kind, period_start, used_count) VALUES ($1, $2, $3, 1)
     ON CONFLICT (account_id, kind, period_start) DO UPDATE SET used_count = quota_usage.used_count + 1`,
    [accountId, kind, QUOTA_RULES[kind].getPeriod(getTokyoDate(now)).startsOn],
  );
  return createQuota({ ...quota, usedCount: quota.usedCount + 1 });
}
