import { drawAlignedText } from '../drawOperations.js';
import { MILLIMETERS_PER_POINT } from '../geometry.js';
import { shapeParagraphs, wrapParagraphs } from '../wrapText.js';

const BASELINE_BELOW_CENTER_EMS = 0.37;

/**
 * Wraps `flowText` between `left` and `right`, and returns one strip a line.
 *
 * @param {import('./types.js').FlowText} flowText With `size`, `typeface` and `lineHeight` set.
 * @param {{ left: number, right: number, fontSet: import('../../fonts/createFontSet.js').FontSet }} column
 * @returns {import('./types.js').Strip[]}
 */
export function layoutLines(flowText, { left, right, fontSet }) {
  const { text, size, typeface, lineHeight, align, isBold, gray, fieldKey } = flowText;
  const emSize = size * MILLIMETERS_PER_POINT;
  const height = emSize * lineHeight;
  return wrapParagraphs(shapeParagraphs(text, typeface, fontSet), (right - left) / emSize).map((line) => ({
    height,
    draw(top, page) {
      const y = top + height / 2 + emSize * BASELINE_BELOW_CENTER_EMS;
      const operations = line.length > 0 ? [drawAlignedText(line, { left, right, align, y, size, isBold, gray })] : [];
      if (fieldKey) {
        page.answers.push({ fieldKey, box: { left, top, right, bottom: top + height }, operations });
      } else {
        page.background.push(...operations);
      }
    },
  }));
}

/**
 * @param {import('./types.js').Strip[]} strips
 * @returns {number}
 */
export function sumHeights(strips) {
  return strips.reduce((height, strip) => height + strip.height, 0);
}
