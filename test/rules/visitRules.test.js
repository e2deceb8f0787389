import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { suggestSponsor } from '@sorotta/domain/cases/suggestSponsor.js';
import { FAMILY_VISIT } from '@sorotta/domain/procedures/visit/familyVisit.js';

import { loadPostalTable } from '../../scripts/support/loadPostalTable.js';
import { registerRuleExamples } from '../support/ruleExamples.js';
import { changeCase, listFindings, loadScenario } from '../support/scenarios.js';

const { findAddresses } = await loadPostalTable();
const { caseInput } = await loadScenario('family-visit');
const { applicant: father, sponsor: son } = caseInput;

function changeDay2(properties) {
  const entries = Object.entries(properties).map(([property, value]) => [`itinerary.day2.${property}`, value]);
  return { answers: Object.fromEntries(entries), lookups: { findAddresses } };
}

function createExample(name, expected, { fieldKey, triggerValue, nearMissValue }) {
  return {
    name,
    expected,
    trigger: { answers: { [fieldKey]: triggerValue } },
    nearMiss: { answers: { [fieldKey]: nearMissValue } },
  };
}

await registerRuleExamples('family-visit', [
  createExample('a case with no plan', 'error itinerary_missing itineraryConfirmed', {
    fieldKey: 'itinerary.dayCount',
    triggerValue: '',
    nearMissValue: '30',
  }),
  createExample('a plan that is still a draft', 'error itinerary_unconfirmed itineraryConfirmed', {
    fieldKey: 'itineraryConfirmed',
    triggerValue: '',
    nearMissValue: 'yes',
  }),
  createExample('a gap in the dates', 'error itinerary_gap itineraryConfirmed', {
    fieldKey: 'itinerary.day2.activity',
    triggerValue: '',
    nearMissValue: 'home',
  }),
  {
    name: 'a parent’s birth year in Bikram Sambat',
    expected: 'warning ancestor_younger visitors.hung.birthDate',
    trigger: { applicant: { birthDate: '2018-11-25' } },
    nearMiss: { applicant: { birthDate: '1976-03-08' } },
  },
  createExample('a stay of 91 days', 'error visit_too_long stayDayCount', {
    fieldKey: 'stayDayCount',
    triggerValue: '91',
    nearMissValue: '90',
  }),
  createExample('a length that differs from the plan', 'error itinerary_mismatch stayDayCount', {
    fieldKey: 'stayDayCount',
    triggerValue: '31',
    nearMissValue: '３０日',
  }),
  createExample('an arrival date that differs from the plan', 'error itinerary_mismatch plannedEntryDate', {
    fieldKey: 'plannedEntryDate',
    triggerValue: '2027-02-07',
    nearMissValue: '2027-2-6',
  }),
  createExample('an airport that differs from the plan', 'error itinerary_mismatch entryAirport', {
    fieldKey: 'entryAirport',
    triggerValue: 'NRT',
    nearMissValue: 'HND',
  }),
  createExample('a cousin as a visitor', 'warning kinship_too_distant visitors.hung.kinshipToInviter', {
    fieldKey: 'visitors.hung.kinshipToInviter',
    triggerValue: 'cousin',
    nearMissValue: 'uncle',
  }),
  createExample(
    'a visitor with a history to declare',
    'warning visa_declaration_made visitors.hung.hasVisaDeclaration',
    { fieldKey: 'visitors.hung.hasVisaDeclaration', triggerValue: 'yes', nearMissValue: 'no' },
  ),
  {
    name: 'an overnight with no lodging',
    expected: 'error lodging_missing itineraryConfirmed',
    trigger: changeDay2({ activity: 'custom', details: '友人を訪問', overnight: 'yes' }),
    nearMiss: changeDay2({ activity: 'custom', details: '友人を訪問', overnight: 'yes', lodging: '友人宅' }),
  },
  {
    name: 'a suggested hotel that has no name',
    expected: 'warning hotel_unnamed itineraryConfirmed',
    trigger: changeDay2({ activity: 'trip', destinationId: '草津温泉', overnight: 'yes' }),
    nearMiss: changeDay2({ activity: 'trip', destinationId: '草津温泉', overnight: 'yes', lodging: '草津旅館' }),
  },
  {
    name: 'a day trip beyond 120 km',
    expected: 'warning day_trip_too_far itineraryConfirmed',
    trigger: changeDay2({ activity: 'trip', destinationId: '草津温泉' }),
    nearMiss: changeDay2({ activity: 'trip', destinationId: '草津温泉', distanceKm: '120' }),
  },
  {
    name: 'Devanagari in a day of the plan',
    expected: 'error itinerary_unprintable itineraryConfirmed',
    trigger: changeDay2({ details: 'घुम्ने' }),
    nearMiss: changeDay2({ details: 'Thăm bạn' }),
  },
  {
    name: 'a plan made for another address',
    expected: 'warning itinerary_address_changed itineraryConfirmed',
    trigger: { sponsor: { postalCode: '5300001' } },
    nearMiss: { sponsor: { postalCode: '169-0073' } },
  },
  {
    name: 'a passport that expires during the visit',
    expected: 'error passport_expires_during_visit visitors.hung.passportExpiry',
    trigger: { applicant: { passportExpiry: '2027-03-06' } },
    nearMiss: { applicant: { passportExpiry: '2027-03-07' } },
  },
]);

function listDocCodes(changes) {
  return resolveCase(changeCase(caseInput, changes)).documentSlots.map(({ docCode }) => docCode);
}

function compareDocCodes(changes) {
  const [before, after] = [listDocCodes({}), listDocCodes(changes)];
  return {
    added: after.filter((code) => !before.includes(code)),
    removed: before.filter((code) => !after.includes(code)),
  };
}

test('a case started for a parent gets the resident as its sponsor', () => {
  assert.equal(suggestSponsor(FAMILY_VISIT, father, [father, son]), son);
});

test('a case that the resident starts for themself gets no sponsor', () => {
  assert.equal(suggestSponsor(FAMILY_VISIT, son, [son, { id: 'wife', relation: 'spouse' }]), null);
});

test('the same answers are complete when the case belongs to the resident', () => {
  const ownCase = { ...caseInput, applicant: son, sponsor: null, relatives: [father, ...caseInput.relatives] };

  assert.deepEqual(listFindings(ownCase), listFindings(caseInput));
});

test('both parents are suggested as visitors when one is picked', () => {
  assert.equal(resolveCase({ ...caseInput, answers: {} }).values.visitorIds, 'hung,hong');
});

test('a resident with no relative abroad is asked to add one', () => {
  const findings = listFindings({ ...caseInput, applicant: son, sponsor: null, relatives: [] });

  assert.ok(findings.includes('error members_required visitors'));
});

test('a single visitor needs no applicant list', () => {
  assert.deepEqual(compareDocCodes({ answers: { visitorIds: 'hung' } }).removed, [
    'visa-application:hong',
    'visa-photo:hong',
    'passport:hong',
    'applicant-list',
  ]);
});

test('visitors who pay show their own funds in place of a guarantee', () => {
  assert.deepEqual(compareDocCodes({ answers: { visitCostPayer: 'visitors' } }), {
    added: ['visitor-funds'],
    removed: ['visa-guarantee-letter', 'guarantor-funds', 'inviter-resident-record'],
  });
});

test('filing in China adds the household register and the job certificate', () => {
  assert.deepEqual(compareDocCodes({ answers: { filingCountry: 'CHN' } }).added, [
    'household-register',
    'local-residence-proof',
    'inviter-employment-certificate',
  ]);
});

test('filing in the Philippines takes PSA certificates as the proof of kinship', () => {
  assert.deepEqual(compareDocCodes({ answers: { filingCountry: 'PHL' } }), {
    added: ['psa-certificates', 'late-registration-proof'],
    removed: ['kinship-certificate'],
  });
});

test('a Japanese inviter gives a family register in place of a card and passport', () => {
  assert.deepEqual(compareDocCodes({ sponsor: { nationality: 'JPN' } }), {
    added: ['family-register'],
    removed: ['inviter-residence-card:copy', 'inviter-passport:copy'],
  });
});
