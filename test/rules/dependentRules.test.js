import { createAnswerExample, registerRuleExamples } from '../support/ruleExamples.js';

await registerRuleExamples('renewal-dependent', [
  {
    name: 'a Specified Skilled Worker (i) as sponsor',
    expected: 'warning status_cannot_sponsor_dependent sponsorMemberId',
    trigger: { sponsor: { status: 'specifiedSkilled1' } },
    nearMiss: { sponsor: { status: 'specifiedSkilled2' } },
  },
  {
    name: 'a permanent resident as sponsor',
    expected: 'warning status_cannot_sponsor_dependent sponsorMemberId',
    trigger: { sponsor: { status: 'permanentResident' } },
    nearMiss: { sponsor: { status: 'highlySkilled2' } },
  },
  {
    name: 'a Japanese sponsor',
    expected: 'warning status_cannot_sponsor_dependent sponsorMemberId',
    trigger: { sponsor: { nationality: 'JPN', status: '' } },
    nearMiss: { sponsor: { status: '' } },
  },
  {
    name: 'a parent as dependent',
    expected: 'warning not_spouse_or_child sponsor.kinshipToApplicant',
    trigger: { answers: { 'sponsor.kinshipToApplicant': 'child' } },
    nearMiss: { answers: { 'sponsor.kinshipToApplicant': 'adoptiveFather' } },
  },
  {
    name: 'a sponsor whose stay ended on a leap day',
    expected: 'warning sponsor_stay_ended sponsor.stayExpiry',
    trigger: { sponsor: { stayExpiry: '2028-02-29' }, today: '2028-03-01' },
    nearMiss: { sponsor: { stayExpiry: '2028-02-29' }, today: '2028-02-29' },
  },
  {
    name: 'spouses at different addresses',
    expected: 'warning lives_apart_from_sponsor address',
    trigger: { sponsor: { address: '東京都新宿区百人町3-8-1' } },
    nearMiss: { sponsor: { address: '東京都新宿区百人町１－２－３　さくらハイツ２０１' } },
  },
]);

await registerRuleExamples('renewal-dependent-child', [
  {
    name: 'a birth registered before the birth',
    expected: 'error registered_before_birth birthJapanDate',
    trigger: { answers: { birthJapanDate: '2023-11-19' } },
    nearMiss: { answers: { birthJapanDate: '2023-11-20' } },
  },
  {
    name: 'an old proof of birth issued in Japan',
    expected: 'error certificate_expired birth-certificate',
    trigger: { documentChanges: { 'birth-certificate': { issuedOn: '2023-11-28' } } },
    nearMiss: {
      documentChanges: { 'birth-certificate': { issuedOn: '2023-11-28' } },
      answers: { 'documents.birth-certificate.isIssuedInJapan': 'no' },
    },
  },
]);

const setXrayDate = (xrayDate, today) => ({ answers: { 'documents.tb-certificate.xrayDate': xrayDate }, today });
const setRefusalCount = (coeRefusalCount) => ({
  answers: { hasPastCoeApplications: 'yes', pastCoeApplicationCount: '2', coeRefusalCount },
});

await registerRuleExamples('sponsor-dependent', [
  {
    name: 'a TB certificate whose 180th day was a leap day',
    expected: 'error tb_certificate_expired tb-certificate',
    trigger: setXrayDate('2027-09-02', '2028-03-01'),
    nearMiss: setXrayDate('2027-09-02', '2028-02-29'),
  },
  {
    name: 'an entry within a month of filing at a month end',
    expected: 'warning entry_too_soon plannedEntryDate',
    trigger: { answers: { filingDate: '2027-01-31', plannedEntryDate: '2027-02-27' } },
    nearMiss: { answers: { filingDate: '2027-01-31', plannedEntryDate: '2027-02-28' } },
  },
  {
    name: 'more refusals than applications',
    expected: 'error refusals_exceed_applications coeRefusalCount',
    trigger: setRefusalCount('10'),
    nearMiss: setRefusalCount('2'),
  },
  createAnswerExample({
    name: 'a past deportation',
    expected: 'warning deportation_declared hasDeportation',
    fieldKey: 'hasDeportation',
    triggerValue: 'yes',
  }),
]);

await registerRuleExamples('sponsor-newborn', [
  {
    name: 'a 30th day after birth that was a leap day',
    expected: 'warning deadline_passed filingDate',
    trigger: { applicant: { birthDate: '2028-01-30' }, today: '2028-03-01' },
    nearMiss: { applicant: { birthDate: '2028-01-30' }, today: '2028-02-29' },
  },
  {
    name: 'a filing planned for the 31st day after birth',
    expected: 'error filing_date_after_deadline filingDate',
    trigger: { answers: { filingDate: '2027-01-16' } },
    nearMiss: { answers: { filingDate: '2027-01-15' } },
  },
  {
    name: 'a newborn with a Japanese parent',
    expected: 'warning newborn_may_be_japanese nationality',
    trigger: { sponsor: { nationality: 'JPN' } },
    nearMiss: { sponsor: { status: 'permanentResident' } },
  },
  {
    name: 'Dependent for the newborn of a permanent resident',
    expected: 'warning status_cannot_sponsor_dependent sponsorMemberId',
    trigger: { sponsor: { status: 'permanentResident' }, answers: { desiredStatus: 'dependent' } },
    nearMiss: { sponsor: { status: 'permanentResident' }, answers: { desiredStatus: 'spouseOfPermanentResident' } },
  },
]);
