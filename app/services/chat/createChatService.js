import { ignoreApiError } from '../api/ApiError.js';
import { downloadBytes } from '../api/downloadBytes.js';
import { canReachServer } from '../createEnvironment.js';
import { createChatConnection } from './createChatConnection.js';
import { createChatOutbox } from './createChatOutbox.js';
import { createChatStore } from './createChatStore.js';
import { createThreadLoader } from './createThreadLoader.js';

/**
 * @typedef {import('./createChatStore.js').Thread} Thread
 *
 * @typedef {Omit<import('./createChatOutbox.js').ChatOutbox, 'flushOutbox'>
 *   & Omit<import('./createThreadLoader.js').ThreadLoader, 'cancelRequests'> & {
 *   store: import('./createChatStore.js').ChatStore,
 *   start(): void,
 *   stop(): void,
 *   addListener(eventName: string, listener: (payload: any) => void): void,
 *   refreshThreads(): Promise<unknown>,
 *   markThreadRead(threadId: string): Promise<unknown>,
 *   acceptQuote(threadId: string, messageId: string): Promise<void>,
 *   grantConsent(officeId: string): Promise<Thread>,
 *   withdrawConsent(officeId: string): Promise<Thread>,
 *   registerCase(threadId: string, caseId: string): Promise<Thread>,
 *   unregisterCase(threadId: string, caseId: string): Promise<Thread>,
 *   uploadPhoto(bytes: Uint8Array): Promise<string>,
 *   downloadPhoto(threadId: string, photoKey: string): Promise<string>,
 * }} ChatService `uploadPhoto` resolves to a photoKey, and `downloadPhoto` to a temporary URI.
 */

/**
 * Keeps the threads and messages of an account, or of a staff member, current.
 *
 * @param {Pick<import('../createServices.js').Services, 'platform' | 'clock' | 'api' | 'environment'>
 *   & Omit<Parameters<typeof createChatConnection>[0], 'onStatusChange'>} dependencies
 * @returns {ChatService}
 */
export function createChatService({ platform, clock, api, environment, ...connectionOptions }) {
  const store = createChatStore();
  const connection = createChatConnection({ ...connectionOptions, onStatusChange: handleStatusChange });
  const { cancelRequests, ...loader } = createThreadLoader({ api, store });
  const { flushOutbox, ...outbox } = createChatOutbox({
    platform,
    clock,
    store,
    emitMessage: (payload) => connection.emitEvent('message:send', payload).then(receiveMessage),
  });
  let isStarted = false;

  const runInBackground = (promise) => promise.catch(ignoreApiError).catch(platform.crashReports.reportError);
  const shouldConnect = () => isStarted && canReachServer(environment.store.getState());
  const addListener = (eventName, listener) => connection.socket.on(eventName, listener);

  function refreshThreads() {
    const threadIds = Object.keys(store.getState().histories);
    return Promise.all([loader.loadThreads(), ...threadIds.map(loader.loadThread)].map(runInBackground));
  }

  function handleStatusChange(connectionStatus) {
    store.setState({ connectionStatus });
    if (connectionStatus === 'connected') {
      refreshThreads();
      flushOutbox();
    } else if (connectionStatus === 'reconnecting' && store.getState().threadListStatus === 'loading') {
      // A network that blocks WebSocket may still allow reading by REST.
      refreshThreads();
    }
  }

  function receiveMessage({ message, thread }) {
    store.setThread(thread);
    const history = store.getState().histories[thread.id];
    if (!history) {
      return;
    }
    if (message.sequence > (history.at(-1)?.sequence ?? 0) + 1) {
      runInBackground(loader.loadThread(thread.id));
    } else {
      store.addMessages(thread.id, [message]);
    }
  }

  async function storeThread(responsePromise) {
    const { data: thread } = await responsePromise;
    if (isStarted) {
      store.setThread(thread);
    }
    return thread;
  }

  addListener('message:new', receiveMessage);
  addListener('quote:new', receiveMessage);
  addListener('thread:changed', ({ thread }) => store.setThread(thread));
  addListener('thread:removed', ({ threadId }) => store.removeThread(threadId));
  addListener('case:progress', (caseProgress) => {
    Object.values(store.getState().threads)
      .filter((thread) => thread.caseProgress?.caseId === caseProgress.caseId)
      .forEach((thread) => store.setThread({ ...thread, caseProgress }));
  });
  environment.store.subscribe(({ today }, previousState) => {
    connection.setEnabled(shouldConnect());
    // The assistant's quota resets each day.
    if (today !== previousState.today && shouldConnect()) {
      refreshThreads();
    }
  });

  return {
    ...loader,
    ...outbox,
    store,
    addListener,
    refreshThreads,
    start() {
      isStarted = true;
      connection.setEnabled(shouldConnect());
    },
    stop() {
      isStarted = false;
      connection.setEnabled(false);
      cancelRequests();
      store.setState(store.getInitialState());
    },
    markThreadRead: (threadId) =>
      runInBackground(connection.emitEvent('thread:join', { threadId }).then(({ thread }) => store.setThread(thread))),
    acceptQuote: (threadId, messageId) =>
      connection.emitEvent('quote:accept', { threadId, messageId }).then(receiveMessage),
    grantConsent: (officeId) => storeThread(api.put(`/offices/${officeId}/consent`)),
    withdrawConsent: (officeId) => storeThread(api.delete(`/offices/${officeId}/consent`)),
    registerCase: (threadId, caseId) => storeThread(api.put(`/threads/${threadId}/cases/${caseId}`)),
    unregisterCase: (threadId, caseId) => storeThread(api.delete(`/threads/${threadId}/cases/${caseId}`)),
    async uploadPhoto(bytes) {
      const photoKey = platform.ids.createId();
      await api.put(`/files/${photoKey}`, bytes, { headers: { 'Content-Type': 'image/jpeg' } });
      return photoKey;
    },
    downloadPhoto: async (threadId, photoKey) =>
      platform.temporaryFiles.writeJpeg(await downloadBytes(api, `/threads/${threadId}/photos/${photoKey}`)),
  };
}
