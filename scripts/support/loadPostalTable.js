import { readFile } from 'node:fs/promises';

import { createPostalTable } from '@sorotta/domain/postal/postalTable.js';

export const POSTAL_DATA_URL = new URL('../../packages/domain/postal/postalData.json', import.meta.url);

/**
 * Reads the bundled postal table in Node.
 *
 * @returns {Promise<import('@sorotta/domain/postal/postalTable.js').PostalTable>}
 */
export async function loadPostalTable() {
  return createPostalTable(JSON.parse(await readFile(POSTAL_DATA_URL, 'utf8')));
}
