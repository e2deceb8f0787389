import { countDaysInMonth, joinDate } from '@sorotta/domain/dates/calendarDates.js';

/**
 * @param {{ year: number, month: number, day: number }} parts
 * @returns {string | undefined} The ISO date, or undefined when the calendar has no such day.
 */
export function buildDate({ year, month, day }) {
  const isValid = month >= 1 && month <= 12 && day >= 1 && day <= countDaysInMonth(year, month);
  return isValid ? joinDate({ year, month, day }) : undefined;
}
