import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculatePoints } from './calculatePoints.js';

function getItemPoints(code, profile) {
  return calculatePoints({ category: 'specialist', ...profile }).items.find((item) => item.code === code)?.points ?? 0;
}

const scoreCategories = (code, profile) =>
  ['research', 'specialist', 'management'].map((category) => getItemPoints(code, { ...profile, category }));

test('totals the items that score', () => {
  const result = calculatePoints({
    category: 'specialist',
    degree: 'master',
    experienceYears: 2,
    age: 29,
    annualIncome: 6_000_000,
    japaneseLevel: 'n1',
  });

  assert.deepEqual(result, {
    items: [
      { code: 'degree', points: 20 },
      { code: 'income', points: 20 },
      { code: 'age', points: 15 },
      { code: 'japaneseLevel', points: 15 },
    ],
    total: 70,
    isIncomeTooLow: false,
  });
});

test('scores nothing for an empty profile', () => {
  assert.deepEqual(calculatePoints({ category: 'specialist' }), { items: [], total: 0, isIncomeTooLow: false });
});

for (const { ages, expected } of [
  { ages: [29], expected: [0, 10, 15, 20, 25, 30, 35, 40] },
  { ages: [30, 34], expected: [0, 0, 15, 20, 25, 30, 35, 40] },
  { ages: [35, 39], expected: [0, 0, 0, 20, 25, 30, 35, 40] },
  { ages: [40, undefined], expected: [0, 0, 0, 0, 0, 30, 35, 40] },
]) {
  for (const age of ages) {
    test(`scores incomes of 3 to 10 million yen at age ${age}`, () => {
      const points = [3, 4, 5, 6, 7, 8, 9, 10].map((millions) =>
        getItemPoints('income', { age, annualIncome: millions * 1_000_000 }),
      );

      assert.deepEqual(points, expected);
    });
  }
}

test('scores the income of a manager on its own scale', () => {
  const points = [9_999_999, 10_000_000, 15_000_000, 29_999_999, 30_000_000].map((annualIncome) =>
    getItemPoints('income', { category: 'management', annualIncome }),
  );

  assert.deepEqual(points, [0, 10, 20, 40, 50]);
});

test('lowers the age points at 30, 35 and 40', () => {
  assert.deepEqual(
    [29, 30, 34, 35, 39, 40].map((age) => getItemPoints('age', { age })),
    [15, 10, 10, 5, 5, 0],
  );
});

for (const { code, profile, expected } of [
  { code: 'degree', profile: { degree: 'doctor' }, expected: [30, 30, 20] },
  { code: 'degree', profile: { degree: 'mba' }, expected: [20, 25, 25] },
  { code: 'multipleDegrees', profile: { degree: 'master', hasMultipleDegrees: true }, expected: [5, 5, 5] },
  { code: 'multipleDegrees', profile: { degree: 'bachelor', hasMultipleDegrees: true }, expected: [0, 0, 0] },
  { code: 'experience', profile: { experienceYears: 3 }, expected: [5, 5, 10] },
  { code: 'experience', profile: { experienceYears: 10 }, expected: [15, 20, 25] },
  { code: 'age', profile: { age: 29 }, expected: [15, 15, 0] },
  { code: 'research', profile: { researchKindCount: 1 }, expected: [20, 15, 0] },
  { code: 'research', profile: { researchKindCount: 2 }, expected: [25, 15, 0] },
  { code: 'qualifications', profile: { qualificationCount: 2 }, expected: [0, 10, 0] },
  { code: 'position', profile: { position: 'representative' }, expected: [0, 0, 10] },
  { code: 'investmentManagement', profile: { bonuses: ['investmentManagement'] }, expected: [0, 10, 10] },
  { code: 'ownInvestment', profile: { bonuses: ['ownInvestment'] }, expected: [0, 0, 5] },
]) {
  test(`scores ${JSON.stringify(profile)} by category`, () => {
    assert.deepEqual(scoreCategories(code, profile), expected);
  });
}

test('counts N1 but not N2 together with a Japanese degree', () => {
  const points = ['n1', 'n2'].map((japaneseLevel) =>
    getItemPoints('japaneseLevel', { japaneseLevel, hasJapaneseDegree: true }),
  );

  assert.deepEqual(points, [15, 0]);
});

test('counts innovation support once for a small firm', () => {
  assert.equal(
    calculatePoints({ category: 'specialist', bonuses: ['innovationSupport', 'smallFirmInnovationSupport'] }).total,
    20,
  );
});
