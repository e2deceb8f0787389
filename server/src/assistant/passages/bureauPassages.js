import { BUREAU_LIST_URL, BUREAUS, DISTRICT_OFFICES } from '@sorotta/domain/bureaus/bureaus.js';
import { REPLY_TEXTS } from '../replyTexts.js';
import { joinTexts } from './textBlocks.js';

/**
 * An office's code is also the concept for the prefectures that it serves.
 *
 * @type {import('../types.js').Passage[]}
 */
export const BUREAU_PASSAGES = [...BUREAUS, ...DISTRICT_OFFICES].map(({ code, name, address }) => ({
  id: `bureau:${code}`,
  // A question that names a workplace may name two regions, and the general rule answers it.
  patterns: [`${code} bureau`, `${code} where|address bureau|apply|renew|change|visa`].map(
    (pattern) => `${pattern} !work !company !contact !duration !visit`,
  ),
  answer: joinTexts([REPLY_TEXTS.regionalOffice, name, address]),
  source: { url: BUREAU_LIST_URL, isUnconfirmed: true },
}));
