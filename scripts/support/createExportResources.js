import { createHash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { OFFICIAL_BLANKS } from '@sorotta/domain/forms/index.js';
import { createFontSet } from '@sorotta/filing-set/fonts/createFontSet.js';
import sharp from 'sharp';

import { loadPostalTable } from './loadPostalTable.js';
import { readFontFile } from './readFontFile.js';

/**
 * Reads the official blanks in `formDirectory`. A file of another edition is reported and left out.
 *
 * @param {string} formDirectory
 * @returns {Promise<Map<string, Uint8Array>>} By blank id.
 */
export async function readOfficialBlanks(formDirectory) {
  const fileNames = await readdir(formDirectory);
  const blanks = new Map();
  for (const { id, sha256 } of OFFICIAL_BLANKS.filter((blank) => fileNames.includes(`${blank.id}.pdf`))) {
    const bytes = await readFile(path.join(formDirectory, `${id}.pdf`));
    if (createHash('sha256').update(bytes).digest('hex') === sha256) {
      blanks.set(id, bytes);
    } else {
      console.warn(`${id}.pdf does not have SHA-256 ${sha256}, so its sheets are typeset`);
    }
  }
  return blanks;
}

/**
 * Creates what an export needs in Node. The app creates the same from its platform adapters.
 *
 * @param {Map<string, Uint8Array>} fileBytes By fileId.
 * @returns {Promise<import('@sorotta/filing-set/archive/buildOfficeCopy.js').OfficeCopyOptions>}
 */
export async function createExportResources(fileBytes) {
  return {
    fontSet: createFontSet(readFontFile),
    municipalities: (await loadPostalTable()).listMunicipalities(),
    readDocumentBytes: async ({ fileId }) => fileBytes.get(fileId),
    editPhoto: ({ fileId }, { crop: { x, y, width, height }, size }) =>
      sharp(fileBytes.get(fileId)).extract({ left: x, top: y, width, height }).resize(size).jpeg().toBuffer(),
  };
}
