import { MAX_DAY_TRIP_KM, MAX_NEAR_TRIP_KM } from '@sorotta/domain/itinerary/transport.js';
import { getBearing, getDistanceKm } from '@sorotta/domain/postal/geometry.js';
import { isOverlapping } from '../../services/documents/rectangles.js';

/**
 * @typedef {{ x: number, y: number }} Point
 * @typedef {Point & { text: string, width: number, height: number, isRingLabel?: boolean }} PlotLabel
 *   `x` and `y` are its top left corner.
 */

export const LABEL_FONT_SIZE = 12;
const LABEL_HEIGHT = 15;
const PADDING = { x: 30, y: 8 };
const MARKER_LABEL_GAP = 7;
const RING_LABEL_GAP = 2;
const MIN_LABEL_SPACING = 14;
const MARKER_SIZE = 9;
const LINE_STEP = 4;
const MAX_TRIP_LABEL_COUNT = 5;
const DIRECTIONS = [
  { x: Math.SQRT1_2, y: Math.SQRT1_2 },
  { x: Math.SQRT1_2, y: -Math.SQRT1_2 },
  { x: -Math.SQRT1_2, y: -Math.SQRT1_2 },
  { x: -Math.SQRT1_2, y: Math.SQRT1_2 },
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: -1, y: 0 },
  { x: 0, y: -1 },
];

function estimateCharacterEms(character) {
  if (character > '\u2e80' || /[MWmw]/.test(character)) {
    return 1;
  }
  return /[Iijlrt -]/.test(character) ? 0.36 : 0.63;
}

// SVG text cannot be measured before it is drawn.
function estimateTextWidth(text) {
  return [...text].reduce((width, character) => width + LABEL_FONT_SIZE * estimateCharacterEms(character), 0);
}

function createCenteredBox({ x, y }, width, height) {
  return { x: x - width / 2, y: y - height / 2, width, height };
}

/** Returns small boxes that cover `marker` and its line from `home`. */
function listObstacles(home, marker) {
  const stepCount = Math.ceil(Math.hypot(marker.x - home.x, marker.y - home.y) / LINE_STEP);
  const linePoints = Array.from({ length: stepCount }, (_, index) => ({
    x: home.x + ((marker.x - home.x) * index) / stepCount,
    y: home.y + ((marker.y - home.y) * index) / stepCount,
  }));
  return [
    createCenteredBox(marker, MARKER_SIZE, MARKER_SIZE),
    ...linePoints.map((point) => createCenteredBox(point, 1, 1)),
  ];
}

/** Returns the label whose box starts `gap` from `point` in `direction`. */
function createLabel(text, point, direction, gap) {
  const width = estimateTextWidth(text);
  const center = {
    x: point.x + direction.x * gap + (Math.sign(direction.x) * width) / 2,
    y: point.y + direction.y * gap + (Math.sign(direction.y) * LABEL_HEIGHT) / 2,
  };
  return { text, ...createCenteredBox(center, width, LABEL_HEIGHT) };
}

/** The side that faces away from `home` comes first. */
function listMarkerCandidates(home, marker) {
  const getOutwardDistance = ({ x, y }) => x * (marker.x - home.x) + y * (marker.y - home.y);
  return [...DIRECTIONS]
    .sort((first, second) => getOutwardDistance(second) - getOutwardDistance(first))
    .map((direction) => createLabel(marker.text, marker, direction, MARKER_LABEL_GAP));
}

function listRingCandidates(home, { text, radius }) {
  return DIRECTIONS.map((direction) => ({
    ...createLabel(text, home, direction, radius + RING_LABEL_GAP),
    isRingLabel: true,
  }));
}

/** The spacing keeps two labels on one line from reading as one name. */
function addLabelSpacing(label) {
  return { ...label, x: label.x - MIN_LABEL_SPACING, width: label.width + 2 * MIN_LABEL_SPACING };
}

/** Takes from each list of candidates the first that is inside the plot and covers no obstacle or earlier label. */
function selectLabels(candidateLists, obstacles, { width, height }) {
  const occupiedBoxes = [...obstacles];
  const isInside = (box) => box.x >= 0 && box.y >= 0 && box.x + box.width <= width && box.y + box.height <= height;
  return candidateLists.flatMap((candidates) => {
    const label = candidates.find((box) => isInside(box) && !occupiedBoxes.some((other) => isOverlapping(box, other)));
    if (!label) {
      return [];
    }
    occupiedBoxes.push(addLabelSpacing(label));
    return [label];
  });
}

/**
 * Positions each trip at its true bearing from home. The radius grows with the square root of the distance, so near
 * and far trips fit in one plot. A label that would cover a marker, a line or another label is left out.
 *
 * @param {import('@sorotta/domain/itinerary/types.js').Origin} origin
 * @param {(import('@sorotta/domain/itinerary/types.js').DescribedDay & { text: string })[]} trips
 * @param {{ width: number, height: number }} size
 * @param {(distanceKm: number) => string} formatRingLabel
 * @returns {{ home: Point, rings: { distanceKm: number, radius: number }[], markers: (Point & { trip: object })[],
 *   labels: PlotLabel[] }}
 */
export function layoutTripPlot(origin, trips, size, formatRingLabel) {
  const vectors = trips.map((trip) => {
    const distanceKm = getDistanceKm(origin, trip.destination);
    const bearing = getBearing(origin, trip.destination);
    return {
      trip,
      distanceKm,
      x: Math.sqrt(distanceKm) * Math.sin(bearing),
      y: -Math.sqrt(distanceKm) * Math.cos(bearing),
    };
  });
  const ringDistances = vectors.some(({ distanceKm }) => distanceKm > 2 * MAX_NEAR_TRIP_KM)
    ? [MAX_NEAR_TRIP_KM, MAX_DAY_TRIP_KM]
    : [MAX_NEAR_TRIP_KM];
  const outerRadius = Math.sqrt(ringDistances.at(-1));
  const [horizontal, vertical] = ['x', 'y'].map((axis) => {
    const values = [-outerRadius, outerRadius, ...vectors.map((vector) => vector[axis])];
    const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
    return { middle: (minimum + maximum) / 2, length: maximum - minimum };
  });
  const scale = Math.min(
    (size.width - 2 * PADDING.x) / horizontal.length,
    (size.height - 2 * PADDING.y) / vertical.length,
  );
  const home = { x: size.width / 2 - horizontal.middle * scale, y: size.height / 2 - vertical.middle * scale };

  const markers = vectors
    .sort((first, second) => second.distanceKm - first.distanceKm)
    .map(({ trip, x, y }) => ({ trip, text: trip.text, x: home.x + x * scale, y: home.y + y * scale }));
  const rings = ringDistances.map((distanceKm) => ({
    distanceKm,
    text: formatRingLabel(distanceKm),
    radius: Math.sqrt(distanceKm) * scale,
  }));
  const obstacles = [home, ...markers].flatMap((marker) => listObstacles(home, marker));
  const tripCandidates = markers.map((marker) => listMarkerCandidates(home, marker));
  const tripLabels = selectLabels(tripCandidates, obstacles, size).slice(0, MAX_TRIP_LABEL_COUNT);
  const ringCandidates = rings.map((ring) => listRingCandidates(home, ring));
  const ringLabels = selectLabels(ringCandidates, [...obstacles, ...tripLabels.map(addLabelSpacing)], size);
  return { home, rings, markers, labels: [...tripLabels, ...ringLabels] };
}
