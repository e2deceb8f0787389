import { ApiError } from '../api/ApiError.js';
import { getSyncStatus } from '../sync/getSyncStatus.js';

const MAX_ATTEMPT_COUNT = 3;

/**
 * @typedef {object} SendRequest
 * @property {string} caseId
 * @property {string} officeId
 * @property {'set' | 'addition' | 'correction'} kind
 * @property {number} fileCount The files that this request delivers.
 * @property {(progress: { sentCount: number, totalCount: number }) => void} [onProgress]
 */

async function attemptSubmission({ api, sync, accountStore }, { id, caseId, officeId, kind, fileCount, onProgress }) {
  const expectedRevision = await sync.drainOutbox({
    onProgress: ({ sentCount, totalCount }) =>
      onProgress?.({ sentCount: Math.max(fileCount - (totalCount - sentCount), 0), totalCount: fileCount }),
  });
  const accountState = accountStore.getState();
  if (kind === 'set' && accountState.records.cases[caseId]?.officeId === officeId) {
    return;
  }
  if (getSyncStatus(accountState) === 'needsAttention') {
    throw new ApiError({ code: 'needs_attention', message: `an unresolved sync issue blocks caseId ${caseId}` });
  }
  await api.post(`/cases/${caseId}/submissions`, { id, kind, officeId, expectedRevision });
}

async function submitWithRetries(services, request, attemptCount = 1) {
  try {
    await attemptSubmission(services, request);
  } catch (error) {
    if (error.code === 'revision_mismatch' && attemptCount < MAX_ATTEMPT_COUNT) {
      await submitWithRetries(services, request, attemptCount + 1);
    } else if (error.code !== 'nothing_to_send') {
      throw error;
    }
  }
}

/**
 * Uploads what the server lacks and delivers the case to an office; a set also records consent. After an
 * interruption, or a restart, the same call continues with the files that are left, and delivers nothing twice.
 *
 * @param {Pick<import('../createServices.js').Services, 'platform' | 'api' | 'sync' | 'chat' | 'accountStore'>} services
 * @param {SendRequest} request
 * @returns {Promise<void>}
 */
export async function sendCase(services, request) {
  if (request.kind === 'set') {
    await services.chat.grantConsent(request.officeId);
  }
  await submitWithRetries(services, { ...request, id: services.platform.ids.createId() });
  await services.sync.synchronize();
}
