import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { freezeCase } from '@sorotta/domain/cases/freezeCase.js';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { checkCase } from '@sorotta/domain/check/checkCase.js';
import { describeFinding } from '@sorotta/domain/check/describeFinding.js';
import { getCaseProgress } from '@sorotta/domain/check/getCaseProgress.js';
import { getPrintedValue } from '@sorotta/domain/fields/formatValue.js';
import { createRowId, getRows } from '@sorotta/domain/fields/rows.js';
import { changeCase, loadScenario, removeDocument, toCaseRecord } from './support/scenarios.js';

const { caseInput } = await loadScenario('renewal-engineer');
const nextRenewal = { ...caseInput, answers: {}, otherCases: [toCaseRecord(caseInput, 'decided')] };

const resolveChangedCase = (baseInput, changes) => resolveCase(changeCase(baseInput, changes));

function measureProgress(input) {
  const resolvedCase = resolveCase(input);
  return getCaseProgress(resolvedCase, checkCase(resolvedCase));
}

describe('conditions', () => {
  test('a hidden answer is not printed', () => {
    assert.equal(getPrintedValue(resolveChangedCase(caseInput, { answers: { hasJobTitle: 'no' } }), 'jobTitle'), '');
  });

  test('an unanswered question prints nothing, not 無', () => {
    assert.equal(
      getPrintedValue(resolveChangedCase(caseInput, { answers: { hasCriminalRecord: '' } }), 'hasCriminalRecord'),
      '',
    );
  });

  test('a choice prints in Japanese', () => {
    assert.equal(getPrintedValue(resolveCase(caseInput), 'occupation'), '会社員');
  });

  test('a dispatched worker is asked about the host', () => {
    assert.ok(resolveChangedCase(caseInput, { answers: { employmentType: 'dispatched' } }).fields.has('hostName'));
  });

  test('an employer who fills in its sheets replaces them with a required document', () => {
    const { documentSlots, fields } = resolveChangedCase(caseInput, { answers: { isEmployerFilling: 'yes' } });

    assert.equal(fields.has('salary'), false);
    assert.equal(documentSlots[0].sheetIds.length, 2);
    assert.ok(documentSlots.find(({ docCode }) => docCode === 'employer-sheets').isRequired);
  });
});

describe('pre-filling', () => {
  test('the next renewal takes a fact from the last one, flagged', () => {
    const { value, source } = resolveCase(nextRenewal).fields.get('employerName');

    assert.deepEqual({ value, source }, { value: '株式会社みなと技研', source: 'otherCase' });
  });

  test('a declaration is asked afresh', () => {
    assert.equal(resolveCase(nextRenewal).values.hasCriminalRecord, undefined);
  });

  test('a cleared answer stays blank', () => {
    assert.equal(resolveChangedCase(nextRenewal, { answers: { employerBranch: '' } }).values.employerBranch, undefined);
  });

  test('clearing every cell deletes a pre-filled row', () => {
    const answers = {
      'workHistory.001.companyName': '',
      'workHistory.001.startMonth': '',
      'workHistory.001.endMonth': '',
    };

    assert.deepEqual(
      getRows(resolveChangedCase(nextRenewal, { answers }), 'workHistory').map((row) => row.id),
      ['002'],
    );
  });

  test('a new row sorts after the existing rows', () => {
    assert.equal(createRowId(['001', '009-z'], 'a'), '010-a');
  });

  test('the relatives table leaves out family abroad', () => {
    const relatives = [caseInput.relatives[0], { ...caseInput.relatives[1], livesAbroad: 'yes' }];

    assert.deepEqual(
      getRows(resolveChangedCase(caseInput, { relatives }), 'relatives').map((row) => row.values.kinshipToApplicant),
      ['wife'],
    );
  });
});

describe('freezeCase', () => {
  test('keeps pre-filled answers without the other cases', () => {
    const frozenInput = freezeCase(resolveCase(nextRenewal));

    assert.equal(frozenInput.answers.employerName, '株式会社みなと技研');
    assert.equal(frozenInput.otherCases, undefined);
  });

  test('drops a hidden answer', () => {
    const frozenInput = freezeCase(
      resolveChangedCase(caseInput, { answers: { criminalRecordDetails: 'typed by mistake' } }),
    );

    assert.equal(frozenInput.answers.criminalRecordDetails, undefined);
  });

  test('drops a relative’s details that the form does not ask for', () => {
    assert.equal(freezeCase(resolveCase(caseInput)).relatives[0].passportNumber, undefined);
  });
});

describe('getCaseProgress', () => {
  test('is 100% for a case with no errors', () => {
    assert.equal(measureProgress(caseInput).percent, 100);
  });

  test('is 50% with every answer and no document', () => {
    assert.equal(measureProgress({ ...caseInput, documents: [] }).percent, 50);
  });

  test('points to an open answer before a missing document', () => {
    const input = removeDocument(changeCase(caseInput, { answers: { salary: '' } }), 'passport');

    assert.equal(measureProgress(input).nextFinding.fieldKey, 'salary');
  });

  test('does not count a document with an open question as done', () => {
    const { documents } = measureProgress(
      changeCase(caseInput, { answers: { 'documents.passport.isNameIdentical': '' } }),
    );

    assert.deepEqual(documents, { doneCount: 5, totalCount: 6, isComplete: false });
  });
});

test('a finding about a relative names the section and the person', () => {
  const resolvedCase = resolveChangedCase(caseInput, {
    language: 'en',
    relatives: [{ ...caseInput.relatives[0], cardNumber: 'EF1' }],
  });

  const { location } = describeFinding(checkCase(resolvedCase).errors[0], resolvedCase);

  assert.equal(location, 'Family in Japan · Trần Thị Mai');
});

test('a rule with nothing to examine is not listed as passed', () => {
  const { passedRules } = checkCase(resolveCase(removeDocument(caseInput, 'tax-certificates')));

  assert.equal(
    passedRules.some(({ code }) => code === 'certificate_age'),
    false,
  );
});
