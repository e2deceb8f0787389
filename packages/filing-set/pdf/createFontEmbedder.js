// pdf-lib's own text drawing shapes every string twice. This module embeds the glyphs that the layout already chose.
import { PDFString } from '@cantoo/pdf-lib';
import { strToU8 } from 'fflate';

import { encodeHexCode, encodeHexText, registerStream } from './streams.js';

const GLYPH_UNITS_PER_EM = 1000;
const SYMBOLIC_FONT_FLAG = 4;
const MAX_CMAP_SECTION_LENGTH = 100;
const SUBSET_TAG_LENGTH = 6;
// Outlines shrink by only a quarter and are the slowest bytes to compress, so a small font subset is stored as it is.
const MIN_COMPRESSED_FONT_BYTES = 64_000;

function buildUnicodeCmap(textsByCode) {
  const mappings = [...textsByCode].map(([code, text]) => `<${code}><${encodeHexText(text)}>`);
  const sections = [];
  for (let start = 0; start < mappings.length; start += MAX_CMAP_SECTION_LENGTH) {
    const section = mappings.slice(start, start + MAX_CMAP_SECTION_LENGTH);
    sections.push(`${section.length} beginbfchar\n${section.join('\n')}\nendbfchar`);
  }
  return `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <0000> <ffff> endcodespacerange
${sections.join('\n')}
endcmap CMapName currentdict /CMap defineresource pop end end`;
}

/** Returns six capital letters that differ between subsets, as the PDF format requires of a subset's name. */
function createSubsetTag(glyphIds) {
  const hash = glyphIds.reduce((sum, glyphId) => (sum * 31 + glyphId) % 10 ** SUBSET_TAG_LENGTH, 0);
  return String(hash)
    .padStart(SUBSET_TAG_LENGTH, '0')
    .replace(/\d/g, (digit) => 'ABCDEFGHIJ'[digit]);
}

function registerDescriptor(context, { font, fontName, fontBytes, isCompressed }) {
  const scale = GLYPH_UNITS_PER_EM / font.unitsPerEm;
  const { minX, minY, maxX, maxY } = font.bbox;
  return context.register(
    context.obj({
      Type: 'FontDescriptor',
      FontName: fontName,
      Flags: SYMBOLIC_FONT_FLAG,
      FontBBox: [minX, minY, maxX, maxY].map((edge) => edge * scale),
      ItalicAngle: 0,
      Ascent: font.ascent * scale,
      Descent: font.descent * scale,
      CapHeight: font.capHeight * scale,
      StemV: 0,
      FontFile2: registerStream(context, fontBytes, {
        isCompressed: isCompressed && fontBytes.length >= MIN_COMPRESSED_FONT_BYTES,
        dictionary: { Length1: fontBytes.length },
      }),
    }),
  );
}

/**
 * @typedef {object} FontEmbedder
 * @property {import('@cantoo/pdf-lib').PDFRef} reference
 * @property {(cluster: import('../fonts/createFontSet.js').Cluster) => string[]} encodeCluster The hex code of each glyph.
 * @property {(options: { isCompressed: boolean }) => void} embedSubset Writes the glyphs encoded so far. Call it once,
 *   before saving.
 */

/**
 * Collects the glyphs that one PDF uses from one font.
 *
 * @param {import('@cantoo/pdf-lib').PDFContext} context
 * @param {import('../fonts/createFontSet.js').LoadedFont} loadedFont
 * @returns {FontEmbedder}
 */
export function createFontEmbedder(context, { name, font, outlines }) {
  const reference = context.nextRef();
  const subset = outlines.createSubset();
  const codesByCluster = new Map();
  const textsByCode = new Map();
  const widths = [0];

  function includeCluster(cluster) {
    const codes = cluster.glyphs.map((glyph) => {
      const subsetGlyphId = subset.includeGlyph(glyph.id);
      widths[subsetGlyphId] = Math.round(glyph.width * GLYPH_UNITS_PER_EM);
      return encodeHexCode(subsetGlyphId);
    });
    codesByCluster.set(cluster, codes);
    if (!cluster.isShaped) {
      textsByCode.set(codes[0], cluster.text);
    }
    return codes;
  }

  const encodeCluster = (cluster) => codesByCluster.get(cluster) ?? includeCluster(cluster);

  function embedSubset({ isCompressed }) {
    const glyphIds = [...codesByCluster.keys()].map((cluster) => cluster.glyphs[0].id);
    const fontName = `${createSubsetTag(glyphIds)}+${name}`;
    const descendantFont = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: fontName,
      CIDToGIDMap: 'Identity',
      CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Identity'), Supplement: 0 },
      FontDescriptor: registerDescriptor(context, { font, fontName, fontBytes: subset.encode(), isCompressed }),
      W: [0, widths],
    });
    context.assign(
      reference,
      context.obj({
        Type: 'Font',
        Subtype: 'Type0',
        BaseFont: fontName,
        Encoding: 'Identity-H',
        DescendantFonts: [context.register(descendantFont)],
        ToUnicode: registerStream(context, strToU8(buildUnicodeCmap(textsByCode)), { isCompressed }),
      }),
    );
  }

  return { reference, encodeCluster, embedSubset };
}
