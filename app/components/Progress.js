import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { ANIMATION_DURATION_MS } from '../theme/tokens.js';
import { useColors } from '../theme/useColors.js';
import { YStack } from './Stacks.js';
import { Text } from './Text.js';

const RING_STROKE_WIDTH = 7;
const BAR_HEIGHT = 6;

/** Rounds down, so that unfinished work never reads 100%. The epsilon absorbs binary rounding, as in 0.29 * 100. */
function toPercent(ratio) {
  return Math.floor(Math.min(Math.max(ratio, 0), 1) * 100 + 1e-9);
}

function getAccessibilityProps(percent, label) {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
}

/**
 * @param {{ ratio: number, label: string, size?: number }} props `ratio` is from 0 to 1; `label` is the accessible name.
 * @returns {import('react').ReactNode}
 */
export function ProgressRing({ ratio, label, size = 70 }) {
  const colors = useColors();
  const percent = toPercent(ratio);
  const center = size / 2;
  const radius = center - RING_STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: RING_STROKE_WIDTH };

  return (
    <View {...getAccessibilityProps(percent, label)}>
      <Svg width={size} height={size}>
        <Circle {...circleProps} stroke={colors.divider} />
        {percent > 0 && (
          <Circle
            {...circleProps}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[(circumference * percent) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <YStack position="absolute" width={size} height={size} alignItems="center" justifyContent="center">
        <Text variant={size < 64 ? 'caption' : 'strong'} weight="bold" color="$color" allowFontScaling={false}>
          {percent}%
        </Text>
      </YStack>
    </View>
  );
}

/**
 * @param {{ ratio: number, label: string, tone?: import('../theme/themes.js').Tone }} props `ratio` is from 0 to 1;
 *   `label` is the accessible name.
 * @returns {import('react').ReactNode}
 */
export function ProgressBar({ ratio, label, tone = 'primary' }) {
  const colors = useColors();
  const percent = toPercent(ratio);
  const barStyle = { height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 };
  const fillStyle = useAnimatedStyle(
    () => ({ width: withTiming(`${percent}%`, { duration: ANIMATION_DURATION_MS }) }),
    [percent],
  );

  return (
    <View {...getAccessibilityProps(percent, label)} style={[barStyle, { backgroundColor: colors.divider }]}>
      <Animated.View style={[barStyle, { backgroundColor: colors[tone] }, fillStyle]} />
    </View>
  );
}
