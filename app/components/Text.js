import { Text as NativeText } from 'react-native';
import { useLanguage } from '../i18n/useLanguage.js';
import { useTextStyle } from '../theme/FontProvider.js';
import { TEXT_VARIANTS } from '../theme/typography.js';
import { useColor } from '../theme/useColors.js';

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

  return (
    <NativeText
      lang={language}
      accessibilityLanguage={language}
      // A browser ignores these limits, so they are exposed for the screenshots' large-text mode.
      dataSet={{ maxFontScale: textProps.allowFontScaling === false ? 1 : textProps.maxFontSizeMultiplier }}
      style={[textStyle, { color: textColor, textAlign, flex, flexShrink: 1, minWidth: 0 }, style]}
      {...textProps}
    />
  );
}

/**
 * The official Japanese name beside a translated one. Renders nothing when the app's language is Japanese.
 *
 * @param {Parameters<typeof Text>[0]} props
 * @returns {import('react').ReactNode}
 */
export function JapaneseName(props) {
  const language = useLanguage();
  return language === 'ja' || !props.children ? null : <Text variant="secondary" language="ja" {...props} />;
}
