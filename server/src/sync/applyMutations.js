import { incrementRevision, lockAccount } from '../account/queries.js';
import { deleteUnreferencedFiles } from '../files/deleteFiles.js';
import { publishCaseProgress } from '../shared-cases/publishCaseProgress.js';
import { createAccountViewer } from '../threads/access.js';
import { publishThread } from '../threads/publishThread.js';
import { createCase, deleteCase } from './mutations/cases.js';
import { changeCaseState } from './mutations/changeCaseState.js';
import { addDocument, removeDocument, updateDocument } from './mutations/documents.js';
import { createMember, deleteMember } from './mutations/members.js';
import { MutationRejection } from './mutations/MutationRejection.js';
import { setValue } from './mutations/values.js';
import { insertMutationResults, listMutationResults } from './queries.js';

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

async function applyMutation(context, mutation) {
  const { mutationId, type } = mutation;
  try {
    const status = (await MUTATION_HANDLERS[type](context, mutation)) ?? 'applied';
    return { mutationId, status, code: null };
  } catch (error) {
    if (!(error instanceof MutationRejection)) {
      throw error;
    }
    return { mutationId, status: 'rejected', code: error.code };
  }
}

async function applyBatch(batchContext, mutations) {
  const { transaction, accountId, now } = batchContext;
  const account = await lockAccount(transaction, accountId);
  const mutationIds = mutations.map(({ mutationId }) => mutationId);
  const storedResults = await listMutationResults(transaction, accountId, mutationIds);
  const resultsById = new Map(storedResults.map((result) => [result.mutationId, result]));
  const newResults = [];
  for (const mutation of mutations) {
    if (!resultsById.has(mutation.mutationId)) {
      const revision = account.revision + newResults.length + 1;
      const result = await applyMutation({ ...batchContext, language: account.language, revision }, mutation);
      newResults.push(result);
      resultsById.set(mutation.mutationId, result);
    }
  }
  await insertMutationResults(transaction, { accountId, results: newResults, now });
  return {
    results: mutationIds.map((mutationId) => resultsById.get(mutationId)),
    revision: await incrementRevision(transaction, accountId, newResults.length),
  };
}

async function runEffects(services, accountId, { advancedCaseIds, changedThreadIds, releasedFileIds }) {
  for (const caseId of advancedCaseIds) {
    await publishCaseProgress(services, { accountId, caseId });
  }
  for (const id of changedThreadIds) {
    await publishThread(services, createAccountViewer(accountId), { thread: { id, accountId } });
  }
  await deleteUnreferencedFiles(services, { accountId, fileIds: [...releasedFileIds] });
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
  const effects = { advancedCaseIds: new Set(), changedThreadIds: new Set(), releasedFileIds: new Set() };

  const { results, revision } = await database.runTransaction((transaction) =>
    applyBatch({ transaction, accountId, deviceId, now: clock.now(), effects, logger }, mutations),
  );

  realtime.emitToAccount(accountId, 'sync:changed', { revision });
  await runEffects(services, accountId, effects);
  return results;
}
