import { rotatePoint } from '../ocr/geometry.js';
import { findClosestSubstring } from '../text/fuzzyMatch.js';
import { groupIntoRows, mergeBoxes } from '../text/rows.js';

// Bounds the cost of a page full of text. A card has about 50 boxes.
const MAX_LINE_COUNT = 120;
// Widths are in line heights.
const PREFIX_WIDTH = 4;
const MIN_LONG_LINE_WIDTH = 7;
const MAX_CAPTION_WIDTH = 17;
const IRRELEVANT_PREFIXES = ['GOVERNM', 'RESIDENC', 'SPECIALP', 'DATEOF', 'NATIONAL', 'PERIODOF', 'THEEXPI', 'WORKRES'];
// The details of the permit, the issuer, and the English translation of the status.
const IRRELEVANT_PATTERN = /^.?可[の年]|^交付|^出[入人]|[a-z]{4}/;

function getPrefixBox(box) {
  const width = PREFIX_WIDTH * box.height;
  const shift = rotatePoint({ x: (width - box.width) / 2, y: 0 }, box.angle);
  return { ...box, x: box.x + shift.x, y: box.y + shift.y, width };
}

function isIrrelevant({ text }, box) {
  const compactText = text.replaceAll(' ', '');
  if (IRRELEVANT_PATTERN.test(compactText)) return true;
  // A longer box holds a value after the caption.
  return (
    box.width < MAX_CAPTION_WIDTH * box.height &&
    IRRELEVANT_PREFIXES.some((prefix) => findClosestSubstring(prefix, compactText).distance <= 1)
  );
}

/**
 * Reads each line of a card once. Long lines that hold no field are a third of the work, so only their starts are read.
 *
 * @param {import('../ocr/scanPage.js').Page} page
 * @returns {Promise<import('../ocr/types.js').TextLine[]>}
 */
export async function readCardLines(page) {
  // Overlapping boxes would read the character that they share twice.
  const boxes = groupIntoRows(page.boxes, { maxGap: -0.2, maxBaselineOffset: 0.25 }).map(mergeBoxes);
  const lines = [];
  for (const box of boxes.slice(0, MAX_LINE_COUNT)) {
    const prefix = box.width > MIN_LONG_LINE_WIDTH * box.height ? await page.readLine(getPrefixBox(box)) : undefined;
    lines.push(prefix && isIrrelevant(prefix, box) ? { ...prefix, box } : await page.readLine(box));
  }
  return lines;
}
