import { PRINTABLE_RUN_LENGTHS } from './printableCodePoints.js';

// The layout turns white space into spaces or line breaks and drops invisible characters, such as variation selectors.
const GLYPHLESS_CHARACTER = /[\s\p{Default_Ignorable_Code_Point}]/u;

let runEnds;

function decodeRunEnds() {
  let runEnd = 0;
  return PRINTABLE_RUN_LENGTHS.trim()
    .split(/\s/)
    .map((runLength) => (runEnd += Number(runLength)));
}

function hasGlyph(codePoint) {
  runEnds ??= decodeRunEnds();
  let lowIndex = 0;
  let highIndex = runEnds.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if (codePoint < runEnds[middleIndex]) {
      highIndex = middleIndex;
    } else {
      lowIndex = middleIndex + 1;
    }
  }
  return lowIndex % 2 === 1;
}

/**
 * Returns the distinct characters of `text` that no answer font can print on a form.
 *
 * @param {string} text
 * @returns {string[]}
 */
export function findUnprintableCharacters(text) {
  const nonAsciiText = text.normalize('NFC').replace(/[ -~]/g, '');
  return [...new Set(nonAsciiText)].filter(
    (character) => !hasGlyph(character.codePointAt(0)) && !GLYPHLESS_CHARACTER.test(character),
  );
}
