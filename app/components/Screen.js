import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTENT_MAX_WIDTH, FOCUSED_FIELD_MARGIN, SPACE, WIDE_CONTENT_MAX_WIDTH } from '../theme/tokens.js';
import { useLayout } from '../theme/useLayout.js';
import { GradientHeader, TopBar } from './ScreenHeader.js';
import { ScreenScrollView } from './ScreenScrollView.js';
import { ScrollContent } from './ScrollContent.js';
import { XStack, YStack } from './Stacks.js';

const SIDEBAR_STYLE = { flexGrow: 0, width: '38%' };
const SIDEBAR_CONTENT_STYLE = {
  gap: SPACE.sm,
  paddingVertical: SPACE.lg,
  paddingLeft: SPACE.xl,
  paddingRight: SPACE.xs,
};

/**
 * @typedef {object} ScreenProps
 * @property {string} [title]
 * @property {'plain' | 'navy'} [variant]
 * @property {import('react').ReactNode} [headerAccessory] Right of the title.
 * @property {import('react').ReactNode} [headerContent] Under the title: fixed when plain, on the gradient when navy.
 * @property {import('react').ReactNode} [footer] The main action, fixed at the bottom and kept above the keyboard.
 * @property {import('react').ReactNode} [sidebar] A left column that scrolls by itself.
 * @property {boolean} [isScrollable] False gives `children` the whole area, unpadded, for a list or a chat.
 * @property {boolean} [isWide] Allows the width of two columns.
 * @property {() => Promise<unknown>} [onRefresh] Enables pull to refresh.
 * @property {import('react').Ref<import('react-native').ScrollView>} [scrollRef]
 * @property {string} [testID]
 * @property {import('react').ReactNode} children
 */

/**
 * The scaffold of every screen: header, safe areas, scrolling, keyboard handling and the fixed action.
 *
 * @param {ScreenProps} props
 * @returns {import('react').ReactNode}
 */
export function Screen({
  title,
  variant = 'plain',
  headerAccessory,
  headerContent,
  footer,
  sidebar,
  isScrollable = true,
  isWide = false,
  onRefresh,
  scrollRef,
  testID,
  children,
}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const layout = useLayout();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const sidebarRef = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const isTab = tabBarHeight !== undefined;
  const [hasBackButton] = useState(() => !isTab && navigation.canGoBack());

  const isNavy = variant === 'navy';
  const bottomInset = isTab ? 0 : insets.bottom;
  const columnProps = {
    alignSelf: 'center',
    width: '100%',
    maxWidth: isWide ? WIDE_CONTENT_MAX_WIDTH : CONTENT_MAX_WIDTH,
    paddingHorizontal: layout.isWide ? '$xl' : '$lg',
  };
  const rowProps = { alignSelf: 'center', width: '100%', maxWidth: sidebar ? WIDE_CONTENT_MAX_WIDTH : '100%' };
  const gradientHeader = isNavy && headerContent && (
    <GradientHeader columnProps={columnProps}>{headerContent}</GradientHeader>
  );

  return (
    <YStack testID={testID} flex={1} backgroundColor="$background">
      {isFocused && <StatusBar style={isNavy ? 'light' : 'auto'} />}
      <TopBar
        title={title}
        isNavy={isNavy}
        hasBackButton={hasBackButton}
        columnProps={columnProps}
        accessory={headerAccessory}
      >
        {!isNavy && headerContent}
      </TopBar>
      <XStack {...rowProps} flex={1}>
        {sidebar && (
          <ScrollView ref={sidebarRef} style={SIDEBAR_STYLE} keyboardShouldPersistTaps="handled">
            <ScrollContent scrollRef={sidebarRef} style={SIDEBAR_CONTENT_STYLE}>
              {sidebar}
            </ScrollContent>
          </ScrollView>
        )}
        <YStack flex={1} overflow="hidden">
          {isScrollable ? (
            <ScreenScrollView
              ref={scrollRef}
              bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_MARGIN}
              onRefresh={onRefresh}
            >
              {gradientHeader}
              <YStack
                {...columnProps}
                flexGrow={1}
                gap="$lg"
                paddingTop="$lg"
                paddingBottom={SPACE.xl + (footer ? 0 : bottomInset)}
              >
                {children}
              </YStack>
            </ScreenScrollView>
          ) : (
            <>
              {gradientHeader}
              {children}
            </>
          )}
        </YStack>
      </XStack>
      {footer && (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? bottomInset }}>
          <YStack paddingBottom={bottomInset} borderTopWidth={1} borderColor="$divider" backgroundColor="$card">
            <XStack {...rowProps}>
              {sidebar && <YStack style={SIDEBAR_STYLE} />}
              <YStack flex={1}>
                <YStack
                  {...columnProps}
                  maxWidth={sidebar ? columnProps.maxWidth : CONTENT_MAX_WIDTH}
                  gap="$sm"
                  paddingVertical="$md"
                  onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
                >
                  {footer}
                </YStack>
              </YStack>
            </XStack>
          </YStack>
        </KeyboardStickyView>
      )}
    </YStack>
  );
}
