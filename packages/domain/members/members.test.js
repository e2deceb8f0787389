import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inferKinship } from './kinship.js';
import { getFullName, getPrintedName } from './memberNames.js';

const HOLDER = { relation: 'self', sex: 'male' };
const WIFE = { relation: 'spouse', sex: 'female' };
const DAUGHTER = { relation: 'child', sex: 'female', birthDate: '2018-01-01' };
const SON = { relation: 'child', sex: 'male', birthDate: '2021-01-01' };
const MOTHER = { relation: 'other', kinship: 'mother', sex: 'female' };

test('a form prints a name in unaccented capitals', () => {
  assert.equal(getPrintedName({ familyName: 'Đặng', givenName: 'Thị Hồng' }), 'DANG THI HONG');
});

test('the screen keeps the accents of a name', () => {
  assert.equal(getFullName({ familyName: 'Đặng', givenName: 'Thị Hồng' }), 'Đặng Thị Hồng');
});

test('a one-word name prints alone', () => {
  assert.equal(getPrintedName({ familyName: 'Sukarno' }), 'SUKARNO');
});

test('a kanji name follows the Roman name', () => {
  assert.equal(getPrintedName({ familyName: 'Zhang', givenName: 'Wei', nameKanji: '张伟' }), 'ZHANG WEI 张伟');
});

test('kinship is relative to the applicant, not to the account holder', () => {
  assert.deepEqual(
    [HOLDER, WIFE, DAUGHTER, MOTHER].map((relative) => inferKinship(SON, relative)),
    ['father', 'mother', 'olderSister', 'grandmother'],
  );
});

test('a kinship that does not follow from the family is left unanswered', () => {
  assert.equal(inferKinship(WIFE, { relation: 'other', kinship: 'cousin' }), undefined);
});

test('prints a Japanese national by the kanji name alone', () => {
  assert.equal(
    getPrintedName({ familyName: 'Sato', givenName: 'Kenji', nameKanji: '佐藤 健二', nationality: 'JPN' }),
    '佐藤 健二',
  );
});
