import { getDistanceKm } from '../../postal/geometry.js';
import { DESTINATIONS } from '../destinations/index.js';
import { findMinimum } from '../findMinimum.js';
import { ISLANDS } from '../islands.js';
import { MAX_NEAR_TRIP_KM } from '../transport.js';
import {
  countAdjacentTravelDays,
  findFreeSlot,
  getTargetIndexes,
  isOpen,
  isSnowSeason,
  isWeekend,
  MONDAY,
} from './calendar.js';
import { countOutings } from './paces.js';

/** Suggestions stay well inside the day-trip limit, because roads are longer than straight lines. */
const MAX_SUGGESTED_ROUTE_KM = 100;
const MAX_SNOW_ROUTE_KM = 65;
const MAX_FERRY_TRIP_KM = 45;
/** A short crossing takes about as long as this distance by road. */
const FERRY_EQUIVALENT_KM = 20;
/** How much farther a family would go for a prefecture's best known destination than for its least known. */
const RANK_WEIGHT_KM = { near: 40, far: 70 };
/** Added for each earlier trip to the same type of destination. */
const REPEATED_TYPE_PENALTY_KM = 8;
/** Prefectural borders often follow mountains. */
const BORDER_PENALTY_KM = 20;
const FAR_TRIP_SHARE = 0.3;
const LOCAL_OUTINGS = ['walk', 'meal', 'shopping', 'cooking'];
const DAYS_PER_LOCAL_OUTING = 12;

function isShortCrossing(islandId, landmassId) {
  return ISLANDS[islandId]?.ferryTo === landmassId && !ISLANDS[islandId].isRemote;
}

function measureDayTripKm({ origin, measureRouteKm }, destination) {
  const distanceKm = getDistanceKm(origin, destination);
  if (distanceKm > MAX_SUGGESTED_ROUTE_KM) {
    return Infinity;
  }
  if (destination.landmassId === origin.landmassId) {
    return origin.landmassId in ISLANDS ? distanceKm : measureRouteKm(destination);
  }
  const hasFerry =
    isShortCrossing(origin.landmassId, destination.landmassId) ||
    isShortCrossing(destination.landmassId, origin.landmassId);
  // A local ferry sails to its own prefecture.
  const isReachable = hasFerry && destination.prefecture === origin.prefecture && distanceKm <= MAX_FERRY_TRIP_KM;
  return isReachable ? distanceKm + FERRY_EQUIVALENT_KM : Infinity;
}

function isTripFeasible({ origin }, { destination, routeKm }, slot) {
  return isOpen(destination, slot) && (!isSnowSeason(origin, slot) || routeKm <= MAX_SNOW_ROUTE_KM);
}

function listCandidates(state) {
  return DESTINATIONS.map((destination) => ({ destination, routeKm: measureDayTripKm(state, destination) })).filter(
    ({ destination, routeKm }) =>
      routeKm <= MAX_SUGGESTED_ROUTE_KM &&
      !state.usedDestinationIds.has(destination.id) &&
      state.slots.some((slot) => !slot.day && isTripFeasible(state, { destination, routeKm }, slot)),
  );
}

function getSlotPenalty({ slots, settings }, slot, range) {
  const isWorkday = settings.isSponsorWorking && !isWeekend(slot);
  if (range === 'far') {
    return isWorkday || countAdjacentTravelDays(slots, slot) > 0 ? Infinity : 0;
  }
  return (isWorkday ? 2 : 0) + (slot.weekday === MONDAY ? 3 : 0) + 3 * countAdjacentTravelDays(slots, slot);
}

function scheduleTrips(state, { range, candidates, count }) {
  const { slots, usedDestinationIds } = state;
  const typeCounts = {};
  let scheduledCount = 0;
  for (const targetIndex of getTargetIndexes(slots, Math.min(count, candidates.length))) {
    const slot = findFreeSlot(slots, targetIndex, (freeSlot) => getSlotPenalty(state, freeSlot, range));
    const trip = findMinimum(slot ? candidates : [], ({ destination, routeKm }) => {
      if (usedDestinationIds.has(destination.id) || !isTripFeasible(state, { destination, routeKm }, slot)) {
        return Infinity;
      }
      const repeatPenaltyKm = (typeCounts[destination.type] ?? 0) * REPEATED_TYPE_PENALTY_KM;
      const borderPenaltyKm = destination.prefecture === state.origin.prefecture ? 0 : BORDER_PENALTY_KM;
      return routeKm + destination.relativeRank * RANK_WEIGHT_KM[range] + repeatPenaltyKm + borderPenaltyKm;
    });
    if (trip) {
      const { id, type } = trip.destination;
      slot.day = { activity: 'trip', destinationId: id };
      usedDestinationIds.add(id);
      typeCounts[type] = (typeCounts[type] ?? 0) + 1;
      scheduledCount += 1;
    }
  }
  return scheduledCount;
}

function scheduleLocalOutings(state, count) {
  getTargetIndexes(state.slots, count).forEach((targetIndex, index) => {
    const slot = findFreeSlot(state.slots, targetIndex, (freeSlot) => (isWeekend(freeSlot) ? 0 : 2));
    if (slot) {
      slot.day = { activity: LOCAL_OUTINGS[index % LOCAL_OUTINGS.length] };
    }
  });
}

/**
 * Fills some of the free slots with far trips, near trips and outings in the neighbourhood. A home with few near
 * destinations gets more far trips, and one with few of either gets more outings in the neighbourhood.
 *
 * @param {import('./createPlan.js').PlannerState} state
 */
export function scheduleDayTrips(state) {
  const freeDayCount = state.slots.filter((slot) => !slot.day).length;
  const outingCount = countOutings(state.settings.pace, freeDayCount);
  const candidates = state.origin ? listCandidates(state) : [];
  const nearCandidates = candidates.filter(({ routeKm }) => routeKm <= MAX_NEAR_TRIP_KM);
  const farCandidates = candidates.filter(({ routeKm }) => routeKm > MAX_NEAR_TRIP_KM);

  const preferredFarCount = Math.max(Math.round(outingCount * FAR_TRIP_SHARE), outingCount - nearCandidates.length);
  const weekCount = Math.ceil(freeDayCount / 7);
  const farCount = scheduleTrips(state, {
    range: 'far',
    candidates: farCandidates,
    count: Math.min(preferredFarCount, weekCount),
  });
  const nearCount = scheduleTrips(state, { range: 'near', candidates: nearCandidates, count: outingCount - farCount });

  const unfilledCount = outingCount - farCount - nearCount;
  scheduleLocalOutings(
    state,
    Math.max(Math.ceil(unfilledCount * 0.7), Math.floor(freeDayCount / DAYS_PER_LOCAL_OUTING)),
  );
}
