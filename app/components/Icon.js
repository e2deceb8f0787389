import { useColor } from '../theme/useColors.js';
import { ICONS } from './icons.js';
import { YStack } from './Stacks.js';

/**
 * @typedef {keyof typeof ICONS | import('react').ComponentType} IconName A registry name, or a Lucide icon component.
 */

/**
 * A decorative icon, hidden from screen readers.
 *
 * @param {{ name: IconName, size?: number, color?: string, strokeWidth?: number }} props
 * @returns {import('react').ReactNode}
 */
export function Icon({ name, size = 20, color = '$color', strokeWidth = 2 }) {
  const strokeColor = useColor(color);
  const LucideIcon = typeof name === 'string' ? ICONS[name] : name;
  if (!LucideIcon) {
    throw new RangeError(`name "${name}" is not a key of ICONS`);
  }
  return (
    <YStack aria-hidden width={size} height={size}>
      <LucideIcon size={size} color={strokeColor} strokeWidth={strokeWidth} />
    </YStack>
  );
}

/**
 * An icon on a tinted, rounded square.
 *
 * @param {{ icon: IconName, tone?: import('../theme/themes.js').Tone, size?: number }} props
 * @returns {import('react').ReactNode}
 */
export function IconTile({ icon, tone = 'primary', size = 40 }) {
  return (
    <YStack
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius={size * 0.3}
      backgroundColor={`$${tone}Tint`}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} color={`$${tone}`} />
    </YStack>
  );
}
