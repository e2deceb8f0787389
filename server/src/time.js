export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/**
 * @param {Date} instant
 * @param {number} milliseconds May be negative.
 * @returns {Date}
 */
export function addMilliseconds(instant, milliseconds) {
  return new Date(instant.getTime() + milliseconds);
}
