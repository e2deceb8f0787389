import { addMonths, MONTHS_PER_YEAR } from '../../dates/calendarDates.js';
import { createPeriodOptions } from '../../fields/options/periods.js';
import { UNLIMITED_STAY_STATUSES } from '../../fields/options/statuses.js';
import { interpolateText } from '../../text/localizedText.js';
import { RENEWAL_WINDOW_MONTHS } from '../filingTerms.js';
import { CONDITION_TITLES, REQUIREMENTS } from './conditionTexts.js';

/**
 * @typedef {import('../../text/localizedText.js').LocalizedText} LocalizedText
 * @typedef {Pick<import('../../cases/types.js').ResolvedCase, 'applicant' | 'values' | 'fields'>} Answers
 */

/**
 * @typedef {object} ConditionResult
 * @property {'met' | 'notMet' | 'unknown'} state
 * @property {LocalizedText} requirement What the guideline asks on that filing date.
 * @property {string} [metOn] The date from which time alone meets the condition.
 */

/**
 * One published condition of permanent residence.
 *
 * @typedef {object} PublishedCondition
 * @property {string} code
 * @property {LocalizedText} title
 * @property {string} [fieldKey] The answer on which the check reports the condition. Absent when it has its own rule.
 * @property {(answers: Answers, filingDate: string) => ConditionResult | null} assess Null when it does not apply.
 */

/** @typedef {{ fieldKeys: string[], conditions: PublishedCondition[] }} Screener */

export const GUIDELINE_URL = 'https://www.moj.go.jp/isa/10_00279.html';
export const GUIDELINE_SOURCE = { sourceUrl: GUIDELINE_URL, sourceCheckedAt: '2026-10-18' };

/** The revised guideline applies in full to applications received from this date. */
export const REVISED_GUIDELINE_DATE = '2027-04-01';

const THREE_YEAR_PERIOD_MONTHS = 36;
const LONGEST_PERIOD_MONTHS = 60;
const QUALIFYING_STATUS_YEARS = 5;

/**
 * @param {string} filingDate
 * @returns {boolean}
 */
export function isGuidelineRevised(filingDate) {
  return filingDate >= REVISED_GUIDELINE_DATE;
}

/**
 * @param {Answers} answers
 * @returns {string | undefined} The first day of the applicant's unbroken residence.
 */
export function getResidenceStartDate({ applicant, values }) {
  return values.isResidentSinceBirth === 'yes' ? applicant.birthDate : values.entryDate;
}

function assessDuration({ startDate, yearCount, filingDate, text }) {
  const requirement = interpolateText(text, { period: createPeriodOptions([yearCount * MONTHS_PER_YEAR])[0].label });
  if (!startDate) return { state: 'unknown', requirement };
  const metOn = addMonths(startDate, yearCount * MONTHS_PER_YEAR);
  return metOn <= filingDate ? { state: 'met', requirement } : { state: 'notMet', requirement, metOn };
}

/** One contrary answer settles the condition. Otherwise it is met only once every answer is given. */
function assessAnswers(answers, expectedValue, requirement) {
  if (answers.some((answer) => answer && answer !== expectedValue)) return { state: 'notMet', requirement };
  return { state: answers.every(Boolean) ? 'met' : 'unknown', requirement };
}

/**
 * @param {(answers: Answers, filingDate: string) => number | undefined} getYearCount Undefined while it is not known.
 * @returns {PublishedCondition}
 */
export function createResidenceCondition(getYearCount) {
  function assessResidence(answers, filingDate) {
    const yearCount = getYearCount(answers, filingDate);
    if (!yearCount) return { state: 'unknown', requirement: REQUIREMENTS.residenceByPoints };
    return assessDuration({
      startDate: getResidenceStartDate(answers),
      yearCount,
      filingDate,
      text: REQUIREMENTS.residence,
    });
  }
  return { code: 'residence_years', title: CONDITION_TITLES.residence, fieldKey: 'entryDate', assess: assessResidence };
}

/** @type {PublishedCondition} */
export const QUALIFYING_STATUS_CONDITION = {
  code: 'qualifying_status_years',
  title: CONDITION_TITLES.qualifyingStatus,
  fieldKey: 'qualifyingStatusDate',
  assess: ({ values }, filingDate) =>
    assessDuration({
      startDate: values.qualifyingStatusDate,
      yearCount: QUALIFYING_STATUS_YEARS,
      filingDate,
      text: REQUIREMENTS.residence,
    }),
};

/** @type {PublishedCondition} */
export const MARRIAGE_CONDITION = {
  code: 'marriage_years',
  title: CONDITION_TITLES.marriage,
  fieldKey: 'marriageDate',
  assess: ({ values }, filingDate) =>
    assessDuration({
      startDate: values.marriageDate,
      yearCount: isGuidelineRevised(filingDate) ? 5 : 3,
      filingDate,
      text: REQUIREMENTS.marriage,
    }),
};

/** A renewal can be granted up to RENEWAL_WINDOW_MONTHS before its period starts. */
function mayPredateRevision({ stayExpiry, periodOfStay }) {
  return !stayExpiry || !isGuidelineRevised(addMonths(stayExpiry, -periodOfStay - RENEWAL_WINDOW_MONTHS));
}

function assessPeriodOfStay({ values }, filingDate) {
  const isRevised = isGuidelineRevised(filingDate);
  const requirement = isRevised ? REQUIREMENTS.longestPeriod : REQUIREMENTS.threeYearPeriod;
  if (UNLIMITED_STAY_STATUSES.includes(values.status)) return { state: 'met', requirement };
  if (!values.periodOfStay) return { state: 'unknown', requirement };

  const monthCount = Number(values.periodOfStay);
  if (monthCount >= (isRevised ? LONGEST_PERIOD_MONTHS : THREE_YEAR_PERIOD_MONTHS))
    return { state: 'met', requirement };
  if (monthCount >= THREE_YEAR_PERIOD_MONTHS && mayPredateRevision(values))
    return { state: 'unknown', requirement: REQUIREMENTS.transitionalPeriod };
  return { state: 'notMet', requirement };
}

/** @type {PublishedCondition} */
export const PERIOD_OF_STAY_CONDITION = {
  code: 'period_of_stay',
  title: CONDITION_TITLES.periodOfStay,
  fieldKey: 'periodOfStay',
  assess: assessPeriodOfStay,
};

function restrictToRevisedGuideline(assess) {
  return (answers, filingDate) => (isGuidelineRevised(filingDate) ? assess(answers) : null);
}

/** @type {PublishedCondition} */
export const POINTS_CONDITION = {
  code: 'points',
  title: CONDITION_TITLES.points,
  assess: () => ({ state: 'unknown', requirement: REQUIREMENTS.points }),
};

/** @type {PublishedCondition} */
export const JAPANESE_CONDITION = {
  code: 'japanese_ability',
  title: CONDITION_TITLES.japanese,
  fieldKey: 'hasB1Japanese',
  assess: restrictToRevisedGuideline(({ values }) =>
    assessAnswers([values.hasB1Japanese], 'yes', REQUIREMENTS.japanese),
  ),
};

/**
 * The conditions of every route. No answer can settle those for which the agency publishes no measure.
 *
 * @type {PublishedCondition[]}
 */
export const COMMON_CONDITIONS = [
  PERIOD_OF_STAY_CONDITION,
  {
    code: 'payments',
    title: CONDITION_TITLES.payments,
    assess: ({ values }) => assessAnswers([values.hasArrears, values.hasLatePayments], 'no', REQUIREMENTS.payments),
  },
  {
    code: 'conduct',
    title: CONDITION_TITLES.conduct,
    fieldKey: 'hasFineOrPrisonTerm',
    assess: ({ values }) =>
      assessAnswers(
        [values.hasCriminalRecord === 'no' ? 'no' : values.hasFineOrPrisonTerm],
        'no',
        REQUIREMENTS.conduct,
      ),
  },
  {
    code: 'income',
    title: CONDITION_TITLES.income,
    assess: () => ({ state: 'unknown', requirement: REQUIREMENTS.income }),
  },
  {
    code: 'absences',
    title: CONDITION_TITLES.absences,
    assess: restrictToRevisedGuideline(({ values }) =>
      assessAnswers([values.hasLongAbsence], 'no', REQUIREMENTS.absences),
    ),
  },
  {
    code: 'schooling',
    title: CONDITION_TITLES.schooling,
    fieldKey: 'areChildrenInSchool',
    assess: restrictToRevisedGuideline(({ values, fields }) =>
      fields.has('areChildrenInSchool')
        ? assessAnswers([values.areChildrenInSchool], 'yes', REQUIREMENTS.schooling)
        : null,
    ),
  },
  {
    code: 'other_factors',
    title: CONDITION_TITLES.otherFactors,
    assess: restrictToRevisedGuideline(() => ({ state: 'unknown', requirement: REQUIREMENTS.otherFactors })),
  },
];
