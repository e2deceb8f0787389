import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { buildManifest } from '@sorotta/filing-set/archive/buildManifest.js';
import { listSheetVColumns } from '@sorotta/filing-set/csv/sheetVColumns.js';
import { createAnswerReader } from '@sorotta/filing-set/layout/createAnswerReader.js';
import { loadScenario, resolveScenario, toCaseRecord } from './support/scenarios.js';

const listDocCodes = ({ documentSlots }) => documentSlots.map(({ docCode }) => docCode);

describe('change to engineer', () => {
  test('replaces the second checklist with one statement under the student shortcut', async () => {
    const resolvedCase = await resolveScenario('change-engineer', {
      answers: { educationLevel: 'bachelor', studentShortcut: 'japaneseUniversity' },
    });

    assert.deepEqual(
      listDocCodes(resolvedCase).filter((docCode) => /proof|statement|contract|declaration|company/.test(docCode)),
      ['omission-statement'],
    );
  });

  for (const { name, changes } of [
    { name: 'a dispatched worker', changes: { answers: { employmentType: 'dispatched' } } },
    { name: 'a dependent', changes: { applicant: { status: 'dependent' } } },
  ]) {
    test(`ignores the student shortcut for ${name}`, async () => {
      const resolvedCase = await resolveScenario('change-engineer', {
        ...changes,
        answers: { ...changes.answers, studentShortcut: 'japaneseUniversity' },
      });

      assert.ok(listDocCodes(resolvedCase).includes('financial-statements'));
    });
  }
});

describe('change to highly skilled professional', () => {
  test('shows the running total under the questions', async () => {
    const resolvedCase = await resolveScenario('change-highly-skilled', { answers: { pointsJapaneseLevel: '' } });
    const { section } = resolvedCase.sections.find((resolvedSection) => resolvedSection.section.key === 'points');

    assert.match(section.getNote(resolvedCase).en, /^60 points on .* The threshold is 70\.\n\+10 Degree\n/);
  });

  test('suggests the degree from an earlier renewal, but no income from monthly pay', async () => {
    const { caseInput } = await loadScenario('renewal-engineer');

    const { values } = resolveCase({
      ...caseInput,
      procedureCode: 'change-highly-skilled',
      answers: {},
      otherCases: [toCaseRecord(caseInput)],
    });

    assert.deepEqual(
      [values.desiredStatus, values.pointsDegree, values.pointsIncome],
      ['highlySkilled1b', 'bachelor', undefined],
    );
  });
});

describe('change to job hunting', () => {
  test('words the purpose from the answers', async () => {
    const { values } = await resolveScenario('change-job-hunting', {
      answers: { graduationDate: '2027-03-20', livingCostSources: 'savings' },
    });

    assert.equal(
      values.purposeOfStay,
      '2027年3月20日になにわ国際大学を卒業する見込みであり、引き続き日本で就職活動を行う。滞在費は、本人の預貯金により支弁する。',
    );
  });
});

describe('specified skilled worker', () => {
  test('orders the numbered documents as the agency does, within each owner', async () => {
    const expected = [
      'health-check',
      'tax-payment-certificate',
      'tax-assessment-certificate',
      'withholding-slip',
      'bilateral-procedure-proof',
      'agency-checklist',
      'employer-sheets',
      'pay-statement',
      'specified-skilled-contract',
      'employment-conditions',
      'hiring-statement',
      'support-plan',
      'support-contract-statement',
    ];

    const entryIds = buildManifest(await resolveScenario('change-specified-skilled')).map(({ id }) => id);

    assert.deepEqual(
      entryIds.filter((id) => expected.includes(id)),
      expected,
    );
  });

  test('asks grade 2 about skill transfer instead of Japanese and the total stay', async () => {
    const { fields } = await resolveScenario('renewal-specified-skilled', {
      applicant: { status: 'specifiedSkilled2' },
    });

    assert.deepEqual(
      ['languageProof', 'totalStayYears', 'willTransferSkills'].filter((fieldKey) => fields.has(fieldKey)),
      ['willTransferSkills'],
    );
  });

  test('does not carry a grade 1 proof over to a change to grade 2', async () => {
    const { caseInput } = await loadScenario('change-specified-skilled');

    const { values } = resolveCase({
      ...caseInput,
      answers: { desiredStatus: 'specifiedSkilled2' },
      otherCases: [toCaseRecord(caseInput)],
    });

    assert.equal(values.skillProof, undefined);
  });

  test('writes each Japanese test and its country to the CSV', async () => {
    const answers = createAnswerReader({ resolvedCase: await resolveScenario('renewal-specified-skilled') });

    const cells = listSheetVColumns()
      .filter(({ header }) => /^日本語能力\s(合格|受験地)/.test(header))
      .map(({ getValue }) => getValue(answers));

    assert.deepEqual(cells.filter(Boolean), [
      '介護日本語評価試験 Nursing care japanese language evaluation test',
      'インドネシア Indonesia',
      '日本語能力試験 Japanese language proficiency test',
      '日本 Japan',
    ]);
  });
});
