import { countDaysInMonth, joinDate, splitDate } from '../../dates/calendarDates.js';
import { NEPALI_MONTHS } from '../../dates/formatDate.js';
import { HYPHEN_PATTERN } from '../../text/cleanText.js';

const ERA_YEAR_OFFSETS = { 令和: 2018, R: 2018, 平成: 1988, H: 1988, 昭和: 1925, S: 1925 };
const MONTH_ABBREVIATIONS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];
const SEPARATORS = new RegExp(`(?:${HYPHEN_PATTERN}|[/.,。、・।年月日号 ]|NGÀY|NĂM)+`);
const VIETNAMESE_MONTH = /(?:THÁNG|THG) ?(0?[1-9]|1[0-2])(?!\d)/;
const WEEKDAY_SUFFIX = /\([日月火水木金土]\)$/;

const MIN_YEAR = 1900;
const BIKRAM_SAMBAT_YEAR_OFFSET = 57;
// No document in a case is valid for longer, so a later year is a typing error or another calendar.
const MAX_YEARS_AHEAD = 30;

const isYear = (token) => /^\d{4}$/.test(token);

function replaceEraYear(text) {
  return text.replace(/^(令和|平成|昭和|[RHS])[. ]?(0?[1-9]|[1-9]\d|元)(?!\d)/, (_, era, year) =>
    String(ERA_YEAR_OFFSETS[era] + (year === '元' ? 1 : Number(year))),
  );
}

function splitTokens(text) {
  const compactMatch = /^(\d{4})(\d{2})(\d{2})?$/.exec(text);
  if (compactMatch) return compactMatch.slice(1).filter(Boolean);
  return replaceEraYear(text.toUpperCase())
    .replace(WEEKDAY_SUFFIX, '')
    .replace(VIETNAMESE_MONTH, (_, month) => MONTH_ABBREVIATIONS[month - 1])
    .replace(/(\d)(ST|ND|RD|TH)\b/, '$1')
    .replace(/(\d)([A-Z]{3})(\d)/, '$1 $2 $3')
    .split(SEPARATORS)
    .filter(Boolean);
}

function parseNumber(token) {
  return /^\d{1,4}$/.test(token) ? Number(token) : NaN;
}

function parseMonth(token) {
  return MONTH_ABBREVIATIONS.indexOf(token.slice(0, 3)) + 1 || NEPALI_MONTHS.indexOf(token) + 1 || parseNumber(token);
}

/** Returns every reading of three tokens. A trailing year allows both day-first and month-first. */
function listReadings([first, second, third]) {
  if (isYear(first)) {
    return [{ year: parseNumber(first), month: parseMonth(second), day: parseNumber(third) }];
  }
  const year = parseNumber(third);
  return [
    { year, month: parseMonth(second), day: parseNumber(first) },
    { year, month: parseMonth(first), day: parseNumber(second) },
  ];
}

function isGregorianDate({ year, month, day }) {
  return year >= MIN_YEAR && month >= 1 && month <= 12 && day >= 1 && day <= countDaysInMonth(year, month);
}

function findYearError(year, dateRule, today) {
  const yearsAhead = year - splitDate(today).year;
  const isPastExpected = dateRule !== undefined && dateRule !== 'future';
  if (yearsAhead > BIKRAM_SAMBAT_YEAR_OFFSET + (isPastExpected ? 0 : MAX_YEARS_AHEAD)) {
    return isPastExpected ? 'date_not_past' : 'date_invalid';
  }
  return yearsAhead > (isPastExpected ? 1 : MAX_YEARS_AHEAD) ? 'date_bikram_sambat' : null;
}

function findRangeError(date, dateRule, { today, person }) {
  if (dateRule === 'future' && date <= today) return 'date_not_future';
  if (dateRule === 'notFuture' && date > today) return 'date_not_past';
  if ((dateRule === 'past' || dateRule === 'pastEntry') && date >= today) return 'date_not_past';
  if (dateRule === 'pastEntry' && date <= person?.birthDate) return 'date_before_birth';
  return null;
}

function parseTokens(tokens, { dateRule }, context) {
  if (tokens.length !== 3 || !tokens.some(isYear)) return { errorCode: 'date_incomplete' };
  const readings = listReadings(tokens);
  const yearError = findYearError(readings[0].year, dateRule, context.today);
  if (yearError) return { errorCode: yearError };

  const dates = [...new Set(readings.filter(isGregorianDate).map(joinDate))];
  if (dates.length !== 1) return { errorCode: dates.length === 0 ? 'date_invalid' : 'date_ambiguous' };

  const errorCode = findRangeError(dates[0], dateRule, context);
  return errorCode ? { errorCode } : { value: dates[0] };
}

/**
 * Parses a Western or Japanese-era date into YYYY-MM-DD.
 *
 * @type {import('../normalizeValue.js').Parser}
 */
export function parseDate(text, field, context) {
  return parseTokens(splitTokens(text), field, context);
}

/**
 * Parses a year and month, in either order, into YYYY-MM.
 *
 * @type {import('../normalizeValue.js').Parser}
 */
export function parseYearMonth(text, field, context) {
  const tokens = splitTokens(text);
  const yearFirstTokens = isYear(tokens[1]) ? tokens.reverse() : tokens;
  const result = parseTokens(tokens.length === 2 ? [...yearFirstTokens, '1'] : tokens, field, context);
  return result.value ? { value: result.value.slice(0, 7) } : result;
}
