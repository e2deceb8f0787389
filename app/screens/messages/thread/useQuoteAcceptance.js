import { formatAmount } from '@sorotta/domain/fields/formatValue.js';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useConfirm, useToast } from '../../../components/index.js';
import { useChat } from '../../../hooks/useChat.js';
import { useServices } from '../../../hooks/useServices.js';

/**
 * @param {import('../../../services/chat/createChatStore.js').Thread} thread
 * @returns {{ canAccept: boolean, isAccepting: boolean, confirmQuote(): Promise<void> }} `confirmQuote` asks the user,
 *   and then accepts the thread's open quote.
 */
export function useQuoteAcceptance({ id: threadId, openQuoteId, office, lastMessage }) {
  const { t, i18n } = useTranslation('messages');
  const { chat, platform } = useServices();
  const confirm = useConfirm();
  const showToast = useToast();
  const isConnected = useChat(({ connectionStatus }) => connectionStatus === 'connected');
  const quote = useChat(({ histories }) =>
    (histories[threadId] ?? [lastMessage]).findLast((message) => message?.id === openQuoteId),
  );
  const { mutate, isPending } = useMutation({
    mutationFn: (quoteId) => chat.acceptQuote(threadId, quoteId),
    onSuccess: () => platform.haptics.playSuccess(),
    onError: ({ code }) =>
      showToast(t(code === 'quote_closed' ? 'quote.closed' : 'common:error.message'), { tone: 'error' }),
  });

  // The id is that of the quote in the dialog, so the server refuses it if a newer one arrives meanwhile.
  async function confirmQuote() {
    const request = {
      title: t('quote.confirmTitle', { amount: formatAmount(quote.quoteJpy, i18n.language) }),
      message: t('quote.confirmMessage', { office: office.name }),
      confirmLabel: t('quote.confirm'),
    };
    if (await confirm(request)) {
      mutate(quote.id);
    }
  }

  return { canAccept: isConnected && Boolean(quote), isAccepting: isPending, confirmQuote };
}
