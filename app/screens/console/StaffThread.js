import { formatAmount } from '@sorotta/domain/fields/formatValue.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../../components/index.js';
import { Composer } from '../messages/conversation/Composer.js';
import { Conversation } from '../messages/conversation/Conversation.js';
import { ThreadCaseProgress } from '../messages/conversation/ThreadCaseProgress.js';
import { useLoadedThread } from '../messages/conversation/useLoadedThread.js';
import { PaneHeader } from '../messages/PaneHeader.js';
import { StaffMessageSheet } from './StaffMessageSheet.js';

const MAX_QUOTE_JPY = 10_000_000;
const AMOUNT_LABEL = { ja: '金額', en: 'Amount', vi: 'Số tiền', zh: '金额', ne: 'रकम' };

function QuoteButton({ thread }) {
  const { t, i18n } = useTranslation('console');
  const [isOpen, setIsOpen] = useState(false);
  const isAwaited = thread.lockReason === 'awaiting_quote' && !thread.openQuoteId;
  const amountField = {
    key: 'quoteJpy',
    type: 'yen',
    label: AMOUNT_LABEL,
    findError: (amount) =>
      Number(amount) > MAX_QUOTE_JPY && t('quote.tooHigh', { amount: formatAmount(MAX_QUOTE_JPY, i18n.language) }),
  };
  return (
    <>
      <Button
        testID="post-quote"
        isCompact
        variant={isAwaited ? 'primary' : 'secondary'}
        icon="japanese-yen"
        label={t('quote.title')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <StaffMessageSheet
          title={t('quote.title')}
          subtitle={t('quote.description')}
          url={`/threads/${thread.id}/quotes`}
          field={amountField}
          parseValue={Number}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function getQuoteStatusKey({ hasAcceptedQuote, openQuoteId, freeLeft }) {
  if (openQuoteId) {
    return 'quote.open';
  }
  if (hasAcceptedQuote) {
    return 'quote.accepted';
  }
  return freeLeft === 0 ? 'quote.awaited' : 'thread.freeCount';
}

/**
 * A thread as staff see it. Its case's progress is at the top, unless that case is open beside it.
 *
 * @param {{ threadId: string, openCaseId?: string, onOpenCase: (caseId: string) => void }} props
 * @returns {import('react').ReactNode}
 */
export function StaffThread({ threadId, openCaseId, onOpenCase }) {
  const { t } = useTranslation('console');
  const { thread, placeholder, failureNotice, isLoading } = useLoadedThread(threadId);
  if (!thread) {
    return placeholder;
  }
  const { client, caseProgress, office } = thread;
  return (
    <>
      <PaneHeader
        title={client.name ?? t('thread.unnamedClient')}
        subtitle={t('thread.language', { language: t(`messages:languages.names.${client.language}`) })}
      >
        {office && <QuoteButton thread={thread} />}
      </PaneHeader>
      {caseProgress && caseProgress.caseId !== openCaseId && (
        <ThreadCaseProgress caseProgress={caseProgress} onPress={() => onOpenCase(caseProgress.caseId)} />
      )}
      {failureNotice}
      <Conversation
        thread={thread}
        isLoading={isLoading}
        side="staff"
        emptyState={
          <EmptyState illustration="messages" title={t('messages:office.summary')} message={t('thread.empty')} />
        }
      >
        <Composer
          threadId={threadId}
          placeholder={t('messages:placeholder')}
          caption={office && t(getQuoteStatusKey(thread), { count: thread.freeLeft ?? 0 })}
        />
      </Conversation>
    </>
  );
}
