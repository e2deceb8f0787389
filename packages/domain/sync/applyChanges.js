import { removeCaseDocument, setMemberValue, upsertCaseDocument } from './records.js';

/**
 * The rows that changed in a range of revisions.
 *
 * @typedef {object} Changes
 * @property {{ id: string }[]} members
 * @property {{ memberId: string, key: string, value: string, source: import('./types.js').ValueSource }[]} memberValues
 * @property {Omit<import('./types.js').SyncedCase, 'answers' | 'answerSources' | 'documents'>[]} cases
 * @property {{ caseId: string, key: string, value: string, source: import('./types.js').ValueSource }[]} answers
 * @property {(import('./types.js').CaseDocument & { caseId: string })[]} documents
 * @property {{ entity: 'member' | 'case' | 'document', id: string, caseId: string | null }[]} tombstones
 */

function groupAnswersByCase(answers) {
  const answersByCaseId = new Map();
  for (const { caseId, key, value, source } of answers) {
    const group = answersByCaseId.get(caseId) ?? { values: {}, sources: {} };
    group.values[key] = value;
    group.sources[key] = source;
    answersByCaseId.set(caseId, group);
  }
  return answersByCaseId;
}

/**
 * Returns `records` with `changes` merged in. Applying the same changes twice gives the same result.
 *
 * @param {import('./records.js').Records} records
 * @param {Changes} changes
 * @returns {import('./records.js').Records}
 */
export function applyChanges(records, changes) {
  const members = { ...records.members };
  const cases = { ...records.cases };

  for (const { id } of changes.members) {
    members[id] ??= { id, fieldSources: {} };
  }
  for (const { memberId, ...write } of changes.memberValues) {
    members[memberId] = setMemberValue(members[memberId], write);
  }
  for (const properties of changes.cases) {
    cases[properties.id] = { answers: {}, answerSources: {}, documents: [], ...cases[properties.id], ...properties };
  }
  for (const [caseId, { values, sources }] of groupAnswersByCase(changes.answers)) {
    const { answers, answerSources } = cases[caseId];
    cases[caseId] = {
      ...cases[caseId],
      answers: { ...answers, ...values },
      answerSources: { ...answerSources, ...sources },
    };
  }
  for (const { caseId, ...document } of changes.documents) {
    cases[caseId] = upsertCaseDocument(cases[caseId], document);
  }
  for (const { entity, id, caseId } of changes.tombstones) {
    if (entity === 'member') {
      delete members[id];
    } else if (entity === 'case') {
      delete cases[id];
    } else if (cases[caseId]) {
      cases[caseId] = removeCaseDocument(cases[caseId], id);
    }
  }
  return { members, cases };
}
