import { PDFHexString, PDFName } from '@cantoo/pdf-lib';

import { drawAlignedText } from '../layout/drawOperations.js';
import { A4_PORTRAIT } from '../layout/geometry.js';
import { getPageViewport } from './getPageViewport.js';

const PAGE_NUMBER = { size: 8, rightMargin: 8, bottomMargin: 5 };

/**
 * @param {import('@cantoo/pdf-lib').PDFDocument} pdfDocument
 * @param {{ title: string, pageIndex: number }[]} bookmarks
 */
export function addBookmarks(pdfDocument, bookmarks) {
  const { context, catalog } = pdfDocument;
  const outlineReference = context.nextRef();
  const references = bookmarks.map(() => context.nextRef());
  bookmarks.forEach(({ title, pageIndex }, index) => {
    const bookmark = context.obj({
      Title: PDFHexString.fromText(title),
      Dest: [pdfDocument.getPage(pageIndex).ref, 'Fit'],
      Parent: outlineReference,
      Prev: references[index - 1],
      Next: references[index + 1],
    });
    context.assign(references[index], bookmark);
  });
  const outline = { Type: 'Outlines', First: references[0], Last: references.at(-1), Count: references.length };
  context.assign(outlineReference, context.obj(outline));
  catalog.set(PDFName.of('Outlines'), outlineReference);
  catalog.set(PDFName.of('PageMode'), PDFName.of('UseOutlines'));
}

/**
 * Prints "n / total" at the bottom right of every page, upright whatever the page's rotation.
 *
 * @param {import('./createPdfWriter.js').PdfWriter} writer
 * @param {import('../fonts/createFontSet.js').FontSet} fontSet
 * @returns {Promise<void>}
 */
export async function addPageNumbers(writer, fontSet) {
  const pdfPages = writer.pdfDocument.getPages();
  for (const [index, pdfPage] of pdfPages.entries()) {
    const { width, height } = getPageViewport(pdfPage);
    // A scan may have any page size, and is scaled to A4 when printed.
    const scale = Math.max(width, height) / A4_PORTRAIT.height;
    const clusters = await fontSet.runLayout(() => fontSet.shapeText(`${index + 1} / ${pdfPages.length}`, 'gothic'));
    const pageNumber = drawAlignedText(clusters, {
      left: 0,
      right: width - PAGE_NUMBER.rightMargin * scale,
      align: 'right',
      y: height - PAGE_NUMBER.bottomMargin * scale,
      size: PAGE_NUMBER.size * scale,
    });
    await writer.drawOperations(pdfPage, [pageNumber]);
  }
}
