// SQLSTATE class 08 is a connection exception, 57P is a shutdown, 53300 is too_many_connections and 25P03 is
// idle_in_transaction_session_timeout.
const CONNECTION_SQL_STATE = /^(08...|57P..|53300|25P03)$/;
const NETWORK_ERROR_CODE = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGE = /^(Connection terminated|timeout exceeded when trying to connect)|is not queryable$/;

/**
 * Returns whether `error` reports a lost or refused connection, after which a retry may succeed.
 *
 * @param {Error & { code?: string }} error
 * @returns {boolean}
 */
export function isConnectionError(error) {
  return (
    CONNECTION_SQL_STATE.test(error.code) ||
    NETWORK_ERROR_CODE.test(error.code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message)
  );
}
