import { PDFName, PDFRawStream } from '@cantoo/pdf-lib';
import { strToU8, zlibSync } from 'fflate';

// Higher levels cost several times the time on an engine with no JIT, and save only a few percent.
const DEFLATE_LEVEL = 1;
// Outlines shrink by only a quarter and are the slowest bytes to compress, so a small font subset is stored as it is.
const MIN_COMPRESSED_FONT_BYTES = 64_000;

/**
 * Adds a compressed stream to a PDF.
 *
 * @param {import('@cantoo/pdf-lib').PDFContext} context
 * @param {string | Uint8Array} contents A string must be ASCII.
 * @param {object} [dictionary] Further entries of the stream's dictionary.
 * @returns {import('@cantoo/pdf-lib').PDFRef}
 */
export function registerStream(context, contents, dictionary = {}) {
  const bytes = typeof contents === 'string' ? strToU8(contents) : contents;
  const streamDictionary = context.obj({ ...dictionary, Filter: 'FlateDecode' });
  return context.register(PDFRawStream.of(streamDictionary, zlibSync(bytes, { level: DEFLATE_LEVEL })));
}

/**
 * Adds a font program to a PDF.
 *
 * @param {import('@cantoo/pdf-lib').PDFContext} context
 * @param {Uint8Array} fontBytes
 * @returns {import('@cantoo/pdf-lib').PDFRef}
 */
export function registerFontStream(context, fontBytes) {
  const dictionary = { Length1: fontBytes.length };
  return fontBytes.length < MIN_COMPRESSED_FONT_BYTES
    ? context.register(context.stream(fontBytes, dictionary))
    : registerStream(context, fontBytes, dictionary);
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
