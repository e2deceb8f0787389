import { findLandmassId, ISLANDS } from './islands.js';

/**
 * Locates the sponsor's home.
 *
 * @param {string | undefined} postalCode
 * @param {import('../postal/postalTable.js').PostalTable['findAddresses']} findAddresses
 * @returns {import('./types.js').Origin | null} Null when the table lacks `postalCode`.
 */
export function findOrigin(postalCode, findAddresses) {
  const [address] = findAddresses(postalCode);
  if (!address) {
    return null;
  }
  const landmassId = findLandmassId({ ...address, postalCode });
  const { latitude = address.latitude, longitude = address.longitude } = ISLANDS[landmassId] ?? {};
  return { ...address, postalCode, landmassId, latitude, longitude };
}
