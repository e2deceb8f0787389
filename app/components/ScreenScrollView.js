import { useCallback, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACE } from '../theme/tokens.js';
import { useRefreshControl } from './useRefreshControl.js';
import { ScrollToViewContext } from './useScrollIntoView.js';

/**
 * A screen's scrolling area. It keeps the focused input `bottomOffset` above the keyboard.
 *
 * @param {{ ref?: import('react').Ref<import('react-native').ScrollView>, bottomOffset: number,
 *   onRefresh?: () => Promise<unknown>, children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function ScreenScrollView({ ref, bottomOffset, onRefresh, children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const refreshControl = useRefreshControl(onRefresh);
  useImperativeHandle(ref, () => scrollRef.current);

  const scrollToView = useCallback(
    (view) =>
      view.measureLayout(contentRef.current, (left, top) => {
        scrollRef.current?.scrollTo({ y: Math.max(top - SPACE.lg, 0), animated: !isMotionReduced });
      }),
    [isMotionReduced],
  );

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      testID="screen-scroll-view"
      tabIndex={0}
      bottomOffset={bottomOffset}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View ref={contentRef} collapsable={false} style={{ flexGrow: 1 }}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </KeyboardAwareScrollView>
  );
}
