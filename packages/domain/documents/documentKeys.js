/**
 * @param {string} docCode
 * @returns {string} The prefix of the fieldKey of every question about that document.
 */
export function getDocumentKeyPrefix(docCode) {
  return `documents.${docCode}.`;
}
