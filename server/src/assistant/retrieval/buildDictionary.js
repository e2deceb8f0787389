import { LEXICONS } from '../lexicon/index.js';
import { stemToken, tokenizeText } from './normalizeText.js';

// Speakers of every language mix English and Japanese terms into their questions.
const LOANWORD_LANGUAGES = ['en', 'ja'];

/**
 * @typedef {object} Term
 * @property {string[]} tokens
 * @property {{ stem: string, isPrefix: boolean }[]} parts One per token.
 * @property {string | null} concept Null for a stop term.
 */

function parseTerms(termList, concept, language) {
  return termList.split(',').map((text) => {
    const tokens = tokenizeText(text);
    const parts = tokens.map((token) => ({
      stem: stemToken(token.replace('*', ''), language),
      isPrefix: token.endsWith('*'),
    }));
    return { tokens, parts, concept };
  });
}

function parseConceptTerms({ termsByConcept }, language) {
  return Object.entries(termsByConcept).flatMap(([concept, termList]) => parseTerms(termList, concept, language));
}

function getTermKey({ parts }) {
  return parts.map(({ stem }) => stem).join(' ');
}

/**
 * Collects the terms that a text in `language` can contain: its own, then loanwords that do not collide with them.
 *
 * @param {import('../types.js').Language} language
 * @returns {{ terms: Term[], findCandidateTerms: (stem: string) => Term[] }} `findCandidateTerms` returns a superset
 *   of the terms that start with `stem`.
 */
export function buildDictionary(language) {
  const lexicon = LEXICONS[language];
  const nativeTerms = [...parseConceptTerms(lexicon, language), ...parseTerms(lexicon.stopTerms, null, language)];
  const nativeKeys = new Set(nativeTerms.map(getTermKey));
  const loanwords = LOANWORD_LANGUAGES.flatMap((lender) => parseConceptTerms(LEXICONS[lender], language)).filter(
    (term) => getTermKey(term).length > 1 && !nativeKeys.has(getTermKey(term)),
  );
  const terms = [...nativeTerms, ...loanwords];

  const termsByInitial = new Map();
  for (const term of terms) {
    const initial = term.parts[0].stem.slice(0, 2);
    if (!termsByInitial.has(initial)) termsByInitial.set(initial, []);
    termsByInitial.get(initial).push(term);
  }
  return { terms, findCandidateTerms: (stem) => termsByInitial.get(stem.slice(0, 2)) ?? [] };
}
