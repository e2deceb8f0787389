import { getDocumentKeyPrefix } from '@sorotta/domain/documents/documentKeys.js';
import { getPrintedValue } from '@sorotta/domain/fields/formatValue.js';
import { getRows } from '@sorotta/domain/fields/rows.js';
import { layoutFlow } from '../layout/flow/layoutFlow.js';
import { BLANK_DATE } from '../letters/letterBlocks.js';

const TRANSLATOR_STATEMENT = '上記は原本の内容を正確に日本語へ翻訳したものです。';
const TRANSLATOR_INDENT = 45;

/**
 * Lays out the Japanese translation of a slot's certificate. A blank row is left out.
 *
 * @param {import('@sorotta/domain/documents/types.js').DocumentSlot} slot
 * @param {import('../layout/types.js').LayoutContext} context
 * @returns {import('../layout/types.js').DocumentLayout}
 */
export function layoutTranslation({ docCode, fields }, { resolvedCase, fontSet }) {
  const slotPrefix = getDocumentKeyPrefix(docCode);
  const readAnswer = (fieldKey) => ({ fieldKey, text: getPrintedValue(resolvedCase, fieldKey) });
  const createTranslatorLine = (label, { text, fieldKey }) => ({
    type: 'paragraph',
    marker: `${label} `,
    text,
    fieldKey,
    indent: TRANSLATOR_INDENT,
    spaceAfter: 2,
    keepWithNext: true,
  });

  const rows = [
    ...fields
      .filter(({ field, value }) => field.certificateRow && value)
      .map(({ field, fieldKey }) => [field.label.ja, readAnswer(fieldKey)]),
    ...getRows(resolvedCase, `${slotPrefix}addedRows`).map(({ keyPrefix }) => [
      readAnswer(`${keyPrefix}rowLabel`),
      readAnswer(`${keyPrefix}rowText`),
    ]),
  ];
  const blocks = [
    { type: 'paragraph', text: '（訳文）', align: 'right' },
    { type: 'title', ...readAnswer(`${slotPrefix}certificateTitle`) },
    { type: 'table', size: 10.5, columns: [{ width: 1, isShaded: true }, { width: 2 }], rows },
    { type: 'paragraph', text: TRANSLATOR_STATEMENT, spaceBefore: 6, spaceAfter: 4, keepWithNext: true },
    createTranslatorLine('翻訳年月日', { text: `　　　　${BLANK_DATE}` }),
    createTranslatorLine('翻訳者氏名', readAnswer(`${slotPrefix}translatorName`)),
    createTranslatorLine('翻訳者住所', readAnswer(`${slotPrefix}translatorAddress`)),
    { type: 'paragraph', text: '翻訳者署名', indent: TRANSLATOR_INDENT, isUnderlined: true, spaceBefore: 5 },
  ];
  return {
    pages: layoutFlow(blocks, { fontSet, typeface: 'mincho' }),
    printedFieldKeys: fields.map(({ fieldKey }) => fieldKey),
  };
}
