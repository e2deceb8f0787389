import { Card, IconTile, Text, XStack, YStack } from '../../components/index.js';
import { UnreadBadge } from '../../components/UnreadBadge.js';
import { useLayout } from '../../theme/useLayout.js';
import { useMessageText } from './conversation/useMessageText.js';

/**
 * One entry of a list of threads or cases. `children` are chips under the preview.
 *
 * @param {Parameters<typeof Card>[0] & { icon: string, tone: string, title: string, preview: string,
 *   updatedAt?: string, unreadCount: number }} props
 * @returns {import('react').ReactNode}
 */
export function ThreadRow({ icon, tone, title, preview, updatedAt, unreadCount, children, ...cardProps }) {
  const { formatShortTime } = useMessageText();
  const { isLargeText } = useLayout();
  return (
    <Card flexDirection="row" gap="$md" paddingVertical={14} {...cardProps}>
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <YStack flex={1} gap={2}>
        <XStack
          flexDirection={isLargeText ? 'column' : 'row'}
          alignItems="baseline"
          justifyContent="space-between"
          columnGap="$sm"
        >
          <Text variant="strong">{title}</Text>
          {Boolean(updatedAt) && (
            <Text variant="caption" style={{ flexShrink: 0 }}>
              {formatShortTime(updatedAt)}
            </Text>
          )}
        </XStack>
        <XStack alignItems="center" gap="$sm">
          <Text
            variant="secondary"
            color={unreadCount > 0 ? '$color' : undefined}
            flex={1}
            numberOfLines={isLargeText ? 4 : 2}
          >
            {preview}
          </Text>
          <UnreadBadge count={unreadCount} />
        </XStack>
        {children && (
          <XStack flexWrap="wrap" gap={6} paddingTop={6}>
            {children}
          </XStack>
        )}
      </YStack>
    </Card>
  );
}
