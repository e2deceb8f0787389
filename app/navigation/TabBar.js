import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Icon, Text, Touchable, XStack, YStack } from '../components/index.js';
import { UnreadBadge } from '../components/UnreadBadge.js';
import { useUnreadCount } from '../hooks/useChat.js';
import { CONTENT_MAX_WIDTH } from '../theme/tokens.js';

// iOS has no trait for 'tab', so VoiceOver would not say that a tab can be pressed.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The tabs' icons by route name, in tab order. */
export const TAB_ICONS = {
  Home: 'home',
  Family: 'users',
  Messages: 'message-circle',
  Plan: 'sparkles',
  Settings: 'settings',
};

/**
 * As in the system's tab bars, labels keep their size; iOS enlarges one on a long press.
 *
 * @param {import('@react-navigation/bottom-tabs').BottomTabBarProps} props
 * @returns {import('react').ReactNode}
 */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <YStack
      alignItems="center"
      paddingBottom={insets.bottom}
      borderTopWidth={1}
      borderColor="$divider"
      backgroundColor="$card"
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
    >
      <XStack role="tablist" width="100%" maxWidth={CONTENT_MAX_WIDTH}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? '$primary' : '$secondaryText';
          const label = t(`tabs.${name}`);
          return (
            <Touchable
              key={key}
              testID={`tab-${name}`}
              role={TAB_ROLE}
              aria-selected={isSelected}
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              flexGrow={1}
              flexBasis={0}
              alignItems="center"
              gap={2}
              paddingVertical="$sm"
              onPress={() => navigation.navigate(name)}
            >
              <Icon name={TAB_ICONS[name]} size={24} color={color} />
              <Text
                variant="caption"
                weight={isSelected ? 'semibold' : 'regular'}
                color={color}
                allowFontScaling={false}
              >
                {label}
              </Text>
              {name === 'Messages' && (
                <UnreadBadge count={unreadCount} position="absolute" top={3} left="50%" marginLeft={4} />
              )}
            </Touchable>
          );
        })}
      </XStack>
    </YStack>
  );
}
