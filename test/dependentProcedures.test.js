import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { checkCase } from '@sorotta/domain/check/checkCase.js';

import { changeCase, loadScenario, removeDocument, toCaseRecord } from './support/scenarios.js';

const loadInput = async (scenarioName) => (await loadScenario(scenarioName)).caseInput;

const engineerInput = await loadInput('renewal-engineer');
const spouseInput = await loadInput('renewal-dependent');
const coeInput = await loadInput('sponsor-dependent');
const newbornInput = await loadInput('sponsor-newborn');
const studentInput = await loadInput('renewal-student');

/** Resolves `caseInput` as a new case, with no answer or document of its own. */
function resolveNewCase(caseInput, earlierInputs = []) {
  return resolveCase({
    ...caseInput,
    answers: {},
    documents: [],
    otherCases: earlierInputs.map((input) => toCaseRecord(input)),
  });
}

const hasDocument = (caseInput, docCode) =>
  resolveCase(caseInput).documentSlots.some((slot) => slot.docCode === docCode);

/** Toggles always have a value, so they are not counted. A fact that stands in two sections counts once. */
function measurePrefill({ sections }) {
  const requiredFields = sections
    .filter(({ section }) => (section.screen ?? 'form') === 'form')
    .flatMap(({ fields }) => fields)
    .filter(({ isRequired, field }) => isRequired && field.type !== 'toggle');
  const questions = [...new Map(requiredFields.map((field) => [`${field.memberId} ${field.factKey}`, field])).values()];
  const blankKeys = questions.filter(({ value }) => value === undefined).map(({ fieldKey }) => fieldKey);
  const filledCount = questions.length - blankKeys.length;
  return { ratio: filledCount / questions.length, summary: `${filledCount} of ${questions.length}`, blankKeys };
}

describe('pre-fill after the engineer’s renewal', () => {
  test('answers at least 80% of the spouse’s required questions', (t) => {
    const { ratio, summary } = measurePrefill(resolveNewCase(spouseInput, [engineerInput]));

    t.diagnostic(`${summary}; from Family alone, ${measurePrefill(resolveNewCase(spouseInput)).summary}`);
    assert.ok(ratio >= 0.8, summary);
  });

  test('leaves only her declarations and the marriage registration', () => {
    const { blankKeys } = measurePrefill(resolveNewCase(spouseInput, [engineerInput]));

    assert.deepEqual(blankKeys, [
      'hasCriminalRecord',
      'marriageRegisteredIn',
      'hasPartTimeJob',
      'isAddressOnCard',
      'hasArrears',
      'isBasisContinuing',
    ]);
  });

  test('takes the sponsor’s income from his tax certificate', () => {
    assert.equal(resolveNewCase(spouseInput, [engineerInput]).values['sponsor.annualIncome'], '4920000');
  });

  test('suggests no income once a newer tax year exists', () => {
    const { values } = resolveNewCase({ ...spouseInput, today: '2027-07-01' }, [engineerInput]);

    assert.equal(values['sponsor.annualIncome'], undefined);
  });
});

describe('facts that are asked once', () => {
  test('the marriage registration reaches the other spouse', () => {
    const { values } = resolveNewCase(
      { ...spouseInput, applicant: spouseInput.sponsor, sponsor: spouseInput.applicant },
      [spouseInput],
    );

    assert.equal(values.marriageForeignDate, '2021-12-18');
  });

  test('the marriage registration reaches the newborn’s questionnaire', () => {
    assert.equal(resolveNewCase(newbornInput, [spouseInput]).values.parentsMarriageDate, '2021-12-18');
  });

  test('the sponsor’s stated relationship reaches the table of relatives', () => {
    const { values } = resolveCase(changeCase(coeInput, { answers: { 'sponsor.kinshipToApplicant': 'father' } }));

    assert.equal(values['relatives.ram.kinshipToApplicant'], 'father');
  });

  test('the sponsor’s employer reaches the table of relatives', () => {
    assert.equal(
      resolveCase(coeInput).values['relatives.ram.affiliationName'],
      coeInput.answers['sponsor.employerName'],
    );
  });
});

describe('part-time permission', () => {
  for (const caseInput of [spouseInput, studentInput]) {
    test(`is off in a new ${caseInput.procedureCode}, even if it was on last time`, () => {
      const newInput = { ...caseInput, answers: {}, otherCases: [toCaseRecord(caseInput, 'decided')] };

      assert.equal(hasDocument(newInput, 'part-time-application'), false);
    });

    test(`adds its application to ${caseInput.procedureCode} when on`, () => {
      assert.equal(
        hasDocument({ ...caseInput, answers: { isPartTimePermissionRequested: 'yes' } }, 'part-time-application'),
        true,
      );
    });
  }
});

describe('certificate of eligibility', () => {
  const examples = [
    { nationality: 'NPL', today: '2025-06-22', isExpected: false },
    { nationality: 'NPL', today: '2025-06-23', isExpected: true },
    { nationality: 'VNM', today: '2025-08-31', isExpected: false },
    { nationality: 'VNM', today: '2025-09-01', isExpected: true },
    { nationality: 'CHN', today: '2027-01-08', isExpected: false },
  ];
  for (const { nationality, today, isExpected } of examples) {
    test(`${isExpected ? 'lists' : 'omits'} the TB certificate for ${nationality} on ${today}`, () => {
      assert.equal(
        hasDocument(changeCase(coeInput, { applicant: { nationality }, today }), 'tb-certificate'),
        isExpected,
      );
    });
  }

  test('omits the TB certificate for a national who lives in an unscreened country', () => {
    assert.equal(
      hasDocument(changeCase(coeInput, { answers: { livesInUnscreenedCountry: 'yes' } }), 'tb-certificate'),
      false,
    );
  });

  test('rejects a planned entry in the past', () => {
    const { errors } = checkCase(resolveCase(changeCase(coeInput, { answers: { plannedEntryDate: '2027-01-07' } })));

    assert.deepEqual(
      errors.map(({ fieldKey }) => fieldKey),
      ['plannedEntryDate'],
    );
  });
});

test('a newborn can file without a passport', () => {
  const caseInput = changeCase(removeDocument(newbornInput, 'passport'), {
    applicant: { passportNumber: undefined, passportExpiry: undefined },
    answers: { 'documents.passport.isUnavailable': 'yes', 'documents.passport.unavailableCause': 'requested' },
  });

  assert.deepEqual(checkCase(resolveCase(caseInput)).errors, []);
});
