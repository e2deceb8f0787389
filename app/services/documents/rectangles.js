/**
 * @typedef {import('../../platform/types.js').Rectangle} Rectangle
 * @typedef {{ width: number, height: number }} Size
 */

/**
 * @param {number} value
 * @param {number} minimum
 * @param {number} maximum
 * @returns {number}
 */
export function clampValue(value, minimum, maximum) {
  return Math.min(maximum, Math.max(minimum, value));
}

/**
 * @param {Rectangle} first
 * @param {Rectangle} second
 * @returns {boolean}
 */
export function isOverlapping(first, second) {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/**
 * Converts a rectangle in fractions of an image to whole pixels within that image.
 *
 * @param {Rectangle} rectangle
 * @param {Size} imageSize
 * @returns {Rectangle}
 */
export function scaleRectangle(rectangle, { width, height }) {
  const x = Math.round(rectangle.x * width);
  const y = Math.round(rectangle.y * height);
  return {
    x,
    y,
    width: Math.round((rectangle.x + rectangle.width) * width) - x,
    height: Math.round((rectangle.y + rectangle.height) * height) - y,
  };
}

/**
 * Returns the rectangle around `points`, grown by `margin` and limited to the unit square.
 *
 * @param {{ x: number, y: number }[]} points
 * @param {number} [margin]
 * @returns {Rectangle}
 */
export function getBoundingRectangle(points, margin = 0) {
  const [[left, right], [top, bottom]] = ['x', 'y'].map((axis) => {
    const values = points.map((point) => point[axis]);
    return [Math.min(...values) - margin, Math.max(...values) + margin].map((value) => clampValue(value, 0, 1));
  });
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/**
 * @param {Size} content
 * @param {Size} container
 * @returns {Size} The largest size in the proportions of `content` that fits in `container`.
 */
export function getContainedSize(content, container) {
  const scale = Math.min(container.width / content.width, container.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}
