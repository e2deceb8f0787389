import assert from 'node:assert/strict';
import { test } from 'node:test';
import { reconcileBuildingName } from './buildingName.js';

test('restores a misread kana in a common word', () => {
  assert.equal(reconcileBuildingName('メブン青葉402号', '青葉402号', { town: '緑町' }), 'メゾン青葉402号');
});

test('keeps a building name that only resembles the town', () => {
  assert.equal(reconcileBuildingName('北新宿ハイツ101', '北新宿八101', { town: '西新宿' }), '北新宿ハイツ101');
});

test('omits a building when the models read different room numbers', () => {
  assert.equal(reconcileBuildingName('コーポ山田208', '山田203', { town: '緑町' }), undefined);
  assert.equal(reconcileBuildingName('コーポ山田03', '山田203', { town: '緑町' }), undefined);
});
