// Lists the destinations whose coordinates differ from a CSV with the columns prefecture, name_ja, latitude, longitude.
import { readFile } from 'node:fs/promises';

import { DESTINATIONS } from '@sorotta/domain/itinerary/destinations/index.js';
import { getDistanceKm } from '@sorotta/domain/postal/geometry.js';
import { parse } from 'csv-parse/sync';

const TOLERANCE_KM = 3;

const [attractionsPath] = process.argv.slice(2);
if (!attractionsPath) {
  console.error('Usage: node scripts/check-destinations.js <attractions.csv>');
  process.exit(2);
}

const attractions = parse(await readFile(attractionsPath), { columns: true, bom: true, cast: true });
const offsets = DESTINATIONS.flatMap((destination) =>
  attractions
    .filter((attraction) => attraction.prefecture === destination.prefecture && attraction.name_ja === destination.id)
    .map((attraction) => ({ id: destination.id, offsetKm: getDistanceKm(destination, attraction) })),
);
const outliers = offsets.filter(({ offsetKm }) => offsetKm > TOLERANCE_KM);

console.log(`${offsets.length} of ${DESTINATIONS.length} destinations are in the reference by name.`);
console.log(`${offsets.length - outliers.length} of them are within ${TOLERANCE_KM} km.`);
outliers.forEach(({ id, offsetKm }) => console.log(`${id}: ${offsetKm.toFixed(1)} km`));
