import { Screen } from '../../components/index.js';
import { useChat } from '../../hooks/useChat.js';
import { OfficeDetailsButton } from './offices/OfficeDetailsButton.js';
import { ApplicantThread } from './thread/ApplicantThread.js';
import { useThreadText } from './useThreadText.js';

/**
 * @param {import('../../navigation/routes.js').ScreenProps<{ threadId: string }>} props
 * @returns {import('react').ReactNode}
 */
export function ThreadScreen({ route }) {
  const { threadId } = route.params;
  const { getTitle } = useThreadText();
  const thread = useChat(({ threads }) => threads[threadId]);
  return (
    <Screen
      testID="thread-screen"
      title={thread && getTitle(thread)}
      headerAccessory={thread && <OfficeDetailsButton thread={thread} />}
      isScrollable={false}
      isWide
    >
      <ApplicantThread key={threadId} threadId={threadId} />
    </Screen>
  );
}
