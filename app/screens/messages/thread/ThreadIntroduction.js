import { useTranslation } from 'react-i18next';
import { Illustration } from '../../../components/Illustration.js';
import { IconTile, ListCard, ListRow, Text, YStack } from '../../../components/index.js';
import { useLayout } from '../../../theme/useLayout.js';
import { getThreadTile } from '../getThreadTile.js';
import { EngagementSteps } from '../offices/EngagementSteps.js';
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
  const { isWide, isLargeText } = useLayout();
  const { kind } = thread;
  // A tablet's pane is shorter than a phone's screen.
  const isCompact = isWide || isLargeText;
  return (
    <YStack alignItems="center" gap="$sm" width="100%" maxWidth={440} margin="auto">
      <YStack marginBottom="$xs">
        {isCompact ? <IconTile size={56} {...getThreadTile(thread)} /> : <Illustration name="messages" />}
      </YStack>
      <Text variant="title" role="heading" aria-level={2} textAlign="center">
        {t(`${kind}.emptyTitle`)}
      </Text>
      <Text color="$secondaryText" textAlign="center">
        {t(`${kind}.emptyMessage`)}
      </Text>
      <YStack alignSelf="stretch" gap="$sm" paddingTop="$md">
        {kind === 'ai' && (
          <SuggestedQuestions thread={thread} questions={STARTER_KEYS.map((key) => t(`ai.starters.${key}`))} />
        )}
        {kind === 'office' && <EngagementSteps />}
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
    </YStack>
  );
}
