import { getPercentile } from './planes.js';

// Redness and yellowness are chroma divided by luma, so that shading across a hand changes them little.
// The offset keeps sensor noise in the shadows from counting as colour.
const LUMA_OFFSET = 24;
const LUMA_DISTANCE_WEIGHT = 0.8;
const MIN_SKIN_LUMA = 16;
const MIN_SKIN_REDNESS = 0.1;
const MAX_SKIN_REDNESS = 0.7;
const MIN_SKIN_HUE_RATIO = -0.3;
const MAX_SKIN_HUE_RATIO = 1.4;
// Wood and cardboard are yellower than most skin, so the yellowest skin counts only on the document.
const MAX_OUTSIDE_HUE_RATIO = 0.8;
const MIN_REDNESS_OVER_DOCUMENT = 0.07;

const CHROMA_BINS_PER_UNIT = 30;
const LUMA_BINS_PER_LOG_UNIT = 8;
const BIN_COUNT = 64;
const SECTOR_COUNT = 24;
const MIN_SECTOR_PIXEL_COUNT = 6;
const MIN_BACKGROUND_SECTOR_COUNT = 9;
const NEIGHBOR_BIN_OFFSETS = [-1, 0, 1].flatMap((lumaOffset) =>
  [-1, 0, 1].flatMap((rednessOffset) =>
    [-1, 0, 1].map((yellownessOffset) => (lumaOffset * BIN_COUNT + rednessOffset) * BIN_COUNT + yellownessOffset),
  ),
);

/**
 * Returns the difference in chroma and relative luma between two pixels.
 *
 * @param {import('./planes.js').PlanarImage} image
 * @param {number} firstIndex
 * @param {number} secondIndex
 * @returns {number}
 */
export function getColorDistance({ luma, redGreen, greenBlue }, firstIndex, secondIndex) {
  const firstLuma = luma[firstIndex] + LUMA_OFFSET;
  const secondLuma = luma[secondIndex] + LUMA_OFFSET;
  return Math.hypot(
    redGreen[firstIndex] / firstLuma - redGreen[secondIndex] / secondLuma,
    greenBlue[firstIndex] / firstLuma - greenBlue[secondIndex] / secondLuma,
    (LUMA_DISTANCE_WEIGHT * (firstLuma - secondLuma)) / (firstLuma + secondLuma),
  );
}

function countOccupiedSectors(colorBins) {
  let occupiedCount = 0;
  for (let sector = 0; sector < SECTOR_COUNT; sector++) {
    let pixelCount = 0;
    for (let binIndex = 0; binIndex < colorBins.length; binIndex++) {
      pixelCount += colorBins[binIndex].sectorCounts[sector];
    }
    if (pixelCount >= MIN_SECTOR_PIXEL_COUNT) occupiedCount++;
  }
  return occupiedCount;
}

/** A hand comes from one direction. A colour found in many directions from the image centre is the desk's. */
function removeBackgroundColors({ width, height, luma, redGreen, greenBlue }, indexes) {
  const colorBins = new Map();
  for (const index of indexes) {
    const level = luma[index] + LUMA_OFFSET;
    const lumaBin = Math.floor(Math.log(level) * LUMA_BINS_PER_LOG_UNIT);
    const rednessBin = Math.floor((redGreen[index] / level) * CHROMA_BINS_PER_UNIT);
    const yellownessBin = Math.floor((greenBlue[index] / level) * CHROMA_BINS_PER_UNIT);
    const key = (lumaBin * BIN_COUNT + rednessBin) * BIN_COUNT + yellownessBin;
    if (!colorBins.has(key)) colorBins.set(key, { key, indexes: [], sectorCounts: new Uint16Array(SECTOR_COUNT) });
    const colorBin = colorBins.get(key);
    const turn = Math.atan2(index / width - height / 2, (index % width) - width / 2) / (2 * Math.PI);
    colorBin.sectorCounts[Math.floor((turn + 1) * SECTOR_COUNT) % SECTOR_COUNT]++;
    colorBin.indexes.push(index);
  }

  const localBins = [...colorBins.values()].filter(({ key }) => {
    const similarBins = NEIGHBOR_BIN_OFFSETS.map((offset) => colorBins.get(key + offset)).filter(Boolean);
    return countOccupiedSectors(similarBins) < MIN_BACKGROUND_SECTOR_COUNT;
  });
  return localBins.flatMap((bin) => bin.indexes);
}

/**
 * Marks the pixels that have a skin colour, except where the document or its background, such as a wooden desk, has
 * that colour too. The outermost pixels stay 0.
 *
 * @param {{ image: import('./planes.js').PlanarImage, innerMask: Uint8Array, outerMask: Uint8Array }} scene The
 *   document's area without and with the band in which its edge lies.
 * @returns {{ insideMask: Uint8Array, outsideMask: Uint8Array }} Skin on the document, and beside it.
 */
export function createSkinMasks({ image, innerMask, outerMask }) {
  const { width, height, luma, redGreen, greenBlue } = image;
  const documentRedness = getPercentile(redGreen, innerMask, 0.5) / (getPercentile(luma, innerMask, 0.5) + LUMA_OFFSET);
  const minRedness = Math.max(MIN_SKIN_REDNESS, documentRedness + MIN_REDNESS_OVER_DOCUMENT);

  const insideMask = new Uint8Array(luma.length);
  const outsideIndexes = [];
  for (let y = 1; y < height - 1; y++) {
    for (let index = y * width + 1, end = index + width - 2; index < end; index++) {
      const redness = redGreen[index] / (luma[index] + LUMA_OFFSET);
      if (redness < minRedness || redness > MAX_SKIN_REDNESS || luma[index] < MIN_SKIN_LUMA) continue;
      const hueRatio = greenBlue[index] / redGreen[index];
      if (hueRatio < MIN_SKIN_HUE_RATIO) continue;
      if (innerMask[index] && hueRatio <= MAX_SKIN_HUE_RATIO) insideMask[index] = 1;
      if (!outerMask[index] && hueRatio <= MAX_OUTSIDE_HUE_RATIO) outsideIndexes.push(index);
    }
  }

  const outsideMask = new Uint8Array(luma.length);
  for (const index of removeBackgroundColors(image, outsideIndexes)) {
    outsideMask[index] = 1;
  }
  return { insideMask, outsideMask };
}
