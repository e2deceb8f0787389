import { formatAmount, formatPhone, formatPostalCode } from '@sorotta/domain/fields/formatValue.js';

const FORMATTERS = { yen: formatAmount, postalCode: formatPostalCode, phone: formatPhone };

/**
 * @param {import('@sorotta/domain/fields/types.js').Field} field
 * @param {string} value Normalised and not blank.
 * @returns {string} The text that the field's input shows while it is not being edited.
 */
export function formatInputValue(field, value) {
  return FORMATTERS[field.type]?.(value) ?? value;
}
