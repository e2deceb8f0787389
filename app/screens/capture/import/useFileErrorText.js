import {
  BYTES_PER_MEGABYTE,
  MAX_CASE_BYTES,
  MAX_CASE_FILE_COUNT,
  MAX_FILE_BYTES,
  MAX_PAGE_COUNT,
  MAX_PIXEL_COUNT,
} from '@sorotta/domain/limits.js';
import { useTranslation } from 'react-i18next';

const LIMITS_BY_CODE = {
  file_too_large: MAX_FILE_BYTES / BYTES_PER_MEGABYTE,
  too_many_pages: MAX_PAGE_COUNT,
  too_many_pixels: MAX_PIXEL_COUNT / 1_000_000,
  case_file_limit: MAX_CASE_FILE_COUNT,
  case_size_limit: MAX_CASE_BYTES / BYTES_PER_MEGABYTE,
};

/**
 * @returns {(error: Error & { code?: string }) => string} Returns the message for an import error's `code`.
 */
export function useFileErrorText() {
  const { t } = useTranslation('capture');
  return ({ code }) => t([`errors.${code}`, 'errors.unknown'], { limit: LIMITS_BY_CODE[code] });
}
