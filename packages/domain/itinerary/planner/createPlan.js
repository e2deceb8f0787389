import { MAX_VISIT_DAY_COUNT } from '../../limits.js';
import { getActivityKind } from '../activities.js';
import { createLandRouter } from '../landRoutes.js';
import { repairDays } from '../repairDays.js';
import { suggestGateway } from '../transport.js';
import { createSlots } from './calendar.js';
import { scheduleDayTrips } from './dayTrips.js';
import { scheduleOvernightTrips } from './overnightTrips.js';
import { createTransferDays } from './transferDays.js';

/**
 * What the scheduling steps share. They fill in `slots` and add to `usedDestinationIds`.
 *
 * @typedef {object} PlannerState
 * @property {Required<import('../types.js').PlanSettings>} settings
 * @property {import('../types.js').Origin | null} origin
 * @property {import('./calendar.js').Slot[]} slots
 * @property {Set<string>} usedDestinationIds
 * @property {ReturnType<typeof createLandRouter> | null} measureRouteKm
 */

const MIN_FREE_DAY_COUNT_FOR_PACKING = 4;

function applyEditedDays(slots, editedDays) {
  for (const { index, day } of editedDays) {
    if (getActivityKind(day) === 'transfer') {
      const slot = slots.find((candidate) => candidate.day?.activity === day.activity && !candidate.day.isEdited);
      const { transport, viaAirport, ...edits } = day;
      if (slot) {
        slot.day = { ...slot.day, ...edits };
      }
    } else if (index > 0 && index < slots.length - 1) {
      slots[index].day = day;
    }
  }
  for (const slot of slots) {
    if (slots[slot.index - 1]?.day?.overnight) {
      slot.day ??= { activity: 'return' };
    }
  }
}

function scheduleFixedDays(slots) {
  const homeSlots = slots.filter((slot) => getActivityKind(slot.day) !== 'transfer');
  if (homeSlots.length > 0) {
    homeSlots[0].day ??= { activity: homeSlots.length > 1 ? 'rest' : 'home' };
  }
  if (homeSlots.length >= MIN_FREE_DAY_COUNT_FOR_PACKING) {
    homeSlots.at(-1).day ??= { activity: 'packing' };
  }
  const newYearSlot = slots.find((slot) => slot.monthDay === '01-01');
  if (newYearSlot) {
    newYearSlot.day ??= { activity: 'newYear' };
  }
}

/**
 * Suggests a plan. The same arguments give the same plan.
 *
 * @param {import('../types.js').PlanSettings} planSettings
 * @param {import('../types.js').Origin | null} origin Without it, the plan has no trips.
 * @param {{ index: number, day: import('../types.js').PlanDay }[]} [editedDays] The days to plan around.
 * @returns {import('../types.js').Plan}
 */
export function createPlan(planSettings, origin, editedDays = []) {
  const { arrivalDate, dayCount, pace = 'standard', isSponsorWorking = true } = planSettings;
  if (!Number.isInteger(dayCount) || dayCount < 1 || dayCount > MAX_VISIT_DAY_COUNT) {
    throw new RangeError(`dayCount ${dayCount} is not an integer from 1 to MAX_VISIT_DAY_COUNT ${MAX_VISIT_DAY_COUNT}`);
  }
  const { arrivalAirport = suggestGateway(origin), departureAirport = arrivalAirport } = planSettings;
  const settings = { arrivalDate, dayCount, pace, isSponsorWorking, arrivalAirport, departureAirport };

  const slots = createSlots(arrivalDate, createTransferDays(settings, origin));
  applyEditedDays(slots, editedDays);
  scheduleFixedDays(slots);

  const usedDestinationIds = new Set(slots.map((slot) => slot.day?.destinationId));
  const state = { settings, origin, slots, usedDestinationIds, measureRouteKm: origin && createLandRouter(origin) };
  if (origin) {
    scheduleOvernightTrips(state);
  }
  scheduleDayTrips(state);

  const days = slots.map((slot) => slot.day ?? { activity: 'home' });
  return { ...settings, postalCode: origin?.postalCode, isConfirmed: false, days: repairDays(days, origin) };
}
