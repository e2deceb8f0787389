import { readFile } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';

import { parse } from 'csv-parse/sync';

/**
 * @typedef {object} TownPoint
 * @property {string} postalCode
 * @property {string} municipalityCode
 * @property {number} latitude
 * @property {number} longitude
 * @property {boolean} isTownPrecision False when the source only knows the municipality's position.
 */

/**
 * Reads the area codes of a gzipped CSV with the columns postal_code, municipality_code, latitude, longitude,
 * precision and kind.
 *
 * @param {string} path
 * @returns {Promise<TownPoint[]>}
 */
export async function readTownPoints(path) {
  return parse(gunzipSync(await readFile(path)), { columns: true, bom: true })
    .filter((row) => row.kind === 'area')
    .map((row) => ({
      postalCode: row.postal_code,
      municipalityCode: row.municipality_code,
      latitude: Number(row.latitude),
      longitude: Number(row.longitude),
      isTownPrecision: row.precision === 'town',
    }));
}
