import assert from 'node:assert/strict';
import { test } from 'node:test';

import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { COSTS_SECTION } from '@sorotta/domain/procedures/visit/costsSection.js';

import { changeCase, listFindings, loadScenario } from './support/scenarios.js';

const { caseInput } = await loadScenario('family-visit-separate-guarantor');
const { applicant: wife } = caseInput;
const [husband, father, mother] = caseInput.relatives;
const brother = { ...husband, id: 'hari', relation: 'other', kinship: 'siblingInLaw', givenName: 'Hari' };

const resolveChangedCase = (changes) => resolveCase(changeCase(caseInput, changes));
const changeHusband = (properties) => ({ relatives: [{ ...husband, ...properties }, father, mother] });

function listOptionValues(fieldKey, changes) {
  return resolveChangedCase(changes)
    .fields.get(fieldKey)
    .options.map(({ value }) => value);
}

function listDocCodes(member, changes = {}) {
  return resolveChangedCase(changes)
    .documentSlots.filter(({ memberId }) => memberId === member.id)
    .map(({ template }) => template.code);
}

test('the inviter is the guarantor while the payer is unanswered', () => {
  const { values } = resolveCase({ ...caseInput, answers: {} });

  assert.equal(values.visitCostPayer, 'inviter');
  assert.equal(values.guarantorMemberId, undefined);
});

test('suggests the inviter’s spouse as a separate guarantor', () => {
  assert.equal(resolveChangedCase({ relatives: [brother, ...caseInput.relatives] }).values.guarantorMemberId, 'ram');
});

test('offers no minor or temporary visitor as the guarantor', () => {
  const child = { ...husband, id: 'child', relation: 'child', birthDate: '2015-01-01' };
  const relatives = [...caseInput.relatives, child, { ...brother, status: 'temporaryVisitor' }];

  assert.deepEqual(listOptionValues('guarantorMemberId', { relatives }), ['ram']);
});

test('does not offer a guarantor whose status is blank as a visitor', () => {
  assert.deepEqual(listOptionValues('visitorIds', changeHusband({ status: undefined })), ['dil', 'maya']);
});

test('asks for a person to be added when nobody can be the guarantor', () => {
  const changes = {
    applicant: { relation: 'self' },
    relatives: [
      { ...father, kinship: 'father' },
      { ...mother, kinship: 'mother' },
    ],
  };

  assert.deepEqual(listFindings(changeCase(caseInput, changes)), ['error members_required guarantors']);
});

test('the same answers are complete when the case belongs to a visitor', () => {
  assert.deepEqual(listFindings({ ...caseInput, applicant: father, sponsor: wife, relatives: [husband, mother] }), []);
});

test('a Japanese guarantor gives no card or passport', () => {
  assert.deepEqual(listDocCodes(husband, changeHusband({ nationality: 'JPN' })), [
    'guarantor-letter',
    'guarantor-income',
    'guarantor-resident-record',
  ]);
});

test('one guarantor’s files do not count for another', () => {
  const changes = { relatives: [...caseInput.relatives, brother], answers: { guarantorMemberId: 'hari' } };

  assert.deepEqual(
    listFindings(changeCase(caseInput, changes)).filter((finding) => finding.includes('document_missing')),
    [
      'error document_missing guarantor-income:hari',
      'error document_missing guarantor-resident-record:hari',
      'error document_missing guarantor-residence-card:hari',
      'error document_missing guarantor-passport:hari',
    ],
  );
});

test('a stored guarantor has no documents once the inviter pays', () => {
  assert.deepEqual(listDocCodes(husband, { answers: { guarantorMemberId: 'ram', visitCostPayer: 'inviter' } }), []);
});

test('reports the guarantor’s expired income certificate', () => {
  const documentChanges = { 'guarantor-income:ram': { issuedOn: '2026-09-01' } };

  assert.deepEqual(listFindings(changeCase(caseInput, { documentChanges })), [
    'error certificate_expired guarantor-income:ram',
  ]);
});

test('compares the photo of the guarantor’s card with the guarantor', () => {
  const readFields = { fullName: 'THAPA RAM BAHADUR', birthDate: '1991-03-02' };
  const documentChanges = { 'guarantor-residence-card:ram': { readFields } };

  assert.deepEqual(listFindings(changeCase(caseInput, { documentChanges })), [
    'warning photo_read_mismatch guarantors.ram.birthDate',
  ]);
});

test('shows the note about having no job only when that person is the guarantor', () => {
  const hasNote = (visitCostPayer) =>
    COSTS_SECTION.getNote(resolveChangedCase({ answers: { visitCostPayer } })) !== null;

  assert.deepEqual(['inviter', 'separateGuarantor', 'visitors'].filter(hasNote), ['inviter']);
});
