import { useTranslation } from 'react-i18next';

/** @typedef {import('../../services/chat/createChatStore.js').Thread} Thread */

/**
 * @returns {{ getTitle(thread: Thread): string, getFreeCountText(thread: Thread): string | undefined }}
 */
export function useThreadText() {
  const { t } = useTranslation('messages');
  return {
    getTitle: ({ kind, office }) => office?.name ?? t(`${kind}.title`),
    getFreeCountText({ kind, freeLeft }) {
      if (freeLeft === null) {
        return kind === 'ai' ? t('ai.unlimited') : undefined;
      }
      return t(`${kind}.freeCount`, { count: freeLeft });
    },
  };
}
