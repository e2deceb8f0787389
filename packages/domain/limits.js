export const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 25 * BYTES_PER_MEGABYTE;
export const MAX_PAGE_COUNT = 100;
export const MAX_PIXEL_COUNT = 50_000_000;
export const MAX_CASE_FILE_COUNT = 150;
export const MAX_CASE_BYTES = 60 * BYTES_PER_MEGABYTE;
export const MAX_MEMBER_COUNT = 30;
export const MAX_VISIT_DAY_COUNT = 90;
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_ANSWER_LENGTH = 10_000;
export const MAX_LINE_LENGTH = 600;
export const MAX_CASE_ANSWER_BYTES = BYTES_PER_MEGABYTE / 2;
export const MAX_CASE_COUNT = 200;
export const MAX_SYNC_BATCH_SIZE = 100;
