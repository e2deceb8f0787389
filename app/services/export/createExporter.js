import './installAsciiDecoder.js';

import { EMPLOYER_PACKET_NAME } from '@sorotta/domain/letters/employerPacket.js';
import { getFullName } from '@sorotta/domain/members/memberNames.js';
import { buildOfficeCopy } from '@sorotta/filing-set/archive/buildOfficeCopy.js';
import { buildPdf } from '@sorotta/filing-set/archive/buildPdf.js';
import { buildSelfCopy } from '@sorotta/filing-set/archive/buildSelfCopy.js';
import { createFileName } from '@sorotta/filing-set/archive/fileNames.js';
import { layoutManifest } from '@sorotta/filing-set/archive/layoutManifest.js';
import { createFontSet } from '@sorotta/filing-set/fonts/createFontSet.js';
import { layoutEmployerPacket } from '@sorotta/filing-set/letters/layoutEmployerPacket.js';
import { loadPostalTable } from '../postal/loadPostalTable.js';
import { readCachedBlanks } from './officialBlanks.js';
import { PDF_FONTS } from './pdfFonts.js';

/**
 * @typedef {import('@sorotta/domain/cases/types.js').ResolvedCase} ResolvedCase
 * @typedef {import('@sorotta/filing-set/archive/buildPdf.js').ExportOptions['onProgress']} ProgressListener
 * @typedef {import('../../platform/types.js').SharedFile} SharedFile
 * @typedef {{ copy: 'self' | 'office' | 'employer' }
 *   | { entries: import('@sorotta/filing-set/archive/buildManifest.js').ManifestEntry[] }} ExportTarget
 *   One of the two ZIPs, the packet for the employer, or some documents as one PDF.
 */

/**
 * @typedef {object} Exporter
 * @property {(resolvedCase: ResolvedCase) => ReturnType<typeof layoutManifest>} layoutSet
 * @property {(resolvedCase: ResolvedCase, target: ExportTarget, onProgress?: ProgressListener) => Promise<SharedFile>} buildFile
 */

const PHOTO_QUALITY = 0.75;
const EMPLOYER_PACKET_ENTRY = { id: 'employer-packet', name: EMPLOYER_PACKET_NAME, buildLayout: layoutEmployerPacket };

/**
 * @param {Pick<import('../createServices.js').Services, 'platform' | 'actions'>} services
 * @returns {Exporter}
 */
export function createExporter({ platform, actions: { readDocumentBytes, getDocumentUri } }) {
  const fontSet = createFontSet((fontName) => platform.assets.readBytes(PDF_FONTS[fontName].asset));

  async function editPhoto(document, edit) {
    const { uri } = await platform.images.renderJpeg(await getDocumentUri(document), {
      ...edit,
      quality: PHOTO_QUALITY,
    });
    return platform.temporaryFiles.read(uri).finally(() => platform.temporaryFiles.remove(uri));
  }

  async function buildFile(resolvedCase, { copy, entries }, onProgress) {
    const { procedure, applicant, language } = resolvedCase;
    const options = { fontSet, readDocumentBytes, blanks: await readCachedBlanks(platform, resolvedCase), onProgress };
    const createFile = (title, extension, bytes) => ({
      fileName: createFileName(`${title} ${getFullName(applicant)}`, extension),
      mime: `application/${extension}`,
      bytes,
    });

    if (entries) {
      return createFile(entries[0].name[language], 'pdf', await buildPdf(resolvedCase, entries, options));
    }
    if (copy === 'employer') {
      return buildFile(resolvedCase, { entries: [EMPLOYER_PACKET_ENTRY] }, onProgress);
    }
    if (copy === 'self') {
      return createFile(procedure.title[language], 'zip', await buildSelfCopy(resolvedCase, options));
    }
    const municipalities = (await loadPostalTable()).listMunicipalities();
    const bytes = await buildOfficeCopy(resolvedCase, { ...options, editPhoto, municipalities });
    return createFile(`事務所用 ${procedure.title.ja}`, 'zip', bytes);
  }

  return { layoutSet: (resolvedCase) => layoutManifest(resolvedCase, fontSet), buildFile };
}
