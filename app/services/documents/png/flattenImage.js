import { yieldToEventLoop } from '@sorotta/filing-set/timeSlices.js';
import { BYTES_PER_PIXEL, decodePng } from './decodePng.js';

// Most screenshots have an alpha channel and no transparent pixel, which a thumbnail shows at little cost.
const THUMBNAIL_SIDE = 32;
// Resampling can round an opaque pixel's alpha down.
const MIN_OPAQUE_ALPHA = 250;
const ALPHA_INDEX = 3;
const BMP_HEADER_BYTES = 54;

async function readPixels({ images, temporaryFiles }, sourceUri, maxSide) {
  const { uri } = await images.renderPng(sourceUri, { maxSide });
  return decodePng(await temporaryFiles.read(uri).finally(() => temporaryFiles.remove(uri)));
}

function hasTransparentPixel(row) {
  return row.some((value, index) => index % BYTES_PER_PIXEL === ALPHA_INDEX && value < MIN_OPAQUE_ALPHA);
}

function createBmpHeader({ width, height }, fileByteCount) {
  const header = new DataView(new ArrayBuffer(BMP_HEADER_BYTES));
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, fileByteCount, true);
  header.setUint32(10, BMP_HEADER_BYTES, true);
  header.setUint32(14, 40, true); // Size of BITMAPINFOHEADER
  header.setUint32(18, width, true);
  header.setUint32(22, height, true);
  header.setUint16(26, 1, true); // Plane count
  header.setUint16(28, 24, true); // Bits per pixel
  return new Uint8Array(header.buffer);
}

function compositeRowOnWhite(row, whiteRow) {
  for (let index = 0, offset = 0, { length } = row; index < length; index += BYTES_PER_PIXEL, offset += 3) {
    const alpha = row[index + ALPHA_INDEX];
    if (alpha > 0) {
      const opacity = alpha / 255;
      whiteRow[offset] = 255 - (255 - row[index + 2]) * opacity;
      whiteRow[offset + 1] = 255 - (255 - row[index + 1]) * opacity;
      whiteRow[offset + 2] = 255 - (255 - row[index]) * opacity;
    }
  }
}

/** BMP needs no compression or checksum, which are slow on Hermes. Its rows are bottom-up, BGR and padded to 4 bytes. */
async function encodeBmpOnWhite(image) {
  const stride = Math.ceil((image.width * 3) / 4) * 4;
  const bytes = new Uint8Array(BMP_HEADER_BYTES + stride * image.height).fill(255);
  bytes.set(createBmpHeader(image, bytes.length));
  for (const [rowIndex, row] of image.rows.entries()) {
    await yieldToEventLoop();
    compositeRowOnWhite(row, bytes.subarray(bytes.length - (rowIndex + 1) * stride));
  }
  return bytes;
}

/**
 * Composites an image on white. The JPEG encoders of Android and of browsers turn transparent pixels black, and
 * expo-image-manipulator cannot fill a background on a phone.
 *
 * @param {import('../../../platform/types.js').Platform} platform
 * @param {string} uri
 * @param {number} maxSide
 * @returns {Promise<string | null>} The URI of a temporary file, or null if the image is opaque already.
 */
export async function flattenImage(platform, uri, maxSide) {
  const thumbnail = await readPixels(platform, uri, THUMBNAIL_SIDE);
  const image = thumbnail?.rows.some(hasTransparentPixel) && (await readPixels(platform, uri, maxSide));
  return image ? platform.temporaryFiles.writeBmp(await encodeBmpOnWhite(image)) : null;
}
