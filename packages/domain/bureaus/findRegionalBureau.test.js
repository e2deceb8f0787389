import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findCaseBureau, findRegionalBureau } from './findRegionalBureau.js';

test('finds each of the eight bureaus by postal prefix', () => {
  const postalCodes = ['060-0001', '980-0862', '169-0073', '460-0031', '540-0002', '730-0051', '760-0073', '810-0073'];

  assert.deepEqual(
    postalCodes.map((postalCode) => findRegionalBureau(postalCode).code),
    ['sapporo', 'sendai', 'tokyo', 'nagoya', 'osaka', 'hiroshima', 'takamatsu', 'fukuoka'],
  );
});

test('names the district office for Kanagawa', () => {
  const { code, districtOffice } = findRegionalBureau('2310023');

  assert.deepEqual([code, districtOffice.code], ['tokyo', 'yokohama']);
});

test('a code across a border from its prefix follows its own prefecture', () => {
  assert.equal(findRegionalBureau('6471325').code, 'nagoya');
  assert.equal(findRegionalBureau('6471326').code, 'osaka');
});

test('finds no bureau for an invalid postal code', () => {
  assert.equal(findRegionalBureau('12345'), null);
});

test('a sponsor’s filing follows the sponsor’s address', () => {
  const context = {
    procedure: { venue: 'sponsorBureau' },
    applicant: { postalCode: '1690073' },
    sponsor: { postalCode: '5400002' },
  };

  assert.equal(findCaseBureau(context).code, 'osaka');
});

test('an applicant with no saved postal code follows the one on the form', () => {
  const context = { procedure: { venue: 'applicantBureau' }, applicant: {}, values: { postalCode: '5400002' } };

  assert.equal(findCaseBureau(context).code, 'osaka');
});
