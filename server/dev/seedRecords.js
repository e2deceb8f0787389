import { randomUUID } from 'node:crypto';
import { applyMutations } from '../src/sync/applyMutations.js';
import { mutationSchema } from '../src/sync/mutationSchema.js';

function listMemberMutations({ id, fieldSources = {}, ...values }) {
  return [{ type: 'createMember', memberId: id, values, sources: fieldSources }];
}

function listCaseMutations(caseRecord) {
  const { id: caseId, procedureCode, memberId, sponsorMemberId = null } = caseRecord;
  const { answers = {}, answerSources = {}, documents = [], filedOn } = caseRecord;
  const answerMutation = { type: 'setValue', entity: 'answer', entityId: caseId, baseRevision: 0 };
  return [
    { type: 'createCase', caseId, procedureCode, memberId, sponsorMemberId },
    ...Object.entries(answers).map(([key, value]) => ({
      ...answerMutation,
      key,
      value,
      source: answerSources[key] ?? 'typed',
    })),
    ...documents.map((document) => ({ type: 'addDocument', caseId, document })),
    ...(filedOn ? [{ type: 'changeCaseState', caseId, state: 'filed', occurredOn: filedOn }] : []),
  ];
}

/**
 * Stores members and cases as a device would. Every id is a UUID, and the documents' files are already stored.
 * A case is a draft unless it has a `filedOn` date.
 *
 * @param {import('../src/createServices.js').Services} services
 * @param {{ accountId: string, members?: import('@sorotta/domain/cases/types.js').Member[],
 *   cases?: import('@sorotta/domain/cases/types.js').CaseRecord[] }} records
 * @returns {Promise<void>}
 */
export async function seedRecords(services, { accountId, members = [], cases = [] }) {
  const mutations = [...members.flatMap(listMemberMutations), ...cases.flatMap(listCaseMutations)].map((mutation) =>
    mutationSchema.parse({ ...mutation, mutationId: randomUUID() }),
  );
  const results = await applyMutations(services, { accountId, deviceId: randomUUID(), mutations });
  const failedIndex = results.findIndex(({ status }) => status !== 'applied');
  if (failedIndex !== -1) {
    throw new Error(`mutation ${mutations[failedIndex].type} was rejected with code ${results[failedIndex].code}`);
  }
}
