import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadPostalTable } from '../../scripts/support/loadPostalTable.js';
import { createAnswerExample, registerRuleExamples } from '../support/ruleExamples.js';
import { changeCase, listFindings, loadScenario, toCaseRecord } from '../support/scenarios.js';

const lookups = await loadPostalTable();
const { caseInput } = await loadScenario('renewal-engineer');

const setPay = (salaryPeriod, salary) => ({ answers: { salaryPeriod, salary } });
const readCard = (readFields) => ({ documentChanges: { 'residence-card': { readFields } } });
const addOtherCase = (answers, state) => ({ otherCases: [toCaseRecord({ ...caseInput, answers }, state)] });
const createUnrepresentedApplicant = (birthDate) => ({
  applicant: { birthDate },
  answers: { hasLegalRepresentative: 'no' },
});

await registerRuleExamples('renewal-engineer', [
  {
    name: 'a blank required answer',
    expected: 'error field_required employerName',
    trigger: { answers: { employerName: ' ' } },
    nearMiss: { answers: { employerBranch: ' ' } },
  },
  {
    name: 'relatives declared but not listed',
    expected: 'error members_required relatives',
    trigger: { relatives: [], answers: { hasRelativesInJapan: 'yes' } },
    nearMiss: { relatives: [], answers: { hasRelativesInJapan: 'no' } },
  },
  {
    name: 'relatives in Family but not declared',
    expected: 'warning relatives_not_declared hasRelativesInJapan',
    trigger: { answers: { hasRelativesInJapan: 'no' } },
    nearMiss: { relatives: [], answers: { hasRelativesInJapan: 'no' } },
  },
  {
    name: 'a work history without the present job',
    expected: 'warning present_job_unlisted workHistory',
    trigger: { answers: { 'workHistory.002.endMonth': '2026-12' } },
    nearMiss: { answers: { 'workHistory.002.endMonth': '2026-12', employmentStartDate: '2027-02-01' } },
  },
  {
    name: 'a short postal code',
    expected: 'error postal_code_invalid postalCode',
    trigger: { applicant: { postalCode: '12345' } },
    nearMiss: { applicant: { postalCode: '〒169-0073' } },
  },
  {
    name: 'a wrong check digit unless the field is hidden',
    expected: 'error corporate_number_check_digit employerCorporateNumber',
    trigger: { answers: { employerCorporateNumber: '2180301018771' } },
    nearMiss: { answers: { employerCorporateNumber: '2180301018771', employerIsUnincorporated: 'yes' } },
  },
  {
    name: 'a blank home-country address',
    expected: 'warning home_address_blank homeCountryAddress',
    trigger: { applicant: { homeCountryAddress: '' } },
    nearMiss: { applicant: { homeCountryAddress: 'Huế' } },
  },
  {
    name: 'Devanagari in a printed field',
    expected: 'error character_unprintable homeCountryAddress',
    trigger: { applicant: { homeCountryAddress: 'काठमाडौं' } },
    nearMiss: { applicant: { homeCountryAddress: 'Łódź 辽宁 𠮷田' } },
  },
  {
    name: 'text that moves to an addendum',
    expected: 'notice text_on_addendum duties',
    trigger: { lookups: { addendumFieldKeys: ['duties'] } },
    nearMiss: { lookups: { addendumFieldKeys: [] } },
  },
  {
    name: 'a postal code of another city',
    expected: 'warning postal_address_mismatch postalCode',
    trigger: { lookups, applicant: { postalCode: '5400002' } },
    nearMiss: { lookups, applicant: { address: '新宿区 百人町一丁目2番3号' } },
  },
  {
    name: 'a postal code that does not exist',
    expected: 'warning postal_code_unknown postalCode',
    trigger: { lookups, applicant: { postalCode: '1690079' } },
    nearMiss: { lookups },
  },
  {
    name: 'a card number that differs from the photo',
    expected: 'warning photo_read_mismatch cardNumber',
    trigger: readCard({ cardNumber: 'AB12345679CD' }),
    nearMiss: readCard({ cardNumber: 'AB12345678CD', address: '東京都新宿区百人町1丁目2番3号' }),
  },
  {
    name: 'a name that differs from the photo',
    expected: 'warning photo_read_mismatch familyName',
    trigger: readCard({ fullName: 'NGUYEN VAN ANH' }),
    nearMiss: readCard({ fullName: 'NGUYEN VANAN' }),
  },
  {
    name: 'a fact that differs in another open case',
    expected: 'warning other_case_mismatch salary',
    trigger: addOtherCase({ salary: '300000' }),
    nearMiss: addOtherCase({ salary: '38万円' }),
  },
  {
    name: 'a difference from a filed case but not from a decided one',
    expected: 'warning other_case_mismatch salary',
    trigger: addOtherCase({ salary: '300000' }, 'filed'),
    nearMiss: addOtherCase({ salary: '300000' }, 'decided'),
  },
  {
    name: 'a single applicant with a listed spouse',
    expected: 'warning single_with_spouse maritalStatus',
    trigger: { answers: { maritalStatus: 'single' } },
    nearMiss: { answers: { maritalStatus: 'single' }, relatives: [caseInput.relatives[1]] },
  },
  {
    name: 'a child under 16 with no representative',
    expected: 'warning child_without_representative hasLegalRepresentative',
    trigger: createUnrepresentedApplicant('2011-01-09'),
    nearMiss: createUnrepresentedApplicant('2011-01-08'),
  },
  {
    name: 'a status that cannot use the procedure',
    expected: 'warning status_not_eligible status',
    trigger: { applicant: { status: 'student' } },
    nearMiss: { applicant: { status: '技術・人文知識・国際業務' } },
  },
  {
    name: 'monthly pay entered as yearly',
    expected: 'warning annual_pay_looks_monthly salary',
    trigger: setPay('annual', '380000'),
    nearMiss: setPay('annual', '1200000'),
  },
  {
    name: 'yearly pay entered as monthly',
    expected: 'warning monthly_pay_looks_annual salary',
    trigger: setPay('monthly', '4560000'),
    nearMiss: setPay('monthly', '1199999'),
  },
  {
    name: 'pay far from the tax certificate',
    expected: 'warning income_differs_from_tax salary',
    trigger: setPay('annual', '2900000'),
    nearMiss: setPay('annual', '3000000'),
  },
  createAnswerExample({
    name: 'an unconfirmed signature',
    expected: 'warning signature_unconfirmed willSignByHand',
    fieldKey: 'willSignByHand',
    triggerValue: 'no',
  }),
  createAnswerExample({
    name: 'a declared penalty',
    expected: 'warning criminal_record_declared hasCriminalRecord',
    fieldKey: 'hasCriminalRecord',
    triggerValue: 'yes',
  }),
  createAnswerExample({
    name: 'arrears',
    expected: 'warning arrears_declared hasArrears',
    fieldKey: 'hasArrears',
    triggerValue: 'yes',
  }),
  createAnswerExample({
    name: 'a job that has ended',
    expected: 'warning basis_ended isBasisContinuing',
    fieldKey: 'isBasisContinuing',
    triggerValue: 'no',
  }),
  createAnswerExample({
    name: 'an address that is not on the card',
    expected: 'warning address_not_on_card isAddressOnCard',
    fieldKey: 'isAddressOnCard',
    triggerValue: 'no',
  }),
  createAnswerExample({
    name: 'unrelated duties',
    expected: 'warning duties_unrelated areDutiesRelated',
    fieldKey: 'areDutiesRelated',
    triggerValue: 'no',
  }),
]);

test('true but unfavourable answers cause no error', () => {
  const adverseCase = changeCase(caseInput, {
    applicant: { stayExpiry: '2026-12-01', passportExpiry: '2026-12-01', status: 'student' },
    answers: {
      hasCriminalRecord: 'yes',
      criminalRecordDetails: '速度超過',
      hasArrears: 'yes',
      isBasisContinuing: 'no',
      areDutiesRelated: 'no',
      isAddressOnCard: 'no',
    },
  });

  assert.deepEqual(
    listFindings(adverseCase).filter((finding) => finding.startsWith('error')),
    [],
  );
});
