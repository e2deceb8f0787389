/**
 * @typedef {{ width: number, height: number }} Size
 * @typedef {{ x: number, y: number }} Point
 * @typedef {{ zoom: number, offsetX: number, offsetY: number }} Viewport The offsets move the page's centre from the
 *   stage's centre, in points.
 * @typedef {{ stage: Size, fitted: Size }} StageLayout `fitted` is the size of the page at zoom 1.
 */

export const MAX_ZOOM = 5;
export const FITTED_VIEWPORT = { zoom: 1, offsetX: 0, offsetY: 0 };

/**
 * Zooms about `focus` and pans, without letting the page leave the stage.
 *
 * @param {Viewport} viewport
 * @param {{ scaleChange?: number, focus?: Point, changeX?: number, changeY?: number }} change
 * @param {StageLayout} layout
 * @returns {Viewport}
 */
export function moveViewport(viewport, { scaleChange = 1, focus, changeX = 0, changeY = 0 }, { stage, fitted }) {
  'worklet';
  const zoom = Math.min(Math.max(viewport.zoom * scaleChange, 1), MAX_ZOOM);
  const moveAxis = (offset, change, focusPosition, dimension) => {
    const focusOffset = focusPosition === undefined ? 0 : focusPosition - stage[dimension] / 2;
    const maxOffset = Math.max(0, fitted[dimension] * zoom - stage[dimension]) / 2;
    const nextOffset = focusOffset + ((offset - focusOffset) * zoom) / viewport.zoom + change;
    return Math.min(Math.max(nextOffset, -maxOffset), maxOffset);
  };
  return {
    zoom,
    offsetX: moveAxis(viewport.offsetX, changeX, focus?.x, 'width'),
    offsetY: moveAxis(viewport.offsetY, changeY, focus?.y, 'height'),
  };
}

/**
 * Returns the page's point, in mm, at the stage's top left, and the mm that one point of the stage covers.
 *
 * @param {Size} page
 * @param {Viewport} viewport
 * @param {StageLayout} layout
 * @returns {Point & { scale: number }}
 */
export function getVisibleOrigin(page, { zoom, offsetX, offsetY }, { stage, fitted }) {
  const scale = page.width / (fitted.width * zoom);
  return {
    x: page.width / 2 - (stage.width / 2 + offsetX) * scale,
    y: page.height / 2 - (stage.height / 2 + offsetY) * scale,
    scale,
  };
}

/**
 * @param {import('@sorotta/filing-set/layout/types.js').Answer[]} answers
 * @param {Point} point
 * @param {number} maxDistance
 * @returns {import('@sorotta/filing-set/layout/types.js').Answer | undefined}
 */
export function findNearestAnswer(answers, { x, y }, maxDistance) {
  const getDistance = ({ box }) =>
    Math.hypot(Math.max(box.left - x, 0, x - box.right), Math.max(box.top - y, 0, y - box.bottom));
  return answers
    .filter((answer) => getDistance(answer) <= maxDistance)
    .sort((first, second) => getDistance(first) - getDistance(second))[0];
}
