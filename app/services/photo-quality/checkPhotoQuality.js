import jpeg from 'jpeg-js';

import { createPolygonMask } from './createPolygonMask.js';
import { findFingers } from './findFingers.js';
import { findOutline } from './findOutline.js';
import { measureTilt } from './measureTilt.js';
import { getPercentile, removePrint, splitPlanes } from './planes.js';

/**
 * Coordinates are fractions of the image's width and height.
 *
 * @typedef {import('./findOutline.js').Point} Point
 * @typedef {{ code: 'tilt', degrees: number } | { code: 'dark' } | { code: 'finger' | 'corner', points: Point[] }}
 *   QualityIssue
 * @typedef {{ corners: Point[], issues: QualityIssue[] }} QualityReport `corners` outline the document.
 */

/** The long side, in pixels, of the image that the check reads. Its pixel thresholds assume this size. */
export const ANALYSIS_SIZE = 160;
export const ANALYSIS_JPEG_QUALITY = 0.92;

const MAX_TILT_DEGREES = 9;
const HIGHLIGHT_PERCENTILE = 0.9;
const MIN_HIGHLIGHT_LUMA = 155;
const CORNER_TOLERANCE = 3;
const SCAN_MARGIN_PERCENTILE = 0.03;
const MIN_SCAN_MARGIN_LUMA = 240;

const decodeImage = (jpegBytes) => splitPlanes(jpeg.decode(jpegBytes, { useTArray: true }));

const isDark = ({ luma }, mask) => getPercentile(luma, mask, HIGHLIGHT_PERCENTILE) < MIN_HIGHLIGHT_LUMA;

/** A scan or a screenshot shows no corners, but its blank white margin proves that no print is cut off. */
function isScan({ width, height, luma }) {
  const borderMask = new Uint8Array(luma.length).fill(1);
  for (let y = 1; y < height - 1; y++) {
    borderMask.fill(0, y * width + 1, (y + 1) * width - 1);
  }
  return getPercentile(luma, borderMask, SCAN_MARGIN_PERCENTILE) >= MIN_SCAN_MARGIN_LUMA;
}

function findMissingCorners({ corners, sides }, { width, height }) {
  return corners.filter(
    ({ x, y }, cornerIndex) =>
      sides[cornerIndex].isFrame ||
      sides[(cornerIndex + 3) % 4].isFrame ||
      Math.max(-x, -y, x - width, y - height) > CORNER_TOLERANCE,
  );
}

/**
 * Checks a photo of a document for tilt, low light, a finger and a missing corner.
 *
 * @param {Uint8Array} jpegBytes An upright JPEG whose long side is ANALYSIS_SIZE.
 * @returns {QualityReport}
 */
export function checkPhotoQuality(jpegBytes) {
  const image = decodeImage(jpegBytes);
  const surfaces = removePrint(image);
  const outline = findOutline(surfaces);
  const normalizePoint = ({ x, y }) => ({ x: x / image.width, y: y / image.height });

  const degrees = Math.round(measureTilt(image, outline));
  const fingers = findFingers(surfaces, outline);
  const missingCorners = isScan(image) ? [] : findMissingCorners(outline, image);

  return {
    corners: outline.corners.map(normalizePoint),
    issues: [
      Math.abs(degrees) > MAX_TILT_DEGREES && { code: 'tilt', degrees },
      isDark(image, createPolygonMask(outline.corners, image, 0)) && { code: 'dark' },
      fingers.length > 0 && { code: 'finger', points: fingers.map(normalizePoint) },
      missingCorners.length > 0 && { code: 'corner', points: missingCorners.map(normalizePoint) },
    ].filter(Boolean),
  };
}

/**
 * Checks a face photo for low light. It measures the whole image, so the light background counts and skin tone does not.
 *
 * @param {Uint8Array} jpegBytes An upright JPEG whose long side is ANALYSIS_SIZE.
 * @returns {QualityReport}
 */
export function checkPortraitQuality(jpegBytes) {
  const image = decodeImage(jpegBytes);
  return { corners: [], issues: isDark(image, new Uint8Array(image.luma.length).fill(1)) ? [{ code: 'dark' }] : [] };
}
