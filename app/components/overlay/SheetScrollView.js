import { useEffect, useRef } from 'react';
import { Keyboard, ScrollView, TextInput } from 'react-native';
import { FOCUSED_FIELD_MARGIN, SPACE } from '../../theme/tokens.js';

const CONTENT_STYLE = { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.xs };

/**
 * A sheet's scrolling area. The keyboard shortens it, and iOS leaves the focused input below its new edge, so it
 * scrolls that input back into view.
 *
 * @param {{ children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function SheetScrollView({ children }) {
  const scrollRef = useRef(null);
  const viewportRef = useRef({ top: 0, height: Infinity });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      // The callback is not called for an input outside this sheet.
      input?.measureLayout(scrollRef.current.getInnerViewRef(), (left, top, width, height) => {
        const minOffset = top + height + FOCUSED_FIELD_MARGIN - viewportRef.current.height;
        if (minOffset > viewportRef.current.top) {
          scrollRef.current.scrollTo({ y: Math.min(minOffset, top) });
        }
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      testID="sheet-scroll-view"
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      scrollEventThrottle={16}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
      }}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.top = nativeEvent.contentOffset.y;
      }}
    >
      {children}
    </ScrollView>
  );
}
