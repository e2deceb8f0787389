import { PDFName } from '@cantoo/pdf-lib';
import { strToU8, zlibSync } from 'fflate';

// Higher levels cost several times the time on an engine with no JIT, and save only a few percent.
const DEFLATE_LEVEL = 1;
// Each deflate call allocates about 170 KB, which a page number or a photo's placement does not repay.
const MIN_COMPRESSED_BYTES = 1000;

/**
 * Adds a stream to a PDF.
 *
 * @param {import('@cantoo/pdf-lib').PDFContext} context
 * @param {Uint8Array} bytes
 * @param {{ isCompressed?: boolean, dictionary?: object }} [options] `dictionary` has further stream entries.
 * @returns {import('@cantoo/pdf-lib').PDFRef}
 */
export function registerStream(context, bytes, { isCompressed, dictionary } = {}) {
  if (!isCompressed || bytes.length < MIN_COMPRESSED_BYTES) {
    return context.register(context.stream(bytes, dictionary));
  }
  const compressedBytes = zlibSync(bytes, { level: DEFLATE_LEVEL });
  return context.register(context.stream(compressedBytes, { ...dictionary, Filter: 'FlateDecode' }));
}

/**
 * Draws `contents` over `pdfPage`, unaffected by the graphics state that the existing content leaves.
 *
 * @param {import('@cantoo/pdf-lib').PDFPage} pdfPage
 * @param {string} contents
 * @param {{ isCompressed: boolean }} [options]
 */
export function appendPageContents({ node, doc: { context } }, contents, options) {
  // Normalising wraps the existing content in q and Q. Copies of one page may share the array, so it is replaced.
  const existingStreams = node.normalizedEntries().Contents?.asArray() ?? [];
  const stream = registerStream(context, strToU8(contents), options);
  node.set(PDFName.of('Contents'), context.obj([...existingStreams, stream]));
}

/**
 * @param {number} code From 0 to 0xffff.
 * @returns {string} Four hex digits.
 */
export function encodeHexCode(code) {
  return code.toString(16).padStart(4, '0');
}

/**
 * @param {string} text
 * @returns {string} The hex digits of `text` in UTF-16BE.
 */
export function encodeHexText(text) {
  let hexText = '';
  for (let index = 0; index < text.length; index += 1) {
    hexText += encodeHexCode(text.charCodeAt(index));
  }
  return hexText;
}
