import { getMainLandmassId } from '../islands.js';
import { CHUBU_TABLES } from './chubu.js';
import { CHUGOKU_TABLES } from './chugoku.js';
import { HOKKAIDO_TABLES } from './hokkaido.js';
import { KANSAI_TABLES } from './kansai.js';
import { KANTO_TABLES } from './kanto.js';
import { KYUSHU_TABLES } from './kyushu.js';
import { OKINAWA_TABLES } from './okinawa.js';
import { parseDestinations } from './parseDestinations.js';
import { SHIKOKU_TABLES } from './shikoku.js';
import { TOHOKU_TABLES } from './tohoku.js';

/** @type {import('../types.js').Destination[]} */
export const DESTINATIONS = Object.entries({
  ...HOKKAIDO_TABLES,
  ...TOHOKU_TABLES,
  ...KANTO_TABLES,
  ...CHUBU_TABLES,
  ...KANSAI_TABLES,
  ...CHUGOKU_TABLES,
  ...SHIKOKU_TABLES,
  ...KYUSHU_TABLES,
  ...OKINAWA_TABLES,
}).flatMap(([prefecture, table]) =>
  parseDestinations(table, { prefecture, landmassId: getMainLandmassId(prefecture) }),
);

const DESTINATIONS_BY_ID = new Map(DESTINATIONS.map((destination) => [destination.id, destination]));

/**
 * @param {string | undefined} destinationId
 * @returns {import('../types.js').Destination | undefined}
 */
export function findDestination(destinationId) {
  return DESTINATIONS_BY_ID.get(destinationId);
}
