import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useServices } from '../hooks/useServices.js';
import { ANIMATION_DURATION_MS } from '../theme/tokens.js';
import { useColors } from '../theme/useColors.js';
import { ListRow } from './ListRow.js';
import { YStack } from './Stacks.js';

const THUMB_STYLE = { width: 24, height: 24, borderRadius: 12 };
const THUMB_OFFSET = 20;

function SwitchIndicator({ isOn, isDisabled }) {
  const colors = useColors();
  const positionStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(isOn ? THUMB_OFFSET : 0, { duration: ANIMATION_DURATION_MS }) }] }),
    [isOn],
  );
  return (
    <YStack
      width={50}
      padding={3}
      opacity={isDisabled ? 0.45 : 1}
      borderRadius="$full"
      backgroundColor={isOn ? '$primary' : '$inputBorder'}
    >
      <Animated.View style={[THUMB_STYLE, { backgroundColor: colors.switchThumb }, positionStyle]} />
    </YStack>
  );
}

/**
 * A list row that is one switch, so that its text is part of the target.
 *
 * @param {Parameters<typeof ListRow>[0] & { value: boolean, onChange: (value: boolean) => void }} props
 * @returns {import('react').ReactNode}
 */
export function SwitchRow({ value, onChange, ...rowProps }) {
  const { haptics } = useServices().platform;
  function toggleValue() {
    haptics.playSelection();
    onChange(!value);
  }
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={toggleValue}
      trailing={<SwitchIndicator isOn={value} isDisabled={rowProps.isDisabled} />}
      {...rowProps}
    />
  );
}
