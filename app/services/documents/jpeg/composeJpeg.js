import { peekBits, readBlocks } from './readBlocks.js';
import { MARKERS } from './readSegments.js';

/**
 * @typedef {import('../../../platform/types.js').Rectangle} Rectangle
 */

// The source's DC tables may lack differences that the new image needs, so a complete table replaces them.
const DC_CODE_LENGTH = 4;
const DC_SYMBOLS = Array.from({ length: 12 }, (_, symbol) => symbol);
const DC_CODE_COUNTS = Array.from({ length: 16 }, (_, index) => (index + 1 === DC_CODE_LENGTH ? DC_SYMBOLS.length : 0));
const DC_TABLES_PAYLOAD = [0, 1].flatMap((tableId) => [tableId, ...DC_CODE_COUNTS, ...DC_SYMBOLS]);
// EXIF data may hold a thumbnail of the unedited image.
const OMITTED_MARKERS = [MARKERS.restartInterval, MARKERS.exif];

const splitUint16 = (value) => [value >> 8, value & 0xff];
const encodeSegment = (marker, payload) => [0xff, marker, ...splitUint16(payload.length + 2), ...payload];

function encodeHeader(segments, { width, height }) {
  const segmentBytes = segments.flatMap(({ marker, payload }) => {
    if (OMITTED_MARKERS.includes(marker)) return [];
    if (marker === MARKERS.baselineFrame) {
      return encodeSegment(marker, [payload[0], ...splitUint16(height), ...splitUint16(width), ...payload.subarray(5)]);
    }
    if (marker === MARKERS.startOfScan) {
      return [...encodeSegment(MARKERS.huffmanTables, DC_TABLES_PAYLOAD), ...encodeSegment(marker, payload)];
    }
    return encodeSegment(marker, payload);
  });
  return [0xff, MARKERS.startOfImage, ...segmentBytes];
}

function createScanWriter(output, { unitBlocks, bits, dcValues, acStarts, acEnds }) {
  const predictors = new Int16Array(unitBlocks.length);
  let pendingBits = 0;
  let pendingCount = 0;

  function writeBits(value, bitCount) {
    pendingBits = ((pendingBits & 0x7f) << bitCount) | value;
    for (pendingCount += bitCount; pendingCount >= 8; pendingCount -= 8) {
      const byte = (pendingBits >> (pendingCount - 8)) & 0xff;
      output.push(byte);
      if (byte === 0xff) output.push(0);
    }
  }

  function writeDcValue(componentIndex, value) {
    const difference = value - predictors[componentIndex];
    const bitCount = 32 - Math.clz32(Math.abs(difference));
    const amplitude = difference < 0 ? difference + (1 << bitCount) - 1 : difference;
    predictors[componentIndex] = value;
    writeBits((bitCount << bitCount) | amplitude, DC_CODE_LENGTH + bitCount);
  }

  return {
    copyUnit(unitIndex) {
      unitBlocks.forEach(({ componentIndex }, blockOffset) => {
        const blockIndex = unitIndex * unitBlocks.length + blockOffset;
        writeDcValue(componentIndex, dcValues[blockIndex]);
        for (let position = acStarts[blockIndex]; position < acEnds[blockIndex]; position += 16) {
          const bitCount = Math.min(16, acEnds[blockIndex] - position);
          writeBits(peekBits(bits, position) >> (16 - bitCount), bitCount);
        }
      });
    },
    fillUnit(luma) {
      for (const { componentIndex, dcStep, acTable } of unitBlocks) {
        writeDcValue(componentIndex, componentIndex === 0 ? Math.floor((8 * (luma - 128)) / dcStep) : 0);
        writeBits(acTable.endOfBlock.code, acTable.endOfBlock.length);
      }
    },
    flushBits: () => writeBits(0x7f, 7),
  };
}

/**
 * Builds a JPEG in which each unit (at most 16 × 16 pixels) is either a lossless copy of a unit of `sourceBytes` or
 * plain grey. The phone's image library cannot draw, and decoding and encoding a photo's pixels without a JIT is an
 * order of magnitude slower than this.
 *
 * @param {Uint8Array} sourceBytes A baseline JPEG.
 * @param {{ width: number, height: number, fillLuma: number,
 *   getSourcePoint: (unit: Rectangle) => { x: number, y: number } | null }} options `getSourcePoint` returns a pixel of
 *   the source unit to copy, or null for a unit of `fillLuma`.
 * @returns {Uint8Array}
 */
export function composeJpeg(sourceBytes, { width, height, fillLuma, getSourcePoint }) {
  const source = readBlocks(sourceBytes);
  const { unitWidth, unitHeight } = source;
  const sourceColumnCount = Math.ceil(source.width / unitWidth);
  const output = encodeHeader(source.segments, { width, height });
  const writer = createScanWriter(output, source);

  for (let y = 0; y < height; y += unitHeight) {
    for (let x = 0; x < width; x += unitWidth) {
      const point = getSourcePoint({ x, y, width: unitWidth, height: unitHeight });
      if (point) {
        writer.copyUnit(Math.floor(point.y / unitHeight) * sourceColumnCount + Math.floor(point.x / unitWidth));
      } else {
        writer.fillUnit(fillLuma);
      }
    }
  }
  writer.flushBits();
  output.push(0xff, MARKERS.endOfImage);
  return new Uint8Array(output);
}
