const RETRYABLE_STATUSES = [408, 429];

/** A failed API call. `status` is null when no response arrived. */
export class ApiError extends Error {
  /**
   * @param {{ code: string, message: string, status?: number | null, details?: object }} failure
   */
  constructor({ code, message, status = null, details }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.details = details;
    this.isRetryable = status === null || status >= 500 || RETRYABLE_STATUSES.includes(status);
  }
}

/**
 * A rejection handler for a background call that a later call repeats. Any other error is a defect, and is rethrown.
 *
 * @param {Error} error
 */
export function ignoreApiError(error) {
  if (!(error instanceof ApiError)) {
    throw error;
  }
}
