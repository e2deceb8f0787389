export const MARKERS = {
  baselineFrame: 0xc0,
  progressiveFrame: 0xc2,
  huffmanTables: 0xc4,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  quantizationTables: 0xdb,
  restartInterval: 0xdd,
  exif: 0xe1,
};

/**
 * @typedef {{ marker: number, payload: Uint8Array }} Segment
 */

/**
 * @param {Uint8Array} bytes
 * @param {number} offset
 * @returns {number} The big-endian 16-bit integer at `offset`.
 */
export function readUint16(bytes, offset) {
  return (bytes[offset] << 8) | bytes[offset + 1];
}

/**
 * Splits a JPEG into its header segments, ending with the first scan's header, and the bytes after them.
 *
 * @param {Uint8Array} bytes
 * @returns {{ segments: Segment[], scanBytes: Uint8Array, width: number, height: number }}
 */
export function readSegments(bytes) {
  const segments = [];
  let offset = 2;
  while (segments.at(-1)?.marker !== MARKERS.startOfScan) {
    offset = bytes.indexOf(0xff, offset);
    if (offset < 0) throw new RangeError(`JPEG of ${bytes.length} bytes has no scan`);
    while (bytes[offset] === 0xff) offset++;
    const end = offset + 1 + readUint16(bytes, offset + 1);
    segments.push({ marker: bytes[offset], payload: bytes.subarray(offset + 3, end) });
    offset = end;
  }
  const frame = segments.find(({ marker }) => marker >= MARKERS.baselineFrame && marker <= MARKERS.progressiveFrame);
  if (!frame) throw new RangeError('JPEG has no Huffman-coded frame header');
  return {
    segments,
    scanBytes: bytes.subarray(offset),
    height: readUint16(frame.payload, 1),
    width: readUint16(frame.payload, 3),
  };
}
