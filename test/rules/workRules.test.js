import { createAnswerExample, registerRuleExamples } from '../support/ruleExamples.js';
import { loadScenario } from '../support/scenarios.js';

const setAnswers = (answers, today) => ({ answers, ...(today && { today }) });
const endDispatch = (dispatchEndDate, today) => setAnswers({ employmentType: 'dispatched', dispatchEndDate }, today);

await registerRuleExamples('renewal-skilled-labor', [
  {
    name: 'more foreign employees than employees',
    expected: 'error employee_count_exceeds_total employerForeignEmployeeCount',
    trigger: setAnswers({ employerForeignEmployeeCount: '10' }),
    nearMiss: setAnswers({ employerForeignEmployeeCount: '7' }),
  },
  {
    name: 'more interns than foreign employees',
    expected: 'error employee_count_exceeds_total employerInternCount',
    trigger: setAnswers({ employerInternCount: '6' }),
    nearMiss: setAnswers({ employerInternCount: '5' }),
  },
  {
    name: 'a dispatch that ended on a leap day',
    expected: 'warning dispatch_ended dispatchEndDate',
    trigger: endDispatch('2028-02-29', '2028-03-01'),
    nearMiss: endDispatch('2028-02-29', '2028-02-29'),
  },
]);

await registerRuleExamples('change-engineer', [
  {
    name: 'a student whose job starts by the filing date',
    expected: 'warning work_starts_before_grant employmentStartDate',
    trigger: setAnswers({ employmentStartDate: '2028-02-29' }, '2028-02-29'),
    nearMiss: setAnswers({ employmentStartDate: '2028-03-01' }, '2028-02-29'),
  },
  {
    name: 'an April start filed after January',
    expected: 'warning april_start_filed_late employmentStartDate',
    trigger: { today: '2027-02-01' },
    nearMiss: { today: '2027-01-31' },
  },
  {
    name: 'a March graduate filing after January',
    expected: 'warning april_start_filed_late graduationDate',
    trigger: setAnswers({ employmentStartTiming: 'afterGraduation' }, '2027-02-01'),
    nearMiss: setAnswers({ employmentStartTiming: 'afterGraduation', graduationDate: '2027-09-20' }, '2027-02-01'),
  },
]);

// The scenario scores 75: degree 10, experience 20, income 15, age 10, qualifications 5 and Japanese 15.
const { caseInput: highlySkilledInput } = await loadScenario('change-highly-skilled');

function omitEvidence(itemCodes, answers) {
  const docCodes = itemCodes.map((code) => `points-evidence:${code}`);
  return { answers, documents: highlySkilledInput.documents.filter(({ docCode }) => !docCodes.includes(docCode)) };
}

await registerRuleExamples('change-highly-skilled', [
  {
    name: 'a total under 70 points',
    expected: 'warning points_below_threshold pointsDegree',
    trigger: setAnswers({ pointsQualificationCount: '0', pointsJapaneseLevel: 'n2' }),
    nearMiss: setAnswers({ pointsQualificationCount: '0' }),
  },
  {
    name: 'points lost to a birthday by the filing date',
    expected: 'warning points_below_threshold pointsDegree',
    trigger: { applicant: { birthDate: '1992-02-29' }, answers: { filingDate: '2027-03-01' } },
    nearMiss: { applicant: { birthDate: '1992-02-29' }, answers: { filingDate: '2027-02-28' } },
  },
  {
    name: 'a specialist’s income under 3 million yen',
    expected: 'warning points_income_too_low pointsIncome',
    trigger: setAnswers({ pointsIncome: '2999999' }),
    nearMiss: setAnswers({ pointsIncome: '300万円' }),
  },
  {
    name: 'missing evidence for an indispensable item',
    expected: 'error document_missing points-evidence:degree',
    trigger: omitEvidence(['degree']),
    nearMiss: omitEvidence(['qualifications']),
  },
  {
    name: 'evidence for fewer than 70 of 80 points',
    expected: 'error points_evidence_insufficient points-evidence:degree',
    trigger: omitEvidence(['degree', 'qualifications'], { pointsIncome: '6000000' }),
    nearMiss: omitEvidence(['degree'], { pointsIncome: '6000000' }),
  },
]);

const setTaxYears = (paymentYear, assessmentYear, incomeYear) =>
  setAnswers({
    'documents.tax-payment-certificate.certificateYear': paymentYear,
    'documents.tax-assessment-certificate.certificateYear': assessmentYear,
    'documents.withholding-slip.incomeYear': incomeYear,
  });

await registerRuleExamples('renewal-specified-skilled', [
  {
    name: 'a period that passes five years in total',
    expected: 'warning total_stay_exceeded desiredPeriod',
    trigger: setAnswers({ totalStayYears: '4', totalStayMonths: '1' }),
    nearMiss: setAnswers({ totalStayYears: '4', totalStayMonths: '0' }),
  },
  createAnswerExample({
    name: 'a deposit contract',
    expected: 'warning deposit_contract_declared hasDepositContract',
    fieldKey: 'hasDepositContract',
    triggerValue: 'yes',
  }),
  {
    name: 'a declaration answered no',
    expected: 'warning declaration_denied hasAgreedToRegularCosts',
    trigger: setAnswers({ hasAgreedToRegularCosts: 'no' }),
    nearMiss: setAnswers({ hasAgreedToRegularCosts: 'notApplicable' }),
  },
  createAnswerExample({
    name: 'a tax year with an amount not yet due',
    expected: 'warning tax_year_not_fully_due tax-payment-certificate',
    fieldKey: 'documents.tax-payment-certificate.hasAmountNotYetDue',
    triggerValue: 'yes',
  }),
  {
    name: 'a tax year older than the last fully due one',
    expected: 'warning due_tax_year_outdated tax-payment-certificate',
    trigger: { today: '2027-07-01' },
    nearMiss: { today: '2027-06-30' },
  },
  {
    name: 'tax certificates of different years',
    expected: 'warning tax_years_differ tax-assessment-certificate',
    trigger: setTaxYears('2025', '2026', '2024'),
    nearMiss: setTaxYears('2026', '2026', '2025'),
  },
  {
    name: 'a withholding slip of another income year',
    expected: 'warning tax_years_differ withholding-slip',
    trigger: setTaxYears('2025', '2025', '2025'),
    nearMiss: setTaxYears('2025', '2025', '2024'),
  },
]);

await registerRuleExamples('renewal-engineer-dispatched', [
  {
    name: 'a job from before the change with no end date',
    expected: 'warning previous_job_not_ended workHistory.002.endMonth',
    trigger: setAnswers({ 'workHistory.002.endMonth': '' }),
    nearMiss: setAnswers({ organizationChangeDate: '2026-04-30', 'workHistory.003.companyName': 'Hikari Staff' }),
  },
]);

await registerRuleExamples('change-engineer', [
  {
    name: 'a change from Temporary Visitor',
    expected: 'warning change_from_temporary_visitor status',
    trigger: { applicant: { status: 'temporaryVisitor' } },
    nearMiss: { applicant: { status: 'designatedActivities' } },
  },
]);
