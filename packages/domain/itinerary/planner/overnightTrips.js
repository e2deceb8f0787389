import { getDistanceKm } from '../../postal/geometry.js';
import { findDestination } from '../destinations/index.js';
import { ISLANDS } from '../islands.js';
import { TOURS } from '../tours.js';
import { planTransfer, suggestGateway } from '../transport.js';
import { findFreeSlot, getTargetIndexes, isOpen, isSnowSeason, SATURDAY } from './calendar.js';
import { PACES } from './paces.js';

/** The route lengths that suit an overnight trip on each main landmass, and the tours that it flies to. */
const TOUR_RANGES = {
  mainland: { minKm: 100, maxKm: 550 },
  hokkaido: { minKm: 100, maxKm: 320 },
  okinawa: { minKm: 50, maxKm: 120, flightTourIds: ['ishigaki', 'miyako'] },
};
const REMOTE_ISLAND_RANGE = { minKm: 0, maxKm: 220 };
/** The limit for a home that visitors reach by a domestic flight, which is far from the fast trains. */
const MAX_SLOW_ROUTE_KM = 280;
const MAX_ONE_NIGHT_KM = 170;
/** How much farther a family would travel for a tour of tier 1 than for one of each tier. */
const TIER_PENALTY_KM = { 1: 0, 2: 270, 3: 380 };
/** Longer trips follow trunk lines, so local detours no longer decide them. */
const MAX_ROUTED_KM = 200;
/** The days at home between an overnight trip and a transfer that takes a day of its own. */
const TRANSFER_GAP_DAY_COUNT = 3;

function isNearLongTransfer(slots, { index }) {
  return slots
    .slice(Math.max(0, index - TRANSFER_GAP_DAY_COUNT), index + TRANSFER_GAP_DAY_COUNT + 1)
    .some(({ day }) => ['toHome', 'toAirport'].includes(day?.activity));
}

function isFerryUnreliable(origin, slot) {
  return ISLANDS[origin.landmassId]?.isRemote && isSnowSeason(origin, slot);
}

function listTourCandidates({ origin, measureRouteKm }) {
  const island = ISLANDS[origin.landmassId];
  if (island?.hasOvernightFerry) {
    return [];
  }
  const baseLandmassId = island?.ferryTo ?? origin.landmassId;
  const range = island?.isRemote ? REMOTE_ISLAND_RANGE : TOUR_RANGES[baseLandmassId];
  const { flightTourIds = [] } = island?.isRemote ? {} : (ISLANDS[baseLandmassId] ?? range);
  const isFarFromTrains = Boolean(planTransfer(origin, suggestGateway(origin)).viaAirport);

  const surfaceTours = TOURS.map((tour) => ({ ...tour, start: findDestination(tour.destinationIds[0]) }))
    .filter(({ start }) => range && start.landmassId === baseLandmassId)
    .map((tour) => {
      const distanceKm = getDistanceKm(origin, tour.start);
      const routeKm = island || distanceKm > MAX_ROUTED_KM ? distanceKm : measureRouteKm(tour.start);
      const penaltyKm = island?.isRemote ? 0 : TIER_PENALTY_KM[tour.tier];
      const nightCount = island?.isRemote || routeKm > MAX_ONE_NIGHT_KM ? 2 : 1;
      return { ...tour, routeKm, cost: routeKm + penaltyKm, nightCount };
    })
    .filter(({ routeKm }) => routeKm > range.minKm && routeKm <= range.maxKm)
    .filter(({ routeKm }) => !isFarFromTrains || routeKm <= MAX_SLOW_ROUTE_KM)
    .sort((first, second) => first.cost - second.cost);
  const flightTours = flightTourIds.map((id) => ({ ...TOURS.find((tour) => tour.id === id), nightCount: 2 }));
  return [...surfaceTours, ...flightTours];
}

function scheduleTour({ origin, slots, settings, usedDestinationIds }, tour, targetIndex) {
  const destinations = tour.destinationIds.slice(0, tour.nightCount).map(findDestination);
  if (destinations.some(({ id }) => usedDestinationIds.has(id))) {
    return false;
  }
  const startSlot = findFreeSlot(slots, targetIndex, ({ index, weekday }) => {
    if (settings.isSponsorWorking && weekday !== SATURDAY) {
      return Infinity;
    }
    const tourSlots = slots.slice(index, index + tour.nightCount + 1);
    const isAvailable =
      tourSlots.every((slot) => !slot.day && !isNearLongTransfer(slots, slot) && !isFerryUnreliable(origin, slot)) &&
      destinations.every((destination, offset) => isOpen(destination, tourSlots[offset]));
    return isAvailable ? 0 : Infinity;
  });
  if (!startSlot) {
    return false;
  }
  destinations.forEach(({ id }, offset) => {
    slots[startSlot.index + offset].day = { activity: 'trip', destinationId: id, overnight: true };
    usedDestinationIds.add(id);
  });
  slots[startSlot.index + tour.nightCount].day = { activity: 'return' };
  return true;
}

/**
 * Fills free slots with the overnight trips that the pace and the length of the stay call for.
 *
 * @param {import('./createPlan.js').PlannerState} state
 */
export function scheduleOvernightTrips(state) {
  const { slots, settings } = state;
  const totalCount = PACES[settings.pace].tourDayCounts.filter((dayCount) => settings.dayCount >= dayCount).length;
  const existingCount = slots.filter((slot) => slot.day?.activity === 'return').length;
  const candidates = listTourCandidates(state);
  for (const targetIndex of getTargetIndexes(slots, Math.max(0, totalCount - existingCount))) {
    candidates.some((tour) => scheduleTour(state, tour, targetIndex));
  }
}
