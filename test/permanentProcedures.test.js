import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getFee } from '@sorotta/domain/procedures/fees.js';
import { getProcedure } from '@sorotta/domain/procedures/index.js';
import { screenConditions } from '@sorotta/domain/procedures/permanent/screenConditions.js';
import { resolveScenario } from './support/scenarios.js';

function listSlotYears({ documentSlots }, templateCode) {
  return documentSlots.filter(({ template }) => template.code === templateCode).map(({ instance }) => instance.id);
}

function listScreenedResults(resolvedCase, conditionCode) {
  const { results } = screenConditions(resolvedCase).find(({ code }) => code === conditionCode);
  return results.map(({ period, state, metOn }) => [period, state, metOn].filter(Boolean).join(' '));
}

test('the work route has a slot for each of five tax years', async () => {
  assert.deepEqual(listSlotYears(await resolveScenario('permanent-work'), 'tax-certificates'), [
    '2026',
    '2025',
    '2024',
    '2023',
    '2022',
  ]);
});

test('the spouse route also needs three tax years of the spouse', async () => {
  assert.deepEqual(listSlotYears(await resolveScenario('permanent-spouse'), 'sponsor-tax-certificates'), [
    '2026',
    '2025',
    '2024',
  ]);
});

for (const [pointsRoute, yearCount] of [
  ['70', 3],
  ['80', 1],
]) {
  test(`the ${pointsRoute}-point route needs ${yearCount} of the tax years`, async () => {
    const resolvedCase = await resolveScenario('permanent-highly-skilled', { answers: { pointsRoute } });

    assert.equal(listSlotYears(resolvedCase, 'tax-certificates').length, yearCount);
  });
}

test('the list of relatives asks about a spouse whose sex is not saved', async () => {
  const { fields } = await resolveScenario('permanent-spouse', { sponsor: { sex: '' } });

  assert.equal(fields.get('closeRelatives.kenji.relativeKinship').isRequired, true);
});

test('the fee follows the day on which the application is received', () => {
  const { feeSchedule } = getProcedure('permanent-work');

  assert.deepEqual(
    ['2026-09-30', '2026-10-01'].map((date) => getFee(feeSchedule, date).bands[0].counterYen),
    [10_000, 200_000],
  );
});

test('the screener shows both periods of a requirement that changes', async () => {
  assert.deepEqual(listScreenedResults(await resolveScenario('permanent-spouse'), 'marriage_years'), [
    'beforeRevision met',
    'fromRevision notMet 2027-09-21',
  ]);
});

test('the screener gives no date for a requirement that is replaced first', async () => {
  const resolvedCase = await resolveScenario('permanent-spouse', { answers: { marriageDate: '2024-04-01' } });

  assert.deepEqual(listScreenedResults(resolvedCase, 'marriage_years'), [
    'beforeRevision notMet',
    'fromRevision notMet 2029-04-01',
  ]);
});

test('the screener drops the old requirement on 2027-04-01', async () => {
  const resolvedCase = await resolveScenario('permanent-spouse', { today: '2027-04-01' });

  assert.deepEqual(listScreenedResults(resolvedCase, 'marriage_years'), ['any notMet 2027-09-21']);
});

test('the screener leaves a half-answered condition unknown', async () => {
  const resolvedCase = await resolveScenario('permanent-work', { answers: { hasLatePayments: '' } });

  assert.deepEqual(listScreenedResults(resolvedCase, 'payments'), ['any unknown']);
});

test('the screener counts from birth for someone who never entered Japan', async () => {
  const resolvedCase = await resolveScenario('permanent-work', {
    answers: { isResidentSinceBirth: 'yes', entryDate: '' },
  });

  assert.deepEqual(listScreenedResults(resolvedCase, 'residence_years'), ['any met']);
});
