import { MARKERS, readSegments, readUint16 } from './readSegments.js';

/**
 * A baseline JPEG (ITU-T T.81), indexed by 8 × 8 block. A unit is one minimum coded unit: the blocks of every colour
 * component that cover one small rectangle of the image.
 *
 * @typedef {object} JpegBlocks
 * @property {import('./readSegments.js').Segment[]} segments
 * @property {number} width
 * @property {number} height
 * @property {number} unitWidth In pixels.
 * @property {number} unitHeight
 * @property {{ componentIndex: number, dcStep: number, dcTable: HuffmanTable, acTable: HuffmanTable }[]} unitBlocks
 * @property {Uint8Array} bits The scan without byte stuffing or restart markers.
 * @property {Int16Array} dcValues By block, in scan order.
 * @property {Int32Array} acStarts The position in `bits` at which each block's AC coefficients start.
 * @property {Int32Array} acEnds
 */

/**
 * @typedef {object} HuffmanTable
 * @property {Uint16Array} entries Maps the next 16 bits to `codeLength << 8 | symbol`.
 * @property {{ code: number, length: number }} [endOfBlock]
 */

const BLOCK_SIZE = 8;
const COEFFICIENT_COUNT = 64;
const MAX_CODE_LENGTH = 16;

/**
 * @param {Uint8Array} bits
 * @param {number} position
 * @returns {number} The 16 bits that start at bit `position`.
 */
export function peekBits(bits, position) {
  const index = position >> 3;
  return (((bits[index] << 16) | (bits[index + 1] << 8) | bits[index + 2]) >> (8 - (position & 7))) & 0xffff;
}

function readHuffmanTables(payloads) {
  const tables = new Map();
  for (const payload of payloads) {
    for (let offset = 0; offset < payload.length;) {
      const table = { entries: new Uint16Array(1 << MAX_CODE_LENGTH) };
      const headerOffset = offset;
      offset += 1 + MAX_CODE_LENGTH;
      for (let length = 1, code = 0; length <= MAX_CODE_LENGTH; length++, code *= 2) {
        const shift = MAX_CODE_LENGTH - length;
        for (let count = payload[headerOffset + length]; count > 0; count--, code++) {
          const symbol = payload[offset++];
          table.entries.fill((length << 8) | symbol, code << shift, (code + 1) << shift);
          if (symbol === 0) table.endOfBlock = { code, length };
        }
      }
      tables.set(payload[headerOffset], table);
    }
  }
  return tables;
}

function readDcSteps(payloads) {
  const dcSteps = new Map();
  for (const payload of payloads) {
    for (let offset = 0; offset < payload.length; offset += 1 + COEFFICIENT_COUNT) {
      dcSteps.set(payload[offset], payload[offset + 1]);
    }
  }
  return dcSteps;
}

function readUnitLayout(getPayloads) {
  const [frame] = getPayloads(MARKERS.baselineFrame);
  const [scanHeader] = getPayloads(MARKERS.startOfScan);
  const componentCount = scanHeader[0];
  if (frame?.[5] !== componentCount) throw new RangeError('JPEG is not baseline with a single scan');

  const huffmanTables = readHuffmanTables(getPayloads(MARKERS.huffmanTables));
  const dcSteps = readDcSteps(getPayloads(MARKERS.quantizationTables));
  const components = Array.from({ length: componentCount }, (_, componentIndex) => {
    const sampling = componentCount === 1 ? 0x11 : frame[7 + 3 * componentIndex];
    const tableIds = scanHeader[2 + 2 * componentIndex];
    return {
      componentIndex,
      columnCount: sampling >> 4,
      rowCount: sampling & 15,
      dcStep: dcSteps.get(frame[8 + 3 * componentIndex]),
      dcTable: huffmanTables.get(tableIds >> 4),
      acTable: huffmanTables.get(0x10 | (tableIds & 15)),
    };
  });
  return {
    unitWidth: BLOCK_SIZE * components[0].columnCount,
    unitHeight: BLOCK_SIZE * components[0].rowCount,
    unitBlocks: components.flatMap((component) =>
      new Array(component.columnCount * component.rowCount).fill(component),
    ),
  };
}

function removeMarkers(scanBytes) {
  const bits = new Uint8Array(scanBytes.length);
  let length = 0;
  for (let index = 0; index < scanBytes.length; index++) {
    const byte = scanBytes[index];
    if (byte !== 0xff || scanBytes[++index] === 0) bits[length++] = byte;
  }
  return bits;
}

function skipAcCoefficients(bits, startPosition, { entries }) {
  let position = startPosition;
  for (let coefficientIndex = 1; coefficientIndex < COEFFICIENT_COUNT;) {
    const entry = entries[peekBits(bits, position)];
    position += (entry >> 8) + (entry & 15);
    if ((entry & 0xff) === 0) break;
    coefficientIndex += ((entry >> 4) & 15) + 1;
  }
  return position;
}

/**
 * Locates every block of a baseline JPEG without transforming any to pixels.
 *
 * @param {Uint8Array} bytes
 * @returns {JpegBlocks}
 */
export function readBlocks(bytes) {
  const { segments, scanBytes, width, height } = readSegments(bytes);
  const getPayloads = (marker) => segments.filter((segment) => segment.marker === marker).map(({ payload }) => payload);
  const { unitWidth, unitHeight, unitBlocks } = readUnitLayout(getPayloads);
  const unitCount = Math.ceil(width / unitWidth) * Math.ceil(height / unitHeight);
  const [restartInterval] = getPayloads(MARKERS.restartInterval).map((payload) => readUint16(payload, 0));

  const bits = removeMarkers(scanBytes);
  const dcValues = new Int16Array(unitCount * unitBlocks.length);
  const acStarts = new Int32Array(dcValues.length);
  const acEnds = new Int32Array(dcValues.length);
  const predictors = new Int16Array(unitBlocks.length);
  let position = 0;
  for (let blockIndex = 0; blockIndex < dcValues.length; blockIndex++) {
    if (restartInterval && blockIndex % (restartInterval * unitBlocks.length) === 0) {
      position = Math.ceil(position / 8) * 8;
      predictors.fill(0);
    }
    const { componentIndex, dcTable, acTable } = unitBlocks[blockIndex % unitBlocks.length];
    const entry = dcTable.entries[peekBits(bits, position)];
    const bitCount = entry & 15;
    position += entry >> 8;
    const amplitude = peekBits(bits, position) >> (MAX_CODE_LENGTH - bitCount);
    predictors[componentIndex] += 2 * amplitude >= 1 << bitCount ? amplitude : amplitude - (1 << bitCount) + 1;
    dcValues[blockIndex] = predictors[componentIndex];
    acStarts[blockIndex] = position + bitCount;
    position = skipAcCoefficients(bits, position + bitCount, acTable);
    acEnds[blockIndex] = position;
  }
  return { segments, width, height, unitWidth, unitHeight, unitBlocks, bits, dcValues, acStarts, acEnds };
}
