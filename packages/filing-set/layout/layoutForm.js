import { getFullNameText } from '../sheets/answerTexts.js';
import { getSheet } from '../sheets/index.js';
import { createAnswerReader } from './createAnswerReader.js';
import { layoutFlow } from './flow/layoutFlow.js';
import { layoutSheet } from './layoutSheet.js';

const ADDENDUM_TABLE_SIZE = 8;
// A column's relative width is that on the sheet or that of its header, whichever is larger, plus the padding.
const ADDENDUM_CHARACTER_WIDTH = 3.6;
const ADDENDUM_COLUMN_PADDING = 10;

function buildOverflowBlocks({ label, fieldKey, text, columns, rows }) {
  const heading = { type: 'heading', text: label };
  if (!rows) {
    return [heading, { type: 'paragraph', text, fieldKey }];
  }
  const tableColumns = columns.map((column) => ({
    header: column.label,
    width: Math.max(column.width, column.label.length * ADDENDUM_CHARACTER_WIDTH) + ADDENDUM_COLUMN_PADDING,
  }));
  return [heading, { type: 'table', size: ADDENDUM_TABLE_SIZE, columns: tableColumns, rows }];
}

/**
 * @param {import('./types.js').Overflow[]} overflows
 * @param {string} subject The document that the addendum belongs to.
 * @param {import('../fonts/createFontSet.js').FontSet} fontSet
 * @returns {import('./types.js').Page[]} None when nothing overflows.
 */
export function layoutAddendum(overflows, subject, fontSet) {
  const headerBlocks = [
    { type: 'title', text: '別紙' },
    { type: 'paragraph', text: subject, align: 'right' },
  ];
  return overflows.length > 0
    ? layoutFlow([...headerBlocks, ...overflows.flatMap(buildOverflowBlocks)], { fontSet })
    : [];
}

/**
 * Lays out the sheets of a form, followed by an addendum (別紙) for whatever they have no room for.
 * Call it inside `context.fontSet.runLayout`.
 *
 * @param {{ sheetIds: string[], name: import('@sorotta/domain/text/localizedText.js').LocalizedText }} form
 * @param {import('./types.js').LayoutContext} context
 * @returns {import('./types.js').DocumentLayout}
 */
export function layoutForm({ sheetIds, name }, context) {
  const sheetLayouts = sheetIds.map((sheetId) => layoutSheet(getSheet(sheetId), context));
  const overflows = sheetLayouts.flatMap((layout) => layout.overflows);
  const subject = `${name.ja}\n申請人　${getFullNameText(createAnswerReader(context))}`;
  return {
    pages: [...sheetLayouts.flatMap((layout) => layout.pages), ...layoutAddendum(overflows, subject, context.fontSet)],
    addendumFieldKeys: overflows.map((overflow) => overflow.fieldKey).filter(Boolean),
    printedFieldKeys: sheetLayouts.flatMap((layout) => layout.printedFieldKeys),
  };
}
