/**
 * Returns a copy of `section` without the fields and group columns that have one of `keys`.
 *
 * @template {Pick<import('../types.js').Section, 'fields'>} FieldContainer
 * @param {FieldContainer} section
 * @param {string[]} keys
 * @returns {FieldContainer}
 */
export function omitFields(section, keys) {
  const isKept = ({ key }) => !keys.includes(key);
  const fields = section.fields
    .filter(isKept)
    .map((field) => (field.columns ? { ...field, columns: field.columns.filter(isKept) } : field));
  return { ...section, fields };
}
