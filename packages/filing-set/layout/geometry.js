export const MILLIMETERS_PER_POINT = 25.4 / 72;
export const A4_PORTRAIT = { width: 210, height: 297 };
export const A4_LANDSCAPE = { width: 297, height: 210 };

/**
 * @param {import('./types.js').Box} box
 * @returns {{ x: number, y: number }}
 */
export function getCenter(box) {
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

/**
 * @param {import('./types.js').Box} box
 * @returns {{ width: number, height: number }}
 */
export function getSize(box) {
  return { width: box.right - box.left, height: box.bottom - box.top };
}

/**
 * @param {{ x: number, y: number }} center
 * @param {{ width: number, height: number }} size
 * @returns {import('./types.js').Box}
 */
export function createCenteredBox({ x, y }, { width, height }) {
  return { left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2 };
}
