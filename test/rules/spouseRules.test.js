import { createAnswerExample, registerRuleExamples } from '../support/ruleExamples.js';

const OTHER_ADDRESS = '大阪府大阪市北区梅田1-1-1';

await registerRuleExamples('renewal-spouse-of-japanese', [
  {
    name: 'spouses who live apart with no explanation',
    expected: 'warning living_apart_unexplained mentionsLivingApart',
    trigger: { sponsor: { address: OTHER_ADDRESS } },
    nearMiss: {
      sponsor: { address: OTHER_ADDRESS },
      answers: { mentionsLivingApart: 'yes', livingApartCause: 'work' },
    },
  },
  {
    name: 'two addresses for spouses who say that they live together',
    expected: 'warning spouse_addresses_differ sponsor.address',
    trigger: { sponsor: { address: OTHER_ADDRESS }, answers: { 'relatives.kenji.livesWithApplicant': 'yes' } },
    nearMiss: { sponsor: { address: '神奈川県横浜市中区山下町１２－４　ハーバーコート５０２' } },
  },
  createAnswerExample({
    name: 'a renewal after the marriage ended',
    expected: 'warning basis_ended isBasisContinuing',
    fieldKey: 'isBasisContinuing',
    triggerValue: 'no',
  }),
  {
    name: 'a spouse who is a permanent resident, not Japanese',
    expected: 'warning spouse_not_japanese_or_permanent sponsorMemberId',
    trigger: {
      sponsor: { nationality: 'KOR', status: 'permanentResident' },
      answers: { personalStatus: 'japanese-spouse' },
    },
    nearMiss: {
      sponsor: { nationality: 'KOR', status: 'permanentResident' },
      answers: { personalStatus: 'japanese-child' },
    },
  },
  {
    name: 'a partner who is not a husband or wife',
    expected: 'warning not_married_to_sponsor sponsor.kinshipToApplicant',
    trigger: { answers: { 'sponsor.kinshipToApplicant': 'cohabitant' } },
    nearMiss: { answers: { personalStatus: 'japanese-child', 'sponsor.kinshipToApplicant': 'father' } },
  },
]);

await registerRuleExamples('renewal-spouse-of-permanent-resident', [
  {
    name: 'a main earner’s yearly income that looks monthly',
    expected: 'warning annual_pay_looks_monthly annualIncome',
    trigger: { answers: { isSupported: 'no' } },
    nearMiss: { answers: { isSupported: 'yes' } },
  },
  {
    name: 'a spouse on a work status',
    expected: 'warning spouse_not_japanese_or_permanent sponsorMemberId',
    trigger: { sponsor: { status: 'highlySkilled2' }, answers: { personalStatus: 'permanent-spouse' } },
    nearMiss: { sponsor: { status: 'specialPermanentResident' } },
  },
]);

await registerRuleExamples('change-spouse', [
  {
    name: 'a questionnaire with no parent or sibling of the applicant',
    expected: 'warning parents_and_siblings_unlisted otherRelatives',
    trigger: {
      answers: { 'otherRelatives.001.relativeKinship': 'child', 'otherRelatives.002.relativeKinship': 'child' },
    },
    nearMiss: { answers: { 'otherRelatives.001.relativeKinship': 'child' } },
  },
  createAnswerExample({
    name: 'a past removal in the questionnaire',
    expected: 'warning deportation_declared hasDeportation',
    fieldKey: 'hasDeportation',
    triggerValue: 'yes',
  }),
]);
