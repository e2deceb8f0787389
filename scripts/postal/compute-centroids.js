// Writes municipalities.csv: each municipality's centroid, and the postal codes that it shares with a neighbour.
import { writeFile } from 'node:fs/promises';

import { readTownPoints } from './townPoints.js';

const OUTPUT_URL = new URL('municipalities.csv', import.meta.url);

function groupPoints(points, property) {
  const groups = new Map(points.map((point) => [point[property], []]));
  for (const point of points) {
    groups.get(point[property]).push(point);
  }
  return groups;
}

function formatMean(points, property) {
  return (points.reduce((sum, point) => sum + point[property], 0) / points.length).toFixed(3);
}

function formatRow(municipalityCode, points, pointsByPostalCode) {
  const precisePoints = points.filter((point) => point.isTownPrecision);
  const averagedPoints = precisePoints.length > 0 ? precisePoints : points;
  const sharedPostalCodes = [...new Set(points.map((point) => point.postalCode))].filter((postalCode) =>
    pointsByPostalCode.get(postalCode).some((point) => point.municipalityCode !== municipalityCode),
  );
  return [
    municipalityCode,
    formatMean(averagedPoints, 'latitude'),
    formatMean(averagedPoints, 'longitude'),
    sharedPostalCodes.join(' '),
  ].join(',');
}

const [townPointsPath] = process.argv.slice(2);
if (!townPointsPath) {
  console.error('Usage: node scripts/postal/compute-centroids.js <postal-codes.csv.gz>');
  process.exit(2);
}

const townPoints = await readTownPoints(townPointsPath);
const pointsByPostalCode = groupPoints(townPoints, 'postalCode');
const rows = [...groupPoints(townPoints, 'municipalityCode')]
  .map(([municipalityCode, points]) => formatRow(municipalityCode, points, pointsByPostalCode))
  .sort();
await writeFile(OUTPUT_URL, ['municipality_code,latitude,longitude,shared_postal_codes', ...rows, ''].join('\n'));
console.log(`Wrote ${rows.length} municipalities.`);
