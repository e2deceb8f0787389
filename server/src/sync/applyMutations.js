import { incrementRevision, lockAccount } from '../account/queries.js';
import { deleteUnreferencedFiles } from '../files/deleteFiles.js';
import { createCase, deleteCase } from './mutations/cases.js';
import { changeCaseState } from './mutations/changeCaseState.js';
import { addDocument, removeDocument, updateDocument } from './mutations/documents.js';
import { createMember, deleteMember } from './mutations/members.js';
import { MutationRejection } from './mutations/MutationRejection.js';
import { setValue } from './mutations/values.js';
import { getRevision, insertMutationResult, listMutationResults } from './queries.js';

const MUTATION_HANDLERS = {
  setValue,
  createMember,
  deleteMember,
  createCase,
  changeCaseState,
  deleteCase,
  addDocument,
  updateDocument,
  removeDocument,
};

async function applyMutation(batchContext, mutation) {
  const { mutationId, type } = mutation;
  const revision = await incrementRevision(batchContext.transaction, batchContext.accountId);
  try {
    const status = (await MUTATION_HANDLERS[type]({ ...batchContext, revision }, mutation)) ?? 'applied';
    return { mutationId, status, code: null };
  } catch (error) {
    if (!(error instanceof MutationRejection)) {
      throw error;
    }
    return { mutationId, status: 'rejected', code: error.code };
  }
}

/**
 * Applies `mutations` in order, in one transaction. The account's lock makes revisions follow commit order.
 *
 * @param {import('../createServices.js').Services} services
 * @param {{ accountId: string, deviceId: string, mutations: import('./mutations/types.js').Mutation[] }} batch
 * @returns {Promise<import('./queries.js').MutationResult[]>} One result per mutation.
 */
export async function applyMutations(services, { accountId, deviceId, mutations }) {
  const { database, clock, logger, realtime } = services;
  const mutationIds = mutations.map(({ mutationId }) => mutationId);
  const releasedFileIds = new Set();

  const { resultsById, revision } = await database.runTransaction(async (transaction) => {
    const { language } = await lockAccount(transaction, accountId);
    const batchContext = { transaction, accountId, deviceId, now: clock.now(), language, releasedFileIds, logger };
    const storedResults = await listMutationResults(transaction, accountId, mutationIds);
    const results = new Map(storedResults.map((result) => [result.mutationId, result]));
    for (const mutation of mutations) {
      if (!results.has(mutation.mutationId)) {
        const result = await applyMutation(batchContext, mutation);
        await insertMutationResult(transaction, accountId, result);
        results.set(mutation.mutationId, result);
      }
    }
    return { resultsById: results, revision: await getRevision(transaction, accountId) };
  });

  realtime.emitToAccount(accountId, 'sync:changed', { revision });
  await deleteUnreferencedFiles(services, { accountId, fileIds: [...releasedFileIds] });
  return mutationIds.map((mutationId) => resultsById.get(mutationId));
}
