import { drawFrame } from '../drawOperations.js';
import { layoutLines, sumHeights } from './layoutLines.js';

const CELL_STYLE = { size: 9.5, lineHeight: 1.45 };
const HORIZONTAL_PADDING = 1.8;
const VERTICAL_PADDING = 0.9;
const SHADE_GRAY = 0.93;
// A taller row is split into several strips, so that it can run over a page break.
const MAX_STRIP_HEIGHT = 200;

function positionColumns(columns, { left, right }) {
  const scale = (right - left) / columns.reduce((width, column) => width + column.width, 0);
  let columnRight = left;
  return columns.map((column) => {
    const columnLeft = columnRight;
    columnRight += column.width * scale;
    return { ...column, left: columnLeft, right: columnRight };
  });
}

function layoutCell(cell, column, { style, fontSet }) {
  const bounds = { left: column.left + HORIZONTAL_PADDING, right: column.right - HORIZONTAL_PADDING, fontSet };
  return [cell ?? '']
    .flat()
    .map((part) => (typeof part === 'string' ? { text: part } : part))
    .flatMap((flowText) => layoutLines({ ...style, align: column.align, ...flowText }, bounds));
}

function splitLines(lines) {
  const chunks = [[]];
  for (const line of lines) {
    if (sumHeights(chunks.at(-1)) + line.height > MAX_STRIP_HEIGHT) {
      chunks.push([]);
    }
    chunks.at(-1).push(line);
  }
  return chunks;
}

function createRowStrip(cellLines, columns, hasBorder) {
  const height = Math.max(...cellLines.map(sumHeights)) + 2 * VERTICAL_PADDING;
  return {
    height,
    draw(top, page) {
      columns.forEach(({ left, right, isShaded }, columnIndex) => {
        if (hasBorder) {
          const fillGray = isShaded ? SHADE_GRAY : undefined;
          page.background.push(drawFrame({ left, top, right, bottom: top + height, fillGray }));
        }
        let lineTop = top + VERTICAL_PADDING;
        for (const line of cellLines[columnIndex]) {
          line.draw(lineTop, page);
          lineTop += line.height;
        }
      });
    },
  };
}

function layoutRow(cells, columns, options) {
  const cellChunks = columns.map((column, index) => splitLines(layoutCell(cells[index], column, options)));
  const stripCount = Math.max(...cellChunks.map((chunks) => chunks.length));
  return Array.from({ length: stripCount }, (_, stripIndex) => {
    const cellLines = cellChunks.map((chunks) => chunks[stripIndex] ?? []);
    return createRowStrip(cellLines, columns, options.hasBorder);
  });
}

/**
 * @param {import('./types.js').TableBlock} table
 * @param {{ left: number, right: number, typeface: string, fontSet: import('../../fonts/createFontSet.js').FontSet }} flow
 * @returns {import('./types.js').Strip[]}
 */
export function layoutTableBlock({ columns, rows, size = CELL_STYLE.size, hasBorder = true }, flow) {
  const options = { style: { ...CELL_STYLE, size, typeface: flow.typeface }, fontSet: flow.fontSet, hasBorder };
  const bodyColumns = positionColumns(columns, flow);
  const headerColumns = bodyColumns.map((column) => ({ ...column, isShaded: true }));
  const headers = columns.map((column) => column.header);
  const headerStrips = headers.some(Boolean) ? layoutRow(headers, headerColumns, options) : [];
  return [
    ...headerStrips.map((strip) => ({ ...strip, keepWithNext: true })),
    ...rows.flatMap((cells) => layoutRow(cells, bodyColumns, options)).map((strip) => ({ ...strip, headerStrips })),
  ];
}
