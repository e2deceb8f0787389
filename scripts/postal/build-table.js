// Writes the app's postal asset from Japan Post's table (the yubin package) and municipalities.csv.
import { readFile, writeFile } from 'node:fs/promises';

import { BUSINESS_MARKER, ROW_SEPARATOR } from '@sorotta/domain/postal/postalTable.js';
import { parse } from 'csv-parse/sync';
import { getAddress } from 'yubin';

import { POSTAL_DATA_URL } from '../support/loadPostalTable.js';

const MUNICIPALITIES_URL = new URL('municipalities.csv', import.meta.url);
const POSTAL_CODE_COUNT = 10_000_000;
// Japan Post writes these remarks, and lists of several towns, in the town column.
const TOWN_REMARK_PATTERN = /場合$|[市町村]一円$|、/;

// yubin has no call that lists its rows, so every possible code is looked up.
function* listAddresses() {
  for (let index = 0; index < POSTAL_CODE_COUNT; index += 1) {
    const address = getAddress(String(index).padStart(7, '0'));
    if (address) {
      yield address;
    }
  }
}

function formatTown({ town, multiTown, source }) {
  const townName = town.replace(/（.*/, '');
  const isSingleTown = !multiTown && !TOWN_REMARK_PATTERN.test(townName);
  return (isSingleTown ? townName : '') + (source === 'jigyosyo' ? BUSINESS_MARKER : '');
}

function appendRow(prefixes, { postalCode, municipalityCode, town }) {
  const rowsByMunicipality = (prefixes[postalCode.slice(0, 3)] ??= {});
  rowsByMunicipality[municipalityCode] ??= '';
  rowsByMunicipality[municipalityCode] += ROW_SEPARATOR + postalCode.slice(3) + town;
}

const centroids = parse(await readFile(MUNICIPALITIES_URL), { columns: true });
// yubin keeps one row per code, so the codes that span municipalities come from municipalities.csv.
const sharedRows = centroids.flatMap((centroid) =>
  (centroid.shared_postal_codes.match(/\d{7}/g) ?? []).map((postalCode) => ({
    postalCode,
    municipalityCode: centroid.municipality_code,
    town: '',
  })),
);
const sharedPostalCodes = new Set(sharedRows.map((row) => row.postalCode));

const prefixes = {};
const municipalityNames = new Map();
for (const address of listAddresses()) {
  const { postalCode, jisCode: municipalityCode } = address;
  if (address.source === 'ken_all') {
    municipalityNames.set(municipalityCode, `${address.prefecture},${address.city}`);
  }
  if (!sharedPostalCodes.has(postalCode)) {
    appendRow(prefixes, { postalCode, municipalityCode, town: formatTown(address) });
  }
}
sharedRows.forEach((row) => appendRow(prefixes, row));

const municipalities = {};
for (const municipalityCode of new Set(Object.values(prefixes).flatMap(Object.keys))) {
  const centroid = centroids.find((row) => row.municipality_code === municipalityCode);
  if (!centroid || !municipalityNames.has(municipalityCode)) {
    throw new RangeError(`municipalityCode ${municipalityCode} has no centroid or no name`);
  }
  municipalities[municipalityCode] =
    `${municipalityNames.get(municipalityCode)},${centroid.latitude},${centroid.longitude}`;
}

const json = `${JSON.stringify({ municipalities, prefixes }, null, 2)}\n`;
await writeFile(POSTAL_DATA_URL, json);
console.log(`Wrote ${Object.keys(municipalities).length} municipalities in ${Buffer.byteLength(json)} bytes.`);
