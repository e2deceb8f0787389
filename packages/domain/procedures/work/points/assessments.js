import { addMonths, MONTHS_PER_YEAR } from '../../../dates/calendarDates.js';
import { PASSING_POINTS } from './calculatePoints.js';
import { POINTS_CATEGORY_BY_STATUS } from './pointsOptions.js';

/** @typedef {import('./assessPoints.js').PointsAssessment} PointsAssessment */

const DEGREE_LEVELS = ['doctor', 'master', 'bachelor'];

/** Monthly pay suggests no income, because it leaves out bonuses. */
function suggestFromCareer({ values, applicant, knownFacts }) {
  const { educationLevel, educationLocation } = { ...knownFacts.get(applicant.id), ...values };
  const degree = DEGREE_LEVELS.find((level) => level === educationLevel);
  return {
    Category: POINTS_CATEGORY_BY_STATUS[applicant.status],
    Degree: degree,
    HasJapaneseDegree: degree && educationLocation === 'japan' ? 'yes' : undefined,
    ExperienceYears: values.experienceYears,
    Income: values.salaryPeriod === 'annual' ? values.salary : undefined,
  };
}

/** @type {PointsAssessment} */
export const CURRENT_ASSESSMENT = {
  key: 'points',
  documentCodePrefix: 'points',
  dateLabel: { ja: '申請時', en: 'at filing', vi: 'khi nộp đơn', zh: '申请时', ne: 'आवेदनका बेला' },
  getDate: ({ filingDate }) => filingDate,
  getRequiredPoints: () => PASSING_POINTS,
  getSuggestions: suggestFromCareer,
};

/**
 * Builds the assessment as of some years before filing. Its section must follow that of CURRENT_ASSESSMENT.
 *
 * @param {(context: import('../../../cases/types.js').CaseContext) => number} getYearCount
 * @returns {PointsAssessment}
 */
export function createPastAssessment(getYearCount) {
  return {
    ...CURRENT_ASSESSMENT,
    key: 'pastPoints',
    documentCodePrefix: 'past-points',
    dateLabel: {
      ja: '過去の基準日',
      en: 'on the earlier date',
      vi: 'tại mốc trước đây',
      zh: '过去基准日',
      ne: 'अघिल्लो मितिमा',
    },
    getDate: (context) => addMonths(context.filingDate, -MONTHS_PER_YEAR * getYearCount(context)),
    getSuggestions: ({ values }) => ({
      Category: values.pointsCategory,
      Degree: values.pointsDegree,
      HasJapaneseDegree: values.pointsHasJapaneseDegree,
    }),
  };
}
