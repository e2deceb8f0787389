/**
 * @typedef {{ latitude: number, longitude: number }} Coordinates In degrees.
 */

const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * Returns the great-circle distance, by the haversine formula.
 *
 * @param {Coordinates} start
 * @param {Coordinates} end
 * @returns {number}
 */
export function getDistanceKm(start, end) {
  const latitudeTerm = Math.sin(((end.latitude - start.latitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((end.longitude - start.longitude) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeScale = Math.cos(start.latitude * RADIANS_PER_DEGREE) * Math.cos(end.latitude * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(latitudeTerm + longitudeScale * longitudeTerm));
}

/**
 * Returns the direction of `end` on a flat map centred between the two points.
 *
 * @param {Coordinates} start
 * @param {Coordinates} end
 * @returns {number} Radians clockwise from north.
 */
export function getBearing(start, end) {
  const longitudeScale = Math.cos(((start.latitude + end.latitude) / 2) * RADIANS_PER_DEGREE);
  return Math.atan2((end.longitude - start.longitude) * longitudeScale, end.latitude - start.latitude);
}
