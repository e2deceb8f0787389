/**
 * The points for which `x * cos + y * sin` equals `distance`, with the origin at the image centre. A position along
 * the line is `y * cos - x * sin`.
 *
 * @typedef {object} Line
 * @property {number} angle Of the normal, in degrees from 0 to 180.
 * @property {number} cos
 * @property {number} sin
 * @property {number} distance
 */

/**
 * @typedef {object} EdgeMap
 * @property {Int16Array} strengths The colour step across each edge pixel; 0 elsewhere.
 * @property {Int16Array} angles Degrees from 0 to 360, pointing to the lighter or less colourful side.
 * @property {number[]} indexes The edge pixels.
 */

const MIN_EDGE_STRENGTH = 7;
const MAX_VOTE_STRENGTH = 30;
const VOTE_ANGLE_SPREAD = 6;
const ANGLE_STEP = 1.5;
const ANGLE_COUNT = 180 / ANGLE_STEP;
const MIN_VOTE_SUM = 200;
const MAX_LINE_COUNT = 26;
const DUPLICATE_ANGLE_COSINE = Math.cos((8 * Math.PI) / 180);
const DUPLICATE_DISTANCE = 4;

/**
 * @param {number} angle
 * @param {number} distance
 * @returns {Line}
 */
export function createLine(angle, distance) {
  const radians = (angle * Math.PI) / 180;
  return { angle, distance, cos: Math.cos(radians), sin: Math.sin(radians) };
}

/**
 * Finds thin edges: the local maxima of the gradient in whichever plane changes most.
 *
 * @param {import('./planes.js').PlanarImage} image
 * @returns {EdgeMap}
 */
export function detectEdges({ width, height, luma, redGreen, greenBlue }) {
  const planes = [luma, redGreen, greenBlue];
  const energies = new Int32Array(luma.length);
  const planeIndexes = new Uint8Array(luma.length);
  const normalSteps = new Int16Array(luma.length);
  planes.forEach((plane, planeIndex) => {
    for (let y = 1; y < height - 1; y++) {
      for (let index = y * width + 1, end = index + width - 2; index < end; index++) {
        const deltaX = plane[index + 1] - plane[index - 1];
        const deltaY = plane[index + width] - plane[index - width];
        const energy = deltaX * deltaX + deltaY * deltaY;
        if (energy >= MIN_EDGE_STRENGTH * MIN_EDGE_STRENGTH && energy > energies[index]) {
          energies[index] = energy;
          planeIndexes[index] = planeIndex;
          normalSteps[index] = 2 * deltaX * deltaX > energy ? 1 : width;
        }
      }
    }
  });

  const edges = { strengths: new Int16Array(luma.length), angles: new Int16Array(luma.length), indexes: [] };
  for (let index = width, end = luma.length - width; index < end; index++) {
    const energy = energies[index];
    const step = normalSteps[index];
    if (energy === 0 || energy <= energies[index - step] || energy < energies[index + step]) continue;
    const plane = planes[planeIndexes[index]];
    const diagonal = plane[index + width + 1] - plane[index - width - 1];
    const antidiagonal = plane[index - width + 1] - plane[index + width - 1];
    const sobelX = 2 * (plane[index + 1] - plane[index - 1]) + diagonal + antidiagonal;
    const sobelY = 2 * (plane[index + width] - plane[index - width]) + diagonal - antidiagonal;
    const angleOffset = plane !== luma && plane[index] > 0 ? 180 : 360;
    edges.angles[index] = Math.round((Math.atan2(sobelY, sobelX) * 180) / Math.PI + angleOffset) % 360;
    edges.strengths[index] = Math.sqrt(energy);
    edges.indexes.push(index);
  }
  return edges;
}

function isDuplicateLine(line, otherLine) {
  const cosine = line.cos * otherLine.cos + line.sin * otherLine.sin;
  return (
    Math.abs(cosine) > DUPLICATE_ANGLE_COSINE &&
    Math.abs(line.distance - Math.sign(cosine) * otherLine.distance) <= DUPLICATE_DISTANCE
  );
}

/**
 * Returns the strongest straight lines, by a Hough transform in which each edge pixel votes near its own angle.
 *
 * @param {EdgeMap} edges
 * @param {{ width: number, height: number }} imageSize
 * @returns {Line[]}
 */
export function findLines({ strengths, angles, indexes }, { width, height }) {
  const radius = Math.ceil(Math.hypot(width, height) / 2);
  const distanceCount = 2 * radius + 1;
  const normals = Array.from({ length: ANGLE_COUNT }, (_, angleIndex) => createLine(angleIndex * ANGLE_STEP, 0));
  const votes = new Int32Array(ANGLE_COUNT * distanceCount);
  const cellsPerEdge = 2 * VOTE_ANGLE_SPREAD + 1;
  const votedCells = new Int32Array(indexes.length * cellsPerEdge);

  indexes.forEach((index, edgeIndex) => {
    const x = (index % width) - width / 2;
    const y = Math.floor(index / width) - height / 2;
    const weight = Math.min(strengths[index], MAX_VOTE_STRENGTH);
    const firstAngleIndex = Math.round(angles[index] / ANGLE_STEP) - VOTE_ANGLE_SPREAD + ANGLE_COUNT;
    for (let offset = 0; offset < cellsPerEdge; offset++) {
      const angleIndex = (firstAngleIndex + offset) % ANGLE_COUNT;
      const { cos, sin } = normals[angleIndex];
      const cell = angleIndex * distanceCount + ((x * cos + y * sin + radius + 0.5) | 0);
      votes[cell] += weight;
      votedCells[edgeIndex * cellsPerEdge + offset] = cell;
    }
  });

  // Each pixel then keeps only its best cell, so that one long edge does not yield a fan of lines.
  const finalVotes = new Map();
  indexes.forEach((index, edgeIndex) => {
    let bestCell = votedCells[edgeIndex * cellsPerEdge];
    for (let offset = 1; offset < cellsPerEdge; offset++) {
      const cell = votedCells[edgeIndex * cellsPerEdge + offset];
      if (votes[cell] > votes[bestCell]) bestCell = cell;
    }
    finalVotes.set(bestCell, (finalVotes.get(bestCell) ?? 0) + Math.min(strengths[index], MAX_VOTE_STRENGTH));
  });

  const peaks = [...finalVotes].filter(([, voteSum]) => voteSum >= MIN_VOTE_SUM).sort((a, b) => b[1] - a[1]);
  const lines = [];
  for (const [cell] of peaks) {
    const line = { ...normals[Math.floor(cell / distanceCount)], distance: (cell % distanceCount) - radius };
    if (!lines.some((otherLine) => isDuplicateLine(line, otherLine))) lines.push(line);
    if (lines.length === MAX_LINE_COUNT) break;
  }
  return lines;
}
