export const ITEM_NUMBER = /^\d+(?= )/;

const X_PROPERTY = /^(x|left|right)$|X$/;
const Y_PROPERTY = /^(y|top|bottom)$|Y$/;

/**
 * Returns a copy of `items` for a sheet on which the same part stands at another position or scale.
 * Each position becomes `position * scale + offset`.
 *
 * @template Items
 * @param {Items} items Sheet items, or any part of one.
 * @param {{ offsetX?: number, offsetY?: number, scaleX?: number, scaleY?: number }} transform
 * @returns {Items}
 */
export function transformItems(items, { offsetX = 0, offsetY = 0, scaleX = 1, scaleY = 1 }) {
  const lengthScales = { size: scaleY, rowHeight: scaleY, secondBlockOffset: scaleX };

  function transformNumber(value, property) {
    if (X_PROPERTY.test(property)) {
      return value * scaleX + offsetX;
    }
    return Y_PROPERTY.test(property) ? value * scaleY + offsetY : value * (lengthScales[property] ?? 1);
  }

  function transformValue(value, property) {
    if (typeof value === 'number') {
      return transformNumber(value, property);
    }
    if (typeof value !== 'object') {
      return value;
    }
    if (Array.isArray(value)) {
      return value.map((element) => transformValue(element, property));
    }
    return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, transformValue(child, key)]));
  }

  return transformValue(items, '');
}

/**
 * Returns a copy of `items` for a form on which they have other item numbers.
 *
 * @param {import('./types.js').SheetItem[]} items
 * @param {number} numberOffset Added to the number that starts each Japanese caption.
 * @returns {import('./types.js').SheetItem[]}
 */
export function renumberItems(items, numberOffset) {
  return items.map((item) => {
    const text = item.ja?.text.replace(ITEM_NUMBER, (itemNumber) => Number(itemNumber) + numberOffset);
    return text ? { ...item, ja: { ...item.ja, text } } : item;
  });
}
