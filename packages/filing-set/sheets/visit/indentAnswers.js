const INDENT = 1.8;

/**
 * Starts each answer a little way along its line, because the visa form's lines touch their captions.
 *
 * @param {import('../types.js').SheetItem[]} items
 * @returns {import('../types.js').SheetItem[]}
 */
export function indentAnswers(items) {
  return items.map((item) => {
    if (item.type !== 'textLine') {
      return item;
    }
    const answerLeft = item.line.left + INDENT;
    return { ...item, rules: [{ ...item.line, right: answerLeft }], line: { ...item.line, left: answerLeft } };
  });
}
