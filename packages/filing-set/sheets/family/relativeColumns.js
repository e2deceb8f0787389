import { RELATIVES_TABLE } from '../engineer/relativesItems.js';

const TEXT_SIZE = 7.5;

/**
 * Fits the columns of the renewal's table of relatives to another form's table.
 *
 * @param {number[]} borderPositions The x of each vertical border, from left to right.
 * @param {Partial<import('../types.js').SheetItem>} cohabitationColumn Its captions and circles in the first row.
 * @returns {import('../types.js').Table['columns']}
 */
export function createRelativeColumns(borderPositions, cohabitationColumn) {
  return RELATIVES_TABLE.columns.map((column, index) =>
    column.type
      ? { ...column, ...cohabitationColumn }
      : { ...column, left: borderPositions[index], right: borderPositions[index + 1], size: TEXT_SIZE },
  );
}
