import { ParseSpeeds, PDFArray, PDFDocument, PDFName, PDFStream } from '@cantoo/pdf-lib';
import { MAX_FILE_BYTES, MAX_PAGE_COUNT } from '@sorotta/domain/limits.js';

import { findSignature } from '../bytes.js';
import { inlineStreamLengths, removeStreamContents } from './rewriteStreams.js';

const END_MARKER = '%%EOF';
// Some scanners pad a file after its end marker.
const END_MARKER_SEARCH_BYTES = 64 * 1024;

/** A PDF that cannot go into a set. */
class PdfError extends Error {
  /**
   * @param {'empty_file' | 'file_too_large' | 'password_required' | 'unreadable_file' | 'too_many_pages'} code
   * @param {string} message
   * @param {ErrorOptions} [options]
   */
  constructor(code, message, options) {
    super(message, options);
    this.name = 'PdfError';
    this.code = code;
  }
}

// The parser skips objects that it cannot read, which would leave a damaged page blank.
function assertReadablePages(pdfDocument) {
  const pages = pdfDocument.getPages();
  const isReadable = (page) => {
    const contents = page.node.get(PDFName.of('Contents'));
    const resolvedContents = pdfDocument.context.lookup(contents);
    const streams = resolvedContents instanceof PDFArray ? resolvedContents.asArray() : [contents].filter(Boolean);
    return page.getWidth() > 0 && streams.every((stream) => pdfDocument.context.lookup(stream) instanceof PDFStream);
  };
  if (pages.length === 0 || !pages.every(isReadable)) {
    throw new Error('a page or its content stream is missing');
  }
}

async function parsePdf(bytes) {
  try {
    const pdfDocument = await PDFDocument.load(bytes, {
      password: '',
      parseSpeed: ParseSpeeds.Medium,
      updateMetadata: false,
    });
    assertReadablePages(pdfDocument);
    return pdfDocument;
  } catch (cause) {
    // pdf-lib has no error class for a wrong password.
    const code = /password/i.test(cause.message) ? 'password_required' : 'unreadable_file';
    throw new PdfError(code, `The PDF cannot be opened: ${cause.message}`, { cause });
  }
}

/**
 * Parses a PDF, decrypting one that has only an owner password.
 *
 * @param {Uint8Array} bytes
 * @returns {Promise<PDFDocument>}
 * @throws {PdfError}
 */
export async function loadPdf(bytes) {
  return parsePdf(await inlineStreamLengths(bytes));
}

/**
 * Checks at import that a PDF is within the limits and can be merged into a set.
 *
 * @param {Uint8Array} bytes
 * @returns {Promise<{ pageCount: number }>}
 * @throws {PdfError}
 */
export async function inspectPdf(bytes) {
  if (bytes.length === 0) {
    throw new PdfError('empty_file', 'The PDF has 0 bytes');
  }
  if (bytes.length > MAX_FILE_BYTES) {
    throw new PdfError('file_too_large', `byteCount ${bytes.length} exceeds MAX_FILE_BYTES ${MAX_FILE_BYTES}`);
  }
  if (findSignature(bytes.subarray(-END_MARKER_SEARCH_BYTES), END_MARKER) < 0) {
    throw new PdfError('unreadable_file', `The PDF is truncated: it has no ${END_MARKER} marker`);
  }
  const pageCount = (await parsePdf(await removeStreamContents(bytes))).getPageCount();
  if (pageCount > MAX_PAGE_COUNT) {
    throw new PdfError('too_many_pages', `pageCount ${pageCount} exceeds MAX_PAGE_COUNT ${MAX_PAGE_COUNT}`);
  }
  return { pageCount };
}
