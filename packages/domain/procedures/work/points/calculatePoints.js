// Source: https://www.moj.go.jp/isa/content/001398882.pdf, checked 2026-10-30.

/**
 * @typedef {'research' | 'specialist' | 'management'} PointsCategory Types イ, ロ and ハ of the status.
 *
 * @typedef {object} PointsProfile An absent property scores nothing.
 * @property {PointsCategory} category
 * @property {'doctor' | 'mba' | 'master' | 'bachelor' | 'none'} [degree]
 * @property {boolean} [hasMultipleDegrees]
 * @property {boolean} [hasJapaneseDegree]
 * @property {number} [experienceYears]
 * @property {number} [age]
 * @property {number} [annualIncome] In yen.
 * @property {number} [researchKindCount] How many kinds of research achievement apply.
 * @property {number} [qualificationCount]
 * @property {'representative' | 'director' | 'none'} [position]
 * @property {'n1' | 'n2' | 'none'} [japaneseLevel]
 * @property {string[]} [bonuses] Keys of BONUS_POINTS.
 *
 * @typedef {object} PointsResult
 * @property {{ code: string, points: number }[]} items The items that score.
 * @property {number} total
 * @property {boolean} isIncomeTooLow
 */

export const PASSING_POINTS = 70;
const MIN_ANNUAL_INCOME_YEN = 3_000_000;

const GRADUATE_DEGREES = ['doctor', 'mba', 'master'];
const MULTIPLE_DEGREES_POINTS = 5;
const JAPANESE_DEGREE_POINTS = 10;
const JAPANESE_LEVEL_POINTS = { n1: 15, n2: 10 };

// A scale maps each lower bound to the points from that bound upwards.
const AGE_SCALE = { 0: 15, 30: 10, 35: 5, 40: 0 };
const INCOME_SCALE = {
  4_000_000: 10,
  5_000_000: 15,
  6_000_000: 20,
  7_000_000: 25,
  8_000_000: 30,
  9_000_000: 35,
  10_000_000: 40,
};
const MIN_SCORING_INCOME_BY_AGE = { 0: 4_000_000, 30: 5_000_000, 35: 6_000_000, 40: 8_000_000 };

const BONUS_POINTS = {
  topUniversity: 10,
  innovationSupport: 10,
  smallFirmInnovationSupport: 20,
  smallFirmResearch: 5,
  localGovernmentSupport: 10,
  growthFieldProject: 10,
  foreignQualification: 5,
  jicaTraining: 5,
  investmentManagement: 10,
  ownInvestment: 5,
};

const CATEGORY_TABLES = {
  research: {
    degreePoints: { doctor: 30, mba: 20, master: 20, bachelor: 10 },
    experienceScale: { 3: 5, 5: 10, 7: 15 },
    incomeScale: INCOME_SCALE,
    minScoringIncomeByAge: MIN_SCORING_INCOME_BY_AGE,
    ageScale: AGE_SCALE,
    researchScale: { 1: 20, 2: 25 },
    excludedBonuses: ['investmentManagement', 'ownInvestment'],
  },
  specialist: {
    degreePoints: { doctor: 30, mba: 25, master: 20, bachelor: 10 },
    experienceScale: { 3: 5, 5: 10, 7: 15, 10: 20 },
    incomeScale: INCOME_SCALE,
    minScoringIncomeByAge: MIN_SCORING_INCOME_BY_AGE,
    ageScale: AGE_SCALE,
    researchScale: { 1: 15 },
    qualificationScale: { 1: 5, 2: 10 },
    excludedBonuses: ['ownInvestment'],
  },
  management: {
    degreePoints: { doctor: 20, mba: 25, master: 20, bachelor: 10 },
    experienceScale: { 3: 10, 5: 15, 7: 20, 10: 25 },
    incomeScale: { 10_000_000: 10, 15_000_000: 20, 20_000_000: 30, 25_000_000: 40, 30_000_000: 50 },
    positionPoints: { representative: 10, director: 5 },
    excludedBonuses: [],
  },
};

/** Returns the entry of `scale` with the highest lower bound that `amount` reaches, or 0. */
function lookUpScale(amount, scale = {}) {
  const reachedBounds = Object.keys(scale).filter((lowerBound) => amount >= Number(lowerBound));
  return scale[Math.max(...reachedBounds)] ?? 0;
}

function scoreIncome({ annualIncome, age = Infinity }, { incomeScale, minScoringIncomeByAge }) {
  return annualIncome >= lookUpScale(age, minScoringIncomeByAge) ? lookUpScale(annualIncome, incomeScale) : 0;
}

/** N2 does not count together with a Japanese degree. */
function scoreJapaneseLevel({ japaneseLevel, hasJapaneseDegree }) {
  return japaneseLevel === 'n2' && hasJapaneseDegree ? 0 : JAPANESE_LEVEL_POINTS[japaneseLevel];
}

/** A small firm's innovation support replaces the general one. */
function scoreBonuses({ category, bonuses = [] }) {
  const isReplaced = (code) => code === 'innovationSupport' && bonuses.includes('smallFirmInnovationSupport');
  const codes = listBonusCodes(category).filter((code) => bonuses.includes(code) && !isReplaced(code));
  return Object.fromEntries(codes.map((code) => [code, BONUS_POINTS[code]]));
}

/**
 * @param {string | undefined} degree
 * @returns {boolean}
 */
export function isGraduateDegree(degree) {
  return GRADUATE_DEGREES.includes(degree);
}

/**
 * @param {PointsCategory | undefined} category
 * @returns {string[]} The bonuses that count in `category`, or all of them while it is unknown.
 */
export function listBonusCodes(category) {
  return Object.keys(BONUS_POINTS).filter((code) => !CATEGORY_TABLES[category]?.excludedBonuses.includes(code));
}

/**
 * Scores `profile` by the points table for highly skilled professionals.
 *
 * @param {PointsProfile} profile
 * @returns {PointsResult}
 */
export function calculatePoints(profile) {
  const table = CATEGORY_TABLES[profile.category];
  const pointsByCode = {
    degree: table.degreePoints[profile.degree],
    multipleDegrees: profile.hasMultipleDegrees && isGraduateDegree(profile.degree) ? MULTIPLE_DEGREES_POINTS : 0,
    experience: lookUpScale(profile.experienceYears, table.experienceScale),
    income: scoreIncome(profile, table),
    age: lookUpScale(profile.age, table.ageScale),
    research: lookUpScale(profile.researchKindCount, table.researchScale),
    qualifications: lookUpScale(profile.qualificationCount, table.qualificationScale),
    position: table.positionPoints?.[profile.position],
    japaneseDegree: profile.hasJapaneseDegree ? JAPANESE_DEGREE_POINTS : 0,
    japaneseLevel: scoreJapaneseLevel(profile),
    ...scoreBonuses(profile),
  };
  const items = Object.entries(pointsByCode)
    .filter(([, points]) => points > 0)
    .map(([code, points]) => ({ code, points }));
  return {
    items,
    total: sumPoints(items),
    isIncomeTooLow: profile.category !== 'research' && profile.annualIncome < MIN_ANNUAL_INCOME_YEN,
  };
}

/**
 * @param {PointsResult['items']} items
 * @returns {number}
 */
export function sumPoints(items) {
  return items.reduce((sum, { points }) => sum + points, 0);
}
