// Zero-width characters, direction marks, soft hyphens, variation selectors and control codes other than whitespace.
const INVISIBLE_CHARACTERS = /\p{Cf}|[\u{FE00}-\u{FE0F}]|[\u{E0100}-\u{E01EF}]|(?!\s)\p{Cc}/gu;
const DEVANAGARI_ZERO = 0x0966;

/** A character class of everything that people type as a hyphen, the katakana long-vowel mark included. */
export const HYPHEN_PATTERN = '[-‐‑‒–—―−ー]';

/**
 * @param {string} text
 * @returns {string} `text` with ASCII digits in place of Devanagari ones.
 */
export function replaceDevanagariDigits(text) {
  return text.replace(/[०-९]/g, (digit) => String(digit.charCodeAt(0) - DEVANAGARI_ZERO));
}

/**
 * Cleans one line of text: compatibility forms folded, ASCII digits, single spaces and no invisible characters.
 *
 * @param {string} text
 * @returns {string}
 */
export function cleanLine(text) {
  // NFKC would turn an acute accent that is typed as an apostrophe into a space and a combining mark.
  return replaceDevanagariDigits(text)
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/´/g, "'")
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Cleans prose. Line breaks and full-width punctuation are kept.
 *
 * @param {string} text
 * @returns {string}
 */
export function cleanParagraphs(text) {
  return replaceDevanagariDigits(text)
    .replace(INVISIBLE_CHARACTERS, '')
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[^\S\n\u3000]/g, ' ')
    .trim();
}
