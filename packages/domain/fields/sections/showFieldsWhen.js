/**
 * @param {import('../../cases/types.js').Condition} isVisible
 * @param {import('../types.js').Field[]} fields
 * @returns {import('../types.js').Field[]} Copies of `fields` that are asked only when `isVisible` holds.
 */
export function showFieldsWhen(isVisible, fields) {
  return fields.map((field) => ({ ...field, isVisible }));
}
