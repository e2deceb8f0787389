import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getDistanceKm } from '../../postal/geometry.js';
import { findUnprintableCharacters } from '../../text/printableCharacters.js';
import { findAirport } from '../airports.js';
import { getMainLandmassId, ISLANDS } from '../islands.js';
import { PREFECTURES } from '../prefectures.js';
import { TOURS } from '../tours.js';
import { DESTINATIONS, findDestination } from './index.js';

test('each of the 47 prefectures has at least 8 destinations', () => {
  const counts = Object.keys(PREFECTURES).map(
    (name) => DESTINATIONS.filter(({ prefecture }) => prefecture === name).length,
  );

  assert.equal(counts.filter((count) => count >= 8).length, 47);
});

test('destination ids are unique', () => {
  assert.equal(new Set(DESTINATIONS.map(({ id }) => id)).size, DESTINATIONS.length);
});

test('every Japanese name can be printed', () => {
  assert.deepEqual(findUnprintableCharacters(DESTINATIONS.map(({ id, city }) => id + city).join('')), []);
});

test('every destination is on a known landmass', () => {
  for (const { id, landmassId, prefecture } of DESTINATIONS) {
    assert.ok(landmassId in ISLANDS || landmassId === getMainLandmassId(prefecture), id);
  }
});

test('every island has an airport or a ferry', () => {
  for (const [id, { airport, ferryTo }] of Object.entries(ISLANDS)) {
    assert.ok(airport ? findAirport(airport) : ferryTo, id);
  }
});

test('the destinations of a tour are within 60 km of each other', () => {
  for (const { id, destinationIds } of TOURS) {
    assert.ok(getDistanceKm(...destinationIds.map(findDestination)) <= 60, id);
  }
});
