import { ActivityIndicator } from 'react-native';
import { useColor } from '../theme/useColors.js';
import { useLayout } from '../theme/useLayout.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANT_COLORS = {
  primary: { backgroundColor: '$primary', color: '$onPrimary' },
  secondary: { backgroundColor: '$primaryTint', color: '$primary' },
  outline: { backgroundColor: '$card', color: '$color', borderColor: '$inputBorder' },
  text: { backgroundColor: 'transparent', color: '$primary' },
  destructive: { backgroundColor: '$error', color: '$onPrimary' },
  destructiveText: { backgroundColor: 'transparent', color: '$error' },
};
const DISABLED_COLORS = { backgroundColor: '$neutralTint', color: '$secondaryText' };

/**
 * @param {Parameters<typeof Touchable>[0] & { label: string, variant?: keyof typeof VARIANT_COLORS,
 *   icon?: import('./Icon.js').IconName, isCompact?: boolean, isLoading?: boolean }} props
 * @returns {import('react').ReactNode}
 */
export function Button({ label, variant = 'primary', icon, isCompact, isLoading = false, isDisabled, ...props }) {
  const {
    backgroundColor,
    color,
    borderColor = 'transparent',
  } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  const { isLargeText } = useLayout();
  const spinnerColor = useColor(color);

  return (
    <Touchable
      isDisabled={isDisabled || isLoading}
      aria-busy={isLoading}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="$sm"
      minHeight={isCompact ? '$target' : 52}
      maxWidth="100%"
      paddingHorizontal={isCompact ? '$md' : '$lg'}
      paddingVertical="$sm"
      borderRadius="$input"
      borderWidth={1}
      borderColor={borderColor}
      backgroundColor={backgroundColor}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={spinnerColor} />}
      {!isLoading && !isLargeText && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
      <Text variant={isCompact ? 'label' : 'strong'} color={color} textAlign="center">
        {label}
      </Text>
    </Touchable>
  );
}

/**
 * A button that shows only an icon. `label` is its accessible name.
 *
 * @param {Parameters<typeof Touchable>[0] & { icon: import('./Icon.js').IconName, label: string, color?: string,
 *   size?: number }} props
 * @returns {import('react').ReactNode}
 */
export function IconButton({ icon, label, color = '$secondaryText', size = 22, ...props }) {
  return (
    <Touchable aria-label={label} alignItems="center" justifyContent="center" borderRadius="$full" {...props}>
      <Icon name={icon} size={size} color={props.isDisabled ? '$inputBorder' : color} />
    </Touchable>
  );
}
