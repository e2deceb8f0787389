import { formatDate } from '../dates/formatDate.js';
import { createLocalizedText, joinList } from '../text/localizedText.js';
import { romanizeName } from '../text/romanize.js';

/**
 * @param {string | number} amount A whole number.
 * @param {import('../text/localizedText.js').Language} [language]
 * @returns {string} Such as 250,000, or 250.000 in Vietnamese, where a comma marks decimals.
 */
export function formatAmount(amount, language = 'ja') {
  return String(amount).replace(/\B(?=(\d{3})+$)/g, language === 'vi' ? '.' : ',');
}

/**
 * @param {string | number} amount A whole number.
 * @returns {import('../text/localizedText.js').LocalizedText}
 */
export function localizeAmount(amount) {
  return createLocalizedText((language) => formatAmount(amount, language));
}

/**
 * @param {string} postalCode Seven digits.
 * @returns {string} Such as 160-0023.
 */
export function formatPostalCode(postalCode) {
  return `${postalCode.slice(0, 3)}-${postalCode.slice(3)}`;
}

/**
 * Hyphenates mobile, IP and big-city numbers. Other area codes vary in length, so those numbers stay unbroken.
 *
 * @param {string} phone Digits.
 * @returns {string}
 */
export function formatPhone(phone) {
  return phone
    .replace(/^(0[5-9]0|0[36])(\d{4})(\d{4})$/, '$1-$2-$3')
    .replace(/^(011|04[45]|052|07[58]|09[23])([1-9]\d{2})(\d{4})$/, '$1-$2-$3')
    .replace(/^(02[25]|043|054|072|08[26]|096)(2\d{2})(\d{4})$/, '$1-$2-$3');
}

const FORMATTERS = {
  date: formatDate,
  yearMonth: formatDate,
  yen: formatAmount,
  postalCode: formatPostalCode,
  phone: formatPhone,
};

function formatTypedValue({ field, value }, language) {
  return FORMATTERS[field.type]?.(value, language) ?? value;
}

/**
 * @param {import('./types.js').ResolvedField} resolvedField
 * @returns {import('./types.js').Option[]} The chosen options of a choice field.
 */
export function getSelectedOptions({ options, value }) {
  return value ? value.split(',').map((item) => options.find((option) => option.value === item)) : [];
}

/**
 * Returns an answer as a reader of `language` sees it on screen. An invalid answer is shown as typed.
 *
 * @param {import('./types.js').ResolvedField} resolvedField
 * @param {import('../text/localizedText.js').Language} language
 * @returns {string}
 */
export function getDisplayValue(resolvedField, language) {
  if (resolvedField.value === undefined) return resolvedField.rawValue;
  if (!resolvedField.options) return formatTypedValue(resolvedField, language);
  const labels = getSelectedOptions(resolvedField).map(({ label }) => label[language]);
  return joinList(labels, language);
}

/**
 * Returns an answer as forms print it: choices in Japanese, and names in unaccented capitals.
 *
 * @param {import('../cases/types.js').ResolvedCase} resolvedCase
 * @param {string} fieldKey
 * @returns {string} '' when the field is hidden, unanswered or invalid.
 */
export function getPrintedValue(resolvedCase, fieldKey) {
  const resolvedField = resolvedCase.fields.get(fieldKey);
  if (resolvedField?.value === undefined) return '';
  if (resolvedField.field.getPrintedText) return resolvedField.field.getPrintedText(resolvedField.value);
  if (resolvedField.field.type === 'romanName') return romanizeName(resolvedField.value);
  if (!resolvedField.options) return formatTypedValue(resolvedField, 'ja');
  const sex = resolvedCase.storedMembers.get(resolvedField.memberId)?.sex;
  return getSelectedOptions(resolvedField)
    .map(({ label, printedText, printedTextBySex }) => printedTextBySex?.[sex] ?? printedText ?? label.ja)
    .join('、');
}
