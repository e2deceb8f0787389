/**
 * @typedef {object} ChatOutbox
 * @property {(threadId: string, content: { text?: string, photoKey?: string }) => Promise<void>} sendMessage Never
 *   rejects: a refused message stays in the outbox with its `errorCode`.
 * @property {(threadId: string) => Promise<void>} retryMessages
 * @property {(messageId: string) => void} discardMessage
 * @property {() => Promise<void>} flushOutbox
 */

/**
 * Sends messages one at a time, in order, and keeps each until the server acknowledges it.
 *
 * @param {Pick<import('../createServices.js').Services, 'platform' | 'clock'> & {
 *   store: import('./createChatStore.js').ChatStore, emitMessage: (payload: object) => Promise<void> }} dependencies
 * @returns {ChatOutbox}
 */
export function createChatOutbox({ platform, clock, store, emitMessage }) {
  let isFlushing = false;

  const isConnected = () => store.getState().connectionStatus === 'connected';
  const findNextMessage = () => isConnected() && store.getState().outbox.find(({ errorCode }) => !errorCode);

  function discardMessage(messageId) {
    store.setState(({ outbox }) => ({ outbox: outbox.filter(({ id }) => id !== messageId) }));
  }

  // A thread's queued messages fail and retry together, so that a later one does not overtake an earlier one.
  function setErrorCode(threadId, errorCode) {
    store.setState(({ outbox }) => ({
      outbox: outbox.map((message) => (message.threadId === threadId ? { ...message, errorCode } : message)),
    }));
  }

  async function deliverMessage({ id, threadId, text, photoKey }) {
    try {
      await emitMessage({ messageId: id, threadId, text, photoKey });
      discardMessage(id);
    } catch (error) {
      // After a dropped connection the message stays queued, and the next connection sends it again.
      if (isConnected()) {
        setErrorCode(threadId, error.code ?? 'server_error');
      }
    }
  }

  async function flushOutbox() {
    if (isFlushing) {
      return;
    }
    isFlushing = true;
    for (let message = findNextMessage(); message; message = findNextMessage()) {
      await deliverMessage(message);
    }
    isFlushing = false;
  }

  return {
    flushOutbox,
    discardMessage,
    sendMessage(threadId, { text = '', photoKey }) {
      const message = { id: platform.ids.createId(), threadId, text, photoKey, sentAt: clock.now().toISOString() };
      store.setState(({ outbox }) => ({ outbox: [...outbox, message] }));
      return flushOutbox();
    },
    retryMessages(threadId) {
      setErrorCode(threadId, undefined);
      return flushOutbox();
    },
  };
}
