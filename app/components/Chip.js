import { useLayout } from '../theme/useLayout.js';
import { Icon } from './Icon.js';
import { XStack } from './Stacks.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * A short status label.
 *
 * @param {import('@tamagui/core').ViewProps & { label: string, tone?: import('../theme/themes.js').Tone,
 *   icon?: import('./Icon.js').IconName }} props
 * @returns {import('react').ReactNode}
 */
export function Chip({ label, tone = 'neutral', icon, ...props }) {
  const { isLargeText } = useLayout();
  return (
    <XStack
      alignSelf="flex-start"
      alignItems="center"
      gap="$xs"
      maxWidth="100%"
      paddingHorizontal={10}
      paddingVertical="$xs"
      borderRadius="$large"
      backgroundColor={`$${tone}Tint`}
      {...props}
    >
      {icon && !isLargeText && <Icon name={icon} size={14} color={`$${tone}`} />}
      <Text variant="caption" weight="semibold" color={`$${tone}`}>
        {label}
      </Text>
    </XStack>
  );
}

/**
 * @param {{ isSelected?: boolean, isDisabled?: boolean }} state
 * @returns {{ accentColor: string, borderColor: string, backgroundColor: string }} The theme tokens of an option.
 */
export function getChoiceColors({ isSelected, isDisabled }) {
  const tone = isDisabled ? 'neutral' : 'primary';
  return {
    accentColor: `$${tone}`,
    borderColor: isSelected ? `$${tone}` : '$inputBorder',
    backgroundColor: isSelected || isDisabled ? `$${tone}Tint` : '$card',
  };
}

/**
 * A pressable pill: a radio when `isSelected` is a boolean, and otherwise a button.
 *
 * @param {Parameters<typeof Touchable>[0] & { label: string, isSelected?: boolean, language?: string }} props
 * @returns {import('react').ReactNode}
 */
export function ChoiceChip({ label, isSelected, language, ...props }) {
  const { accentColor, borderColor, backgroundColor } = getChoiceColors({ isSelected, isDisabled: props.isDisabled });
  // Disabled chips share one tint, so the selected one is filled.
  const isFilled = isSelected && props.isDisabled;
  const labelColor = isSelected || props.isDisabled ? accentColor : '$color';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      justifyContent="center"
      maxWidth="100%"
      paddingHorizontal="$lg"
      paddingVertical="$sm"
      borderRadius="$sheet"
      borderWidth={1}
      borderColor={borderColor}
      backgroundColor={isFilled ? accentColor : backgroundColor}
      {...props}
    >
      <Text variant="label" language={language} color={isFilled ? '$card' : labelColor} textAlign="center">
        {label}
      </Text>
    </Touchable>
  );
}
