// Compares the bundled postal table with town-level coordinates. Exits 1 when a target is missed.
import { getDistanceKm } from '@sorotta/domain/postal/geometry.js';

import { loadPostalTable } from '../support/loadPostalTable.js';
import { readTownPoints } from './townPoints.js';

const MIN_RESOLVED_PERCENT = 99.5;
const MAX_MEDIAN_ERROR_KM = 4;
const MAX_P95_ERROR_KM = 15;

const [townPointsPath] = process.argv.slice(2);
if (!townPointsPath) {
  console.error('Usage: node scripts/postal/measure-accuracy.js <postal-codes.csv.gz>');
  process.exit(2);
}

const { findAddresses } = await loadPostalTable();
const townPoints = await readTownPoints(townPointsPath);
const postalCodes = [...new Set(townPoints.map((point) => point.postalCode))];
const resolvedCount = postalCodes.filter((postalCode) => findAddresses(postalCode).length > 0).length;
const errorsKm = townPoints
  .filter((point) => point.isTownPrecision)
  .flatMap((point) =>
    findAddresses(point.postalCode)
      .slice(0, 1)
      .map((address) => getDistanceKm(point, address)),
  )
  .sort((first, second) => first - second);

const resolvedPercent = (100 * resolvedCount) / postalCodes.length;
const medianErrorKm = errorsKm[Math.floor(errorsKm.length * 0.5)];
const p95ErrorKm = errorsKm[Math.floor(errorsKm.length * 0.95)];

console.log(`Resolved: ${resolvedCount} of ${postalCodes.length} area codes (${resolvedPercent.toFixed(2)}%)`);
console.log(`Error: median ${medianErrorKm.toFixed(2)} km, p95 ${p95ErrorKm.toFixed(2)} km (${errorsKm.length} towns)`);
const isMet =
  resolvedPercent >= MIN_RESOLVED_PERCENT && medianErrorKm <= MAX_MEDIAN_ERROR_KM && p95ErrorKm <= MAX_P95_ERROR_KM;
process.exitCode = isMet ? 0 : 1;
