import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from './useServices.js';

/** @typedef {import('../services/chat/createChatStore.js').Thread} Thread */

function getActivityTime({ lastMessage, consentAt }) {
  return new Date(lastMessage?.sentAt ?? consentAt ?? 0).getTime();
}

/**
 * @template Selection
 * @param {(state: import('../services/chat/createChatStore.js').ChatState) => Selection} selector Its result is
 *   compared shallowly.
 * @returns {Selection}
 */
export function useChat(selector) {
  return useStore(useServices().chat.store, useShallow(selector));
}

/**
 * @returns {Thread[]} The most recently active first.
 */
export function useThreads() {
  const threads = useChat((state) => state.threads);
  return useMemo(
    () => Object.values(threads).sort((first, second) => getActivityTime(second) - getActivityTime(first)),
    [threads],
  );
}

/**
 * @param {string | null | undefined} officeId
 * @returns {Thread | undefined}
 */
export function useOfficeThread(officeId) {
  return useChat(({ threads }) => Object.values(threads).find(({ office }) => office && office.id === officeId));
}

/**
 * @returns {number} The unread messages of all threads.
 */
export function useUnreadCount() {
  return useChat(({ threads }) => Object.values(threads).reduce((sum, { unreadCount }) => sum + unreadCount, 0));
}

/**
 * @returns {import('@tanstack/react-query').UseQueryResult<import('../services/chat/createChatStore.js').Office[]>}
 *   The app's own office comes first.
 */
export function useOffices() {
  const { api } = useServices();
  return useQuery({ queryKey: ['offices'], queryFn: async () => (await api.get('/offices')).data.offices });
}
