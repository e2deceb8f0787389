import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isProcedureSuitable } from './suitability.js';

const RENEWAL = { venue: 'applicantBureau', applicantStatuses: ['engineer'] };
const VISIT = { venue: 'missionAbroad' };

test('a renewal suits only holders of its statuses', () => {
  assert.equal(isProcedureSuitable(RENEWAL, { status: 'engineer' }), true);
  assert.equal(isProcedureSuitable(RENEWAL, { status: 'dependent' }), false);
});

test('a renewal suits a resident whose status is unknown', () => {
  assert.equal(isProcedureSuitable(RENEWAL, {}), true);
});

test('a visit suits a foreign national abroad and any host in Japan', () => {
  assert.equal(isProcedureSuitable(VISIT, { livesAbroad: 'yes', nationality: 'NPL' }), true);
  assert.equal(isProcedureSuitable(VISIT, { livesAbroad: 'yes', nationality: 'JPN' }), false);
  assert.equal(isProcedureSuitable(VISIT, { nationality: 'JPN' }), true);
});
