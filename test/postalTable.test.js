import assert from 'node:assert/strict';
import { stat } from 'node:fs/promises';
import { test } from 'node:test';

import { getDistanceKm } from '@sorotta/domain/postal/geometry.js';

import { loadPostalTable, POSTAL_DATA_URL } from '../scripts/support/loadPostalTable.js';

const { findAddresses, findPostalCode, listMunicipalities, listTowns } = await loadPostalTable();

function formatAddresses(postalCode) {
  return findAddresses(postalCode).map(({ prefecture, city, town }) => prefecture + city + town);
}

test('the asset is at most 4 MB', async () => {
  assert.ok((await stat(POSTAL_DATA_URL)).size <= 4_000_000);
});

test('finds the address of an area code', () => {
  assert.deepEqual(formatAddresses('1600023'), ['東京都新宿区西新宿']);
});

test('keeps leading zeros', () => {
  assert.deepEqual(formatAddresses('0010010'), ['北海道札幌市北区北十条西']);
});

test('finds the address of a business code', () => {
  assert.deepEqual(formatAddresses('1638001'), ['東京都新宿区西新宿']);
});

test('returns every municipality that shares a code', () => {
  assert.deepEqual(formatAddresses('4980000'), ['愛知県弥富市', '三重県桑名郡木曽岬町']);
});

test('returns coordinates near the address', () => {
  const shinjukuStation = { latitude: 35.69, longitude: 139.7 };

  assert.ok(getDistanceKm(findAddresses('1600023')[0], shinjukuStation) < 3);
});

test('returns no address for an unassigned or malformed code', () => {
  for (const postalCode of ['0000000', '160', '16000231', '', 'constructor', undefined]) {
    assert.deepEqual(findAddresses(postalCode), []);
  }
});

test('no town holds a remark of Japan Post', () => {
  const towns = listMunicipalities().flatMap(({ municipalityCode }) => listTowns(municipalityCode));

  assert.deepEqual(
    towns.filter(({ town }) => /場合|[（）、]/.test(town)),
    [],
  );
});

test('finds the postal code of an address, with or without its prefecture', () => {
  assert.equal(findPostalCode('東京都新宿区百人町1-2-3'), '1690073');
  assert.equal(findPostalCode('新宿区　西新宿２丁目８−１'), '1600023');
});

test('finds no postal code for a town that has several', () => {
  assert.equal(findPostalCode('北海道札幌市中央区北一条西2丁目'), null);
});
