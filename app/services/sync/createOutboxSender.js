import { MAX_SYNC_BATCH_SIZE, MAX_SYNC_BODY_BYTES } from '@sorotta/domain/limits.js';
import { ApiError } from '../api/ApiError.js';
import { uploadStoredFile } from '../api/uploadStoredFile.js';

// A UTF-16 code unit takes at most 3 bytes. The server may reset an oversized request, which looks like a network fault.
const MAX_BATCH_JSON_LENGTH = MAX_SYNC_BODY_BYTES / 4;
// With these statuses the server refuses the content of a request, so repeating it cannot succeed.
const REFUSAL_STATUSES = [400, 409, 413, 415, 422];

function isRefusal(error) {
  return error instanceof ApiError && REFUSAL_STATUSES.includes(error.status);
}

/**
 * Creates the function that sends the outbox in order, and stores the changes that each response carries.
 * Calls must not overlap.
 *
 * @param {Pick<import('../createServices.js').Services, 'platform' | 'api' | 'accountStore'>} dependencies
 * @param {AbortSignal} signal Aborts when the account signs out.
 * @returns {() => Promise<void>}
 */
export function createOutboxSender({ platform: { files }, api, accountStore }, signal) {
  const uploadedMutationIds = new Set();

  const needsUpload = ({ filePath, mutation }) => Boolean(filePath) && !uploadedMutationIds.has(mutation.mutationId);

  function storeResponse(response) {
    if (signal.aborted) {
      throw new ApiError({ code: 'cancelled', message: 'the account signed out during the request' });
    }
    accountStore.applyResponse(response);
  }

  async function uploadFile({ filePath, mutation: { mutationId, document } }) {
    // Without the local file the mutation is still sent, and the server reports whether it has the bytes.
    if (await files.exists(filePath)) {
      await uploadStoredFile({ api, files }, { ...document, filePath, signal });
    }
    uploadedMutationIds.add(mutationId);
  }

  async function sendBatch(entries) {
    const { deviceId, cursor } = accountStore.getState();
    accountStore.markSent(entries);
    /** @type {{ data: import('../api/schema.js').components['schemas']['SyncResponse'] }} */
    const { data } = await api.post(
      '/sync',
      { deviceId, cursor, mutations: entries.map(({ mutation }) => mutation) },
      { signal },
    );
    storeResponse(data);
  }

  // A batch ends before the next file, so that each upload is acknowledged before the next one starts.
  function selectBatch(batchSize) {
    const entries = accountStore.getState().outbox.slice(0, batchSize);
    let jsonLength = 0;
    const endIndex = entries.findIndex((entry) => {
      jsonLength += JSON.stringify(entry.mutation).length;
      return needsUpload(entry) || jsonLength > MAX_BATCH_JSON_LENGTH;
    });
    return endIndex === -1 ? entries : entries.slice(0, Math.max(endIndex, 1));
  }

  return async function sendOutbox() {
    // Entries added from here on wait for the next call, so that continuous typing cannot keep this one running.
    const lastSequence = accountStore.getState().outbox.at(-1)?.sequence;
    let batchSize = MAX_SYNC_BATCH_SIZE;
    do {
      const entries = selectBatch(batchSize);
      try {
        await (entries.some(needsUpload) ? uploadFile(entries[0]) : sendBatch(entries));
      } catch (error) {
        if (!isRefusal(error) || entries.length === 0) {
          throw error;
        }
        // Halving the batch isolates the entry that the server refuses.
        batchSize = entries.length > 1 ? Math.ceil(entries.length / 2) : MAX_SYNC_BATCH_SIZE;
        if (entries.length === 1) {
          storeResponse({
            results: [{ mutationId: entries[0].mutation.mutationId, status: 'rejected', code: error.code }],
          });
        }
      }
    } while (accountStore.getState().outbox[0]?.sequence <= lastSequence);
  };
}
