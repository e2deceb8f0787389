import assert from 'node:assert/strict';
import { test } from 'node:test';
import { omitStaleFigures } from '@sorotta/domain/cases/omitStaleFigures.js';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { PROCEDURES } from '@sorotta/domain/procedures/index.js';
import { changeCase, listFindings, loadScenario, toCaseRecord } from './support/scenarios.js';

const { caseInput: engineer } = await loadScenario('renewal-engineer');
const { caseInput: spouse } = await loadScenario('renewal-dependent');
const { caseInput: child } = await loadScenario('renewal-dependent-child');
const { caseInput: newlywed } = await loadScenario('change-spouse');
const { caseInput: student } = await loadScenario('renewal-student');

const lastYearsCase = { ...toCaseRecord(engineer, 'filed'), createdAt: '2026-01-10T01:00:00Z' };

/** Resolves `caseInput` with only `answers` stored, after the cases in `earlierInputs`. */
function resolveValues(caseInput, answers, earlierInputs = []) {
  const otherCases = earlierInputs.map((input) => toCaseRecord(input, 'decided'));
  return resolveCase({ ...caseInput, answers, otherCases }).values;
}

test('another employer’s name withdraws the previous employer’s details', () => {
  const values = resolveValues(engineer, { employerName: '株式会社あおぞら' }, [engineer]);

  assert.deepEqual(
    ['employerAddress', 'employerCorporateNumber', 'employerCapital', 'salary'].filter((key) => key in values),
    [],
  );
  assert.equal(values.lastSchoolName, engineer.answers.lastSchoolName);
});

test('the same employer’s name in other spacing keeps its details', () => {
  const values = resolveValues(engineer, { employerName: '株式会社　みなと技研' }, [engineer]);

  assert.equal(values.employerAddress, engineer.answers.employerAddress);
});

test('a later case’s new employer does not inherit an earlier case’s details', () => {
  const values = resolveValues(spouse, {}, [engineer, { ...engineer, answers: { employerName: '株式会社あおぞら' } }]);

  assert.deepEqual(
    [values['sponsor.employerName'], values['sponsor.employerAddress']],
    ['株式会社あおぞら', undefined],
  );
});

test('a sponsor who reported leaving a job is not pre-filled as working there', () => {
  const values = resolveValues(spouse, {}, [engineer, { ...engineer, answers: { jobChangeType: 'left' } }]);

  assert.deepEqual([values['sponsor.isWorking'], values['relatives.an.affiliationName']], [undefined, undefined]);
});

test('a school in the relatives table does not become that relative’s employer', () => {
  const earlierInput = changeCase(engineer, { answers: { 'relatives.mai.affiliationName': 'さくら日本語学校' } });

  const values = resolveValues({ ...spouse, procedureCode: 'change-engineer' }, {}, [earlierInput]);

  assert.equal(values.employerName, undefined);
});

test('a student’s school pre-fills their row in a relative’s table', () => {
  const values = resolveValues({ ...engineer, relatives: [student.applicant] }, {}, [student]);

  assert.equal(values[`relatives.${student.applicant.id}.affiliationName`], student.answers.schoolName);
});

test('naming the other parent as representative suggests that parent’s details', () => {
  const values = resolveValues(child, { representativeName: 'Trần Thị Mai' });

  assert.deepEqual([values.representativeKinship, values.representativePhone], ['mother', '08023456789']);
});

test('a representative from outside the family gets no parent’s details', () => {
  assert.equal(resolveValues(child, { representativeName: '田中 誠' }).representativeKinship, undefined);
});

test('a student who changes school is not suggested to stay at the present one', () => {
  assert.equal(resolveValues(student, { hasChangedOrganization: 'yes' }).reason, undefined);
});

test('a guarantor other than the spouse gets none of the spouse’s details', () => {
  const values = resolveValues(newlywed, { guarantorName: '田中 誠' });

  assert.deepEqual(
    Object.keys(values).filter((key) => key.startsWith('guarantor')),
    ['guarantorName'],
  );
});

test('a student is not suggested to have no job where part-time work counts', () => {
  assert.equal(resolveValues(changeCase(newlywed, { applicant: { status: 'student' } }), {}).isWorking, undefined);
});

test('a tax certificate brings its answers into the case that reuses it', () => {
  const certificate = engineer.documents.find(({ docCode }) => docCode === 'tax-certificates');
  const documents = [{ ...certificate, docCode: 'sponsor-tax-certificates' }];

  const values = resolveValues({ ...spouse, documents }, {}, [engineer]);

  assert.equal(values['documents.sponsor-tax-certificates.taxYear'], '2026');
});

test('a marriage date suggests married before the spouse is in Family', async () => {
  const { caseInput } = await loadScenario('permanent-spouse');

  const values = resolveValues({ ...caseInput, sponsor: null, relatives: [] }, { marriageDate: '2020-02-29' });

  assert.equal(values.maritalStatus, 'married');
});

test('last year’s case pre-fills the employer, but not pay or staff numbers', () => {
  const { values } = resolveCase({ ...engineer, answers: {}, otherCases: [lastYearsCase] });

  assert.deepEqual(
    [values.employerName, values.salary, values.employerEmployeeCount],
    [engineer.answers.employerName, undefined, undefined],
  );
});

test('a case of the same season pre-fills the sponsor’s income', () => {
  const otherCases = [{ ...toCaseRecord(spouse), createdAt: '2026-10-01T01:00:00Z' }];

  const { values } = resolveCase({ ...child, answers: {}, otherCases });

  assert.equal(values['sponsor.annualIncome'], spouse.answers['sponsor.annualIncome']);
});

test('a pay rise does not contradict last year’s case', () => {
  const caseInput = changeCase(engineer, { answers: { salary: '400000' }, otherCases: [lastYearsCase] });

  assert.deepEqual(listFindings(caseInput), []);
});

test('only the figures about past events outlive their season', () => {
  const figureKeys = PROCEDURES.flatMap(({ sections }) => sections.flatMap(({ fields }) => fields))
    .filter(({ isCaseSpecific }) => !isCaseSpecific)
    .flatMap((field) => field.columns ?? field)
    .filter(({ type, isCaseSpecific }) => ['yen', 'integer'].includes(type) && !isCaseSpecific)
    .map(({ key }) => key);
  const caseRecord = { ...lastYearsCase, answers: Object.fromEntries(figureKeys.map((key) => [key, '1'])) };

  const { answers } = omitStaleFigures(caseRecord, engineer.today);

  assert.deepEqual(Object.keys(answers).sort(), ['foreignFeeAmount', 'weddingGuestCount']);
});

test('only a child under school age is pre-filled as a preschooler', () => {
  const getOccupation = (birthDate) =>
    resolveCase({ ...child, applicant: { ...child.applicant, occupation: undefined, birthDate } }).values.occupation;

  assert.deepEqual(['2024-11-20', '2020-11-20'].map(getOccupation), ['preschooler', undefined]);
});
