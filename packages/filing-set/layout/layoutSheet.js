import { ITEM_NUMBER } from '../sheets/transformItems.js';
import { createAnswerReader } from './createAnswerReader.js';
import { A4_LANDSCAPE, A4_PORTRAIT } from './geometry.js';
import { drawItemBackground, layoutItemAnswers } from './items/layoutItem.js';
import { countSheetCopies, drawTableBackground, layoutTableAnswers } from './items/layoutTable.js';

// A background never changes, and the preview skips redrawing one whose identity is the same.
const backgroundsByFontSet = new WeakMap();

function isTable(item) {
  return item.type === 'table';
}

function getPageSize(sheet) {
  return sheet.isLandscape ? A4_LANDSCAPE : A4_PORTRAIT;
}

function drawBackground(sheet, fontSet) {
  return sheet.items.flatMap((item) =>
    (isTable(item) ? drawTableBackground : drawItemBackground)(item, { sheet, fontSet }),
  );
}

function layoutCopy(sheet, copyIndex, context) {
  const copy = { answers: [], overflows: [], printedFieldKeys: [] };
  let itemNumber = '';
  for (const item of sheet.items) {
    const readFieldKeys = [];
    const reader = createAnswerReader(context, (fieldKey) => readFieldKeys.push(fieldKey));
    const itemContext = { sheet, fontSet: context.fontSet, reader, copyIndex };
    const answers = (isTable(item) ? layoutTableAnswers : layoutItemAnswers)(item, itemContext);

    itemNumber = item.ja?.text.match(ITEM_NUMBER)?.[0] ?? itemNumber;
    copy.answers.push(...answers);
    for (const { overflow } of answers.filter((answer) => answer.overflow)) {
      copy.overflows.push({ ...overflow, label: `${itemNumber} ${overflow.label}（${sheet.title}）`.trim() });
    }
    if (answers.some((answer) => answer.operations.length > 0)) {
      copy.printedFieldKeys.push(...readFieldKeys);
    }
  }
  return copy;
}

/**
 * Returns the typeset frame and captions of `sheet`, with no answers.
 *
 * @param {import('../sheets/types.js').Sheet} sheet
 * @param {import('../fonts/createFontSet.js').FontSet} fontSet
 * @returns {import('./types.js').Page}
 */
export function layoutEmptySheet(sheet, fontSet) {
  const backgrounds = backgroundsByFontSet.get(fontSet) ?? new Map();
  backgroundsByFontSet.set(fontSet, backgrounds);
  if (!backgrounds.has(sheet)) {
    backgrounds.set(sheet, drawBackground(sheet, fontSet));
  }
  return { ...getPageSize(sheet), background: backgrounds.get(sheet), answers: [] };
}

/**
 * Lays out one sheet of a case. A sheet whose table continues on further copies gives several pages.
 * Call it inside `context.fontSet.runLayout`.
 *
 * @param {import('../sheets/types.js').Sheet} sheet
 * @param {import('./types.js').LayoutContext} context
 * @returns {{ pages: import('./types.js').Page[], overflows: import('./types.js').Overflow[], printedFieldKeys: string[] }}
 */
export function layoutSheet(sheet, context) {
  const reader = createAnswerReader(context);
  const copyCount = Math.max(1, ...sheet.items.filter(isTable).map((table) => countSheetCopies(table, reader)));
  const emptyPage = context.blankIds?.includes(sheet.blank?.id)
    ? { ...getPageSize(sheet), blank: sheet.blank, background: [] }
    : layoutEmptySheet(sheet, context.fontSet);
  const copies = Array.from({ length: copyCount }, (_, copyIndex) => layoutCopy(sheet, copyIndex, context));

  // An answer that every copy repeats is listed once.
  const overflows = new Map(
    copies.flatMap((copy) => copy.overflows).map((overflow) => [JSON.stringify(overflow), overflow]),
  );
  return {
    pages: copies.map(({ answers }) => ({ ...emptyPage, answers })),
    overflows: [...overflows.values()],
    printedFieldKeys: copies.flatMap((copy) => copy.printedFieldKeys),
  };
}
