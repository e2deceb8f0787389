const CACHED_MESSAGE_COUNT = 20;

function getStorageKeys(accountId) {
  return { unsent: `chat/${accountId}/unsent`, cache: `chat/${accountId}/cache` };
}

function truncateHistories(histories) {
  return Object.fromEntries(
    Object.entries(histories).map(([threadId, messages]) => [threadId, messages.slice(-CACHED_MESSAGE_COUNT)]),
  );
}

/**
 * Keeps drafts and unacknowledged messages across restarts, and the latest messages for reading offline.
 *
 * @param {import('../../platform/types.js').Platform} platform
 * @param {import('./createChatStore.js').ChatStore} store
 * @returns {{ open(accountId: string): Promise<void>,
 *   close(options?: { shouldEraseCache?: boolean, shouldEraseUnsent?: boolean }): Promise<unknown> }}
 */
export function createChatStorage({ keyValueStorage, crashReports }, store) {
  let session = null;

  const readValue = async (key) => JSON.parse(await keyValueStorage.getItem(key));
  const writeValue = (key, value) =>
    keyValueStorage.setItem(key, JSON.stringify(value)).catch(crashReports.reportError);

  function saveChanges({ outbox, drafts, threads, histories }, previousState) {
    if (outbox !== previousState.outbox || drafts !== previousState.drafts) {
      writeValue(session.keys.unsent, { outbox, drafts });
    }
    if (threads !== previousState.threads || histories !== previousState.histories) {
      writeValue(session.keys.cache, { threads, histories: truncateHistories(histories) });
    }
  }

  return {
    async open(accountId) {
      const keys = getStorageKeys(accountId);
      store.setState({ ...(await readValue(keys.unsent)), ...(await readValue(keys.cache)) });
      session = { keys, unsubscribe: store.subscribe(saveChanges) };
    },
    async close({ shouldEraseCache, shouldEraseUnsent } = {}) {
      if (!session) {
        return;
      }
      const { keys, unsubscribe } = session;
      session = null;
      unsubscribe();
      const erasedKeys = [shouldEraseCache && keys.cache, shouldEraseUnsent && keys.unsent].filter(Boolean);
      await Promise.all(erasedKeys.map((key) => keyValueStorage.removeItem(key)));
    },
  };
}
