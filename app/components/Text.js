import { Platform, StyleSheet, Text as NativeText } from 'react-native';
import { useLanguage } from '../i18n/useLanguage.js';
import { useTextStyle } from '../theme/FontProvider.js';
import { DEVANAGARI_OFFSET_RATIO, TEXT_VARIANTS } from '../theme/typography.js';
import { useColor } from '../theme/useColors.js';

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0, ...Platform.select({ web: { lineBreak: 'strict', textWrapStyle: 'pretty' } }) },
});

/**
 * Text in the font of the current language, or of `language`.
 *
 * @param {import('react-native').TextProps & {
 *   variant?: keyof typeof TEXT_VARIANTS, weight?: 'regular' | 'semibold' | 'bold', color?: string, language?: string,
 *   textAlign?: 'left' | 'center' | 'right', flex?: number }} props
 * @returns {import('react').ReactNode}
 */
export function Text({ variant = 'body', weight, color, language, textAlign, flex, style, ...textProps }) {
  const textStyle = useTextStyle({ variant, weight, language });
  const textColor = useColor(color ?? TEXT_VARIANTS[variant].color);
  const maxFontScale = textProps.maxFontSizeMultiplier ?? TEXT_VARIANTS[variant].maxFontScale;
  const appLanguage = useLanguage();
  const offsetStyle = (language ?? appLanguage) === 'ne' && {
    transform: [{ translateY: Math.round(textStyle.fontSize * DEVANAGARI_OFFSET_RATIO) }],
  };

  return (
    <NativeText
      lang={language}
      accessibilityLanguage={language}
      lineBreakStrategyIOS="standard"
      maxFontSizeMultiplier={maxFontScale}
      // A browser ignores these limits, so they are exposed for the screenshots' large-text mode.
      dataSet={{ maxFontScale: textProps.allowFontScaling === false ? 1 : maxFontScale }}
      style={[styles.text, textStyle, { color: textColor, textAlign, flex }, offsetStyle, style]}
      {...textProps}
    />
  );
}

/**
 * The official Japanese name beside `translatedName`. Renders nothing when the two are equal or the app's language is
 * Japanese.
 *
 * @param {Parameters<typeof Text>[0] & { translatedName?: string }} props
 * @returns {import('react').ReactNode}
 */
export function JapaneseName({ translatedName, ...props }) {
  const isRedundant = useLanguage() === 'ja' || props.children === translatedName;
  return isRedundant || !props.children ? null : <Text variant="secondary" language="ja" {...props} />;
}
