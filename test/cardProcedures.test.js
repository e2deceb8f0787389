import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { findRenewalProcedure, PROCEDURES } from '@sorotta/domain/procedures/index.js';
import { changeCase, listFindings, loadScenario, removeDocument, toCaseRecord } from './support/scenarios.js';

const { caseInput: jobChange } = await loadScenario('card-job-change');
const { caseInput: renewal } = await loadScenario('renewal-engineer');
const { caseInput: reissue } = await loadScenario('card-reissue');

for (const [jobChangeType, expectedSheetId] of [
  ['left', 'notification-contract-ended'],
  ['started', 'notification-new-contract'],
  ['both', 'notification-job-change'],
]) {
  test(`jobChangeType "${jobChangeType}" selects ${expectedSheetId}`, () => {
    const [form] = resolveCase(changeCase(jobChange, { answers: { jobChangeType } })).documentSlots;

    assert.deepEqual(form.sheetIds, [expectedSheetId]);
  });
}

test('the employer of an earlier renewal pre-fills the previous employer, not the new one', () => {
  const { values } = resolveCase({
    ...jobChange,
    answers: { jobChangeType: 'both' },
    otherCases: [toCaseRecord(renewal)],
  });

  assert.equal(values.previousEmployerName, renewal.answers.employerName);
  assert.equal(values.employerName, undefined);
});

test('a case that already names the new employer does not pre-fill the previous one', () => {
  const answers = { jobChangeType: 'both', employerName: renewal.answers.employerName };

  const { values } = resolveCase({ ...jobChange, answers, otherCases: [toCaseRecord(renewal)] });

  assert.equal(values.previousEmployerName, undefined);
});

test('a notice of leaving pre-fills the previous employer of the next notice', async () => {
  const { caseInput } = await loadScenario('card-job-change-left');

  const { values } = resolveCase({
    ...caseInput,
    answers: { jobChangeType: 'started' },
    otherCases: [toCaseRecord(caseInput)],
  });

  assert.equal(values.previousEmployerName, caseInput.answers.previousEmployerName);
});

test('the renewal after a job change takes the new employer and no fact of the previous job', () => {
  const otherCases = [toCaseRecord(renewal), toCaseRecord(jobChange)];

  const { values } = resolveCase({ ...renewal, answers: {}, otherCases });

  assert.equal(values.employerName, jobChange.answers.employerName);
  assert.deepEqual(
    ['employerCapital', 'employerBranch', 'salary', 'jobType'].filter((key) => key in values),
    [],
  );
});

test('a reissue needs neither the lost card nor its number', () => {
  assert.deepEqual(listFindings(changeCase(reissue, { applicant: { cardNumber: '' } })), []);
});

test('a reissue with no police report number needs proof of the loss', () => {
  const caseInput = changeCase(removeDocument(reissue, 'loss-proof'), { answers: { policeReportNumber: '' } });

  assert.deepEqual(listFindings(caseInput), ['error document_missing loss-proof']);
});

test('a permanent resident’s reminder opens the card validity renewal', () => {
  assert.equal(findRenewalProcedure('permanentResident').code, 'card-validity-renewal');
});

test('no card procedure offers a résumé', () => {
  const templates = PROCEDURES.filter(({ isCardProcedure }) => isCardProcedure).flatMap(({ documents }) => documents);

  assert.deepEqual(
    templates.filter(({ letterType }) => letterType === 'resume'),
    [],
  );
});
