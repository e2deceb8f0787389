import { matchPatterns } from '../retrieval/patterns.js';

/**
 * The patterns by which a question asks for each topic of a procedure.
 *
 * @type {Record<import('../types.js').CaseTopic, string[]>}
 */
export const TOPIC_PATTERNS = {
  missing: ['missing'],
  documents: ['documents'],
  where: ['where'],
  when: ['when|deadline|earlier !result !pending !expired'],
  fee: ['fee !online !paymentMethod !ruleChange !reduction !income !savings'],
  duration: ['duration !stay !live', 'result when'],
  how: ['how !pending !expired'],
};

/**
 * @param {import('../types.js').Passage} passage
 * @param {Set<string>} concepts The question's concepts.
 * @returns {import('../types.js').CaseTopic | undefined} The first of `passage.caseTopics` that the question asks for.
 */
export function findCaseTopic({ caseTopics = [] }, concepts) {
  return caseTopics.find((caseTopic) => matchPatterns(TOPIC_PATTERNS[caseTopic], concepts).length > 0);
}
