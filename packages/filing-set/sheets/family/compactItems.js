const LINE_HEIGHT = 5.7;
const CIRCLE_SIZE = { width: 4.4, height: 3.8 };

/**
 * Returns `items` with answer areas and circles that fit a sheet whose rows are about 6 mm apart.
 *
 * @param {import('../types.js').SheetItem[]} items
 * @returns {import('../types.js').SheetItem[]}
 */
export function compactItems(items) {
  return items.map((item) => {
    if (item.type === 'textLine') return { height: LINE_HEIGHT, ...item };
    if (item.type !== 'circledChoice') return item;
    return { ...item, choices: item.choices.map((choice) => ({ ...CIRCLE_SIZE, ...choice })) };
  });
}
