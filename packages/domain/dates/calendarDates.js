// A calendar date is an ISO string (YYYY-MM-DD). Arithmetic runs in UTC, so the device's time zone moves no date.

export const MONTHS_PER_YEAR = 12;
const MILLISECONDS_PER_DAY = 86_400_000;
const TOKYO_OFFSET_MILLISECONDS = 9 * 3_600_000;

function toTimestamp(isoDate) {
  return Date.parse(`${isoDate}T00:00:00Z`);
}

function toIsoDate(timestamp) {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/**
 * Returns the calendar date in Asia/Tokyo at `instant`.
 *
 * @param {Date} instant
 * @returns {string}
 */
export function getTokyoDate(instant) {
  return toIsoDate(instant.getTime() + TOKYO_OFFSET_MILLISECONDS);
}

/**
 * @param {string} isoDate
 * @returns {{ year: number, month: number, day: number }}
 */
export function splitDate(isoDate) {
  const [year, month, day] = isoDate.split('-').map(Number);
  return { year, month, day };
}

/**
 * @param {{ year: number, month: number, day: number }} parts
 * @returns {string} ISO date.
 */
export function joinDate({ year, month, day }) {
  return `${String(year).padStart(4, '0')}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
}

/**
 * @param {number} year
 * @param {number} month From 1 to 12.
 * @returns {number}
 */
export function countDaysInMonth(year, month) {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

/**
 * @param {string} isoDate
 * @param {number} dayCount May be negative.
 * @returns {string}
 */
export function addDays(isoDate, dayCount) {
  return toIsoDate(toTimestamp(isoDate) + dayCount * MILLISECONDS_PER_DAY);
}

/**
 * Adds calendar months. A day that the resulting month lacks becomes that month's last day.
 *
 * @param {string} isoDate
 * @param {number} monthCount May be negative.
 * @returns {string}
 */
export function addMonths(isoDate, monthCount) {
  const parts = splitDate(isoDate);
  const monthIndex = parts.year * 12 + parts.month - 1 + monthCount;
  const year = Math.floor(monthIndex / 12);
  const month = (monthIndex % 12) + 1;
  return joinDate({ year, month, day: Math.min(parts.day, countDaysInMonth(year, month)) });
}

/**
 * @param {string} startDate
 * @param {string} endDate
 * @returns {number} Negative when `endDate` is before `startDate`.
 */
export function countDaysBetween(startDate, endDate) {
  return Math.round((toTimestamp(endDate) - toTimestamp(startDate)) / MILLISECONDS_PER_DAY);
}

/**
 * Returns the number of whole years from `birthDate` to `referenceDate`.
 *
 * @param {string} birthDate
 * @param {string} referenceDate
 * @returns {number}
 */
export function getAge(birthDate, referenceDate) {
  const yearCount = splitDate(referenceDate).year - splitDate(birthDate).year;
  return referenceDate.slice(5) < birthDate.slice(5) ? yearCount - 1 : yearCount;
}

/**
 * @param {string} isoDate
 * @returns {number} 0 for Sunday to 6 for Saturday.
 */
export function getWeekday(isoDate) {
  return new Date(toTimestamp(isoDate)).getUTCDay();
}
