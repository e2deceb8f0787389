import { formatAmount, formatPhone, formatPostalCode } from '@sorotta/domain/fields/formatValue.js';

const FORMATTERS = { yen: formatAmount, postalCode: formatPostalCode, phone: formatPhone };

/**
 * @param {import('@sorotta/domain/fields/types.js').Field} field
 * @param {string} value Normalised and not blank.
 * @param {import('@sorotta/domain/text/localizedText.js').Language} [language] Sets an amount's group separator.
 * @returns {string} The text that the field's input shows while it is not being edited.
 */
export function formatInputValue(field, value, language) {
  return FORMATTERS[field.type]?.(value, language) ?? value;
}
