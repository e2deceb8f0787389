import { transformItems } from '../../sheets/transformItems.js';
import { fitText } from '../fitText.js';
import { drawStaticParts } from './drawStaticParts.js';
import { drawItemBackground, layoutItemAnswers } from './layoutItem.js';
import { getItemFieldKey, getItemLabel, getItemReader, readItemText } from './readItem.js';

/**
 * @typedef {import('../../sheets/types.js').Table} Table
 * @typedef {import('./readItem.js').ItemContext} ItemContext
 */

const POINTER_SIZE = 8;
const POINTER_WIDTH = 30;
const POINTER_HEIGHT = 3.4;
const NON_TEXT_COLUMN_WIDTH = 14;

function getRowCapacity(table) {
  return table.secondBlockOffset ? table.rowCount * 2 : table.rowCount;
}

function listRowReaders(table, reader) {
  const tableReader = getItemReader(table, reader);
  if (table.isPrinted && !table.isPrinted(tableReader)) {
    return [];
  }
  const rows =
    table.getRows?.(tableReader) ?? reader.resolvedCase.groups.get(getItemFieldKey(table, reader))?.rows ?? [];
  return rows.map((row) => reader.createScopedReader(row.keyPrefix ?? '', row));
}

function listRowItems({ columns, top, rowHeight, rowCount, secondBlockOffset = 0 }, rowIndex) {
  const offsetX = Math.floor(rowIndex / rowCount) * secondBlockOffset;
  const offsetY = (rowIndex % rowCount) * rowHeight;
  return columns.map((column) => {
    if (column.type) {
      return transformItems(column, { offsetX, offsetY });
    }
    const rowTop = top + offsetY;
    const box = { left: column.left + offsetX, top: rowTop, right: column.right + offsetX, bottom: rowTop + rowHeight };
    return { type: 'textBox', align: 'center', ...column, box };
  });
}

function layoutRowAnswers(table, rowIndex, context) {
  const rowName = `${table.continuesOnNextSheet ? `${context.copyIndex + 1}枚目 ` : ''}${rowIndex + 1}行目`;
  return listRowItems(table, rowIndex).flatMap((item) =>
    layoutItemAnswers({ ...item, label: `${rowName} ${getItemLabel(item, context.reader)}` }, context),
  );
}

function layoutPointer(table, overflowReaders, { fontSet, reader }) {
  const columns = table.columns.filter((column) => column.fieldKey || column.getText);
  const { right, y } = table.pointer ?? {
    right: Math.max(...columns.map((column) => column.right ?? 0)) + (table.secondBlockOffset ?? 0),
    y: table.top + table.rowCount * table.rowHeight + POINTER_HEIGHT,
  };
  const fieldKey = getItemFieldKey(table, reader);
  const box = { left: right - POINTER_WIDTH, top: y - POINTER_HEIGHT, right, bottom: y };
  const text = `ほか${overflowReaders.length}件は別紙に記載`;
  const overflow = {
    fieldKey,
    label: getItemLabel(table, reader),
    columns: columns.map((column) => ({
      label: overflowReaders.map((rowReader) => getItemLabel(column, rowReader)).find(Boolean) ?? '',
      width: column.type ? NON_TEXT_COLUMN_WIDTH : column.right - column.left,
    })),
    rows: overflowReaders.map((rowReader) =>
      columns.map((column) => ({
        text: readItemText(column, rowReader),
        fieldKey: getItemFieldKey(column, rowReader),
      })),
    ),
  };
  const { operations } = fitText(text, { box, maxSize: POINTER_SIZE, fontSet, align: 'right' });
  return { fieldKey, box, operations, overflow };
}

/**
 * Returns how many copies of its sheet `table` needs.
 *
 * @param {Table} table
 * @param {import('../createAnswerReader.js').AnswerReader} reader
 * @returns {number}
 */
export function countSheetCopies(table, reader) {
  return table.continuesOnNextSheet ? Math.ceil(listRowReaders(table, reader).length / getRowCapacity(table)) : 1;
}

/**
 * @param {Table} table
 * @param {ItemContext} context
 * @returns {import('../types.js').DrawOperation[]}
 */
export function drawTableBackground(table, context) {
  const rowItems = Array.from({ length: getRowCapacity(table) }, (_, rowIndex) => listRowItems(table, rowIndex)).flat();
  return [...drawStaticParts(table, context), ...rowItems.flatMap((item) => drawItemBackground(item, context))];
}

/**
 * @param {Table} table
 * @param {ItemContext} context
 * @returns {import('../types.js').Answer[]}
 */
export function layoutTableAnswers(table, context) {
  const capacity = getRowCapacity(table);
  const rowReaders = listRowReaders(table, context.reader);
  const startIndex = table.continuesOnNextSheet ? context.copyIndex * capacity : 0;
  const answers = rowReaders
    .slice(startIndex, startIndex + capacity)
    .flatMap((reader, rowIndex) => layoutRowAnswers(table, rowIndex, { ...context, reader }));
  const hasOverflow = !table.continuesOnNextSheet && rowReaders.length > capacity;
  return hasOverflow ? [...answers, layoutPointer(table, rowReaders.slice(capacity), context)] : answers;
}
