// Returns the edit distance between `pattern` and each prefix of `text`. Leading text costs `skipCost` a character.
function getPrefixDistances(pattern, text, skipCost) {
  let distances = Array.from({ length: text.length + 1 }, (_, index) => index * skipCost);
  for (let patternIndex = 0; patternIndex < pattern.length; patternIndex++) {
    const nextDistances = [patternIndex + 1];
    for (let index = 0; index < text.length; index++) {
      const substitutionCost = pattern[patternIndex] === text[index] ? 0 : 1;
      nextDistances.push(
        Math.min(distances[index] + substitutionCost, distances[index + 1] + 1, nextDistances[index] + 1),
      );
    }
    distances = nextDistances;
  }
  return distances;
}

/**
 * @param {string} first
 * @param {string} second
 * @returns {number} The Levenshtein distance.
 */
export function getEditDistance(first, second) {
  return getPrefixDistances(first, second, 1).at(-1);
}

/**
 * Finds the substring of `text` that is closest to `pattern`. Of equally close substrings it takes the first, and
 * treats a mismatch at its end as a substitution.
 *
 * @param {string} pattern
 * @param {string} text
 * @returns {{ distance: number, endIndex: number }}
 */
export function findClosestSubstring(pattern, text) {
  const distances = getPrefixDistances(pattern, text, 0);
  const distance = Math.min(...distances);
  let endIndex = distances.indexOf(distance);
  while (distances[endIndex + 1] === distance) endIndex++;
  return { distance, endIndex };
}

/**
 * Returns the candidate with the highest score, provided that it leads the others by `minLead`.
 *
 * @template T
 * @param {T[]} candidates
 * @param {(candidate: T) => number} getScore
 * @param {number} minLead
 * @returns {T | undefined}
 */
export function findClearBest(candidates, getScore, minLead) {
  const [best, runnerUp] = candidates
    .map((candidate) => ({ candidate, score: getScore(candidate) }))
    .sort((first, second) => second.score - first.score);
  return best && best.score - (runnerUp?.score ?? 0) >= minLead ? best.candidate : undefined;
}
