import { parseTable } from '../parseTable.js';
import { NAME_TEMPLATES } from './destinationTypes.js';

const ALL_MONTHS = '1-12';

/**
 * Parses one prefecture's table, whose rows run from the best known destination to the least known.
 * A row may end with the attributes `months=<first>-<last>` (its season) and `island=<id in islands.js>`.
 *
 * @param {string} table
 * @param {{ prefecture: string, landmassId: string }} defaults
 * @returns {import('../types.js').Destination[]}
 */
export function parseDestinations(table, { prefecture, landmassId }) {
  return parseTable(table).map(([type, ja, romanName, zh, city, latitude, longitude, ...attributes], index, rows) => {
    const { months = ALL_MONTHS, island } = Object.fromEntries(attributes.map((attribute) => attribute.split('=')));
    const [firstMonth, lastMonth] = months.split('-').map(Number);
    const formatName = (language) => NAME_TEMPLATES[type][language].replace('{name}', romanName);
    return {
      id: ja,
      type,
      name: { ja, en: formatName('en'), vi: formatName('vi'), zh, ne: formatName('ne') },
      romanName,
      prefecture,
      city,
      latitude: Number(latitude),
      longitude: Number(longitude),
      landmassId: island ?? landmassId,
      firstMonth,
      lastMonth,
      relativeRank: index / rows.length,
    };
  });
}
