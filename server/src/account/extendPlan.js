import { addDays, addMonths, getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';
import { lockAccount, updateVipUntil } from './queries.js';
import { getTier } from './quotas.js';

const PLAN_MONTH_COUNT = 12;

/**
 * Adds one year to the paid tier, counted from today or from the end of the current plan.
 *
 * @param {import('../database/createDatabase.js').Database} database
 * @param {string} accountId
 * @param {Date} now
 * @returns {Promise<string>} The new vipUntil.
 */
export function extendPlan(database, accountId, now) {
  return database.runTransaction(async (transaction) => {
    const account = await lockAccount(transaction, accountId);
    const coveredUntil = getTier(account, now) === 'vip' ? account.vipUntil : addDays(getTokyoDate(now), -1);
    const vipUntil = addMonths(coveredUntil, PLAN_MONTH_COUNT);
    await updateVipUntil(transaction, accountId, vipUntil);
    return vipUntil;
  });
}
