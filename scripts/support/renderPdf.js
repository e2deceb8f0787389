import { fileURLToPath } from 'node:url';

import { createCanvas } from '@napi-rs/canvas';
import { getDocument, VerbosityLevel } from 'pdfjs-dist/legacy/build/pdf.mjs';

const MILLIMETERS_PER_INCH = 25.4;
const POINTS_PER_INCH = 72;
const INK_LUMINANCE_LIMIT = 200;
const PDFJS_MANIFEST_URL = import.meta.resolve('pdfjs-dist/package.json');

/**
 * @typedef {object} RenderedPage
 * @property {import('@napi-rs/canvas').Canvas} canvas
 * @property {number} pixelsPerMillimeter
 */

/**
 * Opens a PDF with pdf.js, a reader that shares no code with our writer.
 *
 * @param {Uint8Array} bytes
 * @returns {Promise<import('pdfjs-dist').PDFDocumentProxy>}
 */
export function openPdf(bytes) {
  return getDocument({
    // pdf.js detaches the buffer that it is given, so it gets a copy.
    data: new Uint8Array(bytes),
    cMapUrl: fileURLToPath(new URL('cmaps/', PDFJS_MANIFEST_URL)),
    standardFontDataUrl: fileURLToPath(new URL('standard_fonts/', PDFJS_MANIFEST_URL)),
    verbosity: VerbosityLevel.ERRORS,
  }).promise;
}

/**
 * @param {import('pdfjs-dist').PDFPageProxy} page
 * @param {number} [dotsPerInch]
 * @returns {Promise<RenderedPage>}
 */
export async function renderPage(page, dotsPerInch = 150) {
  const viewport = page.getViewport({ scale: dotsPerInch / POINTS_PER_INCH });
  const canvas = createCanvas(Math.round(viewport.width), Math.round(viewport.height));
  await page.render({ canvas, viewport }).promise;
  return { canvas, pixelsPerMillimeter: dotsPerInch / MILLIMETERS_PER_INCH };
}

/**
 * Returns the RGBA pixels inside `box`.
 *
 * @param {RenderedPage} renderedPage
 * @param {import('@sorotta/filing-set/layout/types.js').Box} box
 * @returns {Uint8ClampedArray}
 */
function readPixels({ canvas, pixelsPerMillimeter }, box) {
  const [left, top, right, bottom] = [box.left, box.top, box.right, box.bottom].map((edge) =>
    Math.round(edge * pixelsPerMillimeter),
  );
  return canvas.getContext('2d').getImageData(left, top, Math.max(right - left, 1), Math.max(bottom - top, 1)).data;
}

/**
 * @param {RenderedPage} renderedPage
 * @param {import('@sorotta/filing-set/layout/types.js').Box} box
 * @returns {number}
 */
export function countInkPixels(renderedPage, box) {
  const pixels = readPixels(renderedPage, box);
  let inkPixelCount = 0;
  for (let index = 0; index < pixels.length; index += 4) {
    if ((pixels[index] + pixels[index + 1] + pixels[index + 2]) / 3 < INK_LUMINANCE_LIMIT) {
      inkPixelCount += 1;
    }
  }
  return inkPixelCount;
}

/**
 * Returns the selectable text of `page`, without white space.
 *
 * @param {import('pdfjs-dist').PDFPageProxy} page
 * @returns {Promise<string>}
 */
export async function readPageText(page) {
  const { items } = await page.getTextContent({ disableNormalization: true });
  return items
    .map((item) => item.str)
    .join('')
    .replace(/\s/g, '');
}
