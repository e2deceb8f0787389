import { registerRuleExamples } from '../support/ruleExamples.js';

const issueTaxCertificate = (issuedOn, today) => ({ today, documentChanges: { 'tax-certificates': { issuedOn } } });
const takePhoto = (issuedOn, today) => ({ today, documentChanges: { 'face-photo': { issuedOn } } });
const endStay = (stayExpiry, today) => ({ today, applicant: { stayExpiry } });
const planFiling = (filingDate) => ({ answers: { filingDate } });
const changeJob = (organizationChangeDate, today) => ({
  today,
  answers: { hasChangedOrganization: 'yes', isOrganizationChangeReported: 'no', organizationChangeDate },
});

await registerRuleExamples('renewal-engineer', [
  {
    name: 'a certificate that expired at a month end',
    expected: 'error certificate_expired tax-certificates',
    trigger: issueTaxCertificate('2026-11-30', '2027-03-01'),
    nearMiss: issueTaxCertificate('2026-11-30', '2027-02-28'),
  },
  {
    name: 'a certificate that expired on a leap day',
    expected: 'error certificate_expired tax-certificates',
    trigger: issueTaxCertificate('2027-11-30', '2028-03-01'),
    nearMiss: issueTaxCertificate('2027-11-30', '2028-02-29'),
  },
  {
    name: 'a certificate that expires before the planned filing date',
    expected: 'error certificate_expired tax-certificates',
    trigger: planFiling('2027-03-22'),
    nearMiss: planFiling('2027-03-21'),
  },
  {
    name: 'a certificate in its last 14 days',
    expected: 'warning certificate_expiring tax-certificates',
    trigger: planFiling('2027-03-08'),
    nearMiss: planFiling('2027-03-07'),
  },
  {
    name: 'a photo that expired at a month end',
    expected: 'error photo_expired face-photo',
    trigger: takePhoto('2026-08-31', '2027-03-01'),
    nearMiss: takePhoto('2026-08-31', '2027-02-28'),
  },
  {
    name: 'a photo that expired on a leap day',
    expected: 'error photo_expired face-photo',
    trigger: takePhoto('2027-08-31', '2028-03-01'),
    nearMiss: takePhoto('2027-08-31', '2028-02-29'),
  },
  {
    name: 'an outdated tax year',
    expected: 'warning tax_year_outdated tax-certificates',
    trigger: { today: '2027-07-01' },
    nearMiss: { today: '2027-06-30' },
  },
  {
    name: 'filing before a window that opens at a month end',
    expected: 'warning filing_too_early filingDate',
    trigger: endStay('2027-05-31', '2027-02-27'),
    nearMiss: endStay('2027-05-31', '2027-02-28'),
  },
  {
    name: 'filing before a window that opens on a leap day',
    expected: 'warning filing_too_early filingDate',
    trigger: endStay('2028-05-31', '2028-02-28'),
    nearMiss: endStay('2028-05-31', '2028-02-29'),
  },
  {
    name: 'filing on the last day',
    expected: 'warning filing_on_last_day filingDate',
    trigger: planFiling('2027-03-14'),
    nearMiss: planFiling('2027-03-13'),
  },
  {
    name: 'a filing date after the deadline',
    expected: 'error filing_date_after_deadline filingDate',
    trigger: planFiling('2027-03-15'),
    nearMiss: planFiling('2027-03-14'),
  },
  {
    name: 'a stay that ended on a leap day, as a warning',
    expected: 'warning stay_expired stayExpiry',
    trigger: endStay('2028-02-29', '2028-03-01'),
    nearMiss: endStay('2028-02-29', '2028-02-29'),
  },
  {
    name: 'an expired passport',
    expected: 'warning passport_expired passportExpiry',
    trigger: { today: '2027-02-01', applicant: { passportExpiry: '2027-01-31' } },
    nearMiss: { today: '2027-01-31', applicant: { passportExpiry: '2027-01-31' } },
  },
  {
    name: 'a job change unreported for over 14 days across a leap day',
    expected: 'warning organization_change_unreported isOrganizationChangeReported',
    trigger: changeJob('2028-02-16', '2028-03-02'),
    nearMiss: changeJob('2028-02-16', '2028-03-01'),
  },
  {
    name: 'a job that ends before it starts',
    expected: 'error end_before_start workHistory.001.endMonth',
    trigger: { answers: { 'workHistory.001.endMonth': '2016-07' } },
    nearMiss: { answers: { 'workHistory.001.endMonth': '2016-08' } },
  },
  {
    name: 'a graduation before birth',
    expected: 'error career_date_too_early graduationDate',
    trigger: { answers: { graduationDate: '1993-06-30' } },
    nearMiss: { answers: { graduationDate: '2006-05-12' } },
  },
  {
    name: 'a job that starts in childhood',
    expected: 'warning career_date_too_early workHistory.001.startMonth',
    trigger: { answers: { 'workHistory.001.startMonth': '2006-04' } },
    nearMiss: { answers: { 'workHistory.001.startMonth': '2006-06' } },
  },
  {
    name: 'a missing photo from age 1',
    expected: 'error document_missing face-photo',
    trigger: { applicant: { birthDate: '2026-01-08' }, documentChanges: { 'face-photo': { docCode: 'unused' } } },
    nearMiss: { applicant: { birthDate: '2026-01-09' }, documentChanges: { 'face-photo': { docCode: 'unused' } } },
  },
]);
