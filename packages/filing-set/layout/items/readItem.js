/**
 * @typedef {import('../../sheets/types.js').ItemSource} ItemSource
 * @typedef {import('../createAnswerReader.js').AnswerReader} AnswerReader
 */

/**
 * What an item is laid out with. `copyIndex` counts the copies of a sheet whose table runs over several.
 *
 * @typedef {object} ItemContext
 * @property {import('../../sheets/types.js').Sheet} sheet
 * @property {import('../../fonts/createFontSet.js').FontSet} fontSet
 * @property {AnswerReader} reader
 * @property {number} copyIndex
 */

/**
 * @param {ItemSource} item
 * @param {AnswerReader} reader
 * @returns {AnswerReader}
 */
export function getItemReader(item, reader) {
  if (item.getKeyPrefix) {
    return reader.createScopedReader(item.getKeyPrefix(reader.resolvedCase), reader.row);
  }
  return item.isCaseScoped ? reader.createScopedReader('', reader.row) : reader;
}

function readSource(item, reader, accessorName) {
  const itemReader = getItemReader(item, reader);
  if (item.isPrinted && !item.isPrinted(itemReader)) {
    return '';
  }
  if (item[accessorName]) {
    return item[accessorName](itemReader) ?? '';
  }
  return (item.fieldKey && itemReader[accessorName](item.fieldKey)) ?? '';
}

/**
 * @param {ItemSource} item
 * @param {AnswerReader} reader
 * @returns {string} '' when there is nothing to print.
 */
export function readItemText(item, reader) {
  return readSource(item, reader, 'getText');
}

/**
 * @param {ItemSource} item
 * @param {AnswerReader} reader
 * @returns {string} '' when there is nothing to print.
 */
export function readItemValue(item, reader) {
  return readSource(item, reader, 'getValue');
}

/**
 * @param {ItemSource} item
 * @param {AnswerReader} reader
 * @returns {string | undefined}
 */
export function getItemFieldKey(item, reader) {
  return item.fieldKey && getItemReader(item, reader).getFieldKey(item.fieldKey);
}

/**
 * Returns the Japanese name under which the addendum lists `item`.
 *
 * @param {import('../../sheets/types.js').SheetItem} item
 * @param {AnswerReader} reader
 * @returns {string}
 */
export function getItemLabel(item, reader) {
  const fieldKey = getItemFieldKey(item, reader);
  const { fields, groups } = reader.resolvedCase;
  const definition = fields.get(fieldKey)?.field ?? groups.get(fieldKey)?.group;
  return item.label ?? definition?.label.ja ?? item.ja?.text ?? '';
}
