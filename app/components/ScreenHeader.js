import { useNavigation } from '@react-navigation/native';
import { Theme } from '@tamagui/core';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACE } from '../theme/tokens.js';
import { MAX_HEADER_FONT_SCALE } from '../theme/typography.js';
import { useColors } from '../theme/useColors.js';
import { IconButton } from './Button.js';
import { XStack, YStack } from './Stacks.js';
import { Text } from './Text.js';

const OVERSCROLL_HEIGHT = 1000;

/**
 * The fixed bar at the top of a screen. `children` go under the title.
 *
 * @param {{ title?: string, isNavy: boolean, hasBackButton: boolean, columnProps: object,
 *   accessory?: import('react').ReactNode, children?: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function TopBar({ title, isNavy, hasBackButton, columnProps, accessory, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <Theme name={isNavy ? 'navy' : null}>
      <YStack
        paddingTop={Math.max(insets.top, SPACE.md)}
        borderBottomWidth={isNavy ? 0 : 1}
        borderColor="$divider"
        backgroundColor={isNavy ? '$headerStart' : '$card'}
      >
        <YStack {...columnProps}>
          {(Boolean(title) || hasBackButton) && (
            <XStack alignItems="center" minHeight={52} paddingBottom={hasBackButton ? '$xs' : '$sm'}>
              {hasBackButton && (
                <IconButton
                  icon="chevron-left"
                  size={26}
                  color="$color"
                  label={t('back')}
                  marginLeft={-14}
                  onPress={() => navigation.goBack()}
                />
              )}
              <Text
                role={title ? 'heading' : undefined}
                variant={hasBackButton ? 'heading' : 'display'}
                weight={hasBackButton ? 'semibold' : 'bold'}
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                flex={1}
                style={hasBackButton && { paddingVertical: SPACE.xs }}
              >
                {title}
              </Text>
              {accessory}
            </XStack>
          )}
          {children && (
            <YStack gap="$sm" paddingBottom="$md">
              {children}
            </YStack>
          )}
        </YStack>
      </YStack>
    </Theme>
  );
}

/**
 * The navy gradient under the top bar. It scrolls with the content, so that large text leaves room for the rest.
 *
 * @param {{ columnProps: object, children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function GradientHeader({ columnProps, children }) {
  const colors = useColors();
  return (
    <Theme name="navy">
      <YStack
        position="absolute"
        top={-OVERSCROLL_HEIGHT}
        width="100%"
        height={OVERSCROLL_HEIGHT}
        backgroundColor="$headerStart"
      />
      <LinearGradient
        colors={[colors.headerStart, colors.headerEnd]}
        style={{ borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet }}
      >
        <YStack {...columnProps} gap="$lg" paddingTop="$xs" paddingBottom={20}>
          {children}
        </YStack>
      </LinearGradient>
    </Theme>
  );
}
