import { drawAlignedText, measureClusters } from './drawOperations.js';
import { getSize, MILLIMETERS_PER_POINT } from './geometry.js';
import { shapeParagraphs, wrapParagraphs } from './wrapText.js';

export const MIN_ANSWER_SIZE = 6.5;

const SIZE_STEP = 0.5;
const LINE_HEIGHT_EMS = 1.15;
const BASELINE_EMS = 0.92;
// In mm. Above the minimum size, wrapped text leaves this much of its box's height free, so that it touches no rule.
const WRAPPED_TEXT_CLEARANCE = 0.6;
const VERTICAL_ALIGNMENT_RATIOS = { top: 0, middle: 0.5, bottom: 1 };
const CONTINUATION_MARKS = ['（別紙に続く）', '(別紙)', '別紙', '*'];

function getCapacity(box, ruledLineCount, size) {
  const { width, height } = getSize(box);
  const emSize = size * MILLIMETERS_PER_POINT;
  const linesPerRuledLine = Math.floor(height / ruledLineCount / (emSize * LINE_HEIGHT_EMS));
  return { maxWidth: width / emSize, maxLineCount: linesPerRuledLine * ruledLineCount };
}

/** Returns the largest size above the minimum at which no word is broken and every line has room. */
function findFittingSize(paragraphs, { box, ruledLineCount, maxSize }) {
  const widestWordWidth = paragraphs.flat().reduce((width, word) => Math.max(width, word.visibleWidth), 0);
  const wrappingBox = { ...box, top: box.top + WRAPPED_TEXT_CLEARANCE };
  for (let size = maxSize; size > MIN_ANSWER_SIZE; size -= SIZE_STEP) {
    const { maxWidth, maxLineCount } = getCapacity(box, ruledLineCount, size);
    const lineLimit = Math.max(getCapacity(wrappingBox, ruledLineCount, size).maxLineCount, Math.min(maxLineCount, 1));
    if (widestWordWidth <= maxWidth && wrapParagraphs(paragraphs, maxWidth).length <= lineLimit) {
      return size;
    }
  }
  return MIN_ANSWER_SIZE;
}

function appendContinuationMark(line, maxWidth, fontSet) {
  const marks = CONTINUATION_MARKS.map((text) => fontSet.shapeText(text, 'gothic'));
  const mark = marks.find((clusters) => measureClusters(clusters) <= maxWidth) ?? marks.at(-1);
  const truncatedLine = [...line];
  while (truncatedLine.length > 0 && measureClusters([...truncatedLine, ...mark]) > maxWidth) {
    truncatedLine.pop();
  }
  return [...truncatedLine, ...mark];
}

function getBaselines(lineCount, { box, ruledLineCount, size, verticalAlign }) {
  const emSize = size * MILLIMETERS_PER_POINT;
  const lineHeight = emSize * LINE_HEIGHT_EMS;
  const ruledLineHeight = getSize(box).height / ruledLineCount;
  const linesPerRuledLine = Math.ceil(lineCount / ruledLineCount);
  const topMargin = (ruledLineHeight - linesPerRuledLine * lineHeight) * VERTICAL_ALIGNMENT_RATIOS[verticalAlign];
  return Array.from({ length: lineCount }, (_, index) => {
    const ruledLineTop = box.top + Math.floor(index / linesPerRuledLine) * ruledLineHeight;
    return ruledLineTop + topMargin + (index % linesPerRuledLine) * lineHeight + emSize * BASELINE_EMS;
  });
}

/**
 * Fits `text` into `box` by wrapping it and then shrinking it to MIN_ANSWER_SIZE. Text that still does not fit ends
 * with a pointer to the addendum, and `hasOverflow` tells the caller to print it there.
 *
 * @param {string} text
 * @param {object} options
 * @param {import('./types.js').Box} options.box
 * @param {number} options.maxSize
 * @param {import('../fonts/createFontSet.js').FontSet} options.fontSet
 * @param {import('./drawOperations.js').Alignment} [options.align]
 * @param {'top' | 'middle' | 'bottom'} [options.verticalAlign]
 * @param {number} [options.ruledLineCount] The equal rows into which printed rules divide `box`.
 * @returns {{ operations: import('./types.js').TextOperation[], hasOverflow: boolean }}
 */
export function fitText(text, { box, maxSize, fontSet, align, verticalAlign = 'middle', ruledLineCount = 1 }) {
  const paragraphs = shapeParagraphs(text, 'gothic', fontSet);
  const size = findFittingSize(paragraphs, { box, ruledLineCount, maxSize });
  const { maxWidth, maxLineCount } = getCapacity(box, ruledLineCount, size);
  const allLines = wrapParagraphs(paragraphs, maxWidth);
  const lines = allLines.slice(0, Math.max(maxLineCount, 1));
  const hasOverflow = lines.length < allLines.length;
  if (hasOverflow) {
    lines.push(appendContinuationMark(lines.pop(), maxWidth, fontSet));
  }
  const baselines = getBaselines(lines.length, { box, ruledLineCount, size, verticalAlign });
  const operations = lines.map((line, index) =>
    drawAlignedText(line, { left: box.left, right: box.right, align, y: baselines[index], size }),
  );
  return { operations, hasOverflow };
}
