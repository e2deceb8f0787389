import {
  composeReasonLetter,
  LETTER_CLOSING,
  LETTER_OPENING,
  REASON_LETTER_SECTION,
} from '@sorotta/domain/letters/reasonLetter.js';
import { layoutFlow } from '../layout/flow/layoutFlow.js';
import { buildLetterBlocks, createProseBlock } from './letterBlocks.js';

/**
 * @param {import('@sorotta/domain/documents/types.js').DocumentSlot} slot
 * @param {import('../layout/types.js').LayoutContext} context
 * @returns {import('../layout/types.js').DocumentLayout}
 */
export function layoutReasonLetter(slot, { resolvedCase, fontSet }) {
  const bodyBlocks = [
    createProseBlock(LETTER_OPENING.ja),
    ...composeReasonLetter(resolvedCase).map(({ text, topicKey }) => createProseBlock(text, topicKey)),
    createProseBlock(LETTER_CLOSING.ja),
  ];
  const { fields } = resolvedCase.sections.find(({ section }) => section === REASON_LETTER_SECTION);
  return {
    pages: layoutFlow(buildLetterBlocks(slot.name.ja, bodyBlocks, resolvedCase), { fontSet, typeface: 'mincho' }),
    printedFieldKeys: fields.map(({ fieldKey }) => fieldKey),
  };
}
