import { LANGUAGES } from '@sorotta/domain/text/localizedText.js';
import MiniSearch from 'minisearch';
import { CONCEPTS } from '../lexicon/concepts.js';
import { listPatternConcepts, matchPatterns, sumWeights } from './patterns.js';
import { UNCOVERED_PATTERNS } from './uncoveredPatterns.js';

// Every passage is about these, whether or not it names them.
const IMPLICIT_CONCEPTS = ['visa', 'bureau'];

// The share of its weight that a concept earns when a passage mentions it outside the matched pattern.
const MENTION_FACTOR = 0.25;
const BM25_FACTOR = 0.3;
// On an equal match, a written entry outranks a passage derived from a definition.
const WRITTEN_ENTRY_BONUS = 0.35;
// In "Where do I get the tax certificate for my engineer renewal?", the procedure is only background.
const DETAIL_BONUS = 2;

// What a question contains beyond the passage is evidence that it asks something else.
const UNSEEN_WORD_PENALTY = 2.2;
const CORPUS_WORD_PENALTY = 0.7;
const UNMENTIONED_SUBJECT_FACTOR = 0.6;
const MIN_SUBJECT_WEIGHT = 1.3;
const GENERIC_QUESTION_FACTOR = 0.42;
const SUPPORT_SCALE = 0.4;

/** Several concepts rarely coincide by chance, so their support grows with the square of their weight. */
function computeSupport(weight) {
  return SUPPORT_SCALE * weight ** 2;
}

/** A detail that matches alone is only mentioned, as in "Does a dependent renewal need a tax certificate?". */
function isDetailQuestion(matchedConcepts) {
  return matchedConcepts.length > 1 && matchedConcepts.some((concept) => CONCEPTS[concept].isDetail);
}

function toConceptTerm(concept) {
  return `#${concept}`;
}

function listSearchTerms({ concepts, words }) {
  return [...[...concepts].map(toConceptTerm), ...words];
}

function buildQuery(analysis) {
  return listSearchTerms(analysis).join(' ');
}

/**
 * Indexes `passages` by their concepts and by their words in every language.
 *
 * @param {import('../types.js').Passage[]} passages
 * @param {Record<string, (text: string) => import('../types.js').TextAnalysis>} analyzers By language.
 * @returns {(analysis: import('../types.js').TextAnalysis) => import('../types.js').Passage | null} Finds the passage
 *   that answers an analysed question, or null when the evidence against the best one outweighs the evidence for it.
 */
export function createRetriever(passages, analyzers) {
  const listTextTerms = (text) => LANGUAGES.flatMap((language) => listSearchTerms(analyzers[language](text[language])));
  const documents = passages.map(({ patterns, question, answer }, id) => ({
    id,
    patterns: listPatternConcepts(patterns).map(toConceptTerm),
    question: question ? listTextTerms(question) : [],
    answer: listTextTerms(answer),
  }));
  const corpusTerms = new Set(documents.flatMap(({ question, answer }) => [...question, ...answer]));
  const index = new MiniSearch({
    fields: ['patterns', 'question', 'answer'],
    stringifyField: (terms) => terms.join(' '),
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
    searchOptions: { boost: { patterns: 2, question: 3 } },
  });
  index.addAll(documents);

  // A suggested question must reach its own entry, whichever procedures exist.
  const entriesByQuestion = new Map(
    passages
      .filter(({ question }) => question)
      .flatMap((entry) =>
        LANGUAGES.map((language) => [buildQuery(analyzers[language](entry.question[language])), entry]),
      ),
  );

  function rankCandidates(analysis) {
    const results = index.search(buildQuery(analysis));
    return results
      .map(({ id, score: bm25Score, queryTerms }) => {
        const passage = passages[id];
        const matchedConcepts = matchPatterns(passage.patterns, analysis.concepts);
        const patternWeight = sumWeights(matchedConcepts);
        const mentionedWeight = sumWeights(
          [...analysis.concepts].filter(
            (concept) => IMPLICIT_CONCEPTS.includes(concept) || queryTerms.includes(toConceptTerm(concept)),
          ),
        );
        const score =
          patternWeight +
          MENTION_FACTOR * (mentionedWeight - patternWeight) +
          BM25_FACTOR * (bm25Score / results[0].score) +
          (isDetailQuestion(matchedConcepts) ? DETAIL_BONUS : 0) +
          (passage.question ? WRITTEN_ENTRY_BONUS : 0);
        return { passage, score, patternWeight, mentionedWeight, queryTerms };
      })
      .filter(({ patternWeight }) => patternWeight > 0)
      .sort((first, second) => second.score - first.score);
  }

  function isRelevant({ patternWeight, mentionedWeight, queryTerms }, { concepts, words }) {
    const wordPenalty = words
      .filter((word) => !queryTerms.includes(word))
      .reduce((sum, word) => sum + (corpusTerms.has(word) ? CORPUS_WORD_PENALTY : UNSEEN_WORD_PENALTY), 0);
    const unmentionedSubjects = [...concepts].filter(
      (concept) => CONCEPTS[concept].weight >= MIN_SUBJECT_WEIGHT && !queryTerms.includes(toConceptTerm(concept)),
    );
    const conceptPenalty = UNMENTIONED_SUBJECT_FACTOR * sumWeights(unmentionedSubjects);
    const isDomainSpecific = [...concepts].some((concept) => CONCEPTS[concept].isDomainSpecific);
    const penalty = wordPenalty + conceptPenalty;
    if (!isDomainSpecific) return computeSupport(patternWeight) * GENERIC_QUESTION_FACTOR > penalty;
    // In a question that is on the subject, further words are mostly the user's background, so each counts for less.
    return computeSupport(mentionedWeight) > Math.min(penalty, Math.sqrt(penalty * UNSEEN_WORD_PENALTY));
  }

  return function findPassage(analysis) {
    if (analysis.concepts.has('outOfScope')) return null;
    if (matchPatterns(UNCOVERED_PATTERNS, analysis.concepts).length > 0) return null;
    const exactEntry = entriesByQuestion.get(buildQuery(analysis));
    if (exactEntry) return exactEntry;
    const [bestCandidate] = rankCandidates(analysis);
    return bestCandidate && isRelevant(bestCandidate, analysis) ? bestCandidate.passage : null;
  };
}
