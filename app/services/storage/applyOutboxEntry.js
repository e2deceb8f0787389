import { isInPreparation } from '@sorotta/domain/cases/caseStates.js';
import { isCaseSubmitted } from '@sorotta/domain/sync/caseRules.js';
import {
  findCaseOfDocument,
  omitKey,
  removeCaseDocument,
  setMemberValue,
  upsertCaseDocument,
} from '@sorotta/domain/sync/records.js';

function upsertMember(records, member) {
  return { ...records, members: { ...records.members, [member.id]: member } };
}

function upsertCase(records, caseRecord) {
  return { ...records, cases: { ...records.cases, [caseRecord.id]: caseRecord } };
}

function updateCase(records, caseId, getUpdatedCase) {
  return records.cases[caseId] ? upsertCase(records, getUpdatedCase(records.cases[caseId])) : records;
}

function updateDocument(records, documentId, getUpdatedDocument) {
  return updateCase(records, findCaseOfDocument(records, documentId)?.id, (caseRecord) =>
    upsertCaseDocument(caseRecord, getUpdatedDocument(caseRecord.documents.find(({ id }) => id === documentId))),
  );
}

const VALUE_REDUCERS = {
  member(records, { entityId, ...write }) {
    const member = records.members[entityId];
    return member ? upsertMember(records, setMemberValue(member, write)) : records;
  },
  answer: (records, { entityId, key, value, source }) =>
    updateCase(records, entityId, (caseRecord) => ({
      ...caseRecord,
      answers: { ...caseRecord.answers, [key]: value },
      answerSources: { ...caseRecord.answerSources, [key]: source },
    })),
  case: (records, { entityId, key, value }) =>
    updateCase(records, entityId, (caseRecord) => ({ ...caseRecord, [key]: value || null })),
  document: (records, { entityId, key, value }) =>
    updateDocument(records, entityId, (document) => (value ? { ...document, [key]: value } : omitKey(document, key))),
};

const MUTATION_REDUCERS = {
  setValue: (records, mutation) => VALUE_REDUCERS[mutation.entity](records, mutation),
  createMember: (records, { memberId, values, sources }) =>
    upsertMember(records, records.members[memberId] ?? { ...values, id: memberId, fieldSources: sources }),
  deleteMember(records, { memberId }) {
    const cases = Object.values(records.cases)
      .filter((caseRecord) => caseRecord.memberId !== memberId || isCaseSubmitted(caseRecord))
      .map((caseRecord) =>
        caseRecord.sponsorMemberId === memberId && isInPreparation(caseRecord.state)
          ? { ...caseRecord, sponsorMemberId: null }
          : caseRecord,
      );
    return cases.reduce(upsertCase, { members: omitKey(records.members, memberId), cases: {} });
  },
  createCase: (records, { caseId, procedureCode, memberId, sponsorMemberId }, { createdAt }) =>
    upsertCase(
      records,
      records.cases[caseId] ?? createDraftCase({ id: caseId, procedureCode, memberId, sponsorMemberId, createdAt }),
    ),
  changeCaseState: (records, { caseId, state, occurredOn, outcome = null }, { snapshot }) =>
    updateCase(records, caseId, (caseRecord) => ({
      ...caseRecord,
      state,
      outcome,
      milestones: [...caseRecord.milestones.filter((milestone) => milestone.state !== state), { state, occurredOn }],
      snapshot: snapshot ?? caseRecord.snapshot,
    })),
  deleteCase: (records, { caseId }) => ({ ...records, cases: omitKey(records.cases, caseId) }),
  addDocument: (records, { caseId, document, replacedDocumentId }) =>
    updateCase(records, caseId, (caseRecord) =>
      upsertCaseDocument(removeCaseDocument(caseRecord, replacedDocumentId), document),
    ),
  updateDocument: (records, { documentId, properties }) =>
    updateDocument(records, documentId, (document) => ({ ...document, ...properties })),
  removeDocument: (records, { caseId, documentId }) =>
    updateCase(records, caseId, (caseRecord) => removeCaseDocument(caseRecord, documentId)),
};

/**
 * @param {Partial<import('@sorotta/domain/sync/types.js').SyncedCase>} properties
 * @returns {import('@sorotta/domain/sync/types.js').SyncedCase} An empty draft with `properties`.
 */
export function createDraftCase(properties) {
  return {
    sponsorMemberId: null,
    state: 'draft',
    createdRevision: null,
    officeId: null,
    outcome: null,
    milestones: [],
    snapshot: null,
    answers: {},
    answerSources: {},
    documents: [],
    ...properties,
  };
}

/**
 * Returns `records` as they will be once the server applies `entry`. A write to a missing record changes nothing.
 *
 * @param {import('@sorotta/domain/sync/records.js').Records} records
 * @param {import('./outbox.js').OutboxEntry} entry
 * @returns {import('@sorotta/domain/sync/records.js').Records}
 */
export function applyOutboxEntry(records, entry) {
  return MUTATION_REDUCERS[entry.mutation.type](records, entry.mutation, entry);
}
