/** @import { Box } from './types.js' */

/**
 * Rotates `point` clockwise about the origin.
 *
 * @param {{ x: number, y: number }} point
 * @param {number} angle In radians.
 * @returns {{ x: number, y: number }}
 */
export function rotatePoint({ x, y }, angle) {
  return { x: x * Math.cos(angle) - y * Math.sin(angle), y: x * Math.sin(angle) + y * Math.cos(angle) };
}

/**
 * Rotates `box` clockwise about the origin.
 *
 * @param {Box} box
 * @param {number} angle In radians.
 * @returns {Box}
 */
export function rotateBox(box, angle) {
  return { ...box, ...rotatePoint(box, angle), angle: box.angle + angle };
}

/**
 * @param {Box} box
 * @returns {{ x: number, y: number }[]}
 */
export function getCorners(box) {
  return [-0.5, 0.5].flatMap((xFactor) =>
    [-0.5, 0.5].map((yFactor) => {
      const offset = rotatePoint({ x: xFactor * box.width, y: yFactor * box.height }, box.angle);
      return { x: box.x + offset.x, y: box.y + offset.y };
    }),
  );
}

/**
 * Returns the smallest box at `angle` that contains `points`.
 *
 * @param {{ x: number, y: number }[]} points
 * @param {number} angle In radians.
 * @returns {Box}
 */
export function fitBox(points, angle) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    const { x, y } = rotatePoint(point, -angle);
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const center = rotatePoint({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...center, width: right - left, height: bottom - top, angle };
}

/**
 * @param {Box} box
 * @param {number} margin Added on each side.
 * @returns {Box}
 */
export function padBox(box, margin) {
  return { ...box, width: box.width + 2 * margin, height: box.height + 2 * margin };
}

/**
 * Returns the centre of `box` relative to the centre and reading direction of `referenceBox`.
 *
 * @param {Box} box
 * @param {Box} referenceBox
 * @returns {{ x: number, y: number }}
 */
export function getOffset(box, referenceBox) {
  return rotatePoint({ x: box.x - referenceBox.x, y: box.y - referenceBox.y }, -referenceBox.angle);
}

/**
 * @param {Box[]} boxes At least one.
 * @returns {Box}
 */
export function getWidestBox(boxes) {
  return boxes.reduce((widest, box) => (box.width > widest.width ? box : widest));
}
