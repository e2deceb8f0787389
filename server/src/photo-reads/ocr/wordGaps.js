// PaddleOCR often omits the space between capitalised words, so spaces are decided from the gaps in the ink.

import { convertToGrayscale } from './rasterImage.js';

/** @import { PositionedSymbol, RasterImage } from './types.js' */

const INK_THRESHOLD = 150;
// The rows that a line's letters occupy in its crop, without those of the neighbouring lines.
const INK_BAND = { top: 0.15, bottom: 0.85 };
// How much wider than the usual letter gap a gap is, in letter pitches. A gap between the two is doubtful.
const MAX_LETTER_GAP_EXCESS = 0.16;
const MIN_WORD_GAP_EXCESS = 0.24;
// Monospaced type leaves wide gaps on both sides of an I. It shows in wide letter gaps or a space of a whole pitch.
const MONOSPACED = { minLetterGap: 0.27, minWordGapExcess: 0.7 };
const NARROW_LETTER_ALLOWANCE = { monospaced: 0.15, proportional: 0.03 };
const MIN_PAIR_COUNT = 3;

function getMedian(values) {
  return values.toSorted((first, second) => first - second)[Math.floor((values.length - 1) / 2)];
}

function findInkColumns(lineImage) {
  const { pixels, width, height } = convertToGrayscale(lineImage);
  const hasInk = new Array(width).fill(false);
  for (
    let index = Math.round(INK_BAND.top * height) * width;
    index < Math.round(INK_BAND.bottom * height) * width;
    index++
  ) {
    hasInk[index % width] ||= pixels[3 * index] < INK_THRESHOLD;
  }
  return hasInk;
}

function listGaps(hasInk) {
  const gaps = [];
  let lastInkColumn = hasInk.indexOf(true);
  hasInk.forEach((isInk, column) => {
    if (!isInk) return;
    if (column > lastInkColumn + 1)
      gaps.push({ x: (lastInkColumn + 1 + column) / 2, width: column - lastInkColumn - 1 });
    lastInkColumn = column;
  });
  return gaps;
}

function isCapital(symbol) {
  return /^[A-Z]$/.test(symbol?.text);
}

// Measures the gap before each capital that follows a capital. Other entries are undefined.
function measurePairs(letters, lineImage) {
  const gaps = listGaps(findInkColumns(lineImage));
  return letters.map((right, index) => {
    const left = letters[index - 1];
    if (!isCapital(left) || !isCapital(right)) return undefined;
    const widths = gaps.filter(({ x }) => x > left.x && x <= right.x).map(({ width }) => width);
    return {
      gap: Math.max(0, ...widths),
      pitch: right.x - left.x,
      hasNarrowLetter: left.text === 'I' || right.text === 'I',
    };
  });
}

/**
 * Corrects the spaces between the capitals of a line. A doubtful space has confidence 0.
 *
 * @param {PositionedSymbol[]} symbols
 * @param {RasterImage} lineImage
 * @returns {{ text: string, confidence: number }[]}
 */
export function correctWordSpaces(symbols, lineImage) {
  if (symbols.some(({ text }) => /[\d<]/.test(text))) return symbols;
  const letters = symbols.filter(({ text }) => text !== ' ');
  const pairs = measurePairs(letters, lineImage);
  const measuredPairs = pairs.filter(Boolean);
  if (measuredPairs.length < MIN_PAIR_COUNT) return symbols;
  const letterGap = getMedian(measuredPairs.map(({ gap }) => gap));
  const letterPitch = getMedian(measuredPairs.map(({ pitch }) => pitch));
  const getExcess = ({ gap }) => (gap - letterGap) / letterPitch;
  const isMonospaced =
    letterGap > MONOSPACED.minLetterGap * letterPitch ||
    measuredPairs.some((pair) => getExcess(pair) > MONOSPACED.minWordGapExcess);
  const allowance = NARROW_LETTER_ALLOWANCE[isMonospaced ? 'monospaced' : 'proportional'];

  return letters.flatMap((letter, index) => {
    const hasModelSpace = symbols[symbols.indexOf(letter) - 1]?.text === ' ';
    const prependSpace = (confidence) => [{ text: ' ', confidence }, letter];
    if (!pairs[index]) return hasModelSpace ? prependSpace(1) : letter;

    const excess = getExcess(pairs[index]) - (pairs[index].hasNarrowLetter ? allowance : 0);
    if (excess <= MAX_LETTER_GAP_EXCESS) return hasModelSpace ? prependSpace(0) : letter;
    return prependSpace(hasModelSpace || excess >= MIN_WORD_GAP_EXCESS ? 1 : 0);
  });
}
