import { addMonths, getTokyoDate } from '@sorotta/domain/dates/calendarDates.js';

const EXPIRING_TABLES = ['sign_in_codes', 'rate_limits', 'sessions', 'mutation_results'];

/**
 * @param {import('../createServices.js').Services} services
 * @returns {Promise<void>}
 */
export async function deleteExpiredRows({ database, clock }) {
  const now = clock.now();
  for (const table of EXPIRING_TABLES) {
    await database.query(`DELETE FROM ${table} WHERE expires_at <= $1`, [now]);
  }
  await database.query('DELETE FROM quota_usage WHERE period_start < $1', [addMonths(getTokyoDate(now), -1)]);
}
