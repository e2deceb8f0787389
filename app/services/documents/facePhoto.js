import { composeJpeg } from './jpeg/composeJpeg.js';
import { clampValue, getContainedSize, isOverlapping } from './rectangles.js';

/**
 * @typedef {import('../../platform/types.js').Rectangle} Rectangle
 */

export const VISA_FRAME_MM = { x: 0, y: 0, width: 35, height: 45 };
export const IMMIGRATION_FRAME_MM = { x: 2.5, y: 2.5, width: 30, height: 40 };
/** The agency's figures, measured in the immigration frame. */
export const HEAD_TOP_MM = 5;
export const HEAD_HEIGHT_MM = 25;

// At this density (325 dpi), every multiple of 1.25 mm falls on a JPEG unit boundary.
const PIXELS_PER_MM = 12.8;
const convertToPixels = (lengths) =>
  Object.fromEntries(Object.entries(lengths).map(([name, length]) => [name, Math.round(length * PIXELS_PER_MM)]));

export const FACE_PHOTO_SIZE = convertToPixels({ width: VISA_FRAME_MM.width, height: VISA_FRAME_MM.height });

const MAX_ZOOM = 6;
const SHEET_SIZE = convertToPixels({ width: 89, height: 127 });
// Grey shows where to cut around a photo with a white background.
const SHEET_LUMA = 205;
const SHEET_PRINTS = [
  { frame: IMMIGRATION_FRAME_MM, x: 10, y: 16.25 },
  { frame: IMMIGRATION_FRAME_MM, x: 48.75, y: 16.25 },
  { frame: VISA_FRAME_MM, x: 7.5, y: 65 },
  { frame: VISA_FRAME_MM, x: 46.25, y: 65 },
].map(({ frame, x, y }) => ({ source: convertToPixels(frame), target: convertToPixels({ ...frame, x, y }) }));

/**
 * Moves and zooms a face crop, and keeps it inside the image in the proportions 35 × 45.
 *
 * @param {Rectangle} crop In fractions of the image. The unit square gives the largest centred crop.
 * @param {{ width: number, height: number }} imageSize
 * @param {{ offsetX?: number, offsetY?: number, zoom?: number }} [change] Offsets are fractions of the crop.
 * @returns {Rectangle}
 */
export function adjustFaceCrop(crop, imageSize, { offsetX = 0, offsetY = 0, zoom = 1 } = {}) {
  const largestSize = getContainedSize(VISA_FRAME_MM, imageSize);
  const scale = clampValue((crop.width * imageSize.width) / zoom / largestSize.width, 1 / MAX_ZOOM, 1);
  const width = Math.min(1, (scale * largestSize.width) / imageSize.width);
  const height = Math.min(1, (scale * largestSize.height) / imageSize.height);
  return {
    x: clampValue(crop.x + (0.5 + offsetX) * crop.width - width / 2, 0, 1 - width),
    y: clampValue(crop.y + (0.5 + offsetY) * crop.height - height / 2, 0, 1 - height),
    width,
    height,
  };
}

/**
 * Lays out two 30 × 40 mm and two 35 × 45 mm prints on an L-size (89 × 127 mm) sheet.
 *
 * @param {Uint8Array} faceBytes A baseline JPEG of FACE_PHOTO_SIZE.
 * @returns {Uint8Array} A JPEG.
 */
export function createPrintSheet(faceBytes) {
  return composeJpeg(faceBytes, {
    ...SHEET_SIZE,
    fillLuma: SHEET_LUMA,
    getSourcePoint(unit) {
      const print = SHEET_PRINTS.find(({ target }) => isOverlapping(target, unit));
      return print
        ? { x: unit.x - print.target.x + print.source.x, y: unit.y - print.target.y + print.source.y }
        : null;
    },
  });
}
