import { ITEM_NUMBER } from '../sheets/transformItems.js';
import { drawText, measureClusters } from './drawOperations.js';
import { MILLIMETERS_PER_POINT } from './geometry.js';

const JAPANESE_CHARACTER = /[\u3041-\u3096\u30a1-\u30fa\u4e00-\u9fff]/;
const LATIN_LETTER = /[A-Za-z]/;
const NON_ASCII_CHARACTER = /[^ -~]/;
const MAX_STRETCH = 1.06;
const ITEM_NUMBER_GAP_EMS = 0.4;

// The official fonts are proportional, so a caption drops the blank half of each full-width punctuation mark.
const SIDE_BEARINGS = new Map([
  ...[...'（「『【〔［'].map((character) => [character, { before: 0.5, after: 0 }]),
  ...[...'）」』】〕］、。，．'].map((character) => [character, { before: 0, after: 0.5 }]),
  ...[...'・：；'].map((character) => [character, { before: 0.25, after: 0.25 }]),
]);

function isJapanese(text) {
  return JAPANESE_CHARACTER.test(text) || (NON_ASCII_CHARACTER.test(text) && !LATIN_LETTER.test(text));
}

/** Returns one gap before each cluster and one after the last, in ems. */
function getPunctuationGaps(clusters) {
  const gaps = new Array(clusters.length + 1).fill(0);
  clusters.forEach((cluster, index) => {
    const bearings = SIDE_BEARINGS.get(cluster.text);
    if (bearings) {
      gaps[index] -= bearings.before;
      gaps[index + 1] -= bearings.after;
    }
  });
  return gaps;
}

/** Spreads `extraWidth` over the spaces of `clusters`, or between all of them when there is no space. */
function widenGaps(gaps, clusters, extraWidth) {
  const innerIndexes = [...clusters.keys()].slice(1);
  const indexesAfterSpaces = innerIndexes.filter((index) => clusters[index - 1].text === ' ');
  const indexes = indexesAfterSpaces.length > 0 ? indexesAfterSpaces : innerIndexes;
  return gaps.map((gap, index) => (indexes.includes(index) ? gap + extraWidth / indexes.length : gap));
}

/**
 * Typesets a caption. One with a `right` edge is scaled or spaced so that it ends there.
 *
 * @param {import('../sheets/types.js').Caption} caption
 * @param {{ sheet: import('../sheets/types.js').Sheet, fontSet: import('../fonts/createFontSet.js').FontSet }} context
 * @returns {import('./types.js').TextOperation}
 */
export function drawCaption(caption, { sheet, fontSet }) {
  const defaultStyle = isJapanese(caption.text) ? sheet.captionStyles.ja : sheet.captionStyles.en;
  const { text, x, centerX, y, right, isBold, size = defaultStyle.size, typeface = defaultStyle.typeface } = caption;
  const clusters = fontSet.shapeText(text, typeface);
  const gaps = getPunctuationGaps(clusters);
  if (ITEM_NUMBER.test(text)) {
    gaps[text.indexOf(' ')] += ITEM_NUMBER_GAP_EMS;
  }
  const emSize = size * MILLIMETERS_PER_POINT;
  const naturalWidth = gaps.reduce((width, gap) => width + gap, measureClusters(clusters));

  if (right === undefined) {
    return drawText(clusters, { x: x ?? centerX - (naturalWidth * emSize) / 2, y, size, isBold }, gaps);
  }
  const targetWidth = (right - x) / emSize;
  if (targetWidth <= naturalWidth * MAX_STRETCH) {
    return drawText(clusters, { x, y, size, isBold, scaleX: targetWidth / naturalWidth }, gaps);
  }
  return drawText(clusters, { x, y, size, isBold }, widenGaps(gaps, clusters, targetWidth - naturalWidth));
}
