import { getDistanceKm } from '../postal/geometry.js';
import { findAirport, getHubCode } from './airports.js';
import { getMainLandmassId, ISLANDS } from './islands.js';
import { PREFECTURES } from './prefectures.js';
import { findMinimum } from './findMinimum.js';

export const MAX_NEAR_TRIP_KM = 30;
export const MAX_DAY_TRIP_KM = 120;

const DEFAULT_GATEWAY = 'NRT';
/** Beyond this distance from the airport, visitors take a domestic flight or a long-distance train. */
const MAX_LOCAL_TRANSFER_KM = 150;
/** Beyond this distance by land, or from the local airport, the transfer takes a day of its own. */
const MAX_SAME_DAY_RAIL_KM = 490;
const MAX_SAME_DAY_ONWARD_KM = 70;

function findNearestAirport(origin, codes) {
  return findMinimum(codes.map(findAirport), (airport) => getDistanceKm(origin, airport));
}

function lacksAirport(landmassId) {
  return landmassId in ISLANDS && !ISLANDS[landmassId].airport;
}

function findLocalAirport(origin, gateway) {
  const island = ISLANDS[origin.landmassId];
  const islandAirportCode = island?.airport ?? ISLANDS[island?.ferryTo]?.airport;
  if (islandAirportCode) {
    return findAirport(islandAirportCode);
  }
  const { gateways, localAirports = [] } = PREFECTURES[origin.prefecture];
  if (gateway.landmassId !== getMainLandmassId(origin.prefecture)) {
    return findNearestAirport(origin, [...gateways, ...localAirports]);
  }
  const gatewayDistanceKm = getDistanceKm(origin, gateway);
  const localAirport = findNearestAirport(origin, localAirports);
  const shouldUseFlight =
    localAirport &&
    gatewayDistanceKm > MAX_LOCAL_TRANSFER_KM &&
    getDistanceKm(origin, localAirport) < gatewayDistanceKm * 0.65;
  return shouldUseFlight ? localAirport : undefined;
}

/**
 * @param {{ landmassId: string }} start
 * @param {{ landmassId: string }} end
 * @returns {import('./types.js').Transport | undefined} How the sea between them is crossed, if there is any.
 */
export function getSeaTransport({ landmassId: startId }, { landmassId: endId }) {
  if (startId === endId) {
    return undefined;
  }
  const startPortId = ISLANDS[startId]?.ferryTo ?? startId;
  const endPortId = ISLANDS[endId]?.ferryTo ?? endId;
  if (startPortId === endPortId || startPortId === endId || endPortId === startId) {
    return 'ferry';
  }
  return lacksAirport(startId) || lacksAirport(endId) ? 'flightAndFerry' : 'flight';
}

/**
 * @param {{ distanceKm: number | null, transport?: import('./types.js').Transport }} trip
 * @returns {boolean}
 */
export function isBeyondDayTrip({ distanceKm, transport }) {
  return distanceKm > MAX_DAY_TRIP_KM || transport === 'flight' || transport === 'flightAndFerry';
}

/**
 * @param {import('./types.js').Origin | null} origin
 * @returns {string} IATA code of the airport where visitors to `origin` would enter Japan.
 */
export function suggestGateway(origin) {
  if (!origin) {
    return DEFAULT_GATEWAY;
  }
  const gateway = findNearestAirport(origin, PREFECTURES[origin.prefecture].gateways);
  const localAirport = findLocalAirport(origin, gateway);
  return localAirport ? getHubCode(localAirport.code) : gateway.code;
}

/**
 * Works out the journey between an international airport and the sponsor's home.
 *
 * @param {import('./types.js').Origin | null} origin
 * @param {string} gatewayCode
 * @returns {{ transport?: import('./types.js').Transport, viaAirport?: string, nightCount: number }}
 */
export function planTransfer(origin, gatewayCode) {
  if (!origin) {
    return { nightCount: 0 };
  }
  const gateway = findAirport(gatewayCode);
  const localAirport = findLocalAirport(origin, gateway);
  const viaAirport = localAirport?.code;
  const distanceKm = getDistanceKm(origin, localAirport ?? gateway);

  if (lacksAirport(origin.landmassId)) {
    const { isRemote = false, hasOvernightFerry = false } = ISLANDS[origin.landmassId];
    const nightCount = Number(isRemote) + Number(hasOvernightFerry);
    return { transport: viaAirport ? 'flightAndFerry' : 'ferry', viaAirport, nightCount };
  }
  if (viaAirport) {
    return { transport: 'flight', viaAirport, nightCount: distanceKm > MAX_SAME_DAY_ONWARD_KM ? 1 : 0 };
  }
  return {
    transport: distanceKm > MAX_LOCAL_TRANSFER_KM ? 'rail' : undefined,
    nightCount: distanceKm > MAX_SAME_DAY_RAIL_KM ? 1 : 0,
  };
}
