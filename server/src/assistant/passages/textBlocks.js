import { summarizeFee } from '@sorotta/domain/procedures/fees.js';
import { createLocalizedText, interpolateText } from '@sorotta/domain/text/localizedText.js';
import { REPLY_TEXTS } from '../replyTexts.js';

/** @typedef {import('../types.js').LocalizedText} LocalizedText */

/**
 * @param {(LocalizedText | string | false | null | undefined)[]} parts A string is used in every language, and a falsy
 *   part is skipped.
 * @param {string} [separator]
 * @returns {LocalizedText}
 */
export function joinTexts(parts, separator = '\n') {
  return createLocalizedText((language) =>
    parts
      .filter(Boolean)
      .map((part) => part[language] ?? part)
      .join(separator),
  );
}

/**
 * @param {(LocalizedText | string)[]} items
 * @returns {LocalizedText}
 */
export function formatList(items) {
  return joinTexts(items.map((item) => joinTexts(['•', item], ' ')));
}

/**
 * @param {{ name: LocalizedText, isUnconfirmed?: boolean, conditionText?: LocalizedText }[]} documents
 * @returns {LocalizedText}
 */
export function formatDocumentList(documents) {
  return formatList(
    documents.map(({ name, isUnconfirmed, conditionText }) =>
      joinTexts(
        [isUnconfirmed ? interpolateText(REPLY_TEXTS.unconfirmedDocument, { name }) : name, conditionText],
        ': ',
      ),
    ),
  );
}

/**
 * @param {import('@sorotta/domain/procedures/fees.js').FeeBand} band
 * @returns {LocalizedText} The counter amount, and the online amount if there is one.
 */
export function formatFeeBand({ label, counterYen, onlineYen }) {
  const formatYen = (yen) => summarizeFee({ bands: [{ counterYen: yen }] });
  const counterAmount = formatYen(counterYen);
  const amounts = onlineYen
    ? interpolateText(REPLY_TEXTS.onlineFee, { counterAmount, onlineAmount: formatYen(onlineYen) })
    : counterAmount;
  return joinTexts([label, amounts], ': ');
}

/**
 * @param {import('@sorotta/domain/procedures/fees.js').Fee} fee
 * @returns {LocalizedText} The range, the amounts of each band, and the note.
 */
export function formatFee(fee) {
  if (fee.bands.length === 0) return REPLY_TEXTS.noFee;
  return joinTexts([
    interpolateText(REPLY_TEXTS.fee, { amount: summarizeFee(fee) }),
    fee.bands.length > 1 && formatList(fee.bands.map(formatFeeBand)),
    fee.note,
  ]);
}

/**
 * @param {import('@sorotta/domain/procedures/types.js').Procedure} procedure
 * @returns {LocalizedText | undefined} Undefined when the procedure has no processing time.
 */
export function formatProcessingTime({ processingTime }) {
  return processingTime && interpolateText(REPLY_TEXTS.processingTime, { time: processingTime });
}
