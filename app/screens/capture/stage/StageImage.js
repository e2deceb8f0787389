import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';

/**
 * A photo positioned by `style`. Touches pass through it.
 *
 * @param {{ uri: string, style: import('react-native').ViewStyle }} props
 * @returns {import('react').ReactNode}
 */
export function StageImage({ uri, style }) {
  const { t } = useTranslation('capture');
  return (
    <View style={[{ position: 'absolute', pointerEvents: 'none' }, style]}>
      {/* By default, Android decodes a file at the view's first size, so zooming in would reveal no detail. */}
      <Image accessible aria-label={t('review.photo')} source={{ uri }} resizeMethod="scale" style={{ flex: 1 }} />
    </View>
  );
}
