import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ComposerNotice } from '../conversation/ComposerNotice.js';
import { ConsentSheet } from '../offices/ConsentSheet.js';
import { useOpenRoute } from './useOpenRoute.js';
import { useQuoteAcceptance } from './useQuoteAcceptance.js';

/**
 * Says why the account holder cannot write in `thread`, and leads to what unlocks it.
 *
 * @param {{ thread: import('../../../services/chat/createChatStore.js').Thread }} props
 * @returns {import('react').ReactNode}
 */
export function LockNotice({ thread }) {
  const { lockReason, office, openQuoteId } = thread;
  const { t } = useTranslation('messages');
  const openRoute = useOpenRoute();
  const [isConsentOpen, setIsConsentOpen] = useState(false);
  const { canAccept, confirmQuote } = useQuoteAcceptance(thread);
  const quoteProps = {
    tone: 'accent',
    icon: 'japanese-yen',
    title: t('quote.waiting'),
    message: t('quote.unlocks'),
    // Later messages can push the quote's own button off the screen.
    ...(canAccept &&
      thread.lastMessage.id !== openQuoteId && { actionLabel: t('quote.accept'), onPress: confirmQuote }),
  };
  const planProps = { tone: 'accent', actionLabel: t('seePlan'), onPress: () => openRoute('Plan') };
  const propsByReason = {
    consent_required: { icon: 'lock', actionLabel: t('consent.again'), onPress: () => setIsConsentOpen(true) },
    awaiting_quote: openQuoteId ? quoteProps : { tone: 'warning', icon: 'hourglass' },
    plan_required: planProps,
    quota_exceeded: planProps,
  };
  return (
    <>
      <ComposerNotice
        testID="lock-notice"
        title={t(`locks.${lockReason}.title`)}
        message={t(`locks.${lockReason}.message`)}
        {...propsByReason[lockReason]}
      />
      {isConsentOpen && <ConsentSheet office={office} onClose={() => setIsConsentOpen(false)} />}
    </>
  );
}
