import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/**
 * An SVG layer over the picture of a Stage. Touches and screen readers pass through it.
 *
 * @param {{ size: { width: number, height: number }, children: import('react').ReactNode }} props
 * @returns {import('react').ReactNode}
 */
export function StageOverlay({ size, children }) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg {...size}>{children}</Svg>
    </View>
  );
}
