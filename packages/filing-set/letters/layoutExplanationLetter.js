import { getDocumentKeyPrefix } from '@sorotta/domain/documents/documentKeys.js';
import { getPrintedValue } from '@sorotta/domain/fields/formatValue.js';
import { layoutFlow } from '../layout/flow/layoutFlow.js';
import { buildLetterBlocks, createProseBlock } from './letterBlocks.js';

/**
 * Lays out the letter that takes the place of a document that the user cannot get.
 *
 * @param {import('@sorotta/domain/documents/types.js').DocumentSlot} slot
 * @param {import('../layout/types.js').LayoutContext} context
 * @returns {import('../layout/types.js').DocumentLayout}
 */
export function layoutExplanationLetter({ docCode, name, values, fields }, { resolvedCase, fontSet }) {
  const readAnswer = (key) => {
    const fieldKey = getDocumentKeyPrefix(docCode) + key;
    return { fieldKey, text: getPrintedValue(resolvedCase, fieldKey) };
  };
  const items = [
    { heading: '提出できない書類', text: name.ja },
    {
      heading: '理由',
      ...readAnswer(values.unavailableCause === 'other' ? 'unavailableCauseText' : 'unavailableCause'),
    },
    { heading: '代わりに提出する書類', ...readAnswer('substituteDocumentName') },
  ].filter(({ text }) => text);
  const bodyBlocks = [
    createProseBlock('下記の書類を提出することができないため、その理由をご説明申し上げます。'),
    { type: 'paragraph', text: '記', align: 'center', spaceBefore: 4, spaceAfter: 4 },
    ...items.flatMap(({ heading, text, fieldKey }, index) => [
      { type: 'paragraph', text: `${index + 1}　${heading}`, keepWithNext: true },
      { type: 'paragraph', text, fieldKey, indent: 10, lineHeight: 1.8, spaceAfter: 5 },
    ]),
  ];
  return {
    pages: layoutFlow(buildLetterBlocks('書類を提出できない理由の説明書', bodyBlocks, resolvedCase), {
      fontSet,
      typeface: 'mincho',
    }),
    printedFieldKeys: fields.map(({ fieldKey }) => fieldKey),
  };
}
