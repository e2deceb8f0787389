import { MAX_DAY_TRIP_KM, MAX_NEAR_TRIP_KM } from '@sorotta/domain/itinerary/transport.js';
import { getBearing, getDistanceKm } from '@sorotta/domain/postal/geometry.js';
import { isOverlapping } from '../../services/documents/rectangles.js';

/**
 * @typedef {{ x: number, y: number }} Point
 * @typedef {Point & { text: string, width: number }} PlotLabel `x` and `y` are its top left corner.
 */

export const LABEL_FONT_SIZE = 12;
const LABEL_HEIGHT = 15;
const PADDING = { x: 30, y: 8 };
const LABEL_GAP = 8;
const MIN_LABEL_SPACING = 14;
const MARKER_SIZE = 9;
const MAX_TRIP_LABEL_COUNT = 6;

// SVG text cannot be measured before it is drawn.
function estimateTextWidth(text) {
  return [...text].reduce((width, character) => width + LABEL_FONT_SIZE * (character > '\u2e80' ? 1 : 0.56), 0);
}

function positionLabels(anchors, markers, { width, height }) {
  const boxes = markers.map(({ x, y }) => ({
    x: x - MARKER_SIZE / 2,
    y: y - MARKER_SIZE / 2,
    width: MARKER_SIZE,
    height: MARKER_SIZE,
  }));
  return anchors.flatMap(({ x, y, text }) => {
    const size = { width: estimateTextWidth(text), height: LABEL_HEIGHT };
    const box = [
      { x: x - size.width / 2, y: y + LABEL_GAP - 2 },
      { x: x - size.width / 2, y: y - LABEL_GAP + 2 - LABEL_HEIGHT },
      { x: x + LABEL_GAP, y: y - LABEL_HEIGHT / 2 },
      { x: x - LABEL_GAP - size.width, y: y - LABEL_HEIGHT / 2 },
    ]
      .map((corner) => ({ ...corner, ...size }))
      .filter(
        (corner) =>
          corner.x >= 0 && corner.y >= 0 && corner.x + size.width <= width && corner.y + LABEL_HEIGHT <= height,
      )
      .find((candidate) => !boxes.some((other) => isOverlapping(candidate, other)));
    if (!box) {
      return [];
    }
    // The gap keeps two labels on one line from reading as one name.
    boxes.push({ ...box, x: box.x - MIN_LABEL_SPACING, width: box.width + 2 * MIN_LABEL_SPACING });
    return [{ ...box, text }];
  });
}

/**
 * Positions each trip at its true bearing from home. The radius grows with the square root of the distance, so near
 * and far trips fit in one plot. A label that would cover a marker or another label is left out.
 *
 * @param {import('@sorotta/domain/itinerary/types.js').Origin} origin
 * @param {(import('@sorotta/domain/itinerary/types.js').DescribedDay & { text: string })[]} trips
 * @param {{ width: number, height: number }} size
 * @returns {{ home: Point, rings: { distanceKm: number, radius: number }[], markers: (Point & { trip: object })[],
 *   labels: PlotLabel[] }}
 */
export function layoutTripPlot(origin, trips, size) {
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
  return {
    home,
    rings: ringDistances.map((distanceKm) => ({ distanceKm, radius: Math.sqrt(distanceKm) * scale })),
    markers,
    labels: positionLabels(markers, [home, ...markers], size).slice(0, MAX_TRIP_LABEL_COUNT),
  };
}
