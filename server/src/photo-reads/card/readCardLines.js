import { getOffset, rotatePoint } from '../ocr/geometry.js';
import { groupIntoRows, mergeBoxes } from '../text/rows.js';

// Bounds the cost of a page full of text. A card has about 50 boxes.
const MAX_LINE_COUNT = 120;
// Lengths are in line heights.
const PREFIX_WIDTH = 3;
const MIN_LONG_LINE_WIDTH = 11;
const MAX_TRANSLATION_OFFSET = 1.3;
const MAX_TRANSLATION_OVERHANG = 3;
// The lines that have only their English translation under them. A name or an address may have a second row.
const TRANSLATED_LINE_PATTERN = /日本国政府|在留|生年月日|性[别別]|国籍|\d{4}年\d\d月\d\d日/;
// The details of the permit, the issuer, and English translations.
const IRRELEVANT_PREFIX_PATTERN = /^.?可[の年]|^交付|^出[入人]|^THE ?EX|[a-z]{4}/;

function getPrefixBox(box) {
  const width = PREFIX_WIDTH * box.height;
  const shift = rotatePoint({ x: (width - box.width) / 2, y: 0 }, box.angle);
  return { ...box, x: box.x + shift.x, y: box.y + shift.y, width };
}

// A translation is in smaller type, directly under its line.
function isTranslationOf(box, { text, box: lineBox }) {
  const { x, y } = getOffset(box, lineBox);
  const overhang = Math.abs(x) + (box.width - lineBox.width) / 2;
  return (
    TRANSLATED_LINE_PATTERN.test(text) &&
    box.height < lineBox.height &&
    y > lineBox.height / 2 &&
    y < (MAX_TRANSLATION_OFFSET * (lineBox.height + box.height)) / 2 &&
    overhang < MAX_TRANSLATION_OVERHANG * lineBox.height
  );
}

/**
 * Reads the lines of a card once. Translations are skipped, and a long line that holds no field has only its start.
 *
 * @param {import('../ocr/scanPage.js').Page} page
 * @returns {Promise<import('../ocr/types.js').TextLine[]>}
 */
export async function readCardLines(page) {
  // Overlapping boxes would read the character that they share twice.
  const boxes = groupIntoRows(page.boxes, { maxGap: -0.2, maxBaselineOffset: 0.25 }).map(mergeBoxes);
  const lines = [];
  for (const box of boxes.slice(0, MAX_LINE_COUNT)) {
    if (lines.some((line) => isTranslationOf(box, line))) continue;
    const prefix = box.width > MIN_LONG_LINE_WIDTH * box.height ? await page.readLine(getPrefixBox(box)) : undefined;
    lines.push(prefix && IRRELEVANT_PREFIX_PATTERN.test(prefix.text) ? { ...prefix, box } : await page.readLine(box));
  }
  return lines;
}
