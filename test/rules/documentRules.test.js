import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createAnswerExample, registerRuleExamples } from '../support/ruleExamples.js';
import { changeCase, listFindings, loadScenario, removeDocument } from '../support/scenarios.js';

const A4_SCAN = { pixelWidth: 1654, pixelHeight: 2339 };
const PDF_FILE = { mime: 'application/pdf', pixelWidth: undefined, pixelHeight: undefined };

const { caseInput } = await loadScenario('renewal-engineer');

const cropPhoto = (pixelWidth, pixelHeight) => ({ documentChanges: { 'face-photo': { pixelWidth, pixelHeight } } });
const waiveDocument = (docCode) => ({
  documents: removeDocument(caseInput, docCode).documents,
  answers: { [`documents.${docCode}.isUnavailable`]: 'yes' },
});

function attachOneCardFile(fileProperties, showsBothSides) {
  const cardFile = caseInput.documents.find(({ docCode }) => docCode === 'residence-card');
  return {
    documents: [...removeDocument(caseInput, 'residence-card').documents, { ...cardFile, ...fileProperties }],
    answers: { 'documents.residence-card.showsBothSides': showsBothSides },
  };
}

function listMissingDocuments(answers) {
  return listFindings(changeCase(caseInput, { answers }))
    .filter((finding) => finding.startsWith('error document_missing'))
    .map((finding) => finding.split(' ')[2]);
}

await registerRuleExamples('renewal-engineer', [
  {
    name: 'a waived document only when it is waivable',
    expected: 'warning document_waived tax-certificates',
    trigger: waiveDocument('tax-certificates'),
    nearMiss: waiveDocument('residence-card'),
  },
  {
    name: 'a missing residence card even when waived',
    expected: 'error document_missing residence-card',
    trigger: waiveDocument('residence-card'),
    nearMiss: waiveDocument('tax-certificates'),
  },
  {
    name: 'a lone photo that is cropped to the card',
    expected: 'error card_side_missing residence-card',
    trigger: attachOneCardFile({ pixelWidth: 856, pixelHeight: 540 }),
    nearMiss: attachOneCardFile(A4_SCAN),
  },
  {
    name: 'a scan that the user says has one side of the card',
    expected: 'error card_side_missing residence-card',
    trigger: attachOneCardFile(A4_SCAN, 'no'),
    nearMiss: attachOneCardFile(A4_SCAN, 'yes'),
  },
  {
    name: 'a card on a one-page PDF',
    expected: 'warning card_sides_unconfirmed residence-card',
    trigger: attachOneCardFile(PDF_FILE),
    nearMiss: attachOneCardFile({ ...PDF_FILE, pages: 2 }),
  },
  {
    name: 'a scan whose sides are unconfirmed',
    expected: 'warning card_sides_unconfirmed residence-card',
    trigger: attachOneCardFile(A4_SCAN),
    nearMiss: attachOneCardFile(A4_SCAN, 'yes'),
  },
  {
    name: 'a square face photo',
    expected: 'error photo_wrong_size face-photo',
    trigger: cropPhoto(500, 500),
    nearMiss: cropPhoto(354, 472),
  },
  {
    name: 'a tilted scan',
    expected: 'warning scan_quality_low passport',
    trigger: { documentChanges: { passport: { qualityIssues: ['tilt'] } } },
    nearMiss: { documentChanges: { passport: { qualityIssues: [] } } },
  },
  createAnswerExample({
    name: 'an edited photo',
    expected: 'warning photo_edited face-photo',
    fieldKey: 'documents.face-photo.isEdited',
    triggerValue: 'yes',
  }),
  createAnswerExample({
    name: 'a name that differs from the passport',
    expected: 'error name_differs_from_passport passport',
    fieldKey: 'documents.passport.isNameIdentical',
    triggerValue: 'no',
  }),
  createAnswerExample({
    name: 'tax certificates without payment',
    expected: 'error tax_certificate_incomplete tax-certificates',
    fieldKey: 'documents.tax-certificates.showsIncomeAndPayment',
    triggerValue: 'no',
  }),
  createAnswerExample({
    name: 'a contract that differs from the form',
    expected: 'warning contract_differs_from_form employment-contract',
    fieldKey: 'documents.employment-contract.matchesForm',
    triggerValue: 'no',
    changes: {
      answers: { hasChangedOrganization: 'yes' },
      documentChanges: { 'category-proof': { docCode: 'employment-contract' } },
    },
  }),
]);

test('the first renewal after a move to a category 3 employer needs that employer’s documents', () => {
  assert.deepEqual(listMissingDocuments({ hasChangedOrganization: 'yes' }), [
    'employment-contract',
    'company-registry',
    'company-brochure',
    'financial-statements',
  ]);
});

test('the first renewal after a move to a category 2 employer needs nothing more', () => {
  assert.deepEqual(listMissingDocuments({ hasChangedOrganization: 'yes', employerCategory: '2' }), []);
});

test('a dispatched worker needs both pledges, the contracts and the ledgers in any category', () => {
  assert.deepEqual(listMissingDocuments({ employmentType: 'dispatched', employerCategory: '1' }), [
    'agency-pledge',
    'host-pledge',
    'dispatch-contract',
    'agency-ledger',
    'host-ledger',
    'work-status-report',
    'employment-contract',
  ]);
});
