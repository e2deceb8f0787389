import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADIUS } from '../theme/tokens.js';
import { useColors } from '../theme/useColors.js';
import { ListCard } from './Card.js';
import { XStack, YStack } from './Stacks.js';

/**
 * A pulsing block in the shape of content that is loading.
 *
 * @param {{ width?: number | string, height?: number, borderRadius?: number }} props
 * @returns {import('react').ReactNode}
 */
export function Skeleton({ width = '100%', height = 14, borderRadius = RADIUS.small }) {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }), [opacity]);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return <Animated.View style={[{ width, height, borderRadius, backgroundColor: colors.divider }, pulseStyle]} />;
}

/**
 * The loading state of a `ListCard`.
 *
 * @param {{ rowCount?: number }} props
 * @returns {import('react').ReactNode}
 */
export function SkeletonList({ rowCount = 3 }) {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <XStack key={index} alignItems="center" gap="$md" paddingVertical="$md">
            <Skeleton width={40} height={40} borderRadius={RADIUS.input} />
            <YStack flex={1} gap="$sm">
              <Skeleton width="65%" />
              <Skeleton width="40%" height={12} />
            </YStack>
          </XStack>
        ))}
      </ListCard>
    </View>
  );
}
