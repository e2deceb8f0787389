import { getPrintedName } from '@sorotta/domain/members/memberNames.js';

import { buildOnlineApplicationCsv } from '../csv/buildOnlineApplicationCsv.js';
import { IMMIGRATION_PHOTO_SIZE, STORED_PHOTO_SIZE } from '../layout/items/photoItem.js';
import { createPdfWriter } from '../pdf/createPdfWriter.js';
import { addBookmarks, addPageNumbers } from '../pdf/pageNavigation.js';
import { buildManifest, findFacePhoto } from './buildManifest.js';
import { addEntries } from './buildPdf.js';
import { createFileName, createNumberedFileName } from './fileNames.js';
import { writeZip } from './writeZip.js';

/**
 * @typedef {object} PhotoEdit
 * @property {{ x: number, y: number, width: number, height: number }} crop In pixels of the stored photo.
 * @property {{ width: number, height: number }} size In pixels.
 */

/**
 * @typedef {import('./buildPdf.js').ExportOptions & {
 *   editPhoto: (document: import('@sorotta/domain/cases/types.js').CaseDocument, edit: PhotoEdit) => Promise<Uint8Array>,
 *   municipalities: { prefecture: string, city: string }[] }} OfficeCopyOptions
 */

// About 300 dpi, which keeps the JPEG under the 50 KB that is advised for the online system.
const ONLINE_PHOTO_PIXELS = { width: 360, height: 480 };

async function exportFacePhoto(entry, writer, { editPhoto, readDocumentBytes }) {
  const document = findFacePhoto(entry);
  if (entry.photoLayout === 'visaPhoto') {
    return readDocumentBytes(document);
  }
  const image = await writer.embedImage(document);
  const pixelsPerMillimeter = Math.min(image.width / STORED_PHOTO_SIZE.width, image.height / STORED_PHOTO_SIZE.height);
  const width = Math.round(IMMIGRATION_PHOTO_SIZE.width * pixelsPerMillimeter);
  const height = Math.round(IMMIGRATION_PHOTO_SIZE.height * pixelsPerMillimeter);
  const crop = {
    x: Math.floor((image.width - width) / 2),
    y: Math.floor((image.height - height) / 2),
    width,
    height,
  };
  return editPhoto(document, { crop, size: ONLINE_PHOTO_PIXELS });
}

async function buildFiles(resolvedCase, options) {
  const manifest = buildManifest(resolvedCase);
  const mergedEntries = manifest.filter((entry) => !findFacePhoto(entry));
  const applicantName = getPrintedName(resolvedCase.applicant);
  const title = `${resolvedCase.procedure.title.ja} ${applicantName}`;
  // Beside megabytes of photos, compressing the text and fonts would save about 150 KB and add half to the time.
  const writer = await createPdfWriter(title, { ...options, isCompressed: false });

  const firstPageIndexes = await addEntries(writer, mergedEntries, { ...options, resolvedCase });
  const bookmarks = mergedEntries.map((entry, index) => ({ title: entry.name.ja, pageIndex: firstPageIndexes[index] }));
  addBookmarks(writer.pdfDocument, bookmarks);
  await addPageNumbers(writer, options.fontSet);

  const photoFiles = [];
  for (const entry of manifest.filter(findFacePhoto)) {
    const name = createNumberedFileName(manifest.indexOf(entry), entry.name.ja, 'jpg');
    photoFiles.push({ name, bytes: await exportFacePhoto(entry, writer, options) });
  }
  const csvTitle = resolvedCase.procedure.onlineApplication ? 'オンライン申請 転記用' : '基本情報';
  return [
    { name: createFileName(`申請書類一式 ${applicantName}`, 'pdf'), bytes: await writer.save() },
    {
      name: createFileName(`${csvTitle} ${applicantName}`, 'csv'),
      bytes: buildOnlineApplicationCsv(resolvedCase, options.municipalities),
    },
    ...photoFiles,
  ];
}

/**
 * Builds the office's ZIP: one merged PDF with bookmarks and page numbers, the CSV, and each face photo as a JPEG.
 *
 * @param {import('@sorotta/domain/cases/types.js').ResolvedCase} resolvedCase
 * @param {OfficeCopyOptions} options
 * @returns {Promise<Uint8Array[]>} The ZIP in chunks.
 */
export async function buildOfficeCopy(resolvedCase, options) {
  return writeZip(await buildFiles(resolvedCase, options));
}
