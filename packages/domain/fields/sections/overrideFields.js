/**
 * Returns a copy of `section` in which some fields or group columns have other properties.
 *
 * @template {Pick<import('../types.js').Section, 'fields'>} FieldContainer
 * @param {FieldContainer} section
 * @param {Record<string, Partial<import('../types.js').Field>>} overridesByKey
 * @returns {FieldContainer}
 */
export function overrideFields(section, overridesByKey) {
  function overrideField(field) {
    if (field.columns) return { ...field, columns: field.columns.map(overrideField) };
    return field.key in overridesByKey ? { ...field, ...overridesByKey[field.key] } : field;
  }
  return { ...section, fields: section.fields.map(overrideField) };
}
