import { HTTPException } from 'hono/http-exception';
import { isConnectionError } from '../database/isConnectionError.js';

/** An error that is sent to the client, over HTTP or in a socket acknowledgement. */
export class ApiError extends Error {
  /**
   * @param {number} status
   * @param {string} code In snake_case. The app chooses its text by this code.
   * @param {string} message For developers.
   * @param {Record<string, unknown>} [details]
   */
  constructor(status, code, message, details) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }

  toJSON() {
    return { error: { code: this.code, message: this.message, details: this.details } };
  }
}

/**
 * Creates the error for a resource that does not exist or belongs to someone else. The two cases look the same.
 *
 * @param {string} parameterName
 * @param {string} value
 * @returns {ApiError}
 */
export function createNotFoundError(parameterName, value) {
  return new ApiError(404, 'not_found', `${parameterName} ${value} was not found`);
}

/**
 * @param {import('zod').ZodError} zodError
 * @returns {ApiError}
 */
export function createValidationError(zodError) {
  const issues = zodError.issues.slice(0, 20).map(({ path, message }) => ({ path: path.join('.'), message }));
  return new ApiError(400, 'validation_failed', `${issues[0].path || 'body'}: ${issues[0].message}`, { issues });
}

/**
 * Converts any thrown value to an ApiError, and logs it when it is not the client's fault.
 *
 * @param {Error} error
 * @param {import('pino').Logger} logger
 * @returns {ApiError}
 */
export function toApiError(error, logger) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof HTTPException && error.status < 500) {
    return new ApiError(error.status, 'validation_failed', error.message);
  }
  logger.error({ err: error }, 'request failed');
  return isConnectionError(error)
    ? new ApiError(503, 'service_unavailable', 'A backing service is unreachable; retry the request')
    : new ApiError(500, 'internal_error', 'The request failed on the server');
}
