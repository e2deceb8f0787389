import { MAX_PIXEL_COUNT } from '@sorotta/domain/limits.js';
import { findSignature, hasSignature } from '@sorotta/filing-set/bytes.js';
import { ImportError } from './ImportError.js';
import { readSegments } from './jpeg/readSegments.js';

// PDF readers accept the header anywhere in the first kilobyte.
const PDF_HEADER_BYTES = 1024;
const HEIF_HEADER_BYTES = 65_536;
const HEIF_BRANDS = ['heic', 'heix', 'hevc', 'mif1', 'msf1', 'avif'];

function inspectJpeg(bytes) {
  const { width, height, scanBytes } = readSegments(bytes);
  return { pixelCount: width * height, isComplete: findSignature(scanBytes, '\xff\xd9') >= 0 };
}

function inspectPng(bytes, view) {
  return { pixelCount: view.getUint32(16) * view.getUint32(20), isComplete: findSignature(bytes, 'IEND') >= 0 };
}

function countWebpPixels(bytes, view) {
  const readBits = (offset, shift, bitCount) => (view.getUint32(offset, true) >>> shift) % 2 ** bitCount;
  if (hasSignature(bytes, 12, 'VP8X')) return (readBits(24, 0, 24) + 1) * (readBits(27, 0, 24) + 1);
  if (hasSignature(bytes, 12, 'VP8L')) return (readBits(21, 0, 14) + 1) * (readBits(21, 14, 14) + 1);
  return readBits(26, 0, 14) * readBits(26, 16, 14);
}

function inspectWebp(bytes, view) {
  return { pixelCount: countWebpPixels(bytes, view), isComplete: view.getUint32(4, true) + 8 <= bytes.length };
}

/** Each tile and thumbnail has an `ispe` box too, so the largest is the image. Only the decoder detects truncation. */
function inspectHeif(bytes, view) {
  const header = bytes.subarray(0, HEIF_HEADER_BYTES);
  let pixelCount = 0;
  for (let offset = findSignature(header, 'ispe'); offset >= 0; offset = findSignature(header, 'ispe', offset + 1)) {
    pixelCount = Math.max(pixelCount, view.getUint32(offset + 8) * view.getUint32(offset + 12));
  }
  return { pixelCount, isComplete: true };
}

function findImageInspector(bytes) {
  if (hasSignature(bytes, 0, '\xff\xd8\xff')) return inspectJpeg;
  if (hasSignature(bytes, 0, '\x89PNG')) return inspectPng;
  if (hasSignature(bytes, 0, 'RIFF') && hasSignature(bytes, 8, 'WEBP')) return inspectWebp;
  if (HEIF_BRANDS.some((brand) => hasSignature(bytes, 4, `ftyp${brand}`))) return inspectHeif;
  return null;
}

function validateImage(bytes, inspectImage) {
  let header;
  try {
    header = inspectImage(bytes, new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength));
  } catch (error) {
    throw new ImportError('unreadable_file', `image header is malformed: ${error.message}`);
  }
  if (header.pixelCount > MAX_PIXEL_COUNT) {
    throw new ImportError(
      'too_many_pixels',
      `pixelCount ${header.pixelCount} exceeds MAX_PIXEL_COUNT ${MAX_PIXEL_COUNT}`,
    );
  }
  if (!header.isComplete) {
    throw new ImportError('unreadable_file', `image is truncated at ${bytes.length} bytes`);
  }
}

/**
 * @param {Uint8Array} bytes
 * @returns {boolean} Whether the image is a PNG or a WebP, which may have transparent pixels.
 */
export function supportsTransparency(bytes) {
  return [inspectPng, inspectWebp].includes(findImageInspector(bytes));
}

/**
 * Identifies a file by its content, and refuses an image that is truncated or too large before anything decodes it.
 *
 * @param {Uint8Array} bytes
 * @returns {'image' | 'pdf'}
 * @throws {ImportError}
 */
export function identifyFile(bytes) {
  const inspectImage = findImageInspector(bytes);
  if (inspectImage) {
    validateImage(bytes, inspectImage);
    return 'image';
  }
  if (findSignature(bytes.subarray(0, PDF_HEADER_BYTES), '%PDF-') >= 0) return 'pdf';
  throw new ImportError('unsupported_file_type', 'bytes have no PDF, JPEG, PNG, WebP or HEIF signature');
}
