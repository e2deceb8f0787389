import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatPhone } from './formatValue.js';

test('hyphenates the landline numbers of Sendai and Hiroshima', () => {
  assert.deepEqual(['0222001234', '0822001234'].map(formatPhone), ['022-200-1234', '082-200-1234']);
});

test('leaves a number unbroken when its area code may have three or four digits', () => {
  assert.equal(formatPhone('0223456789'), '0223456789');
});
