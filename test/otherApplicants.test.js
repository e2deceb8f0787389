import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { getPrintedValue } from '@sorotta/domain/fields/formatValue.js';
import { changeCase, listFindings, loadScenario, removeDocument } from './support/scenarios.js';

const { caseInput: student } = await loadScenario('renewal-student');
const { caseInput: spouse } = await loadScenario('change-spouse');

const temporaryVisitor = changeCase(removeDocument(spouse, 'residence-card'), {
  applicant: { status: 'temporaryVisitor', periodOfStay: 'days90', cardNumber: '' },
  answers: { desiredPeriod: '12', isAddressOnCard: '' },
});

test('a temporary visitor with no residence card gets a warning and no error', () => {
  assert.deepEqual(listFindings(temporaryVisitor), ['warning change_from_temporary_visitor status']);
});

test('a temporary visitor’s period of stay prints in days', () => {
  assert.equal(getPrintedValue(resolveCase(temporaryVisitor), 'periodOfStay'), '90日');
});

test('a student of 17 with no parent in Japan files alone', () => {
  assert.deepEqual(listFindings(changeCase(student, { applicant: { birthDate: '2009-10-01' } })), []);
});

test('a one-word name is complete', () => {
  assert.deepEqual(listFindings(changeCase(student, { applicant: { familyName: 'Suharto', givenName: '' } })), []);
});
