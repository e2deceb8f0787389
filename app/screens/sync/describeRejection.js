import * as limits from '@sorotta/domain/limits.js';

const REASON_KEYS_BY_CODE = {
  body_too_large: 'file_too_large',
  too_many_pages: 'file_too_large',
  too_many_pixels: 'file_too_large',
  unsupported_file_type: 'unreadable_file',
};

const LIMIT_PARAMETERS = {
  memberCount: limits.MAX_MEMBER_COUNT,
  caseCount: limits.MAX_CASE_COUNT,
  characterCount: limits.MAX_ANSWER_LENGTH,
  answerKilobytes: limits.MAX_CASE_ANSWER_BYTES / 1024,
  fileCount: limits.MAX_CASE_FILE_COUNT,
  caseMegabytes: limits.MAX_CASE_BYTES / limits.BYTES_PER_MEGABYTE,
  fileMegabytes: limits.MAX_FILE_BYTES / limits.BYTES_PER_MEGABYTE,
  pageCount: limits.MAX_PAGE_COUNT,
  megapixelCount: limits.MAX_PIXEL_COUNT / 1_000_000,
};

/**
 * @param {import('../../services/storage/syncIssues.js').SyncIssue} issue
 * @param {import('i18next').TFunction} t
 * @returns {string} Why the server rejected the write, with the limit that it exceeded.
 */
export function describeRejection({ code, entry }, t) {
  const isOversizedText = code === 'body_too_large' && !entry.mutation.document;
  const reasonKey = isOversizedText ? 'value_too_long' : (REASON_KEYS_BY_CODE[code] ?? code);
  return t([`sync:reasons.${reasonKey}`, 'sync:reasons.unknown'], LIMIT_PARAMETERS);
}
