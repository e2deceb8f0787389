import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizeRecipient } from './normalizeRecipient.js';

test('converts a Japanese mobile number to E.164 however it is typed', () => {
  for (const recipient of [
    '09012345678',
    '０９０ー１２３４−５６７８',
    '०९० १२३४ ५६७८',
    '+81 90-1234-5678',
    '+81 (0)90 1234 5678',
  ]) {
    assert.equal(normalizeRecipient({ channel: 'phone', recipient }), '+819012345678', recipient);
  }
});

test('keeps a foreign number that has its country code', () => {
  assert.equal(normalizeRecipient({ channel: 'phone', recipient: '+84 91.234.5678' }), '+84912345678');
});

test('rejects a number that cannot receive a code or has no known country', () => {
  for (const recipient of ['03-1234-5678', '+81 3 1234 5678', '0912345678', '9841234567', '']) {
    assert.throws(() => normalizeRecipient({ channel: 'phone', recipient }), { code: 'invalid_phone' }, recipient);
  }
});

test('rejects an address that is incomplete or names several recipients', () => {
  for (const recipient of [
    'linh',
    'linh@gmail',
    'a@example.test, b@example.test',
    'a@example.test\nBcc: b@example.test',
  ]) {
    assert.throws(() => normalizeRecipient({ channel: 'email', recipient }), { code: 'invalid_email' }, recipient);
  }
});

test('removes the trunk prefix that follows a foreign country code', () => {
  assert.equal(normalizeRecipient({ channel: 'phone', recipient: '+84 0912 345 678' }), '+84912345678');
});
