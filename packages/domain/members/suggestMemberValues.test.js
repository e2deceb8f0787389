import assert from 'node:assert/strict';
import { test } from 'node:test';
import { suggestMemberValues } from './suggestMemberValues.js';

const HOLDER = { relation: 'self', nationality: 'CHN', postalCode: '1690073', homeCountryAddress: 'Dalian' };

test('a parent shares the home-country address, but not the one in Japan', () => {
  assert.deepEqual(suggestMemberValues({ relation: 'other', kinship: 'mother' }, [HOLDER]), {
    nationality: 'CHN',
    homeCountryAddress: 'Dalian',
    sex: 'female',
  });
});

test('a parent takes the other parent’s home-country address before the holder’s', () => {
  const members = [HOLDER, { relation: 'other', kinship: 'father', homeCountryAddress: 'Harbin' }];

  assert.equal(suggestMemberValues({ relation: 'other', kinship: 'mother' }, members).homeCountryAddress, 'Harbin');
});

test('suggests no sex for a cousin', () => {
  assert.deepEqual(suggestMemberValues({ relation: 'other', kinship: 'cousin' }, [HOLDER]), { nationality: 'CHN' });
});

test('the spouse of a holder with the status spouseOfJapanese shares only the address in Japan', () => {
  assert.deepEqual(suggestMemberValues({ relation: 'spouse' }, [{ ...HOLDER, status: 'spouseOfJapanese' }]), {
    postalCode: '1690073',
  });
});

test('does not suggest a Japanese holder’s nationality', () => {
  assert.equal(suggestMemberValues({ relation: 'spouse' }, [{ ...HOLDER, nationality: 'JPN' }]).nationality, undefined);
});
