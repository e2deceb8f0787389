import { fitText } from '../layout/fitText.js';
import { layoutPhotoPages } from '../layout/layoutPhotoPages.js';
import { layoutAddendum } from '../layout/layoutForm.js';
import { flattenAnnotations, transformRectangle } from './flattenAnnotations.js';
import { getPageViewport } from './getPageViewport.js';
import { loadPdf } from './inspectPdf.js';

const FIELD_TEXT_SIZE = 10;

function invertMatrix([a, b, c, d, e, f]) {
  const determinant = a * d - b * c;
  return [d, -b, -c, a, c * f - d * e, b * e - a * f].map((value) => value / determinant);
}

function layoutFieldText({ text, rectangle }, pdfPage, fontSet) {
  const { x, y, width, height } = transformRectangle(rectangle, invertMatrix(getPageViewport(pdfPage).matrix));
  const box = { left: x, top: y, right: x + width, bottom: y + height };
  return { text, ...fitText(text, { box, maxSize: FIELD_TEXT_SIZE, fontSet }) };
}

async function addPdf(writer, { document, name }, { readDocumentBytes, fontSet }) {
  const source = await loadPdf(await readDocumentBytes(document));
  const fieldTextsByPage = source.getPages().map(flattenAnnotations);
  const pdfPages = await writer.pdfDocument.copyPages(source, source.getPageIndices());
  const overflows = [];
  for (const [index, pdfPage] of pdfPages.entries()) {
    writer.pdfDocument.addPage(pdfPage);
    const fields = await fontSet.runLayout(() =>
      fieldTextsByPage[index].map((fieldText) => layoutFieldText(fieldText, pdfPage, fontSet)),
    );
    if (fields.length > 0) {
      await writer.drawOperations(
        pdfPage,
        fields.flatMap((field) => field.operations),
      );
    }
    overflows.push(
      ...fields.filter((field) => field.hasOverflow).map(({ text }) => ({ label: `${index + 1}ページ`, text })),
    );
  }
  await writer.addPages(await fontSet.runLayout(() => layoutAddendum(overflows, name.ja, fontSet)));
}

async function addPhotos(writer, documents, photoLayout) {
  const photos = [];
  for (const document of documents) {
    const { width, height } = await writer.embedImage(document);
    photos.push({ document, width, height });
  }
  await writer.addPages(layoutPhotoPages(photos, photoLayout));
}

/**
 * Adds the files of one document, in order. A PDF keeps all its pages, and photos go on A4 pages.
 *
 * @param {import('./createPdfWriter.js').PdfWriter} writer
 * @param {import('../archive/buildManifest.js').ManifestEntry} entry
 * @param {import('./createPdfWriter.js').ExportResources} resources
 * @returns {Promise<void>}
 */
export async function addAttachments(writer, { files, name, photoLayout }, resources) {
  let pendingPhotos = [];
  for (const document of files) {
    if (document.mime === 'image/jpeg') {
      pendingPhotos.push(document);
    } else {
      await addPhotos(writer, pendingPhotos, photoLayout);
      await addPdf(writer, { document, name }, resources);
      pendingPhotos = [];
    }
  }
  await addPhotos(writer, pendingPhotos, photoLayout);
}
