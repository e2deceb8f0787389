import { createAnswerExample, registerRuleExamples } from '../support/ruleExamples.js';

const DEADLINE_PASSED = 'warning deadline_passed filingDate';
const FILING_TOO_EARLY = 'warning filing_too_early filingDate';

const NOTICE_PERIODS = [
  { name: 'the end of a 30-day month', eventDate: '2027-04-30', lastDay: '2027-05-14', firstLateDay: '2027-05-15' },
  { name: 'the end of a year', eventDate: '2026-12-18', lastDay: '2027-01-01', firstLateDay: '2027-01-02' },
  { name: 'a 28-day February', eventDate: '2027-02-15', lastDay: '2027-03-01', firstLateDay: '2027-03-02' },
  { name: 'a deadline on a leap day', eventDate: '2028-02-15', lastDay: '2028-02-29', firstLateDay: '2028-03-01' },
  { name: 'an event on a leap day', eventDate: '2028-02-29', lastDay: '2028-03-14', firstLateDay: '2028-03-15' },
];

function createDeadlineExamples(fieldKey, otherAnswers) {
  return NOTICE_PERIODS.map(({ name, eventDate, lastDay, firstLateDay }) => {
    const answers = { ...otherAnswers, [fieldKey]: eventDate };
    return {
      name: `day 15 after ${fieldKey}, with ${name}`,
      expected: DEADLINE_PASSED,
      trigger: { today: firstLateDay, answers },
      nearMiss: { today: lastDay, answers },
    };
  });
}

function createUnchangedExample({ fieldKey, presentValue, otherValue, otherAnswers }) {
  return {
    name: `a ${fieldKey} that equals the present value`,
    expected: `warning reported_value_unchanged ${fieldKey}`,
    trigger: { answers: { ...otherAnswers, [fieldKey]: presentValue } },
    nearMiss: { answers: { ...otherAnswers, [fieldKey]: otherValue } },
  };
}

await registerRuleExamples('card-job-change-left', createDeadlineExamples('previousContractEndDate'));
await registerRuleExamples('card-job-change-started', [
  ...createDeadlineExamples('newContractDate'),
  createAnswerExample({
    name: 'a specified skilled worker’s new employer without a change of status',
    expected: 'warning new_employer_not_permitted isNewEmployerPermitted',
    fieldKey: 'isNewEmployerPermitted',
    triggerValue: 'no',
  }),
]);

await registerRuleExamples('card-job-change', [
  ...['previousContractEndDate', 'newContractDate'].map((fieldKey) => ({
    name: `a combined notice that is late only for ${fieldKey}`,
    expected: DEADLINE_PASSED,
    trigger: { answers: { [fieldKey]: '2026-12-24' } },
    nearMiss: { answers: { [fieldKey]: '2026-12-25' } },
  })),
  createUnchangedExample({
    fieldKey: 'previousEmployerName',
    presentValue: '株式会社あおぞらシステムズ',
    otherValue: '株式会社あおぞら',
  }),
]);

await registerRuleExamples('card-reissue', [
  ...createDeadlineExamples('lossNoticedDate'),
  ...createDeadlineExamples('reentryDate', { wasLossNoticedAbroad: 'yes', lossNoticedDate: '2026-11-01' }),
]);

await registerRuleExamples('card-address-notice', [
  ...createDeadlineExamples('moveDate'),
  createUnchangedExample({
    fieldKey: 'previousAddress',
    presentValue: '愛知県名古屋市中区栄4-7-9 コーポ栄302',
    otherValue: '愛知県名古屋市中区栄4-7-9 コーポ栄301',
  }),
]);

await registerRuleExamples('card-details-change', [
  ...createDeadlineExamples('detailsChangeDate'),
  createUnchangedExample({
    fieldKey: 'previousFullName',
    presentValue: 'Reyes Maria Clara',
    otherValue: 'Reyes Maria',
  }),
  createUnchangedExample({
    fieldKey: 'previousBirthDate',
    presentValue: '1998-02-14',
    otherValue: '1998-02-15',
    otherAnswers: { changedDetails: 'birthDate' },
  }),
  createUnchangedExample({
    fieldKey: 'previousSex',
    presentValue: 'female',
    otherValue: 'male',
    otherAnswers: { changedDetails: 'sex' },
  }),
  createUnchangedExample({
    fieldKey: 'previousNationality',
    presentValue: 'PHL',
    otherValue: 'VNM',
    otherAnswers: { changedDetails: 'nationality' },
  }),
]);

const CHILD = { birthDate: '2011-08-31', cardExpiry: '2027-08-30' };

await registerRuleExamples('card-validity-renewal', [
  {
    name: 'a card that expired on a leap day',
    expected: DEADLINE_PASSED,
    trigger: { today: '2028-03-01', applicant: { cardExpiry: '2028-02-29' } },
    nearMiss: { today: '2028-02-29', applicant: { cardExpiry: '2028-02-29' } },
  },
  {
    name: 'a card renewal before the 3-month window',
    expected: FILING_TOO_EARLY,
    trigger: { today: '2028-02-28', applicant: { cardExpiry: '2028-05-31' } },
    nearMiss: { today: '2028-02-29', applicant: { cardExpiry: '2028-05-31' } },
  },
  {
    name: 'an age-16 card renewal before the 6-month window',
    expected: FILING_TOO_EARLY,
    trigger: { today: '2027-02-27', applicant: CHILD },
    nearMiss: { today: '2027-02-28', applicant: CHILD },
  },
  {
    name: 'a dependent whose stay ends with the age-16 card',
    expected: 'warning status_not_eligible status',
    trigger: { applicant: { ...CHILD, status: 'dependent', stayExpiry: '2027-08-30' } },
    nearMiss: { applicant: { ...CHILD, status: 'dependent', stayExpiry: '2028-03-14' } },
  },
]);
