import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getYesNoOptions } from './yesNo.js';

const listJapaneseLabels = (ja) => getYesNoOptions({ label: { ja } }).map(({ label }) => label.ja);

test('answers a label that ends in 有無 with 有 or 無', () => {
  assert.deepEqual(listJapaneseLabels('同居の有無'), ['有', '無']);
});

test('answers a question with はい or いいえ', () => {
  assert.deepEqual(listJapaneseLabels('働いていますか'), ['はい', 'いいえ']);
});
