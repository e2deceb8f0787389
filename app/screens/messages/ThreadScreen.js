import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/index.js';
import { useChat } from '../../hooks/useChat.js';
import { CONTENT_MAX_WIDTH } from '../../theme/tokens.js';
import { useLayout } from '../../theme/useLayout.js';
import { OfficeDetailsButton } from './offices/OfficeDetailsButton.js';
import { ApplicantThread } from './thread/ApplicantThread.js';
import { ThreadFrame } from './ThreadFrame.js';
import { useThreadText } from './useThreadText.js';

const WIDE_FRAME_PROPS = { alignSelf: 'center', width: CONTENT_MAX_WIDTH };
const NARROW_FRAME_PROPS = { marginVertical: 0, borderRadius: 0, borderWidth: 0 };

/**
 * @param {import('../../navigation/routes.js').ScreenProps<{ threadId: string }>} props
 * @returns {import('react').ReactNode}
 */
export function ThreadScreen({ route }) {
  const { threadId } = route.params;
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { getTitle } = useThreadText();
  const thread = useChat(({ threads }) => threads[threadId]);
  return (
    <Screen
      testID="thread-screen"
      title={thread ? getTitle(thread) : t('tabs.Messages')}
      headerAccessory={thread && <OfficeDetailsButton thread={thread} />}
      isScrollable={false}
    >
      <ThreadFrame {...(isWide ? WIDE_FRAME_PROPS : NARROW_FRAME_PROPS)}>
        <ApplicantThread key={threadId} threadId={threadId} />
      </ThreadFrame>
    </Screen>
  );
}
