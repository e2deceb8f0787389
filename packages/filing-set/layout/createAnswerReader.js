import { getPrintedValue } from '@sorotta/domain/fields/formatValue.js';

/**
 * What a sheet item reads its answer from. Keys are relative to the table row or document instance.
 *
 * @typedef {object} AnswerReader
 * @property {import('@sorotta/domain/cases/types.js').ResolvedCase} resolvedCase
 * @property {import('@sorotta/domain/documents/types.js').DocumentInstance} [instance]
 * @property {object} [row] Inside a table: the group's row, or the element of `getRows`.
 * @property {(key: string) => string} getFieldKey
 * @property {(key: string) => string | undefined} getValue The normalised value.
 * @property {(key: string) => string} getText The text for forms; '' when unanswered, invalid or hidden.
 * @property {(keyPrefix: string, row?: object) => AnswerReader} createScopedReader A reader of another scope; '' is the case.
 */

/**
 * @param {import('./types.js').LayoutContext} context
 * @param {(fieldKey: string) => void} [onRead] Called with each field that is read.
 * @returns {AnswerReader}
 */
export function createAnswerReader({ resolvedCase, instance }, onRead) {
  function createScopedReader(keyPrefix, row) {
    return {
      resolvedCase,
      instance,
      row,
      createScopedReader,
      getFieldKey: (key) => keyPrefix + key,
      getValue(key) {
        onRead?.(keyPrefix + key);
        return resolvedCase.values[keyPrefix + key];
      },
      getText(key) {
        onRead?.(keyPrefix + key);
        return getPrintedValue(resolvedCase, keyPrefix + key);
      },
    };
  }

  return createScopedReader(instance?.keyPrefix ?? '');
}
