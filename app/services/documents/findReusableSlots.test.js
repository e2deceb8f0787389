import { findReusableSlots } from './findReusableSlots.js';

function createCase(applicantId, sampleImage, { code = sampleImage, ...slotProperties } = {}) {
  const slot = {
    template: { code, sampleImage },
    memberId: applicantId,
    files: [{ fileId: 'file-1' }],
    ...slotProperties,
  };
  return { applicant: { id: applicantId }, documentSlots: [slot] };
}

const countOffers = (resolvedCase, ...otherCases) =>
  findReusableSlots({ slot: resolvedCase.documentSlots[0], resolvedCase }, otherCases).length;

test('offers a member’s passport where that member is the sponsor', () => {
  const spouseCase = createCase('mai', 'passport', { code: 'sponsor-passport', memberId: 'an' });

  expect(countOffers(spouseCase, createCase('an', 'passport'))).toBe(1);
});

test('does not offer another member’s passport', () => {
  expect(countOffers(createCase('mai', 'passport'), createCase('an', 'passport'))).toBe(0);
});

test('offers a marriage certificate to the other spouse', () => {
  expect(countOffers(createCase('mai', 'marriage-certificate'), createCase('an', 'marriage-certificate'))).toBe(1);
});

test('does not offer a document from another member’s employer', () => {
  const cases = ['mai', 'an'].map((applicantId) => createCase(applicantId, 'contract', { memberId: undefined }));

  expect(countOffers(...cases)).toBe(0);
});

test('does not offer a different document that has the same generic drawing', () => {
  const cases = ['resume', 'recommendation'].map((code) => createCase('an', 'letter', { code }));

  expect(countOffers(...cases)).toBe(0);
});

test('does not offer the certificate of another year', () => {
  const cases = ['2026', '2025'].map((id) => createCase('an', 'tax-certificate', { instance: { id } }));

  expect(countOffers(...cases)).toBe(0);
});

test('lists a file that two cases share once', () => {
  const resolvedCase = createCase('an', 'passport');

  expect(countOffers(resolvedCase, resolvedCase, resolvedCase)).toBe(1);
});

test('does not offer a foreign proof of residence as a resident record', () => {
  const recordCase = createCase('an', 'resident-record');
  recordCase.documentSlots[0].template.mayShowMyNumber = true;

  expect(countOffers(recordCase, createCase('mai', 'resident-record', { code: 'local-residence-proof' }))).toBe(0);
});
