import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resolveCase } from '@sorotta/domain/cases/resolveCase.js';
import { COURTSHIP_SECTION } from '@sorotta/domain/procedures/spouse/questionnaire/courtshipSection.js';
import { layoutManifest } from '@sorotta/filing-set/archive/layoutManifest.js';
import { fontSet } from './support/exports.js';
import { changeCase, loadScenario } from './support/scenarios.js';

const { caseInput: renewalInput } = await loadScenario('renewal-spouse-of-japanese');
const { caseInput: changeInput } = await loadScenario('change-spouse');

function listLivingCostCodes(answers) {
  return resolveCase(changeCase(renewalInput, { answers }))
    .documentSlots.map(({ docCode }) => docCode)
    .filter((docCode) => /tax|living-cost/.test(docCode));
}

async function listPrintedSponsorKeys(answers) {
  const { entries } = await layoutManifest(resolveCase(changeCase(renewalInput, { answers })), fontSet);
  return entries
    .flatMap(({ pages = [] }) => pages)
    .flatMap((page) => page.answers)
    .filter(({ fieldKey, operations }) => fieldKey?.startsWith('sponsor.') && operations.length > 0)
    .map(({ fieldKey }) => fieldKey);
}

test('the tax certificates are those of whoever pays the living costs', () => {
  assert.deepEqual(listLivingCostCodes({ isSupported: 'yes' }), ['sponsor-tax-certificates']);
  assert.deepEqual(listLivingCostCodes({ isSupported: 'no' }), ['tax-certificates']);
});

test('other proof replaces tax certificates that cannot show the living costs', () => {
  assert.deepEqual(listLivingCostCodes({ lacksTaxProof: 'yes' }), ['living-cost-proof']);
});

test('the spouse prints as the supporter only when they support the applicant', async () => {
  assert.ok((await listPrintedSponsorKeys({ isSupported: 'yes' })).includes('sponsor.kinshipToApplicant'));
  assert.deepEqual(await listPrintedSponsorKeys({ isSupported: 'no' }), []);
});

test('the status asked for follows from the spouse', () => {
  const { values } = resolveCase(changeCase(changeInput, { sponsor: { nationality: 'JPN' } }));

  assert.deepEqual([values.desiredStatus, values.personalStatus], ['spouseOfJapanese', 'japanese-spouse']);
});

test('the account of the courtship is composed in Japanese from the choices', () => {
  assert.match(
    resolveCase(changeInput).values.courtshipAccount,
    /^私たちは、職場で知り合いました。2022年4月11日に、横浜市で初めて会いました。2023年7月に交際を始めました。/,
  );
});

test('the account leaves out what was not answered', () => {
  const { values } = resolveCase(changeCase(changeInput, { answers: { datingStartMonth: '' } }));

  assert.doesNotMatch(values.courtshipAccount, /交際/);
});

test('the meaning of the account is shown only until it is edited', () => {
  const editedCase = resolveCase(changeCase(changeInput, { answers: { courtshipAccount: '職場で出会いました。' } }));

  assert.match(COURTSHIP_SECTION.getNote(resolveCase(changeInput)).en, /We got to know each other at work/);
  assert.match(COURTSHIP_SECTION.getNote(editedCase).en, /^You edited/);
});

test('the questionnaire suggests those who share the spouse’s address as living there', () => {
  const { values } = resolveCase({ ...changeInput, answers: {} });

  assert.equal(values['sponsor.cohabitantNames'], 'PHAM THUY LINH');
});
