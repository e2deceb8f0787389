import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findUnprintableCharacters } from './printableCharacters.js';

for (const text of ['张伟', '髙﨑', '𠮷田', 'Thành phố Hồ Chí Minh', 'Łódź', 'Şişli', '〒160-0023 ㈱']) {
  test(`accepts ${text}`, () => {
    assert.deepEqual(findUnprintableCharacters(text), []);
  });
}

test('accepts line breaks, decomposed accents and variation selectors', () => {
  assert.deepEqual(findUnprintableCharacters(`${'Đặng'.normalize('NFD')}\r\n葛\u{E0100}飾`), []);
});

test('lists each Devanagari or emoji character once', () => {
  assert.deepEqual(findUnprintableCharacters('Ram कक 😀'), ['क', '😀']);
});

test('rejects control and private-use characters', () => {
  assert.deepEqual(findUnprintableCharacters('\u0007\uE000'), ['\u0007', '\uE000']);
});
