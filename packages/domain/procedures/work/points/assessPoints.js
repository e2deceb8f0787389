import { getAge } from '../../../dates/calendarDates.js';
import { calculatePoints } from './calculatePoints.js';

/** @typedef {import('../../../cases/types.js').CaseContext} CaseContext */

/**
 * One calculation of a case's points, as of one date.
 *
 * @typedef {object} PointsAssessment
 * @property {string} key The key of its section, and the prefix of its field keys: 'points' gives `pointsIncome`.
 * @property {string} documentCodePrefix 'points' gives `points-table` and `points-evidence`.
 * @property {import('../../../text/localizedText.js').LocalizedText} dateLabel Such as "at filing".
 * @property {(context: CaseContext) => string} getDate
 * @property {(context: CaseContext) => number} getRequiredPoints
 * @property {(context: CaseContext) => string | undefined} [getCategory] Replaces the question for the category.
 * @property {(context: CaseContext) => Record<string, string | undefined>} getSuggestions By field key, without the prefix.
 * @property {import('../../../cases/types.js').Condition} [isVisible]
 * @property {import('../../../text/localizedText.js').LocalizedText} [conditionText] Describes `isVisible`.
 */

const splitChoices = (value) => value?.split(',') ?? [];

/**
 * Scores the answers given so far.
 *
 * @param {CaseContext} context
 * @param {PointsAssessment} assessment
 * @returns {import('./calculatePoints.js').PointsResult | null} Null while the category is unknown.
 */
export function assessPoints(context, { key, getDate, getCategory }) {
  const getValue = (name) => context.values[key + name];
  const getNumber = (name) => getValue(name) && Number(getValue(name));
  const category = getCategory ? getCategory(context) : getValue('Category');
  if (!category) return null;
  const { birthDate } = context.applicant;
  return calculatePoints({
    category,
    degree: getValue('Degree'),
    hasMultipleDegrees: getValue('HasMultipleDegrees') === 'yes',
    hasJapaneseDegree: getValue('HasJapaneseDegree') === 'yes',
    experienceYears: getNumber('ExperienceYears'),
    age: birthDate && getAge(birthDate, getDate(context)),
    annualIncome: getNumber('Income'),
    researchKindCount: splitChoices(getValue('Research')).length,
    qualificationCount: getNumber('QualificationCount'),
    position: getValue('Position'),
    japaneseLevel: getValue('JapaneseLevel'),
    bonuses: splitChoices(getValue('Bonuses')),
  });
}
