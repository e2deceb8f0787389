import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput } from 'react-native';
import { useTextStyle } from '../theme/FontProvider.js';
import { CONTROL_HEIGHT, SPACE } from '../theme/tokens.js';
import { useColors } from '../theme/useColors.js';
import { Icon } from './Icon.js';
import { XStack } from './Stacks.js';
import { Text } from './Text.js';

const MULTILINE_MIN_HEIGHT = 104;
// The container draws the focus ring, so the input itself has no outline.
const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  paddingHorizontal: 0,
  paddingVertical: SPACE.md,
  includeFontPadding: false,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

/**
 * A text box without a visible label. Give it an `aria-label`, or use `TextField`.
 *
 * @param {import('react-native').TextInputProps & { hasError?: boolean, icon?: import('./Icon.js').IconName,
 *   suffix?: string, language?: string, minHeight?: number }} props
 * @returns {import('react').ReactNode}
 */
export function Input({ hasError = false, icon, suffix, language, minHeight, onFocus, onBlur, style, ...inputProps }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { lineHeight, ...fontStyle } = useTextStyle({ language });
  const [isFocused, setIsFocused] = useState(false);
  const activeColor = hasError ? colors.error : colors.primary;
  // iOS misplaces the text of a single-line input that has a lineHeight. Without one, a browser clips accents.
  const lineStyle = (inputProps.multiline || Platform.OS === 'web') && { lineHeight };
  const multilineStyle = inputProps.multiline && {
    minHeight: minHeight ?? MULTILINE_MIN_HEIGHT,
    textAlignVertical: 'top',
    fieldSizing: 'content',
  };

  return (
    <XStack
      alignItems="center"
      gap="$sm"
      minHeight={CONTROL_HEIGHT}
      paddingHorizontal="$md"
      borderRadius="$input"
      borderWidth={1}
      borderColor={hasError || isFocused ? activeColor : colors.inputBorder}
      backgroundColor={inputProps.readOnly ? '$neutralTint' : '$card'}
      style={isFocused ? { boxShadow: `0 0 0 1px ${activeColor}` } : undefined}
    >
      {icon && <Icon name={icon} color="$secondaryText" />}
      <TextInput
        aria-invalid={hasError}
        placeholderTextColor={colors.placeholderText}
        cursorColor={colors.primary}
        // An iPhone's number pad has no return key, and React Native labels its substitute in English.
        inputAccessoryViewButtonLabel={
          inputProps.enterKeyHint && t(inputProps.enterKeyHint === 'done' ? 'done' : 'continue')
        }
        style={[INPUT_STYLE, fontStyle, { color: colors.color }, lineStyle, multilineStyle, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {Boolean(suffix) && <Text variant="secondary">{suffix}</Text>}
    </XStack>
  );
}
