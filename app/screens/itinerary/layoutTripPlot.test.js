import { findDestination } from '@sorotta/domain/itinerary/destinations/index.js';
import { SHINJUKU } from '@sorotta/domain/itinerary/test/origins.js';
import { layoutTripPlot } from './layoutTripPlot.js';

const SIZE = { width: 358, height: 184 };

function layoutDestinations(destinationIds) {
  return layoutTripPlot(
    SHINJUKU,
    destinationIds.map((id) => ({ destination: findDestination(id), text: id })),
    SIZE,
    (distanceKm) => `${distanceKm} km`,
  );
}

test('plots Kamakura south of Shinjuku, between the near and the far ring', () => {
  const { home, rings, markers } = layoutDestinations(['清水寺', '鎌倉大仏']);
  const kamakura = markers.find(({ text }) => text === '鎌倉大仏');
  const radius = Math.hypot(kamakura.x - home.x, kamakura.y - home.y);

  expect(kamakura.y).toBeGreaterThan(home.y);
  expect(rings.map((ring) => ring.radius > radius)).toEqual([false, true]);
});

test('fits both ends of Japan', () => {
  const { markers } = layoutDestinations(['宗谷岬', '与那国島西崎']);

  expect(markers.filter(({ x, y }) => x > 0 && x < SIZE.width && y > 0 && y < SIZE.height)).toHaveLength(2);
});

test('puts the name of a trip to the south below its marker, clear of its line', () => {
  const { markers, labels } = layoutDestinations(['清水寺', '鎌倉大仏']);
  const [marker, label] = [markers, labels].map((items) => items.find(({ text }) => text === '鎌倉大仏'));

  expect(label.y).toBeGreaterThan(marker.y);
});

test('labels each ring with its distance', () => {
  const { labels } = layoutDestinations(['清水寺', '鎌倉大仏']);

  expect(labels.filter(({ isRingLabel }) => isRingLabel).map(({ text }) => text)).toEqual(['30 km', '120 km']);
});
