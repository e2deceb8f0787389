import { composeJpeg } from './jpeg/composeJpeg.js';
import { readSegments } from './jpeg/readSegments.js';
import { isOverlapping, scaleRectangle } from './rectangles.js';

/**
 * Returns a JPEG in which `areas` are black. The covered image data is absent from the result.
 *
 * @param {Uint8Array} bytes A baseline JPEG.
 * @param {import('../../platform/types.js').Rectangle[]} areas In fractions of the image's width and height.
 * @returns {Uint8Array}
 */
export function redactJpeg(bytes, areas) {
  const { width, height } = readSegments(bytes);
  const pixelAreas = areas.map((area) => scaleRectangle(area, { width, height }));
  return composeJpeg(bytes, {
    width,
    height,
    fillLuma: 0,
    getSourcePoint: (unit) => (pixelAreas.some((area) => isOverlapping(area, unit)) ? null : unit),
  });
}
