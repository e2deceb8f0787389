import { getDistanceKm } from '../postal/geometry.js';
import { DESTINATIONS } from './destinations/index.js';
import { PREFECTURES } from './prefectures.js';

function foldText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f-]/g, '')
    .toLowerCase()
    .replace(/đ/g, 'd');
}

/**
 * Returns a search over every destination's names, city and prefecture. Results are nearest first.
 *
 * @param {import('./types.js').Origin | null} origin
 * @returns {(query: string) => { destination: import('./types.js').Destination, distanceKm: number | null }[]}
 */
export function createDestinationSearch(origin) {
  const entries = DESTINATIONS.map((destination) => {
    const { name, city, prefecture } = destination;
    return {
      destination,
      distanceKm: origin && getDistanceKm(origin, destination),
      searchText: foldText([...Object.values(name), city, prefecture, PREFECTURES[prefecture].romanName].join(' ')),
    };
  }).sort((first, second) => first.distanceKm - second.distanceKm);

  return function searchDestinations(query) {
    const terms = foldText(query).split(/\s+/);
    return entries.filter(({ searchText }) => terms.every((term) => searchText.includes(term)));
  };
}
