import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UNKNOWN_CHARACTER } from '../text/consensus.js';
import { parseCardDate, parseCardNumber, parseName, splitName } from './cardText.js';

test('identifies two dates in one row by the words after them', () => {
  const rowText = '1990年02月03日生 2031年11月12日まで有効';

  assert.equal(parseCardDate(rowText, 'birthDate'), '1990-02-03');
  assert.equal(parseCardDate(rowText, 'cardExpiry'), '2031-11-12');
  assert.equal(parseCardDate(rowText, 'stayExpiry'), undefined);
});

test('omits a date that the calendar lacks', () => {
  assert.equal(parseCardDate('2027年02月30日まで有効', 'cardExpiry'), undefined);
});

test('tells O from 0 by the position in a card number', () => {
  assert.equal(parseCardNumber('番号 No. 0P4O719352R1'), 'OP40719352RI');
});

test('omits a card number with a doubled digit', () => {
  assert.equal(parseCardNumber('KP110719352RE'), undefined);
});

test('does not take twelve digits for a card number', () => {
  assert.equal(parseCardNumber('1023 4567 8901'), undefined);
});

test('removes the caption and a kanji name from a Roman name', () => {
  assert.equal(parseName('氏名 ZHANG WEI 張 偉'), 'ZHANG WEI');
});

test('omits a name with a doubtful character', () => {
  assert.equal(parseName(`ZHANG WE${UNKNOWN_CHARACTER}`), undefined);
});

test('splits a name only where the end of the family name is certain', () => {
  assert.deepEqual(splitName('SUKARNO', 'IDN'), { fullName: 'SUKARNO', familyName: 'SUKARNO' });
  assert.deepEqual(splitName('DOS SANTOS ANA', 'BRA'), { fullName: 'DOS SANTOS ANA' });
  assert.equal(splitName('DOS SANTOS, ANA', 'BRA').familyName, 'DOS SANTOS');
  assert.equal(splitName('LE VAN AN', 'VNM').givenName, 'VAN AN');
});
