/**
 * @typedef {object} ThreadLoader
 * @property {(offset?: number) => Promise<void>} loadThreads
 * @property {(threadId: string) => Promise<void>} loadThread Loads a thread and the messages after its last known id.
 * @property {(threadId: string) => Promise<void>} loadOlderMessages
 * @property {() => void} cancelRequests
 */

/**
 * Reads threads and messages by REST into `store`.
 *
 * @param {{ api: import('axios').AxiosInstance, store: import('./createChatStore.js').ChatStore }} dependencies
 * @returns {ThreadLoader}
 */
export function createThreadLoader({ api, store }) {
  let controller = new AbortController();

  async function fetchBody(url, params) {
    return (await api.get(url, { params, signal: controller.signal })).data;
  }

  // A thread that a socket event changed during the request is newer than the response.
  function storeUnchangedThreads(fetchedThreads, threadsAtRequest) {
    fetchedThreads
      .filter(({ id }) => store.getState().threads[id] === threadsAtRequest[id])
      .forEach((thread) => store.setThread(thread));
  }

  async function loadThreads(offset = 0) {
    const threadsAtRequest = store.getState().threads;
    try {
      const { threads, nextOffset } = await fetchBody('/threads', { offset });
      storeUnchangedThreads(threads, threadsAtRequest);
      store.setState({ threadListStatus: 'loaded', nextThreadOffset: nextOffset });
      if (offset === 0) {
        // Staff lose a thread when consent is withdrawn. One with a history is checked by `loadThread`.
        Object.keys(threadsAtRequest)
          .filter((threadId) => !threads.some(({ id }) => id === threadId) && !store.getState().histories[threadId])
          .forEach((threadId) => store.removeThread(threadId));
      }
    } catch (error) {
      if (error.code !== 'cancelled') {
        store.setState({ threadListStatus: 'failed' });
      }
      throw error;
    }
  }

  async function loadNewerMessages(threadId) {
    const stateAtRequest = store.getState();
    const afterId = stateAtRequest.histories[threadId]?.at(-1)?.id;
    const { messages } = await fetchBody(`/threads/${threadId}/messages`, { afterId });
    store.addMessages(threadId, messages);
    const { threads, histories } = store.getState();
    const isBehind = (histories[threadId].at(-1)?.sequence ?? 0) < threads[threadId]?.lastMessage?.sequence;
    if (isBehind && (messages.length > 0 || threads[threadId] !== stateAtRequest.threads[threadId])) {
      await loadNewerMessages(threadId);
    }
  }

  async function loadThread(threadId) {
    const threadsAtRequest = store.getState().threads;
    try {
      storeUnchangedThreads([await fetchBody(`/threads/${threadId}`)], threadsAtRequest);
      await loadNewerMessages(threadId);
    } catch (error) {
      if (error.status === 404) {
        store.removeThread(threadId);
      }
      throw error;
    }
  }

  return {
    loadThreads,
    loadThread,
    async loadOlderMessages(threadId) {
      const beforeId = store.getState().histories[threadId][0].id;
      store.addMessages(threadId, (await fetchBody(`/threads/${threadId}/messages`, { beforeId })).messages);
    },
    cancelRequests() {
      controller.abort();
      controller = new AbortController();
    },
  };
}
