import { buildDictionary } from './buildDictionary.js';
import { createSpellingCorrector } from './createSpellingCorrector.js';
import { removeAccents, stemToken, tokenizeText, UNSPACED_CHARACTER } from './normalizeText.js';
import { removeFormerStatus } from './removeFormerStatus.js';

const MAX_VIETNAMESE_SYLLABLE_LENGTH = 6;
const WORD_SEGMENTER = new Intl.Segmenter('zh', { granularity: 'word' });

/** Over the same tokens, a longer term wins, then an exact spelling, then a stop term. */
function isSupersededBy(match, other) {
  if (other.start > match.start || other.end < match.end) return false;
  if (other.end - other.start > match.end - match.start) return true;
  return !match.isExact && match.concept !== null && (other.isExact || other.concept === null);
}

function hasAccent(token) {
  return token !== removeAccents(token);
}

/**
 * Creates the analyzer that turns a text in `language` into concepts and remaining words.
 *
 * @param {import('../types.js').Language} language
 * @param {string[]} corpusTexts Their words count as correctly spelled.
 * @returns {(text: string) => import('../types.js').TextAnalysis}
 */
export function createAnalyzer(language, corpusTexts) {
  const getStem = (token) => stemToken(token, language);
  const { terms, findCandidateTerms } = buildDictionary(language);
  const corpusTokens = new Set(corpusTexts.flatMap(tokenizeText));
  const termStems = new Set(terms.flatMap(({ parts }) => parts.map(({ stem }) => stem)));
  const correctSpelling = createSpellingCorrector(termStems, getStem);

  function isCorrectable(token) {
    // One edit turns almost any Vietnamese syllable into another valid one.
    if (language === 'vi' && token.length <= MAX_VIETNAMESE_SYLLABLE_LENGTH) return false;
    return !corpusTokens.has(token);
  }

  function findMatches(tokens) {
    const stems = tokens.map(getStem);
    const correctedStems = tokens.map((token, index) => (isCorrectable(token) ? correctSpelling(token) : stems[index]));
    // Accents tell single syllables apart (thẻ, thế, thể), provided that the writer uses them.
    const isAccentSensitive = tokens.filter(hasAccent).length > tokens.length / 3;

    function isTermAt(term, start) {
      if (isAccentSensitive && term.tokens.length === 1) return term.tokens[0] === tokens[start];
      return term.parts.every(({ stem, isPrefix }, offset) =>
        isPrefix ? stems[start + offset]?.startsWith(stem) : correctedStems[start + offset] === stem,
      );
    }

    const matches = correctedStems.flatMap((stem, start) =>
      findCandidateTerms(stem)
        .filter((term) => isTermAt(term, start))
        .map((term) => ({
          concept: term.concept,
          start,
          end: start + term.tokens.length,
          isExact: term.tokens.every((token, offset) => token === tokens[start + offset]),
        })),
    );
    return matches.filter((match) => !matches.some((other) => isSupersededBy(match, other)));
  }

  function listRemainingWords(tokens, matches) {
    const fragments = tokens.map((token) => (UNSPACED_CHARACTER.test(token) ? token : ` ${token} `));
    for (const { start, end } of matches) fragments.fill(' ', start, end);
    // Outside a term, hiragana is inflection or a particle.
    const remainder = fragments.join('').replace(/[\p{sc=Hiragana}\d\s]+/gu, ' ');
    const segments = [...WORD_SEGMENTER.segment(remainder)].filter(({ isWordLike }) => isWordLike);
    return [...new Set(segments.map(({ segment }) => getStem(segment)))];
  }

  return function analyzeText(text) {
    const tokens = tokenizeText(text.replaceAll('*', ' '));
    const matches = findMatches(tokens);
    return {
      concepts: new Set(
        removeFormerStatus(matches, tokens)
          .map(({ concept }) => concept)
          .filter(Boolean),
      ),
      words: listRemainingWords(tokens, matches),
    };
  };
}
