const STATUS_CONCEPTS = `engineer cook student dependent japaneseSpouse permanentSpouse longTerm skilledWorker
  highlySkilled jobHunting`.split(/\s+/);
// In the other three languages, word order alone puts the former status first.
const FROM_TOKENS = ['from', 'từ', 'tu'];
const MAX_MARKER_DISTANCE = 2;

/**
 * Removes the status being left from a question on a change between two statuses, since the new one selects the
 * procedure. `student` is kept, because some passages are about leaving that status.
 *
 * @template {{ concept: string | null, start: number }} Match
 * @param {Match[]} matches In text order.
 * @param {string[]} tokens
 * @returns {Match[]}
 */
export function removeFormerStatus(matches, tokens) {
  const statusMatches = matches.filter(({ concept }) => STATUS_CONCEPTS.includes(concept));
  const statusCount = new Set(statusMatches.map(({ concept }) => concept)).size;
  if (statusCount !== 2 || !matches.some(({ concept }) => concept === 'change')) return matches;

  const markedMatch = statusMatches.find(({ start }) =>
    tokens.slice(Math.max(0, start - MAX_MARKER_DISTANCE), start).some((token) => FROM_TOKENS.includes(token)),
  );
  const formerStatus = (markedMatch ?? statusMatches[0]).concept;
  return formerStatus === 'student' ? matches : matches.filter(({ concept }) => concept !== formerStatus);
}
