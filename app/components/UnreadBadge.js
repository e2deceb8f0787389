import { useTranslation } from 'react-i18next';
import { YStack } from './Stacks.js';
import { Text } from './Text.js';

const MAX_DISPLAYED_COUNT = 99;

/**
 * @param {import('@tamagui/core').ViewProps & { count: number }} props
 * @returns {import('react').ReactNode} Nothing when `count` is 0.
 */
export function UnreadBadge({ count, ...props }) {
  const { t } = useTranslation('messages');
  if (count === 0) {
    return null;
  }
  return (
    <YStack
      testID="unread-badge"
      role="img"
      aria-label={t('unreadCount', { count })}
      alignItems="center"
      justifyContent="center"
      minWidth={20}
      height={20}
      paddingHorizontal={6}
      borderRadius="$full"
      backgroundColor="$primary"
      {...props}
    >
      <Text variant="caption" weight="bold" language="en" color="$onPrimary" allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </YStack>
  );
}
