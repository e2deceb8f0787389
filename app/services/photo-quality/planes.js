/**
 * An image as one luma plane and two opponent-colour planes, each in row order.
 *
 * @typedef {object} PlanarImage
 * @property {number} width
 * @property {number} height
 * @property {Int16Array} luma 0 to 255.
 * @property {Int16Array} redGreen Red minus green.
 * @property {Int16Array} greenBlue Green minus blue.
 */

/**
 * Splits RGBA pixels into planes.
 *
 * @param {{ width: number, height: number, data: Uint8Array }} rgbaImage
 * @returns {PlanarImage}
 */
export function splitPlanes({ width, height, data }) {
  const pixelCount = width * height;
  const luma = new Int16Array(pixelCount);
  const redGreen = new Int16Array(pixelCount);
  const greenBlue = new Int16Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    const red = data[index * 4];
    const green = data[index * 4 + 1];
    const blue = data[index * 4 + 2];
    luma[index] = (77 * red + 150 * green + 29 * blue) >> 8;
    redGreen[index] = red - green;
    greenBlue[index] = green - blue;
  }
  return { width, height, luma, redGreen, greenBlue };
}

/** For each pixel, selects the brightest (`sign` 1) or darkest (`sign` -1) source among it and its two neighbours. */
function selectExtremeSources({ width, height, luma }, sourceIndexes, { sign, isVertical }) {
  const selectedIndexes = new Int32Array(sourceIndexes.length);
  const [step, length, lineStep, lineCount] = isVertical ? [width, height, 1, width] : [1, width, width, height];
  for (let line = 0; line < lineCount; line++) {
    const lastIndex = line * lineStep + (length - 1) * step;
    let current = sourceIndexes[line * lineStep];
    let previous = current;
    for (let index = line * lineStep; index <= lastIndex; index += step) {
      const next = index < lastIndex ? sourceIndexes[index + step] : current;
      const selected = sign * (luma[previous] - luma[current]) > 0 ? previous : current;
      selectedIndexes[index] = sign * (luma[next] - luma[selected]) > 0 ? next : selected;
      previous = current;
      current = next;
    }
  }
  return selectedIndexes;
}

/**
 * Removes text and ruled lines with a 3 × 3 morphological closing, which leaves the edges between surfaces in place.
 *
 * @param {PlanarImage} image
 * @returns {PlanarImage}
 */
export function removePrint(image) {
  const pixelCount = image.luma.length;
  let sourceIndexes = new Int32Array(pixelCount);
  for (let index = 0; index < pixelCount; index++) {
    sourceIndexes[index] = index;
  }
  for (const sign of [1, -1]) {
    sourceIndexes = selectExtremeSources(image, sourceIndexes, { sign, isVertical: false });
    sourceIndexes = selectExtremeSources(image, sourceIndexes, { sign, isVertical: true });
  }
  const [luma, redGreen, greenBlue] = [image.luma, image.redGreen, image.greenBlue].map((plane) => {
    const closedPlane = new Int16Array(pixelCount);
    for (let index = 0; index < pixelCount; index++) {
      closedPlane[index] = plane[sourceIndexes[index]];
    }
    return closedPlane;
  });
  return { ...image, luma, redGreen, greenBlue };
}

/**
 * Returns the value of `plane` below which `fraction` of the pixels in `mask` lie.
 *
 * @param {Int16Array} plane Values from -255 to 255.
 * @param {Uint8Array} mask
 * @param {number} fraction
 * @returns {number}
 */
export function getPercentile(plane, mask, fraction) {
  const histogram = new Int32Array(511);
  let pixelCount = 0;
  for (let index = mask.length - 1; index >= 0; index--) {
    if (mask[index]) {
      histogram[plane[index] + 255]++;
      pixelCount++;
    }
  }
  let cumulativeCount = 0;
  return histogram.findIndex((count) => (cumulativeCount += count) >= fraction * pixelCount) - 255;
}
