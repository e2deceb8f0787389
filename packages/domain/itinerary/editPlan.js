// Each operation returns a new plan, which is a draft again until the user confirms it.
import { countDaysBetween } from '../dates/calendarDates.js';
import { getDistanceKm } from '../postal/geometry.js';
import { getActivityKind } from './activities.js';
import { findDestination } from './destinations/index.js';
import { createPlan } from './planner/createPlan.js';
import { repairDays } from './repairDays.js';

/**
 * @typedef {import('./types.js').Plan} Plan
 * @typedef {import('./types.js').PlanDay} PlanDay
 * @typedef {import('./types.js').Origin} Origin
 */

// Tokyo's wards count as separate cities, but one hotel serves them all.
const MAX_SHARED_LODGING_KM = 20;

function removeEmptyProperties(day) {
  return Object.fromEntries(Object.entries(day).filter(([, value]) => value || value === 0));
}

function sharesLodging(day, nextDay) {
  const [destination, nextDestination] = [day, nextDay].map(({ destinationId }) => findDestination(destinationId));
  if (!day.overnight || !nextDay.overnight || !destination || !nextDestination || destination === nextDestination) {
    return false;
  }
  return (
    destination.city === nextDestination.city || getDistanceKm(destination, nextDestination) <= MAX_SHARED_LODGING_KM
  );
}

// The nights of one trip are kept together, so that planning again never leaves half of it.
function listEditedDays(days) {
  const isKept = days.map((day) => Boolean(day.isEdited));
  const isTripNight = (index) => days[index]?.overnight && getActivityKind(days[index]) !== 'transfer';
  days.forEach((day, index) => {
    for (const step of day.isEdited && isTripNight(index) ? [-1, 1] : []) {
      for (let adjacentIndex = index + step; isTripNight(adjacentIndex); adjacentIndex += step) {
        isKept[adjacentIndex] = true;
      }
    }
  });
  return days.map((day, index) => ({ index, day })).filter(({ index, day }) => isKept[index] && day.activity);
}

/**
 * @param {Plan} plan
 * @returns {number}
 */
export function countEditedDays(plan) {
  return plan.days.filter((day) => day.isEdited).length;
}

/**
 * Changes one day. A suggestion elsewhere for the same destination becomes a day at home, and the next night
 * in the same city, or nearby, follows a change of lodging.
 *
 * @param {Plan} plan
 * @param {{ index: number, changes: PlanDay }} edit An undefined or empty value in `changes` clears its property.
 * @param {Origin | null} origin
 * @returns {Plan}
 */
export function updateDay(plan, { index, changes }, origin) {
  const editedDay = removeEmptyProperties({ ...plan.days[index], ...changes, isEdited: true });
  const days = plan.days.map((day, dayIndex) => {
    if (dayIndex === index) {
      return editedDay;
    }
    if (dayIndex === index + 1 && sharesLodging(editedDay, day) && day.lodging === plan.days[index].lodging) {
      return removeEmptyProperties({ ...day, lodging: editedDay.lodging });
    }
    const isDuplicate = !day.isEdited && day.destinationId && day.destinationId === editedDay.destinationId;
    return isDuplicate ? { activity: 'home' } : day;
  });
  return { ...plan, isConfirmed: false, days: repairDays(days, origin) };
}

function countBlockDays(days, index) {
  return days[index].overnight && index + 1 < days.length ? 1 + countBlockDays(days, index + 1) : 1;
}

function getSwapLength({ days }, firstIndex, secondIndex) {
  return Math.max(countBlockDays(days, firstIndex), countBlockDays(days, secondIndex));
}

/**
 * Returns the indexes of the days that the day at `index` can trade dates with. An overnight trip moves whole, with
 * its return day, so it needs a run of days that starts and ends at home.
 *
 * @param {Plan} plan
 * @param {number} index
 * @returns {number[]}
 */
export function listSwapIndexes(plan, index) {
  const { days } = plan;
  const isSelfContained = (startIndex, length) =>
    !days[startIndex - 1]?.overnight &&
    !days[startIndex + length - 1]?.overnight &&
    days.slice(startIndex, startIndex + length).every((day) => getActivityKind(day) !== 'transfer');
  return [...days.keys()].filter((otherIndex) => {
    const length = getSwapLength(plan, index, otherIndex);
    const isInRange = Math.min(index, otherIndex) > 0 && Math.max(index, otherIndex) + length < days.length;
    return (
      isInRange &&
      Math.abs(otherIndex - index) >= length &&
      isSelfContained(index, length) &&
      isSelfContained(otherIndex, length)
    );
  });
}

/**
 * @param {Plan} plan
 * @param {{ index: number, otherIndex: number }} swap `otherIndex` is one of `listSwapIndexes(plan, index)`.
 * @returns {Plan}
 */
export function swapDays(plan, { index, otherIndex }) {
  if (!listSwapIndexes(plan, index).includes(otherIndex)) {
    throw new RangeError(`the day at index ${index} cannot be swapped with the day at otherIndex ${otherIndex}`);
  }
  const days = [...plan.days];
  const moveDay = (day) => (day.activity === 'return' ? day : { ...day, isEdited: true });
  for (let offset = 0; offset < getSwapLength(plan, index, otherIndex); offset += 1) {
    days[index + offset] = moveDay(plan.days[otherIndex + offset]);
    days[otherIndex + offset] = moveDay(plan.days[index + offset]);
  }
  return { ...plan, isConfirmed: false, days };
}

/**
 * Plans again around the user's edits, after a change of dates, pace, airports or address. Edited days keep their
 * dates, unless more of them fit by keeping their day numbers, as when the whole visit moves to another month.
 *
 * @param {Plan} plan
 * @param {Partial<import('./types.js').PlanSettings>} changes An undefined airport is suggested again.
 * @param {Origin | null} origin
 * @returns {Plan}
 */
export function regeneratePlan(plan, changes, origin) {
  const settings = { ...plan, ...changes };
  const editedDays = listEditedDays(plan.days);
  const dayOffset = countDaysBetween(settings.arrivalDate, plan.arrivalDate);
  const planByDate = createPlan(
    settings,
    origin,
    editedDays.map(({ index, day }) => ({ index: index + dayOffset, day })),
  );
  if (countEditedDays(planByDate) === countEditedDays(plan)) {
    return planByDate;
  }
  const planByDayNumber = createPlan(settings, origin, editedDays);
  return countEditedDays(planByDayNumber) > countEditedDays(planByDate) ? planByDayNumber : planByDate;
}
