import { FlashList } from '@shopify/flash-list';
import { useWindowDimensions } from 'react-native';
import { SPACE, WIDE_CONTENT_MAX_WIDTH } from '../theme/tokens.js';
import { useLayout } from '../theme/useLayout.js';
import { YStack } from './Stacks.js';
import { useRefreshControl } from './useRefreshControl.js';

const CELL_PADDING = SPACE.md / 2;

/**
 * A virtualised list of cards for a wide `Screen` with `isScrollable={false}`. It has two columns from 768 pt.
 *
 * @template {{ id: string }} Item
 * @param {{ items: Item[], renderItem: (item: Item) => import('react').ReactNode, header: import('react').ReactNode,
 *   onRefresh?: () => Promise<unknown> }} props
 * @returns {import('react').ReactNode}
 */
export function ScreenList({ items, renderItem, header, onRefresh }) {
  const { width } = useWindowDimensions();
  const { isWide, isLargeText } = useLayout();
  const refreshControl = useRefreshControl(onRefresh);
  const columnCount = isWide && !isLargeText ? 2 : 1;
  const sideMargin = Math.max(width - WIDE_CONTENT_MAX_WIDTH, 0) / 2 + (isWide ? SPACE.xl : SPACE.lg);

  return (
    <FlashList
      key={columnCount}
      testID="screen-scroll-view"
      data={items}
      keyExtractor={({ id }) => id}
      numColumns={columnCount}
      renderItem={({ item }) => (
        <YStack flexGrow={1} padding={CELL_PADDING}>
          {renderItem(item)}
        </YStack>
      )}
      ListHeaderComponent={
        <YStack gap="$lg" padding={CELL_PADDING}>
          {header}
        </YStack>
      }
      // By default, an item inserted at index 0 lands above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingHorizontal: sideMargin - CELL_PADDING, paddingVertical: SPACE.lg - CELL_PADDING }}
    />
  );
}
