import { useImperativeHandle, useRef } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { ScrollContent } from './ScrollContent.js';
import { useRefreshControl } from './useRefreshControl.js';

/**
 * A screen's scrolling area. It keeps the focused input `bottomOffset` above the keyboard.
 *
 * @param {{ ref?: import('react').Ref<import('react-native').ScrollView>, bottomOffset: number,
 *   onRefresh?: () => Promise<unknown>, children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function ScreenScrollView({ ref, bottomOffset, onRefresh, children }) {
  const scrollRef = useRef(null);
  const refreshControl = useRefreshControl(onRefresh);
  useImperativeHandle(ref, () => scrollRef.current);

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
      <ScrollContent scrollRef={scrollRef} style={{ flexGrow: 1 }}>
        {children}
      </ScrollContent>
    </KeyboardAwareScrollView>
  );
}
