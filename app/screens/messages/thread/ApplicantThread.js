import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getShortName } from '../../../components/members/memberText.js';
import { useCase } from '../../../hooks/useCases.js';
import { useResolvedCase } from '../../../hooks/useResolvedCase.js';
import { Composer } from '../conversation/Composer.js';
import { Conversation } from '../conversation/Conversation.js';
import { ThreadCaseProgress } from '../conversation/ThreadCaseProgress.js';
import { useLoadedThread } from '../conversation/useLoadedThread.js';
import { useThreadText } from '../useThreadText.js';
import { LockNotice } from './LockNotice.js';
import { renderMessageActions } from './MessageActions.js';
import { ThreadIntroduction } from './ThreadIntroduction.js';
import { ThreadMenu } from './ThreadMenu.js';

function LinkedCase({ caseId }) {
  const navigation = useNavigation();
  const caseRecord = useCase(caseId, ({ procedureCode, state, milestones }) => ({ procedureCode, state, milestones }));
  const applicantName = useResolvedCase(caseId, ({ applicant }) => getShortName(applicant));
  if (!caseRecord || caseRecord.state === 'cancelled') {
    return null;
  }
  return (
    <ThreadCaseProgress
      caseProgress={caseRecord}
      applicantName={applicantName}
      onPress={() => navigation.navigate('Case', { caseId })}
    />
  );
}

/**
 * A thread as the account holder sees it.
 *
 * @param {{ threadId: string }} props
 * @returns {import('react').ReactNode}
 */
export function ApplicantThread({ threadId }) {
  const { t } = useTranslation('messages');
  const { getFreeCountText } = useThreadText();
  const { thread, placeholder } = useLoadedThread(threadId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  if (!thread) {
    return placeholder;
  }
  return (
    <>
      {thread.caseProgress && <LinkedCase caseId={thread.caseProgress.caseId} />}
      <Conversation
        thread={thread}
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
