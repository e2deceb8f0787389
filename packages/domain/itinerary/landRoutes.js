import { getDistanceKm } from '../postal/geometry.js';
import { BARRIERS } from './barriers.js';

const BARRIER_SEARCH_RADIUS_KM = 150;
/** Roads along a coast or over a pass wind more than others. */
const DETOUR_FACTOR = 1.15;

function getCrossProduct(start, end, point) {
  return (
    (end.longitude - start.longitude) * (point.latitude - start.latitude) -
    (end.latitude - start.latitude) * (point.longitude - start.longitude)
  );
}

// A leg that only touches a segment's end does not cross it, which lets a route pass through a waypoint.
function crossesSegment(start, end, segment) {
  return (
    getCrossProduct(start, end, segment.start) * getCrossProduct(start, end, segment.end) < 0 &&
    getCrossProduct(segment.start, segment.end, start) * getCrossProduct(segment.start, segment.end, end) < 0
  );
}

/**
 * Returns a function that measures the way from `origin` to a point within day-trip range: the straight line, or two
 * straight legs through one bridge, pass or bay head. It returns Infinity when barriers block every such route.
 *
 * @param {import('../postal/geometry.js').Coordinates} origin
 * @returns {(destination: import('../postal/geometry.js').Coordinates) => number} Kilometres.
 */
export function createLandRouter(origin) {
  const barriers = BARRIERS.filter((points) =>
    points.some((point) => getDistanceKm(origin, point) <= BARRIER_SEARCH_RADIUS_KM),
  );
  const segments = barriers.flatMap((points) => points.slice(1).map((end, index) => ({ start: points[index], end })));
  const isLegOpen = (start, end) => !segments.some((segment) => crossesSegment(start, end, segment));
  const waypoints = barriers.flat().filter((point) => point.hasRoad && isLegOpen(origin, point));

  return function measureRouteKm(destination) {
    if (isLegOpen(origin, destination)) {
      return getDistanceKm(origin, destination);
    }
    return Math.min(
      ...waypoints
        .filter((waypoint) => isLegOpen(waypoint, destination))
        .map((waypoint) => DETOUR_FACTOR * (getDistanceKm(origin, waypoint) + getDistanceKm(waypoint, destination))),
    );
  };
}
