import { CONCEPTS } from '../lexicon/concepts.js';

/**
 * @param {Iterable<string>} concepts
 * @returns {number}
 */
export function sumWeights(concepts) {
  return [...concepts].reduce((sum, concept) => sum + CONCEPTS[concept].weight, 0);
}

/**
 * @param {string[]} patterns
 * @returns {string[]} The concepts that `patterns` name, without the excluded ones.
 */
export function listPatternConcepts(patterns) {
  return patterns.flatMap((pattern) => pattern.match(/(?<![!\w])\w+/g));
}

function matchPattern(pattern, concepts) {
  const matchedConcepts = new Set();
  for (const clause of pattern.split(' ')) {
    if (clause.startsWith('!')) {
      if (concepts.has(clause.slice(1))) return [];
      continue;
    }
    const [heaviestConcept] = clause
      .split('|')
      .filter((concept) => concepts.has(concept))
      .sort((first, second) => CONCEPTS[second].weight - CONCEPTS[first].weight);
    if (!heaviestConcept) return [];
    matchedConcepts.add(heaviestConcept);
  }
  return [...matchedConcepts];
}

/**
 * @param {string[]} patterns
 * @param {Set<string>} concepts
 * @returns {string[]} The concepts of the heaviest pattern that `concepts` satisfies; empty if there is none.
 */
export function matchPatterns(patterns, concepts) {
  return patterns
    .map((pattern) => matchPattern(pattern, concepts))
    .reduce((best, match) => (sumWeights(match) > sumWeights(best) ? match : best), []);
}
