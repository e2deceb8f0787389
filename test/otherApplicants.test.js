import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { getPrintedValue } from '@sorotta/domain/fields/formatValue.js';
import { readEntryLines } from './support/manifestEntries.js';
import { changeCase, listFindings, loadScenario, removeDocument } from './support/scenarios.js';

const { caseInput: student } = await loadScenario('renewal-student');
const { caseInput: spouse } = await loadScenario('change-spouse');
const { caseInput: visit } = await loadScenario('family-visit');

const hostedVisit = {
  ...visit,
  applicant: visit.sponsor,
  sponsor: null,
  relatives: [visit.applicant, ...visit.relatives],
  answers: { ...visit.answers, visitorIds: 'hung,hong' },
};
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

test('the checklist of a visit that belongs to the host names the visitors as applicants', async () => {
  assert.ok((await readEntryLines(hostedVisit, 'checklist')).includes('NGUYEN VAN HUNG、DANG THI HONG'));
});

test('the kinship certificate of a visit that belongs to the host links a visitor to the host', () => {
  const keyPrefix = 'documents.kinship-certificate.';

  const { values } = resolveCase(changeCase(hostedVisit, { answers: { [`${keyPrefix}certificateType`]: 'kinship' } }));

  assert.deepEqual(
    ['subjectName', 'relativeName', 'relativeKinship'].map((key) => values[keyPrefix + key]),
    ['NGUYEN VAN HUNG', 'NGUYEN VAN AN', 'child'],
  );
});
