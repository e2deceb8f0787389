import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS, CONTENT_MAX_WIDTH, CONTROL_HEIGHT, SPACE } from '../../theme/tokens.js';
import { Icon } from '../Icon.js';
import { XStack } from '../Stacks.js';
import { Text } from '../Text.js';
import { useOverlayStore } from './overlayStore.js';

const TOAST_DURATION_MS = 3500;
const ERROR_TOAST_DURATION_MS = 7000;
const TONE_ICONS = { primary: 'circle-check', error: 'circle-alert' };
// At the top, a toast stays clear of the keyboard, the tab bar and the screen's main action.
const POSITION_STYLE = {
  position: 'absolute',
  left: SPACE.md,
  right: SPACE.md,
  alignItems: 'center',
  pointerEvents: 'none',
};

/**
 * Shows and announces the latest message of `useToast`.
 *
 * @returns {import('react').ReactNode}
 */
export function Toast() {
  const insets = useSafeAreaInsets();
  const toast = useOverlayStore((state) => state.toast);
  const hideToast = useOverlayStore((state) => state.hideToast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(hideToast, toast.tone === 'error' ? ERROR_TOAST_DURATION_MS : TOAST_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, hideToast]);

  if (!toast) {
    return null;
  }
  return (
    <Animated.View
      entering={FadeInUp.duration(ANIMATION_DURATION_MS)}
      style={[POSITION_STYLE, { top: insets.top + SPACE.sm }]}
    >
      <XStack
        testID="toast"
        role="status"
        pointerEvents="none"
        alignItems="center"
        gap="$sm"
        width="100%"
        maxWidth={CONTENT_MAX_WIDTH}
        minHeight={CONTROL_HEIGHT}
        paddingHorizontal="$lg"
        paddingVertical="$md"
        borderRadius="$large"
        backgroundColor={toast.tone === 'error' ? '$error' : '$color'}
      >
        <Icon name={TONE_ICONS[toast.tone] ?? 'info'} color="$card" />
        <Text variant="label" color="$card">
          {toast.message}
        </Text>
      </XStack>
    </Animated.View>
  );
}
