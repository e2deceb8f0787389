import { useTranslation } from 'react-i18next';
import { EmptyState, ListCard, ListRow, YStack } from '../../../components/index.js';
import { SuggestedQuestions } from './SuggestedQuestions.js';

const STARTER_KEYS = ['deadline', 'jobChange', 'lostCard'];
const BENEFIT_ICONS = { person: 'headset', cases: 'files', family: 'users' };

/**
 * What a thread is for, shown until it has a message.
 *
 * @param {{ thread: import('../../../services/chat/createChatStore.js').Thread }} props
 * @returns {import('react').ReactNode}
 */
export function ThreadIntroduction({ thread }) {
  const { t } = useTranslation('messages');
  const { kind } = thread;
  return (
    <EmptyState illustration="messages" padding={0} title={t(`${kind}.emptyTitle`)} message={t(`${kind}.emptyMessage`)}>
      <YStack alignSelf="stretch" gap="$sm" paddingTop="$md">
        {kind === 'ai' && (
          <SuggestedQuestions thread={thread} questions={STARTER_KEYS.map((key) => t(`ai.starters.${key}`))} />
        )}
        {kind === 'advisor' && (
          <ListCard>
            {Object.entries(BENEFIT_ICONS).map(([key, icon]) => (
              <ListRow
                key={key}
                icon={icon}
                tone="accent"
                titleVariant="label"
                paddingVertical="$sm"
                title={t(`advisor.benefits.${key}`)}
              />
            ))}
          </ListCard>
        )}
      </YStack>
    </EmptyState>
  );
}
