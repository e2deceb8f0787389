import { addAttachments } from '../pdf/addAttachments.js';
import { createPdfWriter } from '../pdf/createPdfWriter.js';

/**
 * @typedef {import('./buildManifest.js').ManifestEntry} ManifestEntry
 * @typedef {import('@sorotta/domain/cases/types.js').ResolvedCase} ResolvedCase
 * @typedef {import('../pdf/createPdfWriter.js').ExportResources & {
 *   onProgress?: (progress: { completedCount: number, totalCount: number }) => void }} ExportOptions
 *   `onProgress` is called before each document.
 */

/**
 * Adds the pages of each of `entries` to a PDF.
 *
 * @param {import('../pdf/createPdfWriter.js').PdfWriter} writer
 * @param {ManifestEntry[]} entries
 * @param {ExportOptions & { resolvedCase: ResolvedCase }} options
 * @returns {Promise<number[]>} The index of each entry's first page.
 */
export async function addEntries(writer, entries, options) {
  const { resolvedCase, fontSet, blanks = new Map(), onProgress } = options;
  const firstPageIndexes = [];
  for (const entry of entries) {
    onProgress?.({ completedCount: firstPageIndexes.length, totalCount: entries.length });
    firstPageIndexes.push(writer.pdfDocument.getPageCount());
    if (entry.buildLayout) {
      const { pages } = await fontSet.runLayout(() =>
        entry.buildLayout({ resolvedCase, fontSet, blankIds: [...blanks.keys()] }),
      );
      await writer.addPages(pages);
    } else {
      await addAttachments(writer, entry, options);
    }
  }
  return firstPageIndexes;
}

/**
 * Builds one PDF from some entries of a manifest, such as the application alone or a single document.
 *
 * @param {ResolvedCase} resolvedCase
 * @param {ManifestEntry[]} entries
 * @param {ExportOptions} options
 * @returns {Promise<Uint8Array>}
 */
export async function buildPdf(resolvedCase, entries, options) {
  const [{ name, files }] = entries;
  // An attached PDF on its own stays byte for byte as it is, which keeps a digital signature valid.
  if (entries.length === 1 && files?.length === 1 && files[0].mime === 'application/pdf') {
    return options.readDocumentBytes(files[0]);
  }
  const writer = await createPdfWriter(name.ja, options);
  await addEntries(writer, entries, { ...options, resolvedCase });
  return writer.save();
}
