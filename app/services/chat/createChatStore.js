import { omitKey } from '@sorotta/domain/sync/records.js';
import { createStore } from 'zustand/vanilla';

/**
 * @typedef {import('../api/schema.js').components['schemas']['Thread']} Thread
 * @typedef {import('../api/schema.js').components['schemas']['Message']} Message
 * @typedef {import('../api/schema.js').components['schemas']['Office']} Office
 *
 * @typedef {object} OutgoingMessage A message that the server has not acknowledged.
 * @property {string} id Repeated on every attempt, so that the server stores and charges the message once.
 * @property {string} threadId
 * @property {string} text
 * @property {string} [photoKey]
 * @property {string} sentAt
 * @property {string} [errorCode] Set when the message waits for the user to retry or discard it.
 *
 * @typedef {object} ChatState
 * @property {import('./createChatConnection.js').ConnectionStatus} connectionStatus
 * @property {'loading' | 'loaded' | 'failed'} threadListStatus
 * @property {number | null} nextThreadOffset
 * @property {Record<string, Thread>} threads By id.
 * @property {Record<string, Message[]>} histories By thread id. Each is oldest first, with no gap in `sequence`.
 * @property {OutgoingMessage[]} outbox
 * @property {Record<string, string>} drafts By thread id.
 *
 * @typedef {import('zustand').StoreApi<ChatState> & {
 *   setThread(thread: Thread): void,
 *   removeThread(threadId: string): void,
 *   addMessages(threadId: string, messages: Message[]): void,
 *   setDraft(threadId: string, text: string): void,
 * }} ChatStore
 */

/** `messages` are consecutive. Those that `history` already has, or that would leave a gap after it, are ignored. */
function mergeMessages(history, messages) {
  if (history.length === 0) {
    return messages;
  }
  const lastSequence = history.at(-1).sequence;
  const olderMessages = messages.filter(({ sequence }) => sequence < history[0].sequence);
  const newerMessages = messages.filter(({ sequence }) => sequence > lastSequence);
  return [...olderMessages, ...history, ...(newerMessages[0]?.sequence === lastSequence + 1 ? newerMessages : [])];
}

/**
 * @returns {ChatStore}
 */
export function createChatStore() {
  const store = createStore(() => ({
    connectionStatus: 'connecting',
    threadListStatus: 'loading',
    nextThreadOffset: null,
    threads: {},
    histories: {},
    outbox: [],
    drafts: {},
  }));

  return {
    ...store,
    setThread(thread) {
      const { threads } = store.getState();
      // An HTTP response can arrive after a later socket event.
      const isOutdated = (thread.lastMessage?.sequence ?? 0) < (threads[thread.id]?.lastMessage?.sequence ?? 0);
      if (!isOutdated) {
        store.setState({ threads: { ...threads, [thread.id]: thread } });
      }
    },
    removeThread(threadId) {
      store.setState(({ threads, histories }) => ({
        threads: omitKey(threads, threadId),
        histories: omitKey(histories, threadId),
      }));
    },
    addMessages(threadId, messages) {
      store.setState(({ histories }) => ({
        histories: { ...histories, [threadId]: mergeMessages(histories[threadId] ?? [], messages) },
      }));
    },
    setDraft(threadId, text) {
      store.setState(({ drafts }) => ({ drafts: { ...drafts, [threadId]: text } }));
    },
  };
}
