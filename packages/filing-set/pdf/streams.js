import { PDFName } from '@cantoo/pdf-lib';
import { strToU8, zlibSync } from 'fflate';

// Higher levels cost several times the time on an engine with no JIT, and save only a few percent.
const DEFLATE_LEVEL = 1;
// Outlines shrink by only a quarter and are the slowest bytes to compress, so a small font subset is stored as it is.
const MIN_COMPRESSED_FONT_BYTES = 64_000;
// Each deflate call allocates about 170 KB, which a page number or a photo's placement does not repay.
const MIN_COMPRESSED_TEXT_BYTES = 1000;

function registerBytes(context, bytes, minCompressedBytes, dictionary) {
  if (bytes.length < minCompressedBytes) {
    return context.register(context.stream(bytes, dictionary));
  }
  const compressedBytes = zlibSync(bytes, { level: DEFLATE_LEVEL });
  return context.register(context.stream(compressedBytes, { ...dictionary, Filter: 'FlateDecode' }));
}

/**
 * Adds a stream of PDF operators to a PDF.
 *
 * @param {import('@cantoo/pdf-lib').PDFContext} context
 * @param {string} contents ASCII.
 * @param {object} [dictionary] Further entries of the stream's dictionary.
 * @returns {import('@cantoo/pdf-lib').PDFRef}
 */
export function registerStream(context, contents, dictionary = {}) {
  return registerBytes(context, strToU8(contents), MIN_COMPRESSED_TEXT_BYTES, dictionary);
}

/**
 * Adds a font program to a PDF.
 *
 * @param {import('@cantoo/pdf-lib').PDFContext} context
 * @param {Uint8Array} fontBytes
 * @returns {import('@cantoo/pdf-lib').PDFRef}
 */
export function registerFontStream(context, fontBytes) {
  return registerBytes(context, fontBytes, MIN_COMPRESSED_FONT_BYTES, { Length1: fontBytes.length });
}

/**
 * Draws `contents` over `pdfPage`, unaffected by the graphics state that the existing content leaves.
 *
 * @param {import('@cantoo/pdf-lib').PDFPage} pdfPage
 * @param {string} contents
 */
export function appendPageContents({ node, doc: { context } }, contents) {
  // Normalising wraps the existing content in q and Q. Copies of one page may share the array, so it is replaced.
  const existingStreams = node.normalizedEntries().Contents?.asArray() ?? [];
  node.set(PDFName.of('Contents'), context.obj([...existingStreams, registerStream(context, contents)]));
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
  return text
    .split('')
    .map((codeUnit) => encodeHexCode(codeUnit.charCodeAt(0)))
    .join('');
}
