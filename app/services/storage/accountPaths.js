export const EXTENSIONS_BY_MIME = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg' };

/**
 * @param {string} accountId
 * @returns {string} The directory of the account's files, and the prefix of its storage keys.
 */
export function getAccountDirectory(accountId) {
  return `accounts/${accountId}`;
}

/**
 * @param {string} accountId
 * @returns {string}
 */
export function getDocumentDirectory(accountId) {
  return `${getAccountDirectory(accountId)}/files`;
}

/**
 * @param {{ fileId: string, mime: string }} document
 * @returns {string}
 */
export function getStoredFileName({ fileId, mime }) {
  return `${fileId}.${EXTENSIONS_BY_MIME[mime]}`;
}

/**
 * @param {string} accountId
 * @param {{ fileId: string, mime: string }} document
 * @returns {string}
 */
export function getDocumentPath(accountId, document) {
  return `${getDocumentDirectory(accountId)}/${getStoredFileName(document)}`;
}
