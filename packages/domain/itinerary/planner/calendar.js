import { addDays, getWeekday } from '../../dates/calendarDates.js';
import { getActivityKind } from '../activities.js';
import { FACILITY_TYPES } from '../destinations/destinationTypes.js';
import { findMinimum } from '../findMinimum.js';
import { PREFECTURES } from '../prefectures.js';

/**
 * One date of the stay. The planner fills in `day`.
 *
 * @typedef {object} Slot
 * @property {number} index
 * @property {string} monthDay MM-DD.
 * @property {number} month
 * @property {number} weekday 0 for Sunday.
 * @property {import('../types.js').PlanDay | undefined} day
 */

export const SATURDAY = 6;
const SUNDAY = 0;
export const MONDAY = 1;
const SNOW_MONTHS = [12, 1, 2];

/**
 * @param {string} arrivalDate
 * @param {(import('../types.js').PlanDay | undefined)[]} days
 * @returns {Slot[]}
 */
export function createSlots(arrivalDate, days) {
  const firstWeekday = getWeekday(arrivalDate);
  return days.map((day, index) => {
    const monthDay = addDays(arrivalDate, index).slice(5);
    return { index, monthDay, month: Number(monthDay.slice(0, 2)), weekday: (firstWeekday + index) % 7, day };
  });
}

/**
 * @param {Slot} slot
 * @returns {boolean}
 */
export function isWeekend({ weekday }) {
  return weekday === SATURDAY || weekday === SUNDAY;
}

/**
 * @param {import('../types.js').Origin} origin
 * @param {Slot} slot
 * @returns {boolean}
 */
export function isSnowSeason({ prefecture }, { month }) {
  return Boolean(PREFECTURES[prefecture].hasHeavySnow) && SNOW_MONTHS.includes(month);
}

/**
 * @param {import('../types.js').Destination} destination
 * @param {Slot} slot
 * @returns {boolean} False out of season, and on the days when such a facility usually closes.
 */
export function isOpen(destination, { month, monthDay, weekday }) {
  if (month < destination.firstMonth || month > destination.lastMonth) {
    return false;
  }
  const isNewYearHoliday = monthDay >= '12-29' || monthDay <= '01-03';
  return !(FACILITY_TYPES.has(destination.type) && (weekday === MONDAY || isNewYearHoliday));
}

/**
 * @param {Slot[]} slots
 * @param {Slot} slot
 * @returns {number} How many of the two adjacent days are spent travelling.
 */
export function countAdjacentTravelDays(slots, { index }) {
  return [slots[index - 1], slots[index + 1]].filter((slot) => slot?.day && getActivityKind(slot.day) !== 'local')
    .length;
}

/**
 * Returns `count` indexes spread evenly from the first free slot to the last. They may be fractional.
 *
 * @param {Slot[]} slots
 * @param {number} count
 * @returns {number[]}
 */
export function getTargetIndexes(slots, count) {
  const freeSlots = slots.filter((slot) => !slot.day);
  if (freeSlots.length === 0) {
    return [];
  }
  const firstIndex = freeSlots[0].index;
  const step = (freeSlots.at(-1).index + 1 - firstIndex) / count;
  return Array.from({ length: count }, (_, index) => firstIndex + (index + 0.5) * step - 0.5);
}

/**
 * Returns the free slot closest to `targetIndex`.
 *
 * @param {Slot[]} slots
 * @param {number} targetIndex
 * @param {(slot: Slot) => number} getPenalty In days added to the slot's offset. Infinity excludes the slot.
 * @returns {Slot | undefined}
 */
export function findFreeSlot(slots, targetIndex, getPenalty) {
  return findMinimum(slots, (slot) => (slot.day ? Infinity : Math.abs(slot.index - targetIndex) + getPenalty(slot)));
}
