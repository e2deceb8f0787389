import { create as createFont } from '@cantoo/fontkit';

import { yieldToEventLoop } from '../timeSlices.js';
import { readOutlines } from './trueTypeOutlines.js';
import { TYPEFACE_FONT_NAMES } from './typefaces.js';

/**
 * The smallest unit of text that is measured and drawn: one character, or one Devanagari word. Lengths are in ems.
 *
 * @typedef {object} Cluster
 * @property {string} text
 * @property {import('./typefaces.js').FontName} fontName
 * @property {number} advance
 * @property {{ id: number, width: number, x: number, y: number }[]} glyphs
 * @property {boolean} isShaped The glyphs do not map one to one onto the characters.
 */

/**
 * @typedef {object} LoadedFont
 * @property {import('./typefaces.js').FontName} name
 * @property {import('@cantoo/fontkit').Font} font
 * @property {ReturnType<typeof readOutlines>} outlines
 */

/**
 * @typedef {object} FontSet
 * @property {<Result>(buildLayout: () => Result) => Promise<Result>} runLayout Calls `buildLayout`, loading each font that it
 *   turns out to need and calling it again. `buildLayout` must have no side effects.
 * @property {(text: string, typeface: import('./typefaces.js').Typeface) => Cluster[]} shapeText Only valid inside
 *   `runLayout`.
 * @property {(fontName: import('./typefaces.js').FontName) => LoadedFont} getFont
 */

const CLUSTER_PATTERN = /[\u0900-\u097f](?:[\u0900-\u097f]|\u200c|\u200d)*|\P{Default_Ignorable_Code_Point}/gu;
const DEVANAGARI_PATTERN = /^[\u0900-\u097f]/;
const MISSING_GLYPH_MARK = '〓';

class FontNotLoadedError extends Error {
  constructor(fontName) {
    super(`font ${fontName} is not loaded; shape text inside runLayout`);
    this.fontName = fontName;
  }
}

/**
 * @param {(fontName: import('./typefaces.js').FontName) => Promise<Uint8Array>} readFontBytes
 * @returns {FontSet}
 */
export function createFontSet(readFontBytes) {
  const fonts = new Map();
  const clusterCaches = new Map(Object.keys(TYPEFACE_FONT_NAMES).map((typeface) => [typeface, new Map()]));

  function getFont(fontName) {
    if (!fonts.has(fontName)) {
      throw new FontNotLoadedError(fontName);
    }
    return fonts.get(fontName);
  }

  function shapeDevanagariWord(text) {
    const { font } = getFont('sansDevanagari');
    const run = font.layout(text);
    let advance = 0;
    const glyphs = run.glyphs.map((glyph, index) => {
      const { xAdvance, xOffset, yOffset } = run.positions[index];
      const x = advance + xOffset / font.unitsPerEm;
      advance += xAdvance / font.unitsPerEm;
      return { id: glyph.id, width: glyph.advanceWidth / font.unitsPerEm, x, y: yOffset / font.unitsPerEm };
    });
    return { text, fontName: 'sansDevanagari', advance, glyphs, isShaped: true };
  }

  // Other scripts need no OpenType shaping once they are in NFC, and shaping would dominate the export time.
  function mapCharacter(text, typeface) {
    const codePoint = text.codePointAt(0);
    const fontName = TYPEFACE_FONT_NAMES[typeface].find((name) => getFont(name).font.hasGlyphForCodePoint(codePoint));
    if (!fontName) {
      return getCluster(MISSING_GLYPH_MARK, typeface);
    }
    const { font, outlines } = getFont(fontName);
    const glyph = font.glyphForCodePoint(codePoint);
    const advance = outlines.getAdvanceWidth(glyph.id) / font.unitsPerEm;
    return { text, fontName, advance, glyphs: [{ id: glyph.id, width: advance, x: 0, y: 0 }], isShaped: false };
  }

  function getCluster(text, typeface) {
    const cache = clusterCaches.get(typeface);
    let cluster = cache.get(text);
    if (!cluster) {
      cluster = DEVANAGARI_PATTERN.test(text) ? shapeDevanagariWord(text) : mapCharacter(text, typeface);
      cache.set(text, cluster);
    }
    return cluster;
  }

  function shapeText(text, typeface) {
    const normalizedText = text.normalize('NFC').replace(/[^\S\u3000\ufeff]/g, ' ');
    return (normalizedText.match(CLUSTER_PATTERN) ?? []).map((clusterText) => getCluster(clusterText, typeface));
  }

  async function runLayout(buildLayout) {
    await yieldToEventLoop();
    try {
      return buildLayout();
    } catch (error) {
      if (!(error instanceof FontNotLoadedError)) {
        throw error;
      }
      const fontBytes = await readFontBytes(error.fontName);
      fonts.set(error.fontName, {
        name: error.fontName,
        font: createFont(fontBytes),
        outlines: readOutlines(fontBytes),
      });
      return runLayout(buildLayout);
    }
  }

  return { runLayout, shapeText, getFont };
}
