import { MAX_FILE_BYTES } from '@sorotta/domain/limits.js';
import { ApiError } from './ApiError.js';

const MAX_PROCESS_UPLOAD_BYTES = 12 * MAX_FILE_BYTES;
const MAX_ACCOUNT_UPLOAD_BYTES = 3 * MAX_FILE_BYTES;
const RETRY_AFTER_SECONDS = 5;

/**
 * @typedef {object} UploadLimiter
 * @property {(accountId: string, byteCount: number) => () => void} reserveBytes Returns the function that releases the
 *   reservation, or throws a 503 error.
 */

function sumBytes(reservations) {
  return reservations.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/**
 * Bounds the bytes of the uploads that this process holds in memory at once.
 *
 * @returns {UploadLimiter}
 */
export function createUploadLimiter() {
  const reservations = new Set();

  function reserveBytes(accountId, byteCount) {
    const reservation = { accountId, byteCount };
    const processReservations = [...reservations, reservation];
    const accountReservations = processReservations.filter((candidate) => candidate.accountId === accountId);
    if (
      sumBytes(processReservations) > MAX_PROCESS_UPLOAD_BYTES ||
      sumBytes(accountReservations) > MAX_ACCOUNT_UPLOAD_BYTES
    ) {
      throw new ApiError(
        503,
        'service_unavailable',
        `Uploads in progress leave no capacity for byteCount ${byteCount}`,
        {
          retryAfterSeconds: RETRY_AFTER_SECONDS,
        },
      );
    }
    reservations.add(reservation);
    return () => reservations.delete(reservation);
  }

  return { reserveBytes };
}
