import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { YStack } from '../../../components/index.js';
import { useChat } from '../../../hooks/useChat.js';
import { useServices } from '../../../hooks/useServices.js';
import { SPACE } from '../../../theme/tokens.js';
import { MessageList } from './MessageList.js';

const PLACEHOLDER_STYLE = { flexGrow: 1, padding: SPACE.lg };

function useMessages({ id: threadId, lastMessage }) {
  const [loadedHistory, outbox] = useChat((state) => [state.histories[threadId], state.outbox]);
  const history = loadedHistory ?? (lastMessage ? [lastMessage] : []);
  const isOutgoing = (message) => message.threadId === threadId && !history.some(({ id }) => id === message.id);
  return { messages: [...history, ...outbox.filter(isOutgoing)], hasHistory: Boolean(loadedHistory) };
}

/**
 * A thread's messages above `children`, the message box. It marks the thread read while it is on screen.
 *
 * @param {Pick<Parameters<typeof MessageList>[0], 'side' | 'renderActions'> & {
 *   thread: import('../../../services/chat/createChatStore.js').Thread, emptyState: import('react').ReactNode,
 *   isLoading: boolean, children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function Conversation({ thread, isLoading, emptyState, children, ...listProps }) {
  const { chat } = useServices();
  const insets = useSafeAreaInsets();
  const bottomInset = useContext(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const { messages, hasHistory } = useMessages(thread);
  const isConnected = useChat(({ connectionStatus }) => connectionStatus === 'connected');
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused && isConnected && thread.unreadCount > 0) {
      chat.markThreadRead(thread.id);
    }
  }, [chat, thread, isFocused, isConnected]);

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset keyboardVerticalOffset={-bottomInset} style={{ flex: 1 }}>
      {messages.length > 0 ? (
        <MessageList
          threadId={thread.id}
          messages={messages}
          isHistoryLoading={isLoading && !hasHistory && messages[0].sequence > 1}
          canLoadOlder={isConnected && messages.length > 1 && messages[0].sequence > 1}
          {...listProps}
        />
      ) : (
        <ScrollView contentContainerStyle={PLACEHOLDER_STYLE} keyboardShouldPersistTaps="handled">
          {emptyState}
        </ScrollView>
      )}
      <YStack paddingBottom={bottomInset} backgroundColor="$card">
        {children}
      </YStack>
    </KeyboardAvoidingView>
  );
}
