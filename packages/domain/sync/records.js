import { sortDocuments } from './recordOrder.js';

/**
 * An account's members and cases, by id. The functions here never modify their arguments.
 *
 * @typedef {object} Records
 * @property {Record<string, import('./types.js').Member>} members
 * @property {Record<string, import('./types.js').SyncedCase>} cases
 */

/** @type {Records} */
export const EMPTY_RECORDS = { members: {}, cases: {} };

/**
 * @param {object} object
 * @param {string} key
 * @returns {object} A copy of `object` without `key`.
 */
export function omitKey(object, key) {
  const { [key]: omittedValue, ...remainder } = object;
  return remainder;
}

/**
 * @param {import('./types.js').Member} member
 * @param {{ key: string, value: string, source: import('./types.js').ValueSource }} write '' removes the property.
 * @returns {import('./types.js').Member}
 */
export function setMemberValue(member, { key, value, source }) {
  return value === ''
    ? { ...omitKey(member, key), fieldSources: omitKey(member.fieldSources, key) }
    : { ...member, [key]: value, fieldSources: { ...member.fieldSources, [key]: source } };
}

/**
 * @param {import('./types.js').SyncedCase} caseRecord
 * @param {string} documentId
 * @returns {import('./types.js').SyncedCase}
 */
export function removeCaseDocument(caseRecord, documentId) {
  return { ...caseRecord, documents: caseRecord.documents.filter(({ id }) => id !== documentId) };
}

/**
 * @param {import('./types.js').SyncedCase} caseRecord
 * @param {import('./types.js').CaseDocument} document Replaces the document with the same id, if any.
 * @returns {import('./types.js').SyncedCase}
 */
export function upsertCaseDocument(caseRecord, document) {
  const { documents } = removeCaseDocument(caseRecord, document.id);
  return { ...caseRecord, documents: sortDocuments([...documents, document]) };
}

/**
 * @param {Records} records
 * @param {string} documentId
 * @returns {import('./types.js').SyncedCase | undefined}
 */
export function findCaseOfDocument(records, documentId) {
  return Object.values(records.cases).find(({ documents }) => documents.some(({ id }) => id === documentId));
}

const VALUE_CONTAINER_GETTERS = {
  member: (records, memberId) => records.members[memberId],
  answer: (records, caseId) => records.cases[caseId]?.answers,
  case: (records, caseId) => records.cases[caseId],
  document: (records, documentId) =>
    findCaseOfDocument(records, documentId)?.documents.find(({ id }) => id === documentId),
};

/**
 * @param {Records} records
 * @param {import('./types.js').ValuePath} path
 * @returns {string | undefined} '' when the record has no such value, and undefined when the record does not exist.
 */
export function getStoredValue(records, { entity, entityId, key }) {
  const container = VALUE_CONTAINER_GETTERS[entity](records, entityId);
  return container && (container[key] ?? '');
}
