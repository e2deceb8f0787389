import { strToU8 } from 'fflate';

// File systems allow 255 bytes, and a Devanagari or Japanese character takes three.
const MAX_STEM_BYTES = 200;
// expo-file-system leaves square brackets unescaped in a URI, which Android then cannot parse.
const RESERVED_CHARACTERS = /\s*[\\/:*?"<>|[\]\p{Control}]+\s*/gu;

/**
 * Turns a title into a file name that Windows, macOS, iOS and Android all accept.
 *
 * @param {string} title
 * @param {string} extension
 * @returns {string}
 */
export function createFileName(title, extension) {
  const characters = [...title.normalize('NFC').replace(RESERVED_CHARACTERS, '-')].slice(0, MAX_STEM_BYTES);
  while (strToU8(characters.join('')).length > MAX_STEM_BYTES) {
    characters.pop();
  }
  return `${characters.join('').trim()}.${extension}`;
}

/**
 * @param {number} index The document's index in the manifest.
 * @param {string} title
 * @param {string} extension
 * @returns {string} Such as "03 Passport.pdf".
 */
export function createNumberedFileName(index, title, extension) {
  return createFileName(`${String(index + 1).padStart(2, '0')} ${title}`, extension);
}
