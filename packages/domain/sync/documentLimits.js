import { MAX_CASE_BYTES, MAX_CASE_FILE_COUNT, MAX_FILE_BYTES } from '../limits.js';

/**
 * Returns the limit that a case would exceed if it held `documents`.
 *
 * @param {{ byteCount: number }[]} documents
 * @returns {'file_too_large' | 'case_file_limit' | 'case_size_limit' | null}
 */
export function findExceededDocumentLimit(documents) {
  if (documents.some(({ byteCount }) => byteCount > MAX_FILE_BYTES)) {
    return 'file_too_large';
  }
  if (documents.length > MAX_CASE_FILE_COUNT) {
    return 'case_file_limit';
  }
  const totalByteCount = documents.reduce((sum, { byteCount }) => sum + byteCount, 0);
  return totalByteCount > MAX_CASE_BYTES ? 'case_size_limit' : null;
}
