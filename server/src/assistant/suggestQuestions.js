import { ENTRIES, TOPICS } from './entries/index.js';

const SUGGESTION_COUNT = 3;
const STARTER_ENTRY_IDS = ['renewal-window', 'renewal-documents', 'fee-amount'];

/**
 * Suggests the questions that follow `passage` in its topic, or common questions when it has no topic.
 *
 * @param {import('./types.js').Passage | null} passage
 * @param {import('./types.js').Language} language
 * @returns {string[]}
 */
export function suggestQuestions(passage, language) {
  return listRelatedEntries(passage)
    .slice(0, SUGGESTION_COUNT)
    .map(({ question }) => question[language]);
}

function listRelatedEntries(passage) {
  const topic = TOPICS.find((entries) => entries.includes(passage));
  if (topic) {
    const index = topic.indexOf(passage);
    return [...topic.slice(index + 1), ...topic.slice(0, index)];
  }
  if (passage?.procedureGroup) {
    return ENTRIES.filter(
      ({ screenLink, caseTopics }) =>
        screenLink?.params?.group === passage.procedureGroup && !caseTopics?.includes(passage.caseTopics[0]),
    );
  }
  return ENTRIES.filter(({ id }) => STARTER_ENTRY_IDS.includes(id));
}
