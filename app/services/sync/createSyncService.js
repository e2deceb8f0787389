import { ApiError, ignoreApiError } from '../api/ApiError.js';
import { createTaskQueue } from '../createTaskQueue.js';
import { createOutboxSender } from './createOutboxSender.js';

const DEBOUNCE_MILLISECONDS = 700;
const POLL_INTERVAL_MILLISECONDS = 30_000;
const FIRST_RETRY_MILLISECONDS = 1000;

/**
 * @typedef {object} SyncService
 * @property {() => void} start Starts synchronising the account that is open in the store.
 * @property {() => void} stop Aborts the request in flight.
 * @property {() => Promise<void>} synchronize Sends the outbox and pulls changes. A failure is retried with backoff.
 * @property {(options?: { onProgress?(progress: { sentCount: number, totalCount: number }): void }) => Promise<number>} drainOutbox
 *   Like `synchronize`, but rejects on failure. Reports progress in files, and resolves to the account's revision.
 */

function countPendingFiles({ outbox }) {
  return outbox.filter(({ filePath }) => filePath).length;
}

// The jitter keeps the clients of a restarted server from retrying in step.
function getRetryDelay(failureCount) {
  const delay = Math.min(FIRST_RETRY_MILLISECONDS * 2 ** (failureCount - 1), POLL_INTERVAL_MILLISECONDS);
  return delay * (1 + Math.random());
}

/**
 * Decides when to synchronise: shortly after an edit, when the app leaves the foreground, and at intervals while it is
 * in the foreground.
 *
 * @param {Pick<import('../createServices.js').Services,
 *   'platform' | 'api' | 'accountStore' | 'environment' | 'documentFiles'>} dependencies
 * @returns {SyncService}
 */
export function createSyncService({ platform, api, accountStore, environment, documentFiles }) {
  const enqueueTask = createTaskQueue();
  let session = null;
  let timer = null;
  let failureCount = 0;

  function scheduleSync(delayMilliseconds) {
    clearTimeout(timer);
    const { isOnline, appState } = environment.store.getState();
    if (session && isOnline && appState !== 'background') {
      timer = setTimeout(synchronize, delayMilliseconds);
    }
  }

  async function runSync() {
    clearTimeout(timer);
    if (!session) {
      throw new ApiError({ code: 'cancelled', message: 'no account is signed in' });
    }
    if (!environment.store.getState().isOnline) {
      throw new ApiError({ code: 'network_unavailable', message: 'the device is offline' });
    }
    try {
      await session.sendOutbox();
    } catch (error) {
      failureCount += 1;
      scheduleSync(getRetryDelay(failureCount));
      throw error;
    }
    failureCount = 0;
    const { cursor, outbox, hasStorageError } = accountStore.getState();
    scheduleSync(outbox.length > 0 ? DEBOUNCE_MILLISECONDS : POLL_INTERVAL_MILLISECONDS);
    if (hasStorageError) {
      await accountStore.flush();
    }
    await documentFiles.removeUnreferencedFiles();
    return cursor;
  }

  async function synchronize() {
    await enqueueTask(runSync).catch(ignoreApiError).catch(platform.crashReports.reportError);
  }

  async function drainOutbox({ onProgress } = {}) {
    const totalCount = countPendingFiles(accountStore.getState());
    const reportProgress = (state) =>
      onProgress?.({ sentCount: Math.max(totalCount - countPendingFiles(state), 0), totalCount });
    reportProgress(accountStore.getState());
    return enqueueTask(runSync).finally(accountStore.subscribe(reportProgress));
  }

  accountStore.subscribe(({ outbox }, previousState) => {
    if (outbox !== previousState.outbox && outbox.length > 0 && failureCount === 0) {
      scheduleSync(DEBOUNCE_MILLISECONDS);
    }
  });

  environment.store.subscribe(({ appState }, previousState) => {
    const isLeavingForeground = appState === 'background' && previousState.appState !== 'background';
    if (isLeavingForeground && accountStore.getState().outbox.length > 0) {
      synchronize();
    }
  });

  return {
    synchronize,
    drainOutbox,
    start() {
      const controller = new AbortController();
      session = { controller, sendOutbox: createOutboxSender({ platform, api, accountStore }, controller.signal) };
      failureCount = 0;
    },
    stop() {
      clearTimeout(timer);
      session?.controller.abort();
      session = null;
    },
  };
}
