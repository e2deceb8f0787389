import { createContext, useContext, useImperativeHandle, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { YStack } from '../../../components/index.js';
import { SPACE } from '../../../theme/tokens.js';

// The chat view's own margin left of a bubble.
const BUBBLE_INSET = 20;

const ScrollContext = createContext(null);

// The chat view keeps its list's ref to itself, so cells scroll through the list's scroll view.
function MessageScrollView({ ref, onLayout, ...scrollProps }) {
  const scrollRef = useRef(null);
  const viewportHeightRef = useRef(Infinity);
  useImperativeHandle(ref, () => scrollRef.current, []);

  function handleLayout(event) {
    viewportHeightRef.current = event.nativeEvent.layout.height;
    onLayout(event);
  }

  // The list is inverted, so an offset counts from the bottom.
  function scrollToCellTop(cellHeight) {
    scrollRef.current.scrollTo({ y: Math.max(cellHeight + SPACE.lg - viewportHeightRef.current, 0), animated: false });
  }

  return (
    <ScrollContext value={scrollToCellTop}>
      <ScrollView ref={scrollRef} onLayout={handleLayout} {...scrollProps} />
    </ScrollContext>
  );
}

// The chat view makes each bubble one accessibility element, so a message's buttons go under it, in the same cell.
function MessageCell({ item: { metadata, offset }, index, style, onLayout, onFocusCapture, children }) {
  const scrollToCellTop = useContext(ScrollContext);

  function handleLayout(event) {
    onLayout?.(event);
    // The latest answer can be taller than the screen, and is read from its start.
    if (index === 0 && metadata.message.kind === 'answer') {
      scrollToCellTop(event.nativeEvent.layout.height);
    }
  }

  return (
    <View style={style} onLayout={handleLayout} onFocusCapture={onFocusCapture}>
      <View>
        <View>{children}</View>
        {metadata?.actions && (
          <YStack
            alignItems="flex-start"
            gap="$sm"
            marginTop={SPACE.xs - offset}
            paddingLeft={BUBBLE_INSET}
            paddingRight="$lg"
            paddingBottom="$lg"
          >
            {metadata.actions}
          </YStack>
        )}
      </View>
    </View>
  );
}

export const LIST_PROPS = {
  testID: 'message-list',
  CellRendererComponent: MessageCell,
  renderScrollComponent: (scrollProps) => <MessageScrollView {...scrollProps} />,
  contentContainerStyle: { flexGrow: 1 },
  // The chat view re-renders every mounted bubble on each change, and the default mounts 21 viewports of them.
  windowSize: 5,
  keyboardShouldPersistTaps: 'handled',
};
