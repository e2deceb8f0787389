import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Composer } from '../conversation/Composer.js';
import { Conversation } from '../conversation/Conversation.js';
import { useLoadedThread } from '../conversation/useLoadedThread.js';
import { useThreadText } from '../useThreadText.js';
import { LinkedCase } from './LinkedCase.js';
import { LockNotice } from './LockNotice.js';
import { renderMessageActions } from './MessageActions.js';
import { ThreadIntroduction } from './ThreadIntroduction.js';
import { ThreadMenu } from './ThreadMenu.js';

/**
 * A thread as the account holder sees it.
 *
 * @param {{ threadId: string }} props
 * @returns {import('react').ReactNode}
 */
export function ApplicantThread({ threadId }) {
  const { t } = useTranslation('messages');
  const { getFreeCountText } = useThreadText();
  const { thread, placeholder, failureNotice, isLoading } = useLoadedThread(threadId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!thread) {
    return placeholder;
  }
  return (
    <>
      <LinkedCase thread={thread} />
      {failureNotice}
      <Conversation
        thread={thread}
        isLoading={isLoading}
        side="user"
        emptyState={<ThreadIntroduction thread={thread} />}
        renderActions={(message) => renderMessageActions(thread, message)}
      >
        <Composer
          threadId={threadId}
          placeholder={t(thread.kind === 'ai' ? 'ai.placeholder' : 'placeholder')}
          caption={getFreeCountText(thread)}
          lockNotice={thread.lockReason && <LockNotice thread={thread} />}
          onOpenMenu={() => setIsMenuOpen(true)}
        />
      </Conversation>
      {isMenuOpen && <ThreadMenu thread={thread} onClose={() => setIsMenuOpen(false)} />}
    </>
  );
}
