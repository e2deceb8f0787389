/**
 * `outingRate` scales the number of day trips. A stay gets one overnight trip for each of `tourDayCounts` it reaches.
 *
 * @type {Record<import('../types.js').Pace, { outingRate: number, tourDayCounts: number[] }>}
 */
export const PACES = {
  relaxed: { outingRate: 0.45, tourDayCounts: [21, 60] },
  standard: { outingRate: 0.7, tourDayCounts: [12, 35, 70] },
  active: { outingRate: 1.05, tourDayCounts: [9, 25, 50, 75] },
};

/**
 * Returns how many of `freeDayCount` days get an outing. A long stay is mostly spent at home, so the count grows
 * more slowly than the stay.
 *
 * @param {import('../types.js').Pace} pace
 * @param {number} freeDayCount
 * @returns {number}
 */
export function countOutings(pace, freeDayCount) {
  return Math.round(PACES[pace].outingRate * freeDayCount ** 0.78);
}
