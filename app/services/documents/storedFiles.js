/**
 * @typedef {import('@sorotta/domain/cases/types.js').CaseDocument} CaseDocument
 */

/**
 * @param {Pick<CaseDocument, 'mime'>} file
 * @returns {boolean}
 */
export function isPhoto({ mime }) {
  return mime === 'image/jpeg';
}

/**
 * @param {Pick<CaseDocument, 'pixelWidth' | 'pixelHeight'>} file
 * @returns {{ width: number, height: number }} A square when the size was not recorded.
 */
export function getPhotoSize({ pixelWidth = 1, pixelHeight = 1 }) {
  return { width: pixelWidth, height: pixelHeight };
}

/**
 * @param {CaseDocument[]} files
 * @returns {number}
 */
export function countPages(files) {
  return files.reduce((pageCount, { pages }) => pageCount + pages, 0);
}
