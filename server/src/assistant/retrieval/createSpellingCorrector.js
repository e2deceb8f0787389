import MiniSearch from 'minisearch';

const MIN_WORD_LENGTH = 4;
const MAX_WORD_LENGTH = 24;
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

function listTranspositions(word) {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  );
}

/**
 * Creates a function that maps a mistyped token to the closest of `stems`, or else to the token's own stem.
 *
 * @param {Set<string>} stems
 * @param {(token: string) => string} getStem
 * @returns {(token: string) => string}
 */
export function createSpellingCorrector(stems, getStem) {
  const index = new MiniSearch({ fields: ['id'], tokenize: (stem) => [stem] });
  index.addAll([...stems].filter((stem) => stem.length >= MIN_LENGTH_FOR_ONE_EDIT).map((id) => ({ id })));

  function findSimilarStem(word) {
    const results = index.search(word, { fuzzy: word.length >= MIN_LENGTH_FOR_TWO_EDITS ? 2 : 1 });
    return results.find(({ id }) => id[0] === word[0])?.id;
  }

  return function correctSpelling(token) {
    const stem = getStem(token);
    if (stems.has(stem) || token.length < MIN_WORD_LENGTH || token.length > MAX_WORD_LENGTH) return stem;
    // MiniSearch counts a swap of adjacent letters as two edits.
    const transposedStem = listTranspositions(token)
      .map(getStem)
      .find((candidate) => stems.has(candidate));
    return transposedStem ?? findSimilarStem(stem) ?? stem;
  };
}
