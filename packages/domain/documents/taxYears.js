import { splitDate } from '../dates/calendarDates.js';
import { interpolateText } from '../text/localizedText.js';

const REIWA_YEAR_OFFSET = 2018;
// Municipalities start issuing a tax year's certificates during June, so July is the first month that is certain.
const FIRST_MONTH_OF_NEW_CERTIFICATES = 7;

const TAX_YEAR_NAME = {
  ja: '令和{eraYear}年度',
  en: 'tax year {year}, 令和{eraYear}年度',
  vi: 'năm thuế {year}, 令和{eraYear}年度',
  zh: '{year}年度・令和{eraYear}年度',
  ne: 'कर वर्ष {year}, 令和{eraYear}年度',
};

/**
 * Lists the newest resident-tax years whose certificates can be had on `filingDate`, newest first.
 * Tax year Y covers the income of calendar year Y − 1.
 *
 * @param {string} filingDate
 * @param {number} yearCount
 * @returns {number[]}
 */
export function listTaxYears(filingDate, yearCount) {
  const { year, month } = splitDate(filingDate);
  const newestYear = month >= FIRST_MONTH_OF_NEW_CERTIFICATES ? year : year - 1;
  return Array.from({ length: yearCount }, (_, index) => newestYear - index);
}

/**
 * @param {number} year
 * @returns {import('../text/localizedText.js').LocalizedText} With the era year that certificates print.
 */
export function getTaxYearName(year) {
  return interpolateText(TAX_YEAR_NAME, { year, eraYear: year - REIWA_YEAR_OFFSET });
}
