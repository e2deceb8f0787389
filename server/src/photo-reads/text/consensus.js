import { VARIANT_COUNT } from '../ocr/ocrEngine.js';

/** How many more readings a value needs than any other value. */
export const MIN_VOTE_LEAD = 2;
const MIN_CHARACTER_CONFIDENCE = 0.7;

/** Replaces a doubtful character, so that no field's pattern matches across it. */
export const UNKNOWN_CHARACTER = '\uFFFD';

function getVoteLead(voteCounts) {
  const [highestCount = 0, secondHighestCount = 0] = [...voteCounts.values()].sort((first, second) => second - first);
  return highestCount - secondHighestCount;
}

/**
 * Reads one value from successive crop variants until it has two votes more than any other value, or too few variants
 * remain for such a lead.
 *
 * @param {(variantIndex: number) => Promise<string | undefined>} readValue Returns undefined to abstain.
 * @returns {Promise<string | undefined>} Undefined when the variants do not agree.
 */
export async function findConsensus(readValue) {
  const voteCounts = new Map();
  for (let variantIndex = 0; variantIndex < VARIANT_COUNT; variantIndex++) {
    const remainingVoteCount = VARIANT_COUNT - variantIndex;
    if (getVoteLead(voteCounts) + remainingVoteCount < MIN_VOTE_LEAD) break;
    const value = await readValue(variantIndex);
    if (value === undefined) continue;
    voteCounts.set(value, (voteCounts.get(value) ?? 0) + 1);
    if (getVoteLead(voteCounts) >= MIN_VOTE_LEAD) return value;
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
