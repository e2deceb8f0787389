import { createLocalizedText, interpolateText } from '../../text/localizedText.js';

const MAX_PERIOD_MONTHS = 60;

const PERIOD_UNITS = {
  ja: { year: '年', month: '月', separator: '' },
  en: { year: ' year', month: ' month', separator: ' ', pluralSuffix: 's' },
  vi: { year: ' năm', month: ' tháng', separator: ' ' },
  zh: { year: '年', month: '个月', separator: '' },
  ne: { year: ' वर्ष', month: ' महिना', separator: ' ' },
};

function formatPeriod(monthCount, language) {
  const { year, month, separator, pluralSuffix = '' } = PERIOD_UNITS[language];
  return [
    { count: Math.floor(monthCount / 12), unit: year },
    { count: monthCount % 12, unit: month },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, unit }) => `${count}${unit}${count > 1 ? pluralSuffix : ''}`)
    .join(separator);
}

/**
 * Builds the options for periods of stay. An option's value is its length in months.
 *
 * @param {number[]} monthCounts
 * @returns {import('../types.js').Option[]}
 */
export function createPeriodOptions(monthCounts) {
  return monthCounts.map((monthCount) => ({
    value: String(monthCount),
    label: createLocalizedText((language) => formatPeriod(monthCount, language)),
  }));
}

const COMMON_MONTH_COUNTS = [12, 36, 60, 6, 3];
const ALL_MONTH_COUNTS = Array.from({ length: MAX_PERIOD_MONTHS }, (_, index) => index + 1);

export const PERIOD_OPTIONS = createPeriodOptions([...new Set([...COMMON_MONTH_COUNTS, ...ALL_MONTH_COUNTS])]);

const DAY_COUNT_TEXT = {
  ja: '{dayCount}日',
  en: '{dayCount} days',
  vi: '{dayCount} ngày',
  zh: '{dayCount}天',
  ne: '{dayCount} दिन',
};

/** The periods of a Temporary Visitor. Their values are not month counts. */
export const SHORT_STAY_OPTIONS = [15, 30, 90].map((dayCount) => ({
  value: `days${dayCount}`,
  label: interpolateText(DAY_COUNT_TEXT, { dayCount }),
}));
