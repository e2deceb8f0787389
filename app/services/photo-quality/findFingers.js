import { createPolygonMask } from './createPolygonMask.js';
import { findRegions } from './findRegions.js';
import { createSkinMasks, getColorDistance } from './skinColors.js';

// Lengths are in pixels of the analysis image.
const OUTLINE_MARGIN = 2;
const CONTACT_MARGIN = 5;
const PROBE_DISTANCE = 3;
const MIN_AREA_FRACTION = 0.004;
const MAX_AREA_FRACTION = 0.25;
const MIN_THICKNESS = 2.5;
const MIN_CONTRAST = 0.11;
const MIN_SHARP_BOUNDARY_FRACTION = 0.6;

const MIN_ENTRY_LENGTH = 5;
const MAX_ENTRY_LENGTH = 70;
const MIN_OVERLAP_DEPTH = 4;

const MIN_ADJACENT_CONTRAST = 0.18;
const MAX_ADJACENT_HUE_RATIO = 0.7;
const MIN_BACKGROUND_BOUNDARY_FRACTION = 0.2;

const sumPlane = (plane, indexes) => indexes.reduce((sum, index) => sum + plane[index], 0);

/** Returns one entry for each pixel side on the boundary of a region. `step` points outward. */
function traceBoundary(indexes, mask, { width, height }) {
  const boundary = [];
  for (const index of indexes) {
    const x = index % width;
    const y = (index - x) / width;
    if (!mask[index - 1]) boundary.push({ index, step: -1, frameDistance: x });
    if (!mask[index + 1]) boundary.push({ index, step: 1, frameDistance: width - 1 - x });
    if (!mask[index - width]) boundary.push({ index, step: -width, frameDistance: y });
    if (!mask[index + width]) boundary.push({ index, step: width, frameDistance: height - 1 - y });
  }
  return boundary;
}

function findCompactRegions(mask, image) {
  return findRegions(mask, image.width)
    .filter(({ length }) => length >= MIN_AREA_FRACTION * mask.length && length <= MAX_AREA_FRACTION * mask.length)
    .map((indexes) => ({ indexes, boundary: traceBoundary(indexes, mask, image) }))
    .filter(({ indexes, boundary }) => (2 * indexes.length) / boundary.length >= MIN_THICKNESS);
}

const isAtFrame = ({ frameDistance }) => frameDistance < PROBE_DISTANCE;

/** Returns the largest colour change within `distance` pixels beyond a boundary entry. */
function measureContrast(image, { index, step, frameDistance }, distance) {
  let contrast = 0;
  for (let offset = Math.min(distance, frameDistance); offset > 0; offset--) {
    contrast = Math.max(contrast, getColorDistance(image, index - step, index + offset * step));
  }
  return contrast;
}

function isSharpBoundary(image, boundary, minContrast) {
  const sharpEntries = boundary.filter((entry) => measureContrast(image, entry, PROBE_DISTANCE) >= minContrast);
  return sharpEntries.length > MIN_SHARP_BOUNDARY_FRACTION * boundary.length;
}

/** A finger on the document hides its edge, which a printed portrait or a coloured panel does not. */
function isCoveringFinger({ indexes, boundary }, { image, innerMask }) {
  const isAtOutline = (entry) => isAtFrame(entry) || !innerMask[entry.index + entry.step];
  const outlineEntries = boundary.filter(isAtOutline);
  const entryLength = outlineEntries.filter(
    (entry) => measureContrast(image, entry, 2 * OUTLINE_MARGIN) < MIN_CONTRAST,
  ).length;
  return (
    entryLength >= MIN_ENTRY_LENGTH &&
    indexes.length >= MIN_OVERLAP_DEPTH * outlineEntries.length &&
    isSharpBoundary(
      image,
      boundary.filter((entry) => !isAtOutline(entry)),
      MIN_CONTRAST,
    )
  );
}

/** A hand that holds the document reaches it from the frame, and is redder than wood or cardboard. */
function isHoldingHand({ indexes, boundary }, { image, outerMask, contactMask }) {
  const entryLength = boundary.filter(isAtFrame).length;
  const backgroundEntries = boundary.filter((entry) => !isAtFrame(entry) && !outerMask[entry.index + entry.step]);
  return (
    sumPlane(contactMask, indexes) > 0 &&
    entryLength >= MIN_ENTRY_LENGTH &&
    entryLength <= MAX_ENTRY_LENGTH &&
    backgroundEntries.length > MIN_BACKGROUND_BOUNDARY_FRACTION * boundary.length &&
    sumPlane(image.greenBlue, indexes) <= MAX_ADJACENT_HUE_RATIO * sumPlane(image.redGreen, indexes) &&
    isSharpBoundary(image, backgroundEntries, MIN_ADJACENT_CONTRAST)
  );
}

/**
 * Finds fingers: regions of skin colour that stand out from both the document and the surface under it.
 *
 * @param {import('./planes.js').PlanarImage} image With its print removed.
 * @param {import('./findOutline.js').Outline} outline
 * @returns {import('./findOutline.js').Point[]} Where each finger meets the document.
 */
export function findFingers(image, { corners }) {
  const innerMask = createPolygonMask(corners, image, -OUTLINE_MARGIN);
  const outerMask = createPolygonMask(corners, image, OUTLINE_MARGIN);
  const contactMask = createPolygonMask(corners, image, CONTACT_MARGIN);
  const scene = { image, innerMask, outerMask, contactMask };
  const { insideMask, outsideMask } = createSkinMasks(scene);

  const coveringFingers = findCompactRegions(insideMask, image).filter((region) => isCoveringFinger(region, scene));
  const fingers =
    coveringFingers.length > 0
      ? coveringFingers
      : findCompactRegions(outsideMask, image).filter((region) => isHoldingHand(region, scene));

  return fingers.map(({ indexes }) => {
    const contactIndexes = indexes.filter((index) => contactMask[index]);
    return {
      x: contactIndexes.reduce((sum, index) => sum + (index % image.width), 0) / contactIndexes.length,
      y: contactIndexes.reduce((sum, index) => sum + index / image.width, 0) / contactIndexes.length,
    };
  });
}
