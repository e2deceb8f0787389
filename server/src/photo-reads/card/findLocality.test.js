import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadPostalTable } from '../loadPostalTable.js';
import { findLocality } from './findLocality.js';

const postalTable = await loadPostalTable();

test('recovers a locality that no single reading spells correctly', () => {
  const texts = ['神奈川果横浜市中区山下町1番', '神奈川県横兵市中区山下町1番', '神奈川横浜市中区山下时1番'];

  assert.equal(findLocality(texts, postalTable).locality, '神奈川県横浜市中区山下町');
});

test('accepts the digits of a Sapporo grid address', () => {
  const texts = Array(2).fill('北海道札幌市北区北20条西5丁目1番');

  assert.equal(findLocality(texts, postalTable).town, '北20条西');
});

test('finds nothing on a card whose address is not yet registered', () => {
  assert.equal(findLocality(Array(2).fill('未定(届出後裏面に記載)'), postalTable), undefined);
});

test('prefers the town whose name reaches the 丁目 to a shorter one', () => {
  const texts = Array(4).fill('東京都大田区蒲田本时1丁目2番3号');

  assert.equal(findLocality(texts, postalTable).town, '蒲田本町');
});

test('does not choose a town by one character of one reading', () => {
  const texts = ['岸', '采', '格', '宋'].map((character) => `東京都北区${character}町16番2号`);

  assert.equal(findLocality(texts, postalTable), undefined);
});
