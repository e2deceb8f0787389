import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFee, NO_FEE, RENEWAL_AND_CHANGE_FEES, summarizeFee } from './fees.js';

test('a renewal received before October 2026 has the flat fee', () => {
  assert.equal(summarizeFee(getFee(RENEWAL_AND_CHANGE_FEES, '2026-09-30')).en, '¥6,000');
});

test('a renewal received from October 2026 has the banded fee', () => {
  assert.equal(summarizeFee(getFee(RENEWAL_AND_CHANGE_FEES, '2026-10-01')).en, '¥10,000 to ¥75,000');
});

test('a schedule without bands reads as free', () => {
  assert.equal(summarizeFee(getFee(NO_FEE, '2027-01-08')).en, 'No fee');
});

test('groups a Vietnamese amount with full stops', () => {
  assert.equal(summarizeFee(getFee(RENEWAL_AND_CHANGE_FEES, '2026-10-01')).vi, '10.000 đến 75.000 yên');
});
