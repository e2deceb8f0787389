import { formatDate } from '@sorotta/domain/dates/formatDate.js';
import { formatText } from '@sorotta/domain/text/localizedText.js';
import { REPLY_TEXTS } from './replyTexts.js';

function describeSourceDate(checkedAt, language) {
  if (!checkedAt) return REPLY_TEXTS.undatedSource[language];
  const date = checkedAt.includes('-') ? formatDate(checkedAt, language) : checkedAt;
  return formatText(REPLY_TEXTS.sourceDate, language, { date });
}

/**
 * Words the footer of an answer: the source's date, and a caution when it is not a government page.
 *
 * @param {import('./types.js').Source} source
 * @param {import('./types.js').Language} language
 * @returns {string}
 */
export function describeSource({ url, checkedAt, isUnconfirmed }, language) {
  const dateText = describeSourceDate(checkedAt, language);
  const isOfficial = !isUnconfirmed && new URL(url).hostname.endsWith('.go.jp');
  return isOfficial ? dateText : `${REPLY_TEXTS.unofficialSource[language]}\n${dateText}`;
}
