import { Chat, defaultTheme } from '@flyerhq/react-native-chat-ui';
import { useRequestErrorToast } from '../../../hooks/useRequestErrorToast.js';
import { useServices } from '../../../hooks/useServices.js';
import { useTextStyle } from '../../../theme/FontProvider.js';
import { useColors } from '../../../theme/useColors.js';
import { ConversationSkeleton } from './ConversationSkeleton.js';
import { DeliveryFailure } from './DeliveryFailure.js';
import { LIST_PROPS } from './listProps.js';
import { MessageBubble } from './MessageBubble.js';
import { useMessageText } from './useMessageText.js';

/** @typedef {import('../../../services/chat/createChatStore.js').Message} Message */

const LOADING_LIST_PROPS = { ...LIST_PROPS, ListFooterComponent: ConversationSkeleton };

const renderBubble = ({ message: { metadata } }) => <MessageBubble message={metadata.message} isOwn={metadata.isOwn} />;
const renderNothing = () => null;

function useChatTheme() {
  const { background, primary, error, secondaryText } = useColors();
  const captionStyle = useTextStyle({ variant: 'caption' });
  return {
    ...defaultTheme,
    colors: { ...defaultTheme.colors, background, primary, error },
    fonts: {
      ...defaultTheme.fonts,
      dateDividerTextStyle: { ...captionStyle, color: secondaryText, marginBottom: -16 },
    },
  };
}

/**
 * @param {object} props
 * @param {string} props.threadId
 * @param {'user' | 'staff'} props.side Whose messages go on the right.
 * @param {(Message | import('../../../services/chat/createChatStore.js').OutgoingMessage)[]} props.messages Oldest first.
 * @param {boolean} props.isHistoryLoading Shows a skeleton above `messages`.
 * @param {boolean} props.canLoadOlder
 * @param {(message: Message) => import('react').ReactNode} [props.renderActions]
 * @returns {import('react').ReactNode}
 */
export function MessageList({ threadId, side, messages, isHistoryLoading, canLoadOlder, renderActions }) {
  const { chat } = useServices();
  const { formatDateTime } = useMessageText();
  const showErrorToast = useRequestErrorToast();

  function createListItem(message) {
    const isOutgoing = !message.sequence;
    const isOwn = isOutgoing || (message.sender === 'user') === (side === 'user');
    const actions = message.errorCode ? <DeliveryFailure message={message} /> : renderActions?.(message);
    return {
      id: message.id,
      type: 'custom',
      author: { id: isOwn ? side : message.sender },
      createdAt: new Date(message.sentAt).getTime(),
      status: isOutgoing && !message.errorCode ? 'sending' : undefined,
      metadata: { message, isOwn, actions },
    };
  }

  // The library's own input gets no keyboard events on edge-to-edge Android, and its gallery uses a removed style.
  return (
    <Chat
      user={{ id: side }}
      messages={messages.map(createListItem).reverse()}
      theme={useChatTheme()}
      flatListProps={isHistoryLoading ? LOADING_LIST_PROPS : LIST_PROPS}
      customDateHeaderText={formatDateTime}
      customBottomComponent={renderNothing}
      renderBubble={renderBubble}
      usePreviewData={false}
      disableImageGallery
      isLastPage={!canLoadOlder}
      onEndReached={() => chat.loadOlderMessages(threadId).catch(showErrorToast)}
    />
  );
}
