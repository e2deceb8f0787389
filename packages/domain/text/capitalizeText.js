/**
 * Returns `text` with its first character in upper case.
 *
 * @param {string} text
 * @returns {string}
 */
export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
