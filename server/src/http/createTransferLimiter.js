import { MAX_FILE_BYTES } from '@sorotta/domain/limits.js';
import { ApiError } from './ApiError.js';

const MAX_PROCESS_BYTES = 12 * MAX_FILE_BYTES;
// Above the size of a case, so that a client can transfer all of its files at once.
const MAX_CLIENT_BYTES = 3 * MAX_FILE_BYTES;
const RETRY_AFTER_SECONDS = 5;

/**
 * @typedef {object} TransferLimiter
 * @property {(clientId: string, byteCount: number) => () => void} reserveBytes Returns the function that releases the
 *   reservation, or throws a 503 error.
 */

function sumBytes(reservations) {
  return reservations.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

/**
 * Bounds the bytes of the uploads, or of the downloads, that this process holds in memory at once.
 *
 * @returns {TransferLimiter}
 */
export function createTransferLimiter() {
  const reservations = new Set();

  function reserveBytes(clientId, byteCount) {
    const reservation = { clientId, byteCount };
    const processReservations = [...reservations, reservation];
    const clientReservations = processReservations.filter((candidate) => candidate.clientId === clientId);
    if (sumBytes(processReservations) > MAX_PROCESS_BYTES || sumBytes(clientReservations) > MAX_CLIENT_BYTES) {
      const message = `Transfers in progress leave no capacity for byteCount ${byteCount}`;
      throw new ApiError(503, 'service_unavailable', message, { retryAfterSeconds: RETRY_AFTER_SECONDS });
    }
    reservations.add(reservation);
    return () => reservations.delete(reservation);
  }

  return { reserveBytes };
}
