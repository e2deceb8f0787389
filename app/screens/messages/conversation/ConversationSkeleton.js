import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Skeleton, YStack } from '../../../components/index.js';
import { RADIUS, SPACE } from '../../../theme/tokens.js';

const CONTAINER_STYLE = { flexGrow: 1, justifyContent: 'flex-end', gap: SPACE.md, padding: SPACE.lg };
const BUBBLES = [
  { alignItems: 'flex-end', width: 190, height: 46 },
  { alignItems: 'flex-start', width: 250, height: 94 },
  { alignItems: 'flex-end', width: 140, height: 46 },
];

/**
 * The loading state of a thread's messages.
 *
 * @returns {import('react').ReactNode}
 */
export function ConversationSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={CONTAINER_STYLE}>
      {BUBBLES.map(({ alignItems, ...size }, index) => (
        <YStack key={index} alignItems={alignItems}>
          <Skeleton {...size} borderRadius={RADIUS.large} />
        </YStack>
      ))}
    </View>
  );
}
