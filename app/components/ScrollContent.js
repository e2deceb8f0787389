import { useCallback, useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACE } from '../theme/tokens.js';
import { ScrollToViewContext } from './useScrollIntoView.js';

/**
 * The only child of the scroll view in `scrollRef`. `useScrollIntoView` in `children` scrolls that view.
 *
 * @param {{ scrollRef: import('react').RefObject<import('react-native').ScrollView>,
 *   style: import('react-native').ViewStyle, children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function ScrollContent({ scrollRef, style, children }) {
  const contentRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const scrollToView = useCallback(
    (view) =>
      view.measureLayout(contentRef.current, (left, top) => {
        scrollRef.current?.scrollTo({ y: Math.max(top - SPACE.lg, 0), animated: !isMotionReduced });
      }),
    [scrollRef, isMotionReduced],
  );

  return (
    <View ref={contentRef} collapsable={false} style={style}>
      <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
    </View>
  );
}
