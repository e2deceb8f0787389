import { VARIANT_COUNT } from '../ocr/ocrEngine.js';
import { findClearBest } from './fuzzyMatch.js';

const MIN_VOTE_LEAD = 2;
const MIN_CHARACTER_CONFIDENCE = 0.7;

/** Replaces a doubtful character, so that no field's pattern matches across it. */
export const UNKNOWN_CHARACTER = '\uFFFD';

/**
 * Reads one value from successive crop variants until it has two votes more than any other value.
 *
 * @param {(variantIndex: number) => Promise<string | undefined>} readValue Returns undefined to abstain.
 * @returns {Promise<string | undefined>} Undefined when the variants do not agree.
 */
export async function findConsensus(readValue) {
  const voteCounts = new Map();
  for (let variantIndex = 0; variantIndex < VARIANT_COUNT; variantIndex++) {
    const value = await readValue(variantIndex);
    if (value === undefined) continue;
    voteCounts.set(value, (voteCounts.get(value) ?? 0) + 1);
    const consensus = findClearBest([...voteCounts.keys()], (candidate) => voteCounts.get(candidate), MIN_VOTE_LEAD);
    if (consensus !== undefined) return consensus;
  }
  return undefined;
}

/**
 * Replaces each doubtful character with UNKNOWN_CHARACTER.
 *
 * @param {import('../ocr/types.js').Recognition} recognition
 * @param {RegExp} [characterPattern] The characters that matter: by default Roman letters, digits and spaces.
 * @returns {string}
 */
export function maskDoubtfulCharacters({ text, confidences }, characterPattern = /[a-z\d ]/gi) {
  return text.replace(characterPattern, (character, index) =>
    confidences[index] >= MIN_CHARACTER_CONFIDENCE ? character : UNKNOWN_CHARACTER,
  );
}
