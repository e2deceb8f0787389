import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withSpring, withTiming } from 'react-native-reanimated';
import { Icon, Text, XStack, YStack } from '../../components/index.js';
import { useCase } from '../../hooks/useCases.js';
import { useServices } from '../../hooks/useServices.js';
import { ANIMATION_DURATION_MS, RADIUS } from '../../theme/tokens.js';
import { useColors } from '../../theme/useColors.js';
import { useLayout } from '../../theme/useLayout.js';

const SEAL_STYLE = { width: 56, height: 56, borderRadius: RADIUS.full, alignItems: 'center', justifyContent: 'center' };
const RIPPLE_DURATION_MS = 900;

/**
 * Shown while the check finds no error. A draft becomes ready at that moment, and the seal is stamped on.
 *
 * @param {{ caseId: string, isFiledAbroad: boolean }} props
 * @returns {import('react').ReactNode}
 */
export function ReadyCard({ caseId, isFiledAbroad }) {
  const { t } = useTranslation('review');
  const { actions, platform } = useServices();
  const { isLargeText } = useLayout();
  const colors = useColors();
  // Read once: if the server refuses the change and the case is a draft again, it must not be sent in a loop.
  const [isDraft] = useState(useCase(caseId, ({ state }) => state === 'draft'));
  const sealScale = useSharedValue(isDraft ? 0 : 1);
  const rippleProgress = useSharedValue(isDraft ? 0 : 1);

  useEffect(() => {
    if (isDraft) {
      actions.changeCaseState(caseId, 'ready');
      platform.haptics.playSuccess();
      sealScale.set(withDelay(ANIMATION_DURATION_MS, withSpring(1, { duration: 600, dampingRatio: 0.5 })));
      rippleProgress.set(withDelay(ANIMATION_DURATION_MS, withTiming(1, { duration: RIPPLE_DURATION_MS })));
    }
  }, [isDraft, caseId, actions, platform, sealScale, rippleProgress]);

  const sealStyle = useAnimatedStyle(() => ({ transform: [{ scale: sealScale.get() }] }), [sealScale]);
  const rippleStyle = useAnimatedStyle(
    () => ({ opacity: 0.5 * (1 - rippleProgress.get()), transform: [{ scale: 6 * rippleProgress.get() }] }),
    [rippleProgress],
  );

  return (
    <XStack
      testID="ready-card"
      aria-live="polite"
      flexWrap="wrap"
      alignItems="center"
      gap="$lg"
      padding="$lg"
      overflow="hidden"
      borderRadius="$large"
      borderWidth={1}
      borderColor="$primary"
      backgroundColor="$primaryTint"
    >
      <YStack>
        <Animated.View style={[SEAL_STYLE, { position: 'absolute', backgroundColor: colors.primary }, rippleStyle]} />
        <Animated.View style={[SEAL_STYLE, { backgroundColor: colors.primary }, sealStyle]}>
          <Icon name="check" size={30} color="$onPrimary" />
        </Animated.View>
      </YStack>
      <YStack flexGrow={1} flexBasis={isLargeText ? '100%' : 0} gap="$xs">
        <Text variant="title" role="heading" aria-level={2} color="$primary">
          {t('ready.title')}
        </Text>
        <Text variant="secondary" color="$color">
          {t(isFiledAbroad ? 'ready.messageAbroad' : 'ready.message')}
        </Text>
      </YStack>
    </XStack>
  );
}
