import { countDaysInMonth, splitDate } from '../dates/calendarDates.js';

/**
 * @param {string | undefined} text
 * @returns {boolean} Whether `text` is a YYYY-MM-DD date that exists.
 */
export function isCalendarDate(text) {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) {
    return false;
  }
  const { year, month, day } = splitDate(text);
  return month >= 1 && month <= 12 && day >= 1 && day <= countDaysInMonth(year, month);
}
