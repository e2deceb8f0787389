import { MAX_PAGE_COUNT, MAX_PIXEL_COUNT } from '@sorotta/domain/limits.js';
import sharp from 'sharp';
import { ApiError } from '../http/ApiError.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const PDF_SIGNATURE = '%PDF-';
const PDF_END_MARKER = '%%EOF';
// PDF readers accept the header anywhere in the first kilobyte.
const HEADER_BYTES = 1024;
const PROBE_PIXEL_WIDTH = 32;

function throwUnreadableFile() {
  throw new ApiError(422, 'unreadable_file', 'The file is truncated or corrupt');
}

async function inspectJpeg(bytes) {
  const image = sharp(bytes, { failOn: 'truncated', limitInputPixels: false });
  const { width, height } = (await image.metadata().catch(throwUnreadableFile)).autoOrient;
  const pixelCount = width * height;
  if (pixelCount > MAX_PIXEL_COUNT) {
    throw new ApiError(422, 'too_many_pixels', `pixelCount ${pixelCount} exceeds MAX_PIXEL_COUNT ${MAX_PIXEL_COUNT}`, {
      maxPixelCount: MAX_PIXEL_COUNT,
    });
  }
  // Only decoding reveals truncation. A small output lets libjpeg decode at one eighth of the size.
  await image.resize(PROBE_PIXEL_WIDTH, PROBE_PIXEL_WIDTH, { fit: 'fill' }).raw().toBuffer().catch(throwUnreadableFile);
  return { mime: 'image/jpeg', pages: 1, pixelWidth: width, pixelHeight: height };
}

async function inspectPdf(pdfParser, bytes) {
  // The parser recovers the page tree of a truncated file, whose pages would then be blank.
  if (!bytes.includes(PDF_END_MARKER)) {
    throwUnreadableFile();
  }
  const { pageCount, isPasswordRequired } = await pdfParser.parsePdf(bytes);
  if (isPasswordRequired) {
    throw new ApiError(422, 'password_required', 'The PDF needs a password to open');
  }
  if (pageCount === 0) {
    throwUnreadableFile();
  }
  if (pageCount > MAX_PAGE_COUNT) {
    throw new ApiError(422, 'too_many_pages', `pageCount ${pageCount} exceeds MAX_PAGE_COUNT ${MAX_PAGE_COUNT}`, {
      maxPageCount: MAX_PAGE_COUNT,
    });
  }
  return { mime: 'application/pdf', pages: pageCount, pixelWidth: null, pixelHeight: null };
}

/**
 * Identifies `bytes` by content, and throws a 422 error unless they are a readable JPEG or PDF within the limits.
 *
 * @param {import('../createServices.js').Services} services
 * @param {Uint8Array} bytes
 * @returns {Promise<import('./queries.js').FileProperties>}
 */
export async function inspectFile({ pdfParser }, bytes) {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const header = buffer.subarray(0, HEADER_BYTES);
  if (header.indexOf(JPEG_SIGNATURE) === 0) {
    return inspectJpeg(buffer);
  }
  if (header.includes(PDF_SIGNATURE)) {
    return inspectPdf(pdfParser, buffer);
  }
  throw new ApiError(422, 'unsupported_file_type', 'The file is neither a JPEG nor a PDF');
}
