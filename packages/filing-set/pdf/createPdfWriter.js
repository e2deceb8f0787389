import { PDFDocument, PDFName, PrintScaling } from '@cantoo/pdf-lib';

import { listPageOperations } from '../layout/drawOperations.js';
import { MILLIMETERS_PER_POINT } from '../layout/geometry.js';
import { yieldToEventLoop } from '../timeSlices.js';
import { createFontEmbedder } from './createFontEmbedder.js';
import { encodeOperations } from './encodeOperations.js';
import { getPageViewport } from './getPageViewport.js';
import { loadPdf } from './inspectPdf.js';
import { serializePdf } from './serializePdf.js';
import { appendPageContents } from './streams.js';

/**
 * The fonts and file contents that an export needs.
 *
 * @typedef {object} ExportResources
 * @property {import('../fonts/createFontSet.js').FontSet} fontSet
 * @property {(document: import('@sorotta/domain/cases/types.js').CaseDocument) => Promise<Uint8Array>} readDocumentBytes
 * @property {Map<string, Uint8Array>} [blanks] The available official blanks, already verified, by id.
 */

/**
 * @typedef {object} PdfWriter
 * @property {PDFDocument} pdfDocument
 * @property {(pages: import('../layout/types.js').Page[]) => Promise<void>} addPages
 * @property {(pdfPage: import('@cantoo/pdf-lib').PDFPage, operations: import('../layout/types.js').DrawOperation[])
 *   => Promise<void>} drawOperations
 * @property {(document: import('@sorotta/domain/cases/types.js').CaseDocument)
 *   => Promise<import('@cantoo/pdf-lib').PDFImage>} embedImage
 * @property {() => Promise<Uint8Array>} save
 */

/** Copies all the pages of one blank in one call, so that they share its fonts. */
async function copyBlankPages(pdfDocument, blankBytes, pageNumbers) {
  const blank = await loadPdf(blankBytes);
  // Some blanks have empty form fields and a print button, which would cover the answers.
  blank.getPages().forEach((page) => page.node.delete(PDFName.of('Annots')));
  return pdfDocument.copyPages(
    blank,
    pageNumbers.map((pageNumber) => pageNumber - 1),
  );
}

/**
 * @param {string} title
 * @param {ExportResources & { isCompressed?: boolean }} options `isCompressed` applies to the text and fonts that the
 *   writer adds.
 * @returns {Promise<PdfWriter>}
 */
export async function createPdfWriter(title, { fontSet, readDocumentBytes, blanks = new Map(), isCompressed = true }) {
  const pdfDocument = await PDFDocument.create({ updateMetadata: false });
  const { context } = pdfDocument;
  const fontEmbedders = new Map();
  const images = new Map();
  pdfDocument.setTitle(title);
  pdfDocument.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);

  async function embedImage(document) {
    if (!images.has(document.fileId)) {
      await yieldToEventLoop();
      images.set(document.fileId, await pdfDocument.embedJpg(await readDocumentBytes(document)));
    }
    return images.get(document.fileId);
  }

  function getFontEmbedder(fontName) {
    if (!fontEmbedders.has(fontName)) {
      fontEmbedders.set(fontName, createFontEmbedder(context, fontSet.getFont(fontName)));
    }
    return fontEmbedders.get(fontName);
  }

  function createPageResources({ node }) {
    const fonts = new Map();
    return {
      getFont(fontName) {
        if (!fonts.has(fontName)) {
          const { reference, encodeCluster } = getFontEmbedder(fontName);
          fonts.set(fontName, { name: node.newFontDictionary('F', reference).toString(), encodeCluster });
        }
        return fonts.get(fontName);
      },
      getImage(fileId) {
        const { ref, width, height } = images.get(fileId);
        return { name: node.newXObject('Image', ref).toString(), width, height };
      },
    };
  }

  async function drawOperations(pdfPage, operations) {
    for (const operation of operations.filter(({ type }) => type === 'image')) {
      await embedImage(operation.document);
    }
    await yieldToEventLoop();
    const contents = encodeOperations(operations, getPageViewport(pdfPage).matrix, createPageResources(pdfPage));
    appendPageContents(pdfPage, contents, { isCompressed });
  }

  async function addPages(pages) {
    const blankPages = new Map();
    for (const [blankId, blankBytes] of blanks) {
      const pagesOnBlank = pages.filter((page) => page.blank?.id === blankId);
      if (pagesOnBlank.length > 0) {
        const pageNumbers = pagesOnBlank.map((page) => page.blank.pageNumber);
        const copies = await copyBlankPages(pdfDocument, blankBytes, pageNumbers);
        pagesOnBlank.forEach((page, index) => blankPages.set(page, copies[index]));
      }
    }
    for (const page of pages) {
      const size = [page.width / MILLIMETERS_PER_POINT, page.height / MILLIMETERS_PER_POINT];
      await drawOperations(pdfDocument.addPage(blankPages.get(page) ?? size), listPageOperations(page));
    }
  }

  async function save() {
    for (const embedder of fontEmbedders.values()) {
      embedder.embedSubset({ isCompressed });
      await yieldToEventLoop();
    }
    return serializePdf(pdfDocument);
  }

  return { pdfDocument, addPages, drawOperations, embedImage, save };
}

/**
 * @param {string} title
 * @param {import('../layout/types.js').Page[]} pages
 * @param {ExportResources} resources
 * @returns {Promise<Uint8Array>}
 */
export async function writePdf(title, pages, resources) {
  const writer = await createPdfWriter(title, resources);
  await writer.addPages(pages);
  return writer.save();
}
