import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS, RADIUS, SPACE } from '../../theme/tokens.js';
import { MAX_HEADER_FONT_SCALE } from '../../theme/typography.js';
import { useColors } from '../../theme/useColors.js';
import { useLayout } from '../../theme/useLayout.js';
import { IconButton } from '../Button.js';
import { XStack, YStack } from '../Stacks.js';
import { Text } from '../Text.js';
import { Overlay } from './Overlay.js';
import { SheetScrollView } from './SheetScrollView.js';

const TOP_MARGIN = 60;
const ENTRY_OFFSET = 320;
const DISMISS_DRAG_DISTANCE = 100;

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: 600,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  centeredContainer: { justifyContent: 'center' },
  centeredPanel: { marginBottom: TOP_MARGIN, paddingBottom: 0, borderRadius: RADIUS.sheet, overflow: 'hidden' },
});

function SheetPanel({ title, subtitle, onClose, footer, isScrollable = true, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }), [offset]);
  const resetOffset = () => offset.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .runOnJS(true)
    .activeOffsetY(SPACE.sm)
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      // The sheet can stay open after `onClose`, as a form with unsaved input does.
      resetOffset();
      if (translationY > DISMISS_DRAG_DISTANCE) {
        onClose();
      }
    });
  const panelStyle = {
    flexGrow: isScrollable ? 0 : 1,
    marginTop: insets.top + TOP_MARGIN,
    paddingBottom: insets.bottom,
    backgroundColor: colors.card,
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, isWide && styles.centeredContainer]}
    >
      <Animated.View
        testID="sheet-panel"
        onLayout={resetOffset}
        style={[styles.panel, panelStyle, isWide && styles.centeredPanel, offsetStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <YStack
              alignSelf="center"
              width={36}
              height={4}
              marginTop="$sm"
              borderRadius="$full"
              backgroundColor={isWide ? 'transparent' : '$inputBorder'}
            />
            <XStack alignItems="flex-start" paddingLeft="$lg" paddingRight="$xs" paddingBottom="$xs">
              <YStack flex={1} paddingVertical={10}>
                <Text variant="heading" role="heading" aria-level={2} maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
                  {title}
                </Text>
                {Boolean(subtitle) && (
                  <Text variant="secondary" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
                    {subtitle}
                  </Text>
                )}
              </YStack>
              <IconButton icon="x" label={t('close')} onPress={onClose} />
            </XStack>
          </View>
        </GestureDetector>
        {isScrollable ? <SheetScrollView>{children}</SheetScrollView> : <YStack flex={1}>{children}</YStack>}
        {footer && (
          <YStack gap="$sm" padding="$lg" paddingTop="$md" borderTopWidth={1} borderColor="$divider">
            {footer}
          </YStack>
        )}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/**
 * A sheet as tall as its content, which scrolls. With `isScrollable={false}` it takes the full height, for a list.
 *
 * @param {{ isOpen: boolean, title: string, subtitle?: string, onClose: () => void, isScrollable?: boolean,
 *   footer?: import('react').ReactNode, children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function BottomSheet({ isOpen, ...panelProps }) {
  if (!isOpen) {
    return null;
  }
  return (
    <Overlay label={panelProps.title} onClose={panelProps.onClose}>
      <SheetPanel {...panelProps} />
    </Overlay>
  );
}
