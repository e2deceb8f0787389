import { createLocalizedText } from '../text/localizedText.js';
import { splitDate } from './calendarDates.js';

const ENGLISH_MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);
export const NEPALI_MONTHS = 'जनवरी फेब्रुअरी मार्च अप्रिल मे जुन जुलाई अगस्ट सेप्टेम्बर अक्टोबर नोभेम्बर डिसेम्बर'.split(' ');

const DATE_FORMATTERS = {
  ja: ({ year, month, day }) => `${year}年${month}月${day}日`,
  en: ({ year, month, day }) => `${day} ${ENGLISH_MONTHS[month - 1]} ${year}`,
  vi: ({ year, month, day }) => `${day}/${month}/${year}`,
  zh: ({ year, month, day }) => `${year}年${month}月${day}日`,
  // The month is named so that a reader does not take the date for Bikram Sambat.
  ne: ({ year, month, day }) => `${day} ${NEPALI_MONTHS[month - 1]} ${year}`,
};

const MONTH_FORMATTERS = {
  ja: ({ year, month }) => `${year}年${month}月`,
  en: ({ year, month }) => `${ENGLISH_MONTHS[month - 1]} ${year}`,
  vi: ({ year, month }) => `tháng ${month}/${year}`,
  zh: ({ year, month }) => `${year}年${month}月`,
  ne: ({ year, month }) => `${NEPALI_MONTHS[month - 1]} ${year}`,
};

/**
 * Formats a Gregorian date for a reader of `language`.
 *
 * @param {string} isoDate YYYY-MM-DD or YYYY-MM.
 * @param {import('../text/localizedText.js').Language} language
 * @returns {string}
 */
export function formatDate(isoDate, language) {
  const parts = splitDate(isoDate);
  return (parts.day ? DATE_FORMATTERS : MONTH_FORMATTERS)[language](parts);
}

/**
 * @param {string} isoDate
 * @returns {import('../text/localizedText.js').LocalizedText}
 */
export function localizeDate(isoDate) {
  return createLocalizedText((language) => formatDate(isoDate, language));
}
