const BLOCK_SIZE = 12;
const MIN_BLOCK_ENERGY = 30_000;
const MIN_OUTLINE_EVIDENCE = 0.7;

/** Returns the weighted mean of `samples` modulo a quarter turn, in degrees from -45 to 45. */
function averageAngles(samples) {
  let sumX = 0;
  let sumY = 0;
  for (const { radians, weight } of samples) {
    sumX += weight * Math.cos(4 * radians);
    sumY += weight * Math.sin(4 * radians);
  }
  return (Math.atan2(sumY, sumX) * 45) / Math.PI;
}

/** Returns the dominant gradient direction of one block, weighted by the coherence of its structure tensor. */
function measureBlock({ width, luma }, left, top) {
  let sumXX = 0;
  let sumYY = 0;
  let sumXY = 0;
  for (let y = top; y < top + BLOCK_SIZE; y++) {
    for (let index = y * width + left, end = index + BLOCK_SIZE; index < end; index++) {
      const diagonal = luma[index + width + 1] - luma[index - width - 1];
      const antidiagonal = luma[index - width + 1] - luma[index + width - 1];
      const gradientX = 3 * (luma[index + 1] - luma[index - 1]) + diagonal + antidiagonal;
      const gradientY = 3 * (luma[index + width] - luma[index - width]) + diagonal - antidiagonal;
      sumXX += gradientX * gradientX;
      sumYY += gradientY * gradientY;
      sumXY += gradientX * gradientY;
    }
  }
  const coherence = Math.hypot(sumXX - sumYY, 2 * sumXY) / (sumXX + sumYY + MIN_BLOCK_ENERGY);
  return { radians: Math.atan2(2 * sumXY, sumXX - sumYY) / 2, weight: coherence ** 2 };
}

/**
 * Returns the document's clockwise rotation from the nearest axis, in degrees. It follows the outline when enough of
 * that is visible, and otherwise the lines of print.
 *
 * @param {import('./planes.js').PlanarImage} image
 * @param {import('./findOutline.js').Outline} outline
 * @returns {number}
 */
export function measureTilt(image, { sides }) {
  const edgeLength = sides.reduce((sum, side) => sum + side.edgeLength, 0);
  if (edgeLength >= MIN_OUTLINE_EVIDENCE * Math.max(image.width, image.height)) {
    return averageAngles(sides.map((side) => ({ radians: (side.angle * Math.PI) / 180, weight: side.edgeLength })));
  }
  const blocks = [];
  for (let top = 1; top + BLOCK_SIZE < image.height; top += BLOCK_SIZE) {
    for (let left = 1; left + BLOCK_SIZE < image.width; left += BLOCK_SIZE) {
      blocks.push(measureBlock(image, left, top));
    }
  }
  return averageAngles(blocks);
}
