import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findBuildingName } from './buildingName.js';

function findName(tesseractTexts, paddleText, overrides) {
  return findBuildingName({
    tesseractTexts,
    paddleTexts: [paddleText, paddleText],
    town: '緑町',
    isTesseractAccurate: true,
    ...overrides,
  });
}

test('restores a misread kana in a common word', () => {
  assert.equal(findName(Array(3).fill('メブン青葉402号'), '青葉402号'), 'メゾン青葉402号');
});

test('takes the suffix of a room number from PaddleOCR', () => {
  assert.equal(
    findName(['青葉ハイツt02旨', '青葉ハイツ102寸', '青葉ハイツ1()2'], '青葉八102号室'),
    '青葉ハイツ102号室',
  );
});

test('chooses the kanji that both models read', () => {
  assert.equal(findName(['コーポ山用203', 'コーポ山由203', 'コーポ山田203'], '山田203'), 'コーポ山田203');
});

test('keeps a building name that only resembles the town', () => {
  assert.equal(findName(Array(3).fill('北新宿ハイツ101'), '北新宿八101', { town: '西新宿' }), '北新宿ハイツ101');
});

test('accepts a kanji that PaddleOCR did not read only from five equal readings', () => {
  assert.equal(findName(Array(4).fill('コーポ桜203'), '楼203'), undefined);
  assert.equal(findName(Array(5).fill('コーポ桜203'), '楼203'), 'コーポ桜203');
});

test('omits a building when the readings differ in a kana', () => {
  assert.equal(findName([...Array(3).fill('ボヌール山田203'), 'ポヌール山田203'], '又一儿山田203'), undefined);
});

test('omits a building when the models read different room numbers', () => {
  assert.equal(findName(Array(3).fill('コーポ山田208'), '山田203'), undefined);
  assert.equal(findName(Array(3).fill('コーポ山田03'), '山田203'), undefined);
});
