import { createLine, detectEdges, findLines } from './findLines.js';

/**
 * @typedef {{ x: number, y: number }} Point
 */

/**
 * The quadrilateral that a document covers. Side `i` runs from corner `i` to corner `i + 1`.
 *
 * @typedef {object} Outline
 * @property {Point[]} corners In pixels. A corner may lie outside the image.
 * @property {{ isFrame: boolean, angle: number, edgeLength: number }[]} sides `isFrame` marks a side on which the
 *   document runs out of the image. `edgeLength` is the length along which an edge was found.
 */

// Lengths are in pixels of the analysis image, and angles in degrees.
const MAX_EDGE_ANGLE_ERROR = 25;
const FULL_EDGE_STRENGTH = 15;
const DARK_INTERIOR_WEIGHT = 0.8;
const GAP_PENALTY = 0.8;
const OVERSHOOT_LENGTH = 16;
const MAX_HIDDEN_LENGTH = 6;
const OPEN_OUTLINE_FACTOR = 0.8;
const MIN_WHOLE_DOCUMENT_SCORE_RATIO = 0.55;
const MIN_ASPECT_RATIO = 1.25;
const MAX_ASPECT_RATIO = 1.8;
const MIN_EDGE_LENGTH = 10;
const MIN_SIDE_EVIDENCE = 0.45;
const MIN_OPPOSITE_COSINE = Math.cos((32 * Math.PI) / 180);
const MAX_ADJACENT_COSINE = Math.cos((58 * Math.PI) / 180);
const MIN_SIDE_FRACTION = 0.14;
const MAX_CENTER_OFFSET_FRACTION = 0.15;

/** Adds to `line` the cumulative edge evidence along it, for a document on either of its two sides. */
function traceLine(line, { strengths, angles }, { width, height }) {
  const { cos, sin, distance } = line;
  const radius = Math.ceil(Math.hypot(width, height) / 2);
  const [visible, positive, negative] = [0, 1, 2].map(() => new Float32Array(2 * radius + 1));
  const normalStep = Math.abs(cos) > Math.abs(sin) ? 1 : width;
  for (let offset = 0; offset < 2 * radius; offset++) {
    const x = (distance * cos - (offset - radius) * sin + width / 2 + 0.5) | 0;
    const y = (distance * sin + (offset - radius) * cos + height / 2 + 0.5) | 0;
    const isVisible = x > 0 && y > 0 && x < width - 1 && y < height - 1;
    let forward = 0;
    let backward = 0;
    for (let shift = -1; isVisible && shift <= 1; shift++) {
      const index = y * width + x + shift * normalStep;
      if (strengths[index] === 0) continue;
      const angleError = Math.abs(((angles[index] - line.angle + 540) % 360) - 180);
      const evidence = Math.min(1, strengths[index] / FULL_EDGE_STRENGTH);
      if (angleError <= MAX_EDGE_ANGLE_ERROR) forward = evidence;
      if (angleError >= 180 - MAX_EDGE_ANGLE_ERROR) backward = evidence;
    }
    visible[offset + 1] = visible[offset] + (isVisible ? 1 : 0);
    positive[offset + 1] = positive[offset] + (forward || backward * DARK_INTERIOR_WEIGHT);
    negative[offset + 1] = negative[offset] + (backward || forward * DARK_INTERIOR_WEIGHT);
  }
  return { ...line, isFrame: false, radius, visible, positive, negative };
}

function createFrameLines({ width, height }) {
  return [
    createLine(0, -width / 2),
    createLine(90, -height / 2),
    createLine(0, width / 2),
    createLine(90, height / 2),
  ].map((line) => ({ ...line, isFrame: true }));
}

function intersectLines(first, second) {
  const determinant = first.cos * second.sin - first.sin * second.cos;
  return {
    x: (first.distance * second.sin - second.distance * first.sin) / determinant,
    y: (second.distance * first.cos - first.distance * second.cos) / determinant,
  };
}

const getCosine = (first, second) => first.cos * second.cos + first.sin * second.sin;

/** Adds to each line the index in its evidence at which each roughly perpendicular line crosses it, or null. */
function addCrossings(lines) {
  return lines.map((line, lineIndex) => ({
    ...line,
    lineIndex,
    crossings: lines.map((otherLine) => {
      if (Math.abs(getCosine(line, otherLine)) > MAX_ADJACENT_COSINE) return null;
      if (line.isFrame) return 0;
      const { x, y } = intersectLines(line, otherLine);
      return Math.max(0, Math.min(2 * line.radius, Math.round(y * line.cos - x * line.sin) + line.radius));
    }),
  }));
}

/** Returns each pair of lines that could be opposite sides of a document near the image centre. */
function findOppositeSides(lines, longSide) {
  return lines.flatMap((first, firstIndex) =>
    lines.slice(firstIndex + 1).flatMap((second) => {
      const cosine = getCosine(first, second);
      const secondDistance = Math.sign(cosine) * second.distance;
      const separation = secondDistance - first.distance;
      const centerOffset = (Math.abs(secondDistance + first.distance) - Math.abs(separation)) / 2;
      if (
        Math.abs(cosine) < MIN_OPPOSITE_COSINE ||
        Math.abs(separation) < MIN_SIDE_FRACTION * longSide ||
        centerOffset > MAX_CENTER_OFFSET_FRACTION * longSide
      ) {
        return [];
      }
      return {
        containsCenter: centerOffset < 0,
        first: { line: first, evidence: separation > 0 ? first.positive : first.negative },
        second: { line: second, evidence: separation * cosine > 0 ? second.negative : second.positive },
      };
    }),
  );
}

/** Measures `side` between the two lines of `crossingPair`. An edge that continues past a corner is not a side. */
function measureSide({ line, evidence }, crossingPair) {
  if (line.isFrame) return { line, isCutOff: true, length: 0, edgeLength: 0, score: 0 };
  const firstCrossing = line.crossings[crossingPair.first.line.lineIndex];
  const secondCrossing = line.crossings[crossingPair.second.line.lineIndex];
  const start = firstCrossing < secondCrossing ? firstCrossing : secondCrossing;
  const end = firstCrossing + secondCrossing - start;
  const edgeLength = evidence[end] - evidence[start];
  const length = line.visible[end] - line.visible[start];
  const extendedLength =
    evidence[Math.min(2 * line.radius, end + OVERSHOOT_LENGTH)] - evidence[Math.max(0, start - OVERSHOOT_LENGTH)];
  const score = edgeLength - GAP_PENALTY * (length - edgeLength) - (extendedLength - edgeLength);
  return { line, isCutOff: end - start - length > MAX_HIDDEN_LENGTH, length, edgeLength, score };
}

function isCrossing({ line }, pair) {
  return line.crossings[pair.first.line.lineIndex] !== null && line.crossings[pair.second.line.lineIndex] !== null;
}

function isPlausibleSide({ line, length, edgeLength }) {
  return line.isFrame || edgeLength >= Math.max(MIN_EDGE_LENGTH, MIN_SIDE_EVIDENCE * length);
}

/** Returns every quadrilateral with more evidence for it than against it. The frame alone always qualifies. */
function findQuadrilaterals(pairs) {
  const quadrilaterals = [];
  pairs.forEach((pair, pairIndex) => {
    for (let crossingIndex = pairIndex + 1; crossingIndex < pairs.length; crossingIndex++) {
      const crossingPair = pairs[crossingIndex];
      if (!isCrossing(pair.first, crossingPair) || !isCrossing(pair.second, crossingPair)) continue;
      const sides = [
        measureSide(pair.first, crossingPair),
        measureSide(crossingPair.first, pair),
        measureSide(pair.second, crossingPair),
        measureSide(crossingPair.second, pair),
      ];
      const score = sides[0].score + sides[1].score + sides[2].score + sides[3].score;
      if (score < 0 || !sides.every(isPlausibleSide)) continue;
      const isClosed = !sides.some((side) => side.isCutOff);
      const containsCenter = pair.containsCenter && crossingPair.containsCenter;
      quadrilaterals.push({ sides, isClosed, containsCenter, score: isClosed ? score : score * OPEN_OUTLINE_FACTOR });
    }
  });
  return quadrilaterals;
}

function isWholeDocument({ sides, isClosed, containsCenter }) {
  const lengthRatio = (sides[0].length + sides[2].length) / (sides[1].length + sides[3].length);
  const aspectRatio = Math.max(lengthRatio, 1 / lengthRatio);
  return isClosed && containsCenter && aspectRatio >= MIN_ASPECT_RATIO && aspectRatio <= MAX_ASPECT_RATIO;
}

/** Prefers a whole card or page to a larger shape that runs out of the image, such as the sheet or desk under it. */
function selectQuadrilateral(quadrilaterals) {
  const best = quadrilaterals.reduce((first, second) => (second.score > first.score ? second : first));
  if (best.isClosed) return best;
  const wholeDocuments = quadrilaterals
    .filter((candidate) => candidate.score >= MIN_WHOLE_DOCUMENT_SCORE_RATIO * best.score && isWholeDocument(candidate))
    .sort((first, second) => second.score - first.score);
  return wholeDocuments[0] ?? best;
}

/**
 * Finds the quadrilateral whose sides follow edges best. The image's own borders compete as sides with no evidence,
 * so a document that runs out of the image, or fills it, has an outline too.
 *
 * @param {import('./planes.js').PlanarImage} image With its print removed.
 * @returns {Outline}
 */
export function findOutline(image) {
  const { width, height } = image;
  const edges = detectEdges(image);
  const edgeLines = findLines(edges, image).map((line) => traceLine(line, edges, image));
  const longSide = Math.min(Math.max(width, height), 2 * Math.min(width, height));
  const pairs = findOppositeSides(addCrossings([...createFrameLines(image), ...edgeLines]), longSide);

  const { sides } = selectQuadrilateral(findQuadrilaterals(pairs));

  return {
    corners: sides.map(({ line }, sideIndex) => {
      const { x, y } = intersectLines(sides[(sideIndex + 3) % 4].line, line);
      return { x: x + width / 2, y: y + height / 2 };
    }),
    sides: sides.map(({ line, edgeLength }) => ({ isFrame: line.isFrame, angle: line.angle, edgeLength })),
  };
}
