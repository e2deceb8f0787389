import { yieldToEventLoop } from '@sorotta/filing-set/timeSlices.js';
import { Unzlib } from 'fflate';

/** @typedef {{ width: number, height: number, rows: Uint8Array[] }} RgbaImage Alpha is not premultiplied. */

export const BYTES_PER_PIXEL = 4;

const SIGNATURE_BYTES = 8;
const CHUNK_OVERHEAD_BYTES = 12;
const IDAT_CHUNK_TYPE = 0x49444154;
const RGBA_COLOR_TYPE = 6;
// A blank area inflates a thousandfold, so one step takes few bytes.
const INFLATE_STEP_BYTES = 1024;

function predictPaeth(left, above, aboveLeft) {
  const leftDistance = Math.abs(above - aboveLeft);
  const aboveDistance = Math.abs(left - aboveLeft);
  const aboveLeftDistance = Math.abs(left + above - 2 * aboveLeft);
  if (leftDistance <= aboveDistance && leftDistance <= aboveLeftDistance) return left;
  return aboveDistance <= aboveLeftDistance ? above : aboveLeft;
}

const PREDICTORS_BY_FILTER_TYPE = {
  1: (left) => left,
  2: (left, above) => above,
  3: (left, above) => (left + above) >> 1,
  4: predictPaeth,
};

function reverseFilter(row, previousRow, predictByte) {
  for (let index = 0; index < BYTES_PER_PIXEL; index++) {
    row[index] += predictByte(0, previousRow[index], 0);
  }
  for (let index = BYTES_PER_PIXEL, { length } = row; index < length; index++) {
    row[index] += predictByte(row[index - BYTES_PER_PIXEL], previousRow[index], previousRow[index - BYTES_PER_PIXEL]);
  }
}

async function inflateImageData(bytes, view, byteCount) {
  const imageData = new Uint8Array(byteCount);
  let writtenCount = 0;
  const inflater = new Unzlib((output) => {
    imageData.set(output, writtenCount);
    writtenCount += output.length;
  });
  for (let offset = SIGNATURE_BYTES; offset < bytes.length; offset += view.getUint32(offset) + CHUNK_OVERHEAD_BYTES) {
    if (view.getUint32(offset + 4) === IDAT_CHUNK_TYPE) {
      const chunkData = bytes.subarray(offset + 8, offset + 8 + view.getUint32(offset));
      for (let start = 0; start < chunkData.length; start += INFLATE_STEP_BYTES) {
        inflater.push(chunkData.subarray(start, start + INFLATE_STEP_BYTES));
        await yieldToEventLoop();
      }
    }
  }
  inflater.push(new Uint8Array(), true);
  return imageData;
}

/**
 * Decodes a PNG that the system's encoder wrote, and that is therefore well-formed and not interlaced.
 *
 * @param {Uint8Array} bytes
 * @returns {Promise<RgbaImage | null>} Null unless the format is 8-bit RGBA.
 */
export async function decodePng(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const width = view.getUint32(16);
  const height = view.getUint32(20);
  const [bitDepth, colorType] = bytes.subarray(24, 26);
  if (bitDepth !== 8 || colorType !== RGBA_COLOR_TYPE) return null;

  // Each row starts with the byte of its filter type.
  const stride = 1 + width * BYTES_PER_PIXEL;
  const imageData = await inflateImageData(bytes, view, stride * height);
  const rows = [];
  for (let offset = 0; offset < imageData.length; offset += stride) {
    const row = imageData.subarray(offset + 1, offset + stride);
    const predictByte = PREDICTORS_BY_FILTER_TYPE[imageData[offset]];
    if (predictByte) reverseFilter(row, rows.at(-1) ?? new Uint8Array(row.length), predictByte);
    rows.push(row);
    await yieldToEventLoop();
  }
  return { width, height, rows };
}
