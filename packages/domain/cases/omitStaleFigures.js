import { addMonths } from '../dates/calendarDates.js';

// Covers a family's applications of one season, and never reaches the next yearly renewal.
const FIGURE_MAX_AGE_MONTHS = 6;

/** Matches the fieldKeys of pay, hours, rent and a company's size, which change from year to year. */
const VARIABLE_FIGURE_KEY =
  /(^|\.)(salary|pay|weeklyHours|monthlyRent)$|(Income|Capital|AnnualSales|EmployeeCount|InternCount)$/;

// collectCaseFacts caches by record, so one record must always give the same copy.
const copiesByCaseRecord = new WeakMap();

/**
 * Returns `caseRecord` without the figures that are too old to pre-fill another case or to be compared with one.
 *
 * @param {import('./types.js').CaseRecord} caseRecord Immutable.
 * @param {string} today
 * @returns {import('./types.js').CaseRecord}
 */
export function omitStaleFigures(caseRecord, today) {
  const isStale = Date.parse(caseRecord.createdAt) < Date.parse(addMonths(today, -FIGURE_MAX_AGE_MONTHS));
  if (!isStale) return caseRecord;
  if (!copiesByCaseRecord.has(caseRecord)) {
    const entries = Object.entries(caseRecord.answers).filter(([fieldKey]) => !VARIABLE_FIGURE_KEY.test(fieldKey));
    copiesByCaseRecord.set(caseRecord, { ...caseRecord, answers: Object.fromEntries(entries) });
  }
  return copiesByCaseRecord.get(caseRecord);
}
