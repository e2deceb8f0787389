import assert from 'node:assert/strict';
import { test } from 'node:test';

import { create as createFont } from '@cantoo/fontkit';
import { findUnprintableCharacters } from '@sorotta/domain/text/printableCharacters.js';
import { readOutlines } from '@sorotta/filing-set/fonts/trueTypeOutlines.js';
import { ANSWER_FONT_NAMES } from '@sorotta/filing-set/fonts/typefaces.js';

import { readFontFile } from '../../scripts/support/readFontFile.js';

const SAMPLE_GLYPH_COUNT = 400;
const LAST_IDEOGRAPH_CODE_POINT = 0x323af;

function describeGlyph(font, glyphId) {
  const { path, advanceWidth, leftBearing } = font.getGlyph(glyphId);
  return { outline: path.toSVG(), advanceWidth, leftBearing };
}

for (const fontName of [...ANSWER_FONT_NAMES, 'sansDevanagari', 'serifJapanese', 'narrowLatin']) {
  test(`a subset of ${fontName} has the same outlines and metrics as the font`, async () => {
    const fontBytes = await readFontFile(fontName);
    const font = createFont(fontBytes);
    const glyphIds = Array.from(
      { length: SAMPLE_GLYPH_COUNT },
      (_, index) => font.numGlyphs - 1 - Math.floor((index * font.numGlyphs) / SAMPLE_GLYPH_COUNT),
    );
    const subset = readOutlines(fontBytes).createSubset();

    const subsetGlyphIds = glyphIds.map(subset.includeGlyph);

    const subsetFont = createFont(subset.encode());
    assert.deepEqual(
      subsetGlyphIds.map((glyphId) => describeGlyph(subsetFont, glyphId)),
      glyphIds.map((glyphId) => describeGlyph(font, glyphId)),
    );
  });
}

test('an answer font has a glyph for every visible character that validation accepts', async () => {
  const fonts = await Promise.all(ANSWER_FONT_NAMES.map(async (fontName) => createFont(await readFontFile(fontName))));

  const charactersWithoutGlyph = Array.from({ length: LAST_IDEOGRAPH_CODE_POINT }, (_, codePoint) =>
    String.fromCodePoint(codePoint),
  )
    .filter(
      (character) =>
        !/[\s\p{Default_Ignorable_Code_Point}]/u.test(character) && character === character.normalize('NFC'),
    )
    .filter((character) => findUnprintableCharacters(character).length === 0)
    .filter((character) => !fonts.some((font) => font.hasGlyphForCodePoint(character.codePointAt(0))));

  assert.deepEqual(charactersWithoutGlyph, []);
});
