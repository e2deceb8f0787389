import { fitBox, getCorners, padBox, rotateBox } from './geometry.js';

/** @import { OcrEngine, RecognitionOptions } from './ocrEngine.js' */
/** @import { Box, RasterImage, TextLine } from './types.js' */

/**
 * The text lines of an upright document. Recognition is on demand, because it is most of the cost of a read.
 *
 * @typedef {object} Page
 * @property {Box[]} boxes From top to bottom.
 * @property {(box: Box, options?: RecognitionOptions) => Promise<TextLine>} readLine
 */

const ANGLE_TOLERANCE = (12 * Math.PI) / 180;
const MIN_LINE_ASPECT_RATIO = 3;
const MAX_DIRECTION_SAMPLE_COUNT = 8;
const DECISIVE_CHARACTER_COUNT = 6;
const LEGIBLE_CONFIDENCE = 0.95;
// The excluded characters are also legible upside down.
const ASYMMETRIC_CHARACTER = /(?![01689HILNOSXZ])[\p{L}\d]/u;
const DIRECTION_SAMPLE_ASPECT_RATIO = 7;
const REGION_MARGIN_RATIO = 0.08;

function isParallel(box, angle) {
  return Math.abs(Math.sin(box.angle - angle)) < Math.sin(ANGLE_TOLERANCE);
}

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

// Returns the largest group of parallel lines, by total length.
function selectDominantLines(boxes) {
  const getTotalLength = (group) => sumValues(group.map(({ width }) => width));
  return boxes
    .map(({ angle }) => boxes.filter((box) => isParallel(box, angle)))
    .reduce((best, group) => (getTotalLength(group) > getTotalLength(best) ? group : best), []);
}

// A line's angle is known modulo a half turn, so the mean is taken over doubled angles.
function getMeanAngle(boxes) {
  const sine = sumValues(boxes.map(({ angle, width }) => width * Math.sin(2 * angle)));
  const cosine = sumValues(boxes.map(({ angle, width }) => width * Math.cos(2 * angle)));
  return Math.atan2(sine, cosine) / 2;
}

async function countLegibleCharacters(engine, image, box) {
  const { text, confidences } = await engine.recognizeLine(image, box);
  return confidences.filter(
    (confidence, index) => confidence > LEGIBLE_CONFIDENCE && ASYMMETRIC_CHARACTER.test(text[index]),
  ).length;
}

// Reads samples of the longest lines until one is legible as it is, or one direction is clearly more legible.
async function isUpsideDown(engine, image, boxes, angle) {
  let forwardLead = 0;
  for (const box of boxes
    .toSorted((first, second) => second.width - first.width)
    .slice(0, MAX_DIRECTION_SAMPLE_COUNT)) {
    const sample = {
      ...box,
      width: Math.min(box.width, DIRECTION_SAMPLE_ASPECT_RATIO * box.height),
      angle: Math.cos(box.angle - angle) > 0 ? box.angle : box.angle + Math.PI,
    };
    const forwardCount = await countLegibleCharacters(engine, image, sample);
    if (forwardCount >= DECISIVE_CHARACTER_COUNT) return false;
    forwardLead += forwardCount;
    forwardLead -= await countLegibleCharacters(engine, image, { ...sample, angle: sample.angle + Math.PI });
    if (Math.abs(forwardLead) >= DECISIVE_CHARACTER_COUNT) break;
  }
  return forwardLead < 0;
}

/**
 * Finds the part of `image` that holds text. The angle of the result is the reading direction.
 *
 * @param {OcrEngine} engine
 * @param {RasterImage} image
 * @param {number} sideLength The detector's resolution.
 * @returns {Promise<Box | null>} Null when `image` has no text line.
 */
export async function findTextRegion(engine, image, sideLength) {
  const imageBox = { x: image.width / 2, y: image.height / 2, width: image.width, height: image.height, angle: 0 };
  const boxes = await engine.detectLines(image, imageBox, sideLength);
  const lineBoxes = selectDominantLines(boxes.filter((box) => box.width >= MIN_LINE_ASPECT_RATIO * box.height));
  if (lineBoxes.length === 0) return null;

  const angle = getMeanAngle(lineBoxes);
  const readingAngle = (await isUpsideDown(engine, image, lineBoxes, angle)) ? angle + Math.PI : angle;
  const region = fitBox(lineBoxes.flatMap(getCorners), readingAngle);
  return padBox(region, REGION_MARGIN_RATIO * region.width);
}

/**
 * Detects the lines of `region`, upright and enlarged to `sideLength`.
 *
 * @param {OcrEngine} engine
 * @param {RasterImage} image
 * @param {Box} region
 * @param {number} sideLength The detector's resolution.
 * @returns {Promise<Page>}
 */
export async function scanPage(engine, image, region, sideLength) {
  const boxes = await engine.detectLines(image, region, sideLength);
  const linesByKey = new Map();
  return {
    boxes: boxes.map((box) => rotateBox(box, -region.angle)).sort((first, second) => first.y - second.y),
    async readLine(box, { model = 'paddle', variantIndex = 0, alphabet } = {}) {
      const options = { model, variantIndex, alphabet };
      const key = JSON.stringify([box, options]);
      if (!linesByKey.has(key)) {
        linesByKey.set(key, { ...(await engine.recognizeLine(image, rotateBox(box, region.angle), options)), box });
      }
      return linesByKey.get(key);
    },
  };
}
