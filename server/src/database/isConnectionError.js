// SQLSTATE class 08 is a connection exception, 57P is a shutdown and 53300 is too_many_connections.
const CONNECTION_ERROR_CODE = /^(08...|57P..|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT)$/;
// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

/**
 * Returns whether `error` reports a lost or refused connection, after which a retry may succeed.
 *
 * @param {Error & { code?: string }} error
 * @returns {boolean}
 */
export function isConnectionError(error) {
  return CONNECTION_ERROR_CODE.test(error.code) || CONNECTION_ERROR_MESSAGE.test(error.message);
}
