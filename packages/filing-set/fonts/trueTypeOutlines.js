// fontkit decodes every outline to measure or subset it, which takes a quarter of an export on an engine with no JIT.
// Neither job needs that, so this module reads the metrics in place and copies the outlines as bytes.

const DIRECTORY_HEADER_BYTES = 12;
const TABLE_RECORD_BYTES = 16;
const GLYPH_HEADER_BYTES = 10;
const METRIC_BYTES = 4;
const LONG_OFFSET_BYTES = 4;
const TRUETYPE_VERSION = 0x10000;
const LONG_OFFSET_FORMAT = 1;
const FIELD_OFFSETS = { tableCount: 4, offsetFormat: 50, metricCount: 34, glyphCount: 4 };
const COMPONENT_FLAGS = { wordArguments: 0x1, moreComponents: 0x20 };
// The bytes that a uniform scale, an x and y scale, or a 2 x 2 matrix adds to a component.
const COMPONENT_TRANSFORMS = [
  { flag: 0x8, byteCount: 2 },
  { flag: 0x40, byteCount: 4 },
  { flag: 0x80, byteCount: 8 },
];
// The tables that ISO 32000-1, section 9.9, requires of an embedded font, in directory order.
const SUBSET_TABLE_TAGS = ['cvt ', 'fpgm', 'glyf', 'head', 'hhea', 'hmtx', 'loca', 'maxp', 'prep'];

function createView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readTables(fontBytes) {
  const view = createView(fontBytes);
  const entries = Array.from({ length: view.getUint16(FIELD_OFFSETS.tableCount) }, (_, index) => {
    const recordOffset = DIRECTORY_HEADER_BYTES + index * TABLE_RECORD_BYTES;
    const tag = String.fromCharCode(...fontBytes.subarray(recordOffset, recordOffset + 4));
    const offset = view.getUint32(recordOffset + 8);
    return [tag, fontBytes.subarray(offset, offset + view.getUint32(recordOffset + 12))];
  });
  return Object.fromEntries(entries);
}

/** Joins `chunks` after `startOffset`, each padded to four bytes. `offsets` ends with the total length. */
function concatenateAligned(chunks, startOffset) {
  const offsets = [startOffset];
  chunks.forEach((chunk, index) => offsets.push(offsets[index] + Math.ceil(chunk.length / 4) * 4));
  const bytes = new Uint8Array(offsets.at(-1));
  chunks.forEach((chunk, index) => bytes.set(chunk, offsets[index]));
  return { bytes, offsets };
}

// PDF readers ignore the directory's checksums, so they stay zero.
function writeTables(tables) {
  const tags = SUBSET_TABLE_TAGS.filter((tag) => tag in tables);
  const directoryBytes = DIRECTORY_HEADER_BYTES + tags.length * TABLE_RECORD_BYTES;
  const { bytes, offsets } = concatenateAligned(
    tags.map((tag) => tables[tag]),
    directoryBytes,
  );
  const view = createView(bytes);
  view.setUint32(0, TRUETYPE_VERSION);
  const entrySelector = Math.floor(Math.log2(tags.length));
  const searchRange = 2 ** entrySelector * TABLE_RECORD_BYTES;
  [tags.length, searchRange, entrySelector, tags.length * TABLE_RECORD_BYTES - searchRange].forEach((value, index) =>
    view.setUint16(FIELD_OFFSETS.tableCount + index * 2, value),
  );
  tags.forEach((tag, index) => {
    const recordOffset = DIRECTORY_HEADER_BYTES + index * TABLE_RECORD_BYTES;
    bytes.set(
      Array.from(tag, (character) => character.charCodeAt(0)),
      recordOffset,
    );
    view.setUint32(recordOffset + 8, offsets[index]);
    view.setUint32(recordOffset + 12, tables[tag].length);
  });
  return bytes;
}

function replaceUint16(table, offset, value) {
  const copy = new Uint8Array(table);
  createView(copy).setUint16(offset, value);
  return copy;
}

/** An accented letter refers to the glyphs that it is made of. Returns `outline` with those ids replaced. */
function remapComponents(outline, getSubsetGlyphId) {
  const isComposite = outline.length > 0 && createView(outline).getInt16(0) < 0;
  if (!isComposite) {
    return outline;
  }
  const copy = new Uint8Array(outline);
  const view = createView(copy);
  let offset = GLYPH_HEADER_BYTES;
  let hasComponent = true;
  while (hasComponent) {
    const flags = view.getUint16(offset);
    view.setUint16(offset + 2, getSubsetGlyphId(view.getUint16(offset + 2)));
    offset += flags & COMPONENT_FLAGS.wordArguments ? 8 : 6;
    offset += COMPONENT_TRANSFORMS.find(({ flag }) => flags & flag)?.byteCount ?? 0;
    hasComponent = Boolean(flags & COMPONENT_FLAGS.moreComponents);
  }
  return copy;
}

/**
 * @typedef {object} FontSubset
 * @property {(glyphId: number) => number} includeGlyph Returns the glyph's id in the subset.
 * @property {() => Uint8Array} encode
 */

/**
 * @param {Uint8Array} fontBytes A TrueType font with no variation axes.
 * @returns {{ getAdvanceWidth: (glyphId: number) => number, createSubset: () => FontSubset }}
 */
export function readOutlines(fontBytes) {
  const tables = readTables(fontBytes);
  const metrics = createView(tables.hmtx);
  const outlineOffsets = createView(tables.loca);
  const metricCount = createView(tables.hhea).getUint16(FIELD_OFFSETS.metricCount);
  const hasLongOffsets = createView(tables.head).getUint16(FIELD_OFFSETS.offsetFormat) === LONG_OFFSET_FORMAT;

  // Glyphs past `metricCount` share the last advance width and store only a bearing.
  const getAdvanceWidth = (glyphId) => metrics.getUint16(Math.min(glyphId, metricCount - 1) * METRIC_BYTES);
  const getLeftBearing = (glyphId) => metrics.getInt16((Math.min(glyphId + 1, metricCount) + glyphId) * 2);
  const getOutlineOffset = (glyphId) =>
    hasLongOffsets ? outlineOffsets.getUint32(glyphId * LONG_OFFSET_BYTES) : outlineOffsets.getUint16(glyphId * 2) * 2;

  function createSubset() {
    const subsetGlyphIds = new Map([[0, 0]]);

    function includeGlyph(glyphId) {
      if (!subsetGlyphIds.has(glyphId)) {
        subsetGlyphIds.set(glyphId, subsetGlyphIds.size);
      }
      return subsetGlyphIds.get(glyphId);
    }

    function encode() {
      const outlines = [];
      // The iteration also visits the components that it includes on the way.
      for (const glyphId of subsetGlyphIds.keys()) {
        const outline = tables.glyf.subarray(getOutlineOffset(glyphId), getOutlineOffset(glyphId + 1));
        outlines.push(remapComponents(outline, includeGlyph));
      }
      const { bytes: glyf, offsets } = concatenateAligned(outlines, 0);
      const loca = new Uint8Array(offsets.length * LONG_OFFSET_BYTES);
      const hmtx = new Uint8Array(outlines.length * METRIC_BYTES);
      const [locaView, hmtxView] = [loca, hmtx].map(createView);
      offsets.forEach((offset, index) => locaView.setUint32(index * LONG_OFFSET_BYTES, offset));
      subsetGlyphIds.forEach((subsetGlyphId, glyphId) => {
        hmtxView.setUint16(subsetGlyphId * METRIC_BYTES, getAdvanceWidth(glyphId));
        hmtxView.setInt16(subsetGlyphId * METRIC_BYTES + 2, getLeftBearing(glyphId));
      });
      const head = replaceUint16(tables.head, FIELD_OFFSETS.offsetFormat, LONG_OFFSET_FORMAT);
      const hhea = replaceUint16(tables.hhea, FIELD_OFFSETS.metricCount, outlines.length);
      const maxp = replaceUint16(tables.maxp, FIELD_OFFSETS.glyphCount, outlines.length);
      return writeTables({ ...tables, glyf, loca, hmtx, head, hhea, maxp });
    }

    return { includeGlyph, encode };
  }

  return { getAdvanceWidth, createSubset };
}
