import { readFile } from 'node:fs/promises';
import { createPostalTable } from '@sorotta/domain/postal/postalTable.js';

/** @returns {Promise<import('@sorotta/domain/postal/postalTable.js').PostalTable>} */
export async function loadPostalTable() {
  const postalDataUrl = new URL(import.meta.resolve('@sorotta/domain/postal/postalData.json'));
  return createPostalTable(JSON.parse(await readFile(postalDataUrl, 'utf8')));
}
