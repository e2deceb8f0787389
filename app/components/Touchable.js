import { useStyle } from '@tamagui/core';
import { Pressable } from 'react-native';

const PRESSED_STYLE = { opacity: 0.65 };
const PRESSABLE_PROP_PATTERN = /^(aria-|accessib|on[A-Z]|(testID|hitSlop|ref)$)/;

function splitProps(props) {
  const entries = Object.entries(props);
  return {
    pressableProps: Object.fromEntries(entries.filter(([name]) => PRESSABLE_PROP_PATTERN.test(name))),
    styleProps: Object.fromEntries(entries.filter(([name]) => !PRESSABLE_PROP_PATTERN.test(name))),
  };
}

/**
 * The base of every control: a 44 pt target with a role and a pressed state. Takes Tamagui style props.
 *
 * @param {import('@tamagui/core').ViewProps & { role?: string, isDisabled?: boolean }} props
 * @returns {import('react').ReactNode}
 */
export function Touchable({ role = 'button', isDisabled = false, style, children, ...props }) {
  const { pressableProps, styleProps } = splitProps(props);
  const resolvedStyle = useStyle(
    { minHeight: '$target', minWidth: '$target', ...styleProps },
    { resolveValues: 'value' },
  );

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [resolvedStyle, style, pressed && PRESSED_STYLE]}
      {...pressableProps}
    >
      {children}
    </Pressable>
  );
}
