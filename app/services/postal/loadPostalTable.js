import { createPostalTable } from '@sorotta/domain/postal/postalTable.js';

/**
 * Loads the bundled postal table. The dynamic import keeps it out of launch, and the module registry caches it.
 *
 * @returns {Promise<import('@sorotta/domain/postal/postalTable.js').PostalTable>}
 */
export async function loadPostalTable() {
  const { default: postalData } = await import('@sorotta/domain/postal/postalData.json');
  return createPostalTable(postalData);
}
