import { createAnswerExample, registerRuleExamples } from '../support/ruleExamples.js';

const setFilingDate = (filingDate, answers) => ({ answers: { filingDate, ...answers } });

function createDisclosureExample(name, code, fieldKey) {
  return createAnswerExample({ name, expected: `warning ${code} ${fieldKey}`, fieldKey, triggerValue: 'yes' });
}

await registerRuleExamples('permanent-work', [
  createDisclosureExample('a late payment', 'late_payment_declared', 'hasLatePayments'),
  createDisclosureExample('a long absence', 'long_absence_declared', 'hasLongAbsence'),
  createDisclosureExample('frequent absences', 'frequent_absences_declared', 'hasFrequentAbsences'),
  createDisclosureExample('an unproven tax dependant', 'tax_dependants_unproven', 'hasUnprovenTaxDependants'),
  createAnswerExample({
    name: 'a criminal fine',
    expected: 'warning conduct_not_met hasFineOrPrisonTerm',
    fieldKey: 'hasFineOrPrisonTerm',
    triggerValue: 'yes',
    changes: { answers: { hasCriminalRecord: 'yes' } },
  }),
  createAnswerExample({
    name: 'a pension number that is not blacked out',
    expected: 'warning numbers_not_blacked_out pension-record',
    fieldKey: 'documents.pension-record.areNumbersBlackedOut',
    triggerValue: 'no',
    changes: { documentChanges: { 'pension-record': { mime: 'image/jpeg' } } },
  }),
  {
    name: 'a reason letter that gives no reason',
    expected: 'warning settling_reason_missing mentionsSettling',
    trigger: { answers: { mentionsSettling: 'no' } },
    nearMiss: { answers: { mentionsSettling: 'no', mentionsOwnWords: 'yes' } },
  },
  {
    name: 'a pupil with no school',
    expected: 'warning relative_affiliation_missing relatives.aarav.affiliationName',
    trigger: { answers: { 'relatives.aarav.affiliationName': '' } },
    nearMiss: { answers: { 'relatives.anita.affiliationName': '' } },
  },
  {
    name: 'a missing reason letter',
    expected: 'error reason_letter_missing mentionsArrival',
    trigger: {
      answers: {
        mentionsArrival: 'no',
        mentionsSettling: 'no',
        mentionsWork: 'no',
        mentionsHousehold: 'no',
        mentionsPayments: 'no',
        mentionsPledge: 'no',
      },
    },
    nearMiss: {
      answers: { mentionsWork: 'no', mentionsHousehold: 'no', mentionsPayments: 'no', mentionsPledge: 'no' },
    },
  },
  {
    name: 'a stay that ends within a year of a month end',
    expected: 'warning stay_ends_while_pending stayExpiry',
    trigger: { ...setFilingDate('2027-02-28'), applicant: { stayExpiry: '2028-02-28' } },
    nearMiss: { ...setFilingDate('2027-02-28'), applicant: { stayExpiry: '2028-02-29' } },
  },
  {
    name: 'ten years of residence less one day',
    expected: 'warning residence_years_not_met entryDate',
    trigger: setFilingDate('2027-01-30', { entryDate: '2017-01-31' }),
    nearMiss: setFilingDate('2027-01-31', { entryDate: '2017-01-31' }),
  },
  {
    name: 'five work years from a leap day less one day',
    expected: 'warning qualifying_status_years_not_met qualifyingStatusDate',
    trigger: setFilingDate('2029-02-27', { qualifyingStatusDate: '2024-02-29' }),
    nearMiss: setFilingDate('2029-02-28', { qualifyingStatusDate: '2024-02-29' }),
  },
  {
    name: 'a one-year period of stay',
    expected: 'warning period_of_stay_not_met periodOfStay',
    trigger: { applicant: { periodOfStay: '12' } },
    nearMiss: { applicant: { periodOfStay: '36' } },
  },
  {
    name: 'a three-year period granted after the revision',
    expected: 'warning period_of_stay_not_met periodOfStay',
    trigger: { ...setFilingDate('2027-09-01'), applicant: { periodOfStay: '36', stayExpiry: '2030-07-01' } },
    nearMiss: { ...setFilingDate('2027-09-01'), applicant: { periodOfStay: '36', stayExpiry: '2030-06-30' } },
  },
  {
    name: 'Japanese below B1 from 2027-04-01',
    expected: 'warning japanese_ability_not_met hasB1Japanese',
    trigger: setFilingDate('2027-04-01', { hasB1Japanese: 'no' }),
    nearMiss: setFilingDate('2027-03-31', { hasB1Japanese: 'no' }),
  },
  {
    name: 'a child out of school from 2027-04-01',
    expected: 'warning schooling_not_met areChildrenInSchool',
    trigger: setFilingDate('2027-04-01', { areChildrenInSchool: 'no' }),
    nearMiss: setFilingDate('2027-03-31', { areChildrenInSchool: 'no' }),
  },
]);

await registerRuleExamples('permanent-spouse', [
  {
    name: 'four years of marriage from 2027-04-01',
    expected: 'warning marriage_years_not_met marriageDate',
    trigger: setFilingDate('2027-04-01'),
    nearMiss: setFilingDate('2027-03-31'),
  },
  {
    name: 'a spouse’s two years in Japan from 2027-04-01',
    expected: 'warning residence_years_not_met entryDate',
    trigger: setFilingDate('2027-04-01', { entryDate: '2025-03-01' }),
    nearMiss: setFilingDate('2027-03-31', { entryDate: '2025-03-01' }),
  },
  {
    name: 'a three-year period from 2027-04-01',
    expected: 'warning period_of_stay_transitional periodOfStay',
    trigger: setFilingDate('2027-04-01'),
    nearMiss: setFilingDate('2027-03-31'),
  },
  {
    name: 'the spouse route with a long-term resident',
    expected: 'warning spouse_not_japanese_or_permanent sponsorMemberId',
    trigger: { sponsor: { nationality: 'BRA', status: 'longTermResident' } },
    nearMiss: { sponsor: { nationality: 'BRA', status: 'permanentResident' } },
  },
]);

await registerRuleExamples('permanent-highly-skilled', [
  {
    name: '70 points a year ago on the 80-point route',
    expected: 'warning points_below_threshold pastPointsDegree',
    trigger: { answers: { pastPointsJapaneseLevel: 'none' } },
    nearMiss: { answers: { pastPointsJapaneseLevel: 'none', pointsRoute: '70' } },
  },
]);

await registerRuleExamples('permanent-spouse', [
  {
    name: 'a list of relatives with no parent or sibling',
    expected: 'warning parents_and_siblings_unlisted otherRelatives',
    trigger: { answers: { 'otherRelatives.001.relativeKinship': 'child' } },
    nearMiss: { answers: { 'otherRelatives.001.relativeKinship': 'olderSister' } },
  },
  {
    name: 'a Japanese spouse with no name in Japanese',
    expected: 'error field_required sponsor.nameKanji',
    trigger: { sponsor: { nameKanji: '' } },
    nearMiss: { applicant: { nameKanji: '' } },
  },
]);
