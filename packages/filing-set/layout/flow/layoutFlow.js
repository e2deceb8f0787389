import { drawRule, measureClusters } from '../drawOperations.js';
import { A4_PORTRAIT, MILLIMETERS_PER_POINT } from '../geometry.js';
import { layoutLines, sumHeights } from './layoutLines.js';
import { layoutTableBlock } from './layoutTableBlock.js';

const CONTENT_BOX = { left: 20, top: 18, right: 190, bottom: 279 };
const CONTENT_HEIGHT = CONTENT_BOX.bottom - CONTENT_BOX.top;
const FOOTER_TOP = 282;
const FOOTER_STYLE = { size: 8, lineHeight: 1.3, align: 'center', gray: 0.3 };
const MARKER_GAP = 1.5;
const TEXT_BLOCK_STYLES = {
  title: { size: 16, lineHeight: 1.5, align: 'center', spaceAfter: 6, keepWithNext: true },
  heading: { size: 11, lineHeight: 1.5, isBold: true, spaceBefore: 3, spaceAfter: 1.5, keepWithNext: true },
  paragraph: { size: 10.5, lineHeight: 1.7, spaceAfter: 2 },
};
const TABLE_STYLE = { spaceAfter: 3 };

function layoutTextBlock({ indent = 0, marker, isUnderlined, ...flowText }, { left, right, fontSet }) {
  const blockLeft = left + indent;
  const markerWidth = marker
    ? measureClusters(fontSet.shapeText(marker, flowText.typeface)) * flowText.size * MILLIMETERS_PER_POINT + MARKER_GAP
    : 0;
  const strips = layoutLines(flowText, { left: blockLeft + markerWidth, right, fontSet });
  if (marker) {
    const [markerStrip] = layoutLines(
      { ...flowText, text: marker, fieldKey: undefined },
      { left: blockLeft, right, fontSet },
    );
    strips.unshift({ ...markerStrip, height: 0, keepWithNext: true });
  }
  if (isUnderlined) {
    strips.push({ height: 0, draw: (y, page) => page.background.push(drawRule({ left: blockLeft, right, y })) });
  }
  return strips;
}

function layoutBlock(block, flow) {
  if (block.type === 'pageBreak') {
    return [{ height: 0, isPageBreak: true }];
  }
  const isTable = block.type === 'table';
  const styledBlock = { typeface: flow.typeface, ...(isTable ? TABLE_STYLE : TEXT_BLOCK_STYLES[block.type]), ...block };
  const { spaceBefore = 0, spaceAfter, keepWithNext, keepTogether = keepWithNext } = styledBlock;
  const contentStrips = (isTable ? layoutTableBlock : layoutTextBlock)(styledBlock, flow);
  return [
    { height: spaceBefore, keepWithNext: true },
    ...(keepTogether ? contentStrips.map((strip) => ({ ...strip, keepWithNext: true })) : contentStrips),
    { height: spaceAfter, keepWithNext },
  ];
}

/** Returns the height of the strip at `startIndex` together with those that must share its page, if one page holds them. */
function measureKeptStrips(strips, startIndex) {
  let endIndex = startIndex;
  while (strips[endIndex].keepWithNext && endIndex < strips.length - 1) {
    endIndex += 1;
  }
  const height = sumHeights(strips.slice(startIndex, endIndex + 1));
  return height <= CONTENT_HEIGHT ? height : strips[startIndex].height;
}

function paginateStrips(strips) {
  const pages = [];
  let top = Infinity;

  function drawStrip(strip) {
    strip.draw?.(top, pages.at(-1));
    top += strip.height;
  }

  strips.forEach((strip, index) => {
    if (strip.isPageBreak) {
      top = Infinity;
    }
    if (strip.draw && top + measureKeptStrips(strips, index) > CONTENT_BOX.bottom) {
      pages.push({ ...A4_PORTRAIT, background: [], answers: [] });
      top = CONTENT_BOX.top;
      strip.headerStrips?.forEach(drawStrip);
    }
    drawStrip(strip);
  });
  return pages;
}

/**
 * Lays out `blocks` on A4 pages, and numbers the pages when there are several. Call it inside `fontSet.runLayout`.
 *
 * @param {import('./types.js').Block[]} blocks
 * @param {object} options
 * @param {import('../../fonts/createFontSet.js').FontSet} options.fontSet
 * @param {import('../../fonts/typefaces.js').Typeface} [options.typeface]
 * @returns {import('../types.js').Page[]}
 */
export function layoutFlow(blocks, { fontSet, typeface = 'gothic' }) {
  const flow = { left: CONTENT_BOX.left, right: CONTENT_BOX.right, fontSet, typeface };
  const pages = paginateStrips(blocks.flatMap((block) => layoutBlock(block, flow)));
  if (pages.length > 1) {
    pages.forEach((page, index) => {
      const [footer] = layoutLines({ ...FOOTER_STYLE, typeface, text: `${index + 1} / ${pages.length}` }, flow);
      footer.draw(FOOTER_TOP, page);
    });
  }
  return pages;
}
